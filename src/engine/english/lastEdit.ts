import type { TextTarget } from '../TextTarget';
import { replaceTextBefore } from './replaceTextBefore';

const CLOSING_PUNCTUATION = /^[.,!?;:)]$/;
/** After `name.` or `http:`, these show that the word was the start of an address. */
const ADDRESS_CONTINUATION = /^[.:][\w/]$/;
const CAPITALIZED_ADDRESS_START = /\b(?:Www\.|Https?:)$/;
const WORD_AND_SPACE = /[\w)"'’”] $/;

export interface Correction {
  kind: 'correction';
  typedText: string;
  text: string;
  ending: string;
}

/** What the previous key did, as far as the next key depends on it. */
export type LastEdit =
  Correction | { kind: 'other' | 'space' | 'automaticSpace' };

/**
 * Lets `character` change the space before the caret: a second space makes a full stop, and punctuation moves before
 * the space that a suggestion added. Returns that edit, or null when `character` is still to be typed.
 */
export function adjustSpace(
  target: TextTarget,
  lastEdit: LastEdit,
  character: string,
): LastEdit | null {
  if (lastEdit.kind === 'automaticSpace') {
    if (character === ' ') {
      return target.getTextBefore().endsWith(' ') ? { kind: 'space' } : null;
    }
    const isMoved =
      CLOSING_PUNCTUATION.test(character) &&
      replaceTextBefore(target, ' ', `${character} `);
    return isMoved ? lastEdit : null;
  }
  const followsSpace =
    lastEdit.kind === 'space' ||
    (lastEdit.kind === 'correction' && lastEdit.ending === ' ');
  const isFullStop =
    character === ' ' &&
    followsSpace &&
    WORD_AND_SPACE.test(target.getTextBefore()) &&
    replaceTextBefore(target, ' ', '. ');
  return isFullStop ? { kind: 'other' } : null;
}

/** Undoes a correction or an automatic capital when `character` shows that the word starts an address. */
export function restoreAddressStart(
  target: TextTarget,
  lastEdit: LastEdit,
  character: string,
): void {
  if (
    lastEdit.kind === 'correction' &&
    ADDRESS_CONTINUATION.test(lastEdit.ending + character)
  ) {
    const { text, typedText, ending } = lastEdit;
    replaceTextBefore(target, text + ending, typedText + ending);
  }
  const [addressStart] =
    CAPITALIZED_ADDRESS_START.exec(
      target.getTextBefore().slice(-' Https:'.length),
    ) ?? [];
  if (
    addressStart &&
    ADDRESS_CONTINUATION.test(addressStart.slice(-1) + character)
  ) {
    replaceTextBefore(target, addressStart, addressStart.toLowerCase());
  }
}
