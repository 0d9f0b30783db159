import { SYLLABLE_SEPARATOR } from '../../../lexicon/format';
import type { Commit, Word } from '../../InputEngine';
import type { LearnedWords } from './LearnedWords';

/** A longer text is a sentence, which is unlikely to be typed again; only its words are learned. */
const MAX_PHRASE_SYLLABLE_COUNT = 16;

/** Counts the words of `commit`, and makes one word of a text that the user assembled or preferred. */
export function learnCommit(
  learnedWords: LearnedWords,
  { previousWord, selections }: Commit,
): void {
  const words: Word[] = [];
  for (const { candidate, isExplicit } of selections) {
    for (const word of candidate.words) {
      learnedWords.recordWord(word, isExplicit && candidate.words.length === 1);
      const previous = words[words.length - 1]?.text ?? previousWord;
      if (previous !== null) {
        learnedWords.noteAssociation(previous, word.text);
      }
      words.push(word);
    }
  }

  const code = words.map(word => word.code).join(SYLLABLE_SEPARATOR);
  if (
    words.length > 1 &&
    (selections.length > 1 || selections[0].isExplicit) &&
    selections.every(({ candidate }) => candidate.words.length > 0) &&
    code.split(SYLLABLE_SEPARATOR).length <= MAX_PHRASE_SYLLABLE_COUNT
  ) {
    learnedWords.recordWord(
      { text: words.map(word => word.text).join(''), code },
      true,
    );
  }
}
