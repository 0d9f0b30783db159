import type { FieldTraits } from '../../services/TextProxy';
import type { TextTarget } from '../TextTarget';
import { isSentenceStart } from './wordContext';

function isProseField({ kind, isSecure }: FieldTraits): boolean {
  return kind === 'text' && !isSecure;
}

/** Corrections, suggestions and automatic punctuation. */
export function canAssistTyping(field: FieldTraits): boolean {
  return isProseField(field) && field.allowsCorrection;
}

export function canLearn(field: FieldTraits): boolean {
  return canAssistTyping(field) && field.allowsLearning;
}

export function isCapitalExpected(
  target: TextTarget,
  field: FieldTraits,
): boolean {
  if (!isProseField(field)) {
    return false;
  }
  switch (field.capitalization) {
    case 'characters':
      return true;
    case 'words':
      return /(?:^|\s)["'‘“(]?$/.test(target.getTextBefore());
    case 'sentences':
      return isSentenceStart(target.getTextBefore());
    case 'none':
      return false;
  }
}
