import { SYLLABLE_SEPARATOR } from '../../../lexicon/format';
import { createPath, sumPenalties, type Path } from '../candidates/paths';
import {
  countSyllables,
  isExactMatch,
  type Column,
} from '../lattice/latticeTypes';
import type { LearnedWords } from './LearnedWords';

/** A selected word that needs a worse spelling than the best path still leads when it costs less than this more. */
const RESPELLED_WORD_MARGIN = 30;

/** Returns the words that the user has selected for this input before: the closest spelling first, then the latest. */
export function findSelectedPaths(
  learnedWords: LearnedWords,
  endColumns: readonly Column[],
  bestPath: Path,
): Path[] {
  const bestPenalty = sumPenalties(bestPath);
  const bestCode = bestPath.words
    .map(({ code }) => code)
    .join(SYLLABLE_SEPARATOR);
  // A stored word with the best path's code splits the keys as that path does.
  const selections = learnedWords
    .findStoredWords(bestCode)
    .map(({ text, code, selectionOrder }) => ({
      path: { ...bestPath, text, words: [{ text, code }] } as Path,
      selectionOrder,
    }));
  for (const arc of endColumns.flatMap(column => column.leadingArcs)) {
    const { match, cost, word } = arc;
    const isCloseSpelling =
      isExactMatch(match) ||
      match.penalty <= bestPenalty ||
      (countSyllables(match) > 1 &&
        cost < bestPath.cost + RESPELLED_WORD_MARGIN);
    if (
      typeof word !== 'number' &&
      word.selectionOrder > 0 &&
      isCloseSpelling
    ) {
      const { text, code, selectionOrder } = word;
      selections.push({
        path: createPath(null, arc, { text, code }, cost),
        selectionOrder,
      });
    }
  }
  return selections
    .filter(({ selectionOrder }) => selectionOrder > 0)
    .sort(
      (left, right) =>
        sumPenalties(left.path) - sumPenalties(right.path) ||
        right.selectionOrder - left.selectionOrder,
    )
    .map(({ path }) => path);
}
