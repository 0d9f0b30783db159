import type { EmojiIndex } from '../emoji/EmojiIndex';
import type { EnglishDictionary } from '../english/EnglishDictionary';
import type { Candidate, InputEngine } from '../InputEngine';
import {
  createLiteralCandidate,
  createPhraseCandidate,
  prependCandidates,
  readCandidates,
  readNext,
  restoreCandidates,
} from './candidateSequences';
import { joinWordTexts } from './joinWordTexts';
import { isPinyinPrefix } from './pinyinSpellings';
import { transformDecoding } from './overrideEngine';
import type { UserPhraseIndex } from './UserPhraseIndex';

/** Unless the keys are clearly English, words and emoji follow this many conversions of the whole input. */
const LEADING_CONVERSION_COUNT = 5;
const EMOJI_SOURCE_COUNT = 2;
const MIN_KEYS_PER_SYLLABLE = 2;
const MIN_ENGLISH_LENGTH = 2;
/** Shorter keys are more often the initials of a Chinese word than an English word. */
const MIN_LEADING_ENGLISH_LENGTH = 4;
/** Initials seldom hold one. */
const VOWEL = /[aeiou]/;

export interface MixedSources {
  emoji: EmojiIndex;
  /** Null when the engine lists the phrases itself. */
  phrases: UserPhraseIndex | null;
  /** Null when the keys are not letters. */
  english: EnglishDictionary | null;
  /** From this many keys on they can only be full Pinyin, so an English word may lead when they spell no syllables. */
  minFullPinyinLength: number;
}

/** One emoji for one of `conversions`, unless `keys` only abbreviate it. */
function findEmoji(
  emoji: EmojiIndex,
  conversions: readonly Candidate[],
  keys: string,
): string[] {
  for (const { words, keyCount } of conversions) {
    const text = joinWordTexts(words);
    const isSpelledOut =
      keyCount === keys.length &&
      keyCount >= text.length * MIN_KEYS_PER_SYLLABLE;
    const matches = isSpelledOut ? emoji.findByKeyword(text, 1) : [];
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/** The English word or completion for `keys`, and how many conversions precede it. */
function findEnglishWord(
  { english, minFullPinyinLength }: MixedSources,
  keys: string,
): { text: string; index: number } | null {
  if (
    english === null ||
    keys.length < MIN_ENGLISH_LENGTH ||
    !english.hasPrefix(keys)
  ) {
    return null;
  }
  const isNotPinyin =
    keys.length >= minFullPinyinLength && !isPinyinPrefix(keys);
  const isEnglishLikely =
    isNotPinyin && keys.length >= MIN_LEADING_ENGLISH_LENGTH;
  const word = english.findWords(keys).find(each => !each.isOffensive);
  if (word !== undefined) {
    const isCommonEnglish = isNotPinyin && word.isCommon && VOWEL.test(keys);
    const commonWordIndex = isEnglishLikely ? 0 : 1;
    return {
      text: word.text,
      index: isCommonEnglish ? commonWordIndex : LEADING_CONVERSION_COUNT,
    };
  }
  const [completion] = isEnglishLikely ? english.completeWord(keys, 1) : [];
  if (completion === undefined) {
    return null;
  }
  const isSecond =
    completion.isCommon && keys.length > MIN_LEADING_ENGLISH_LENGTH;
  return {
    text: completion.text,
    index: isSecond ? 1 : LEADING_CONVERSION_COUNT,
  };
}

/** Adds the user's phrases, English words and emoji to a phonetic engine's candidates. */
export function addMixedCandidates(
  engine: InputEngine,
  sources: MixedSources,
): InputEngine {
  return transformDecoding(
    engine,
    ({ candidates: decoded, keyLabels }, keys) => {
      const bestConversions = readCandidates(decoded, EMOJI_SOURCE_COUNT);
      const source = restoreCandidates(bestConversions, decoded);
      const phrases = sources.phrases?.findTexts(keys) ?? [];
      const emoji = findEmoji(sources.emoji, bestConversions, keys);
      const english = findEnglishWord(sources, keys);
      if (phrases.length === 0 && emoji.length === 0 && english === null) {
        return { candidates: source };
      }
      const conversions: Candidate[] = [];
      let next = readNext(source);
      while (
        next !== null &&
        conversions.length < LEADING_CONVERSION_COUNT &&
        (next.keyCount === keys.length || conversions.length === 0)
      ) {
        conversions.push(next);
        next = readNext(source);
      }
      // A conversion that the user has chosen for these keys stays first.
      const englishIndex = Math.max(
        english?.index ?? Infinity,
        conversions[0]?.isLearned ? 1 : 0,
      );
      if (english !== null) {
        conversions.splice(
          englishIndex,
          0,
          createLiteralCandidate(english.text, keys),
        );
      }
      const candidates = prependCandidates(
        [
          ...phrases.map(text => createPhraseCandidate(text, keys)),
          ...conversions,
          ...emoji.map(text => createLiteralCandidate(text, keys)),
          ...(next === null ? [] : [next]),
        ],
        source,
      );
      return {
        candidates,
        keyLabels: englishIndex === 0 ? Array.from(keys) : keyLabels,
      };
    },
  );
}
