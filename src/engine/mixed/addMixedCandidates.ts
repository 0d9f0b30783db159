import type { EmojiIndex } from '../emoji/EmojiIndex';
import type { EnglishDictionary } from '../english/EnglishDictionary';
import type { Candidate, InputEngine } from '../InputEngine';
import {
  createLiteralCandidate,
  prependCandidates,
  readNext,
} from './candidateSequences';
import { isPinyinPrefix } from './isPinyinPrefix';
import { replaceCandidates } from './replaceCandidates';
import type { UserPhraseIndex } from './UserPhraseIndex';

/** English words and emoji never displace a conversion of the whole input from the first positions. */
const PROTECTED_CANDIDATE_COUNT = 5;
const MAX_EMOJI_COUNT = 2;
const MIN_ENGLISH_LENGTH = 2;
/** Shorter keys are more often the initials of a Chinese word than an English word. */
const MIN_LEADING_ENGLISH_LENGTH = 4;

export interface MixedSources {
  emoji: EmojiIndex;
  /** Null when the engine lists the phrases itself. */
  phrases: UserPhraseIndex | null;
  /** Null when the keys are not letters. */
  english: EnglishDictionary | null;
  /** Whether the keys are full Pinyin, so that an English word may lead when they spell no syllables. */
  canEnglishLead: boolean;
}

function findEmoji(
  emoji: EmojiIndex,
  conversions: readonly Candidate[],
): string[] {
  for (const { words } of conversions) {
    const text = words.map(word => word.text).join('');
    const matches = emoji.findByKeyword(text, MAX_EMOJI_COUNT);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

function findEnglishWords(
  { english, canEnglishLead }: MixedSources,
  keys: string,
): { texts: string[]; isLeading: boolean } {
  if (english === null || keys.length < MIN_ENGLISH_LENGTH) {
    return { texts: [], isLeading: false };
  }
  const [word] = english.findWords(keys).filter(each => !each.isOffensive);
  const isEnglishLikely =
    canEnglishLead &&
    keys.length >= MIN_LEADING_ENGLISH_LENGTH &&
    (word !== undefined || english.hasPrefix(keys)) &&
    !isPinyinPrefix(keys);
  if (word !== undefined) {
    return { texts: [word.text], isLeading: isEnglishLikely && word.isCommon };
  }
  const completions = isEnglishLikely ? english.completeWord(keys, 1) : [];
  return { texts: completions.map(each => each.text), isLeading: false };
}

/** Adds the user's phrases, English words and emoji to a phonetic engine's candidates. */
export function addMixedCandidates(
  engine: InputEngine,
  sources: MixedSources,
): InputEngine {
  return replaceCandidates(engine, (source, keys) => {
    const conversions: Candidate[] = [];
    let next = readNext(source);
    while (
      next !== null &&
      conversions.length < PROTECTED_CANDIDATE_COUNT &&
      (next.keyCount === keys.length || conversions.length === 0)
    ) {
      conversions.push(next);
      next = readNext(source);
    }
    const createLiterals = (texts: readonly string[]) =>
      texts.map(text => createLiteralCandidate(text, keys));
    const english = findEnglishWords(sources, keys);
    const englishCandidates = createLiterals(english.texts);
    const wholeConversions = conversions.filter(
      candidate => candidate.keyCount === keys.length,
    );
    // A conversion that the user has chosen for these keys keeps its position.
    const isEnglishFirst = english.isLeading && !conversions[0]?.isLearned;
    return prependCandidates(
      [
        ...createLiterals(sources.phrases?.findTexts(keys) ?? []),
        ...(isEnglishFirst ? englishCandidates : []),
        ...conversions,
        ...englishCandidates,
        ...createLiterals(findEmoji(sources.emoji, wholeConversions)),
        ...(next === null ? [] : [next]),
      ],
      source,
    );
  });
}
