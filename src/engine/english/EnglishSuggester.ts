import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { UserPhrase } from '../../storage/models';
import type { LearningRepository } from '../../storage/repositories';
import { EmojiIndex } from '../emoji/EmojiIndex';
import { UserPhraseIndex } from '../mixed/UserPhraseIndex';
import { EnglishDictionary } from './EnglishDictionary';
import { getWordCode } from './englishFormat';
import { LearnedEnglish } from './LearnedEnglish';
import { applyLetterCase } from './letterCase';
import {
  WordRanker,
  sortWords,
  type RankedWord,
  type TypedWord,
} from './WordRanker';

const SUGGESTION_COUNT = 5;
const EMOJI_INDEX = 3;
/** Shorter keywords are country codes and letters. */
const MIN_EMOJI_KEYWORD_LENGTH = 3;
const MIN_UNFINISHED_LENGTH = 4;
/** A correction that only adds letters must be this much better than every other word. */
const COMPLETION_COST_MARGIN = 10;
const MAX_LEARNED_LENGTH = 32;

export interface EnglishSources {
  lexicons: LexiconCatalog;
  learning: LearningRepository;
  userPhrases: readonly UserPhrase[];
  emojiVersion: number;
  /** False leaves typed words as they are and keeps the suggestions. True by default. */
  correctsTypos?: boolean;
}

interface Suggestion {
  /** Exactly what is shown and what is inserted. */
  text: string;
  comment: string;
  isLearned: boolean;
  /** `text` in the dictionary's own capitals. Null for an emoji or a user phrase, which are not learned. */
  word: string | null;
}

export interface Suggestions {
  kind: 'none' | 'completion' | 'prediction';
  candidates: readonly Suggestion[];
  /** The candidate that replaces the word when it ends; -1 for none. */
  correctionIndex: number;
}

export const NO_SUGGESTIONS: Suggestions = {
  kind: 'none',
  candidates: [],
  correctionIndex: -1,
};

function createSuggestion(
  text: string,
  word: string | null,
  isLearned = false,
): Suggestion {
  return { text, comment: '', isLearned, word };
}

function removeDuplicates(suggestions: readonly Suggestion[]): Suggestion[] {
  const texts = suggestions.map(suggestion => suggestion.text);
  return suggestions.filter(({ text }, index) => texts.indexOf(text) === index);
}

/**
 * Whether `code` is more likely the start of a word than a misspelled `correction`: `tomor` is not "tumor", and `hel`
 * starts "help" as well as "hell".
 */
function isUnfinished(
  code: string,
  correction: string,
  ranked: readonly RankedWord[],
): boolean {
  const correctionCode = getWordCode(correction);
  if (correctionCode === code) {
    return false;
  }
  const [best] = ranked;
  const alternative = ranked.find(word => word.text !== correction);
  if (correctionCode.startsWith(code) && alternative !== undefined) {
    return alternative.cost < best.cost + COMPLETION_COST_MARGIN;
  }
  return code.length >= MIN_UNFINISHED_LENGTH && best.text !== correction;
}

/** Builds the suggestion bar's lists and keeps the learned data behind them. It never touches the text. */
export class EnglishSuggester {
  private readonly dictionary: EnglishDictionary;
  private readonly learned: LearnedEnglish;
  private readonly ranker: WordRanker;
  private readonly phrases: UserPhraseIndex;
  private readonly emoji: EmojiIndex;

  constructor({
    lexicons,
    learning,
    userPhrases,
    emojiVersion,
  }: EnglishSources) {
    this.dictionary = new EnglishDictionary(lexicons);
    this.learned = new LearnedEnglish(learning);
    this.ranker = new WordRanker(this.dictionary, this.learned);
    this.phrases = new UserPhraseIndex(userPhrases);
    this.emoji = new EmojiIndex(lexicons, emojiVersion);
  }

  /** The typed word leads unless it is offensive, so that a tap keeps it; then come its correction and completions. */
  suggestWords(typed: TypedWord, canCorrect: boolean): Suggestions {
    const code = getWordCode(typed.text);
    const phrases = this.phrases.findTexts(code);
    const { words, correction } = this.ranker.rankCorrections(typed);
    const ranked = sortWords([...words, ...this.ranker.rankCompletions(typed)]);
    const suggestWord = (word: string) =>
      createSuggestion(
        applyLetterCase(word, typed.text),
        word,
        ranked.some(each => each.isLearned && each.text === word),
      );
    const ownWord = this.ranker.findDictionaryWord(typed.text);
    const isCorrected =
      canCorrect &&
      correction !== null &&
      phrases.length === 0 &&
      !isUnfinished(code, correction, ranked);
    const candidates = removeDuplicates([
      ...(ownWord?.isOffensive
        ? []
        : [suggestWord(ownWord?.text ?? typed.text)]),
      ...phrases.map(text => createSuggestion(text, null)),
      ...(isCorrected ? [suggestWord(correction)] : []),
      ...ranked
        .slice(0, 2 * SUGGESTION_COUNT)
        .map(word => suggestWord(word.text)),
    ]).slice(0, SUGGESTION_COUNT);
    if (code.length >= MIN_EMOJI_KEYWORD_LENGTH) {
      const emoji = this.emoji.findByKeyword(code, 1);
      candidates.splice(
        EMOJI_INDEX,
        0,
        ...emoji.map(text => createSuggestion(text, null)),
      );
    }
    return {
      kind: 'completion',
      candidates,
      correctionIndex: isCorrected ? 1 : -1,
    };
  }

  /** The user's own word pairs, then the dictionary's. */
  predictWords(previousWord: string): Suggestions {
    const word = this.findKnownWord(previousWord) ?? previousWord;
    const learnedWords = this.learned.findFollowers(word, SUGGESTION_COUNT);
    const words = new Set([
      ...learnedWords,
      ...this.dictionary.getFollowerCosts(word).keys(),
    ]);
    const candidates = [...words]
      .slice(0, SUGGESTION_COUNT)
      .map(text => createSuggestion(text, text, learnedWords.includes(text)));
    return candidates.length === 0
      ? NO_SUGGESTIONS
      : { kind: 'prediction', candidates, correctionIndex: -1 };
  }

  /** `isSelected`: the user chose `text` over a correction or from the bar. */
  learnWord(text: string, previousWord: string, isSelected: boolean): void {
    const dictionaryWord = this.ranker.findDictionaryWord(text);
    if (dictionaryWord?.isOffensive || text.length > MAX_LEARNED_LENGTH) {
      return;
    }
    if (text.length > 1) {
      this.learned.recordWord(
        dictionaryWord?.text ?? this.findKnownWord(text) ?? text,
        isSelected,
      );
    }
    const word = this.findKnownWord(text);
    const knownPreviousWord = this.findKnownWord(previousWord);
    if (word !== null && knownPreviousWord !== null) {
      this.learned.recordPair(knownPreviousWord, word);
    }
  }

  forgetWord(word: string): void {
    this.learned.forgetWord(word);
  }

  /** `text` in the capitals of the dictionary or of the learned data; null for an unknown or offensive word. */
  private findKnownWord(text: string): string | null {
    const dictionaryWord = this.ranker.findDictionaryWord(text);
    if (dictionaryWord !== undefined) {
      return dictionaryWord.isOffensive ? null : dictionaryWord.text;
    }
    return this.learned.findConfirmedWord(text);
  }
}
