import { SYLLABLE_SEPARATOR } from '../../../lexicon/format';
import type { Word } from '../../InputEngine';
import { createWordPath, sumPenalties, type Path } from '../candidates/paths';
import {
  countSyllables,
  isExactMatch,
  type Column,
} from '../lattice/latticeTypes';
import type { LearnedWords, RecentWord } from './LearnedWords';

/** A selected word that needs a worse spelling than the best path still leads when it costs less than this more. */
const RESPELLED_WORD_MARGIN = 30;

/** A learned word that covers the whole input, with a path that splits the keys as the word does. */
export interface PreferredWord {
  word: RecentWord;
  path: Path;
}

/** Returns the words that the user has selected for this input before: the closest spelling first, then the latest. */
export function findPreferredWords(
  learnedWords: LearnedWords,
  endColumns: readonly Column[],
  bestPath: Path,
  bestWords: readonly Word[],
): PreferredWord[] {
  const bestPenalty = sumPenalties(bestPath);
  const bestCode = bestWords.map(({ code }) => code).join(SYLLABLE_SEPARATOR);
  const preferredWords = learnedWords
    .findStoredWords(bestCode)
    .map(word => ({ word, path: bestPath }));
  for (const arc of endColumns.flatMap(column => column.leadingArcs)) {
    const { match, cost } = arc;
    const word =
      arc.word === null ? undefined : learnedWords.findWord(arc.word);
    if (
      word !== undefined &&
      word.selectionOrder > 0 &&
      (isExactMatch(match) ||
        match.penalty <= bestPenalty ||
        (countSyllables(match) > 1 &&
          cost < bestPath.cost + RESPELLED_WORD_MARGIN))
    ) {
      preferredWords.push({ word, path: createWordPath(arc, cost) });
    }
  }
  return preferredWords
    .filter(({ word }) => word.selectionOrder > 0)
    .sort(
      (left, right) =>
        sumPenalties(left.path) - sumPenalties(right.path) ||
        right.word.selectionOrder - left.word.selectionOrder,
    );
}
