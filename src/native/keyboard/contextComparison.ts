import type { TextContext } from '../../services/TextProxy';

export function isSameContext(first: TextContext, second: TextContext) {
  return (
    first.before === second.before &&
    first.selected === second.selected &&
    first.after === second.after
  );
}

/** Whether the two can be differently truncated views of the same text and selection. */
export function isConsistentContext(
  reported: TextContext,
  predicted: TextContext,
): boolean {
  if (reported.selected !== predicted.selected) {
    return false;
  }
  if (reported.before + reported.after === predicted.before + predicted.after) {
    return reported.before === predicted.before;
  }
  return (
    hasCommonEnd(reported.before, predicted.before) &&
    hasCommonStart(reported.after, predicted.after)
  );
}

function hasCommonEnd(reported: string, predicted: string): boolean {
  if (reported === '') {
    // iOS starts the context at the paragraph. Anywhere else, an empty context is a cleared field.
    return predicted === '' || predicted.endsWith('\n');
  }
  return (
    predicted !== '' &&
    (reported.endsWith(predicted) || predicted.endsWith(reported))
  );
}

function hasCommonStart(reported: string, predicted: string): boolean {
  return reported.startsWith(predicted) || predicted.startsWith(reported);
}
