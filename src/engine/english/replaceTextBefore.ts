import type { TextTarget } from '../TextTarget';

function countCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length++;
  }
  return length;
}

/** Deletes the last character of `text`. Returns false when the target does not end with the rest afterwards. */
function deleteLastCharacter(target: TextTarget, text: string): boolean {
  const textBefore = target.getTextBefore();
  target.deleteBackward();
  if (target.getTextBefore() === textBefore) {
    // That deleted a selection, which the replacement would have overwritten anyway.
    target.deleteBackward();
  }
  return target.getTextBefore().endsWith(text.slice(0, -1));
}

/**
 * Replaces `oldText`, which holds only ASCII characters and apostrophes, before the caret. The host may change the
 * field at any time, so the text is read again around every deletion. Returns false when `oldText` stays.
 */
export function replaceTextBefore(
  target: TextTarget,
  oldText: string,
  newText: string,
): boolean {
  if (!target.getTextBefore().endsWith(oldText)) {
    return false;
  }
  const keptLength = countCommonPrefix(oldText, newText);
  for (let length = oldText.length; length > keptLength; length--) {
    if (!deleteLastCharacter(target, oldText.slice(0, length))) {
      target.insertText(oldText.slice(length - 1));
      return false;
    }
  }
  if (keptLength === newText.length) {
    return true;
  }
  const textBefore = target.getTextBefore();
  target.insertText(newText.slice(keptLength));
  const isRefused = target.getTextBefore() === textBefore;
  if (isRefused) {
    // A full Buffer refuses the longer text, and has room for what was deleted.
    target.insertText(oldText.slice(keptLength));
  }
  return !isRefused;
}
