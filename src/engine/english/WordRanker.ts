import type { TouchOffset } from '../InputEngine';
import { isPinyinName } from '../mixed/pinyinSpellings';
import { EDIT_COSTS } from './editCosts';
import type { EnglishDictionary, EnglishWord } from './EnglishDictionary';
import { getWordCode } from './englishFormat';
import type { LearnedEnglish, LearnedEnglishWord } from './LearnedEnglish';
import { applyLetterCase, isCapitalized } from './letterCase';

// Costs are on the lexicon's scale: 25 for each factor of ten of probability.
const COMPLETION_COST = 20;
const MISSED_CAPITAL_COST = 20;
const LEARNED_WORD_COST = 110;
/** Below all but the most common words, and equal for all selections, so that the latest one leads. */
const SELECTED_WORD_COST = 65;
const LEARNED_COST_PER_DOUBLING = 8;
/** A word outside the dictionary is the less likely the longer it is. */
const UNKNOWN_BASE_COST = 115;
const UNKNOWN_COST_PER_LETTER = 18;
const MAX_UNKNOWN_COST = 250;
/** An unknown word with a capital inside a sentence, or one that spells Pinyin, is probably a name. */
const NAME_DISCOUNT = 50;
/** A valid word is replaced only by a much more common form of the same letters: "cant" to "can't". */
const FORM_CORRECTION_MARGIN = 45;
const ALTERNATIVE_COST_MARGIN = 20;

const COMPLETION_COUNT = 5;
const MAX_CORRECTED_LENGTH = 24;
const POSSESSIVE_ENDING = /'s$/;

export interface TypedWord {
  text: string;
  previousWord: string;
  isSentenceStart: boolean;
  touchOffsets: readonly (TouchOffset | null)[];
}

export interface RankedWord {
  text: string;
  cost: number;
  isLearned: boolean;
}

/** Ranks the corrections and completions of a typed word. Its results are in the dictionary's own capitals. */
export class WordRanker {
  constructor(
    private readonly dictionary: EnglishDictionary,
    private readonly learned: LearnedEnglish,
  ) {}

  /** The dictionary's word that `text` spells, at most with more capitals. */
  findDictionaryWord(text: string): EnglishWord | undefined {
    return this.dictionary
      .findWords(getWordCode(text))
      .find(word => applyLetterCase(word.text, text) === text);
  }

  /** The words that `typed` may be a misspelling of, best first, and the one that replaces it, if any. */
  rankCorrections(typed: TypedWord): {
    words: RankedWord[];
    correction: string | null;
  } {
    const { text } = typed;
    const code = getWordCode(text);
    const forms = this.dictionary
      .findWords(code)
      .filter(word => !word.isOffensive)
      .map(word => this.rankWord(word, typed, 0));
    const ownWord = this.findDictionaryWord(text);
    const unknownCost = getUnknownCost(typed);
    const typos =
      code.length > 1 && code.length <= MAX_CORRECTED_LENGTH
        ? this.findTypos(
            typed,
            (forms[0]?.cost ?? unknownCost) + ALTERNATIVE_COST_MARGIN,
          )
        : [];
    const words = sortWords([...forms, ...typos]);
    const best: RankedWord | undefined =
      forms[0] ?? (ownWord ? undefined : words[0]);
    const costLimit =
      forms.length === 0 && ownWord === undefined
        ? unknownCost
        : (ownWord?.cost ?? Infinity) - FORM_CORRECTION_MARGIN;
    const isCorrected =
      best !== undefined &&
      best.cost < costLimit &&
      applyLetterCase(best.text, text) !== text &&
      !this.isIntended(text);
    return { words, correction: isCorrected ? best.text : null };
  }

  /** The words that start with `typed`, best first. */
  rankCompletions(typed: TypedWord): RankedWord[] {
    const code = getWordCode(typed.text);
    const getCompletionCost = (text: string) =>
      getWordCode(text) === code ? 0 : COMPLETION_COST;
    const words = this.dictionary
      .completeWord(code, COMPLETION_COUNT)
      .map(word => this.rankWord(word, typed, getCompletionCost(word.text)));
    this.dictionary
      .getFollowerCosts(typed.previousWord)
      .forEach((cost, text) => {
        if (
          text.charAt(0).toLowerCase() === code[0] &&
          getWordCode(text).startsWith(code)
        ) {
          words.push({
            text,
            cost: cost + getCompletionCost(text),
            isLearned: false,
          });
        }
      });
    const learnedWords = this.learned
      .completeWord(code)
      .sort((left, right) => right.lastSelected - left.lastSelected)
      .map(word => ({
        text: word.text,
        cost: getLearnedCost(word) + getCompletionCost(word.text),
        isLearned: true,
      }));
    return sortWords([...words, ...learnedWords]);
  }

  private findTypos(typed: TypedWord, costLimit: number): RankedWord[] {
    const code = getWordCode(typed.text);
    const words = this.dictionary
      .findCorrections(code, typed.touchOffsets, costLimit)
      .map(word =>
        this.rankWord(
          word,
          typed,
          word.editCost +
            (isCapitalized(word.text) && !isCapitalized(typed.text)
              ? MISSED_CAPITAL_COST
              : 0),
        ),
      );
    for (let length = 1; length < code.length; length++) {
      const [first] = this.dictionary.findWords(code.slice(0, length));
      const [second] = first
        ? this.dictionary.findWords(code.slice(length))
        : [];
      const pairCost =
        second && this.dictionary.findPairCost(first.text, second.text);
      if (typeof pairCost === 'number' && !first.isOffensive) {
        const word = this.rankWord(
          first,
          typed,
          pairCost + EDIT_COSTS.omittedSpace,
        );
        words.push({ ...word, text: `${first.text} ${second.text}` });
      }
    }
    return words;
  }

  private rankWord(
    word: EnglishWord,
    typed: TypedWord,
    extraCost: number,
  ): RankedWord {
    const followerCost = this.dictionary
      .getFollowerCosts(typed.previousWord)
      .get(word.text);
    const cost = Math.min(word.cost, followerCost ?? Infinity) + extraCost;
    return { text: word.text, cost, isLearned: false };
  }

  /** Deliberate capitals, a word that the user has taught, and the possessive of a known word. */
  private isIntended(text: string): boolean {
    const stem = text.replace(POSSESSIVE_ENDING, '');
    return (
      /[A-Z]/.test(text.slice(1)) ||
      this.learned.findConfirmedWord(stem) !== null ||
      (stem !== text && this.findDictionaryWord(stem) !== undefined)
    );
  }
}

function getLearnedCost({ count, lastSelected }: LearnedEnglishWord): number {
  return lastSelected > 0
    ? SELECTED_WORD_COST
    : LEARNED_WORD_COST - LEARNED_COST_PER_DOUBLING * Math.log2(count);
}

function getUnknownCost({ text, isSentenceStart }: TypedWord): number {
  const cost = Math.min(
    UNKNOWN_BASE_COST + UNKNOWN_COST_PER_LETTER * text.length,
    MAX_UNKNOWN_COST,
  );
  const isName =
    (isCapitalized(text) && !isSentenceStart) ||
    isPinyinName(text.toLowerCase());
  return isName ? cost - NAME_DISCOUNT : cost;
}

export function sortWords(words: RankedWord[]): RankedWord[] {
  return words.sort((left, right) => left.cost - right.cost);
}
