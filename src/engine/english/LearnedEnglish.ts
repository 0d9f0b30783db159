import type { LearnedWord } from '../../storage/models';
import type { LearningRepository } from '../../storage/repositories';
import { getWordCode } from './englishFormat';
import { applyLetterCase } from './letterCase';

const CODE_SPACE = 'english';
const MAX_CACHED_COUNT = 500;
/** A word outside the dictionary may be a typo until the user types it this often or selects it. */
const MIN_CONFIRMING_COUNT = 2;

export interface LearnedEnglishWord {
  code: string;
  text: string;
  count: number;
  /** 0 for a word that was only typed. */
  lastSelected: number;
  isConfirmed: boolean;
}

/** The user's English words and word pairs. Completion reads a bounded cache of the most recent words. */
export class LearnedEnglish {
  private recentWords: LearnedEnglishWord[];

  constructor(private readonly learning: LearningRepository) {
    this.recentWords = learning
      .listRecentWords(CODE_SPACE, MAX_CACHED_COUNT)
      .map(convertWord);
  }

  /** The learned word that `text` spells, at most with more capitals. */
  findConfirmedWord(text: string): string | null {
    const match = this.findWords(getWordCode(text)).find(
      word => word.isConfirmed && applyLetterCase(word.text, text) === text,
    );
    return match?.text ?? null;
  }

  completeWord(code: string): LearnedEnglishWord[] {
    return this.recentWords.filter(
      word => word.isConfirmed && word.code.startsWith(code),
    );
  }

  /** By count, ties by most recent use. */
  findFollowers(word: string, limit: number): string[] {
    return this.learning.findAssociations(word, limit).map(({ next }) => next);
  }

  recordWord(text: string, isSelected: boolean): void {
    const code = getWordCode(text);
    this.learning.recordWord({ codeSpace: CODE_SPACE, code, text, isSelected });
    this.recentWords = [
      ...this.findWords(code),
      ...this.recentWords.filter(word => word.code !== code),
    ].slice(0, MAX_CACHED_COUNT);
  }

  recordPair(previousWord: string, word: string): void {
    this.learning.recordAssociation(previousWord, word);
  }

  forgetWord(text: string): void {
    this.learning.forgetWord(text);
    this.recentWords = this.recentWords.filter(word => word.text !== text);
  }

  private findWords(code: string): LearnedEnglishWord[] {
    return this.learning.findWords(CODE_SPACE, code).map(convertWord);
  }
}

function convertWord({
  code,
  text,
  count,
  lastSelected,
}: LearnedWord): LearnedEnglishWord {
  const isConfirmed = count >= MIN_CONFIRMING_COUNT || lastSelected > 0;
  return { code, text, count, lastSelected, isConfirmed };
}
