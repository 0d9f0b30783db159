import type { Candidate } from '../engine/InputEngine';
import { splitGraphemes } from '../text/graphemes';

/** The last word may be unfinished, and the one before it may be the start of a longer word. */
const PENDING_WORD_COUNT = 2;

/**
 * Returns `sentence` without its last words, whose keys stay in the composition, or `sentence` itself when it
 * cannot be divided. A key label that ends with a separator ends a syllable.
 */
export function truncateSentence(
  sentence: Candidate,
  keyLabels: readonly string[],
): Candidate {
  const words = sentence.words.slice(0, -PENDING_WORD_COUNT);
  const syllableCount = words.reduce(
    (sum, word) => sum + word.code.split(' ').length,
    0,
  );
  const syllableEnds = keyLabels.flatMap((label, index) =>
    /[ ']$/.test(label) ? [index + 1] : [],
  );
  if (syllableCount === 0 || syllableCount > syllableEnds.length) {
    return sentence;
  }
  const graphemeCount = splitGraphemes(
    words.map(word => word.text).join(''),
  ).length;
  const text = splitGraphemes(sentence.text).slice(0, graphemeCount).join('');
  return {
    ...sentence,
    text,
    words,
    keyCount: syllableEnds[syllableCount - 1],
  };
}
