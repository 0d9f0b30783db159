import { convertProbabilityToCost } from '../../../src/lexicon/format';
import {
  ABBREVIATIONS,
  ABBREVIATION_PER_MILLION,
  ADDED_WORDS,
  ADDED_WORD_PER_MILLION,
  CONTRACTIONS,
  CONTRACTION_PIECES,
  INOFFENSIVE_WORDS,
  OFFENSIVE_ROOTS,
  OFFENSIVE_WORDS,
  REMOVED_WORDS,
} from './additions';
import {
  readOffensiveWords,
  readSpellingLevels,
  readSpokenCounts,
  readWrittenCounts,
} from './sources';

/** Phone typing is closer to dialogue than to books. */
const SPOKEN_SHARE = 0.6;
const MIN_PROBABILITY = 1e-8;
const MILLION = 1e6;

// SCOWL levels.
const MAX_UNCOUNTED_LEVEL = 50;
const MAX_EVERYDAY_LEVEL = 35;
const MAX_SHORT_WORD_LEVEL = 40;

/** Rare words of up to this length are mostly symbols and would hide typos: `ot`, `Th`. */
const SHORT_WORD_LENGTH = 2;
const MIN_SHORT_WORD_PROBABILITY = 1e-5;
/** Added to every spelling of a word but its usual one. */
const OTHER_SPELLING_COST = 50;

const INFLECTIONS = ['', 's', 'es', 'ed', 'ing', 'ers'];
/** An inflection of a shorter word is often another word: `titers`, `cocked`, `spices`. */
const MIN_INFLECTED_LENGTH = 5;

export interface VocabularyWord {
  text: string;
  cost: number;
  isOffensive: boolean;
}

function computeProbabilities(
  sourceDirectory: string,
  spokenCounts: ReadonlyMap<string, number>,
): Map<string, number> {
  const probabilities = new Map<string, number>();
  const addCounts = (counts: ReadonlyMap<string, number>, share: number) => {
    const total = [...counts.values()].reduce((sum, count) => sum + count);
    counts.forEach((count, text) => {
      const word = text.toLowerCase();
      probabilities.set(
        word,
        (probabilities.get(word) ?? 0) + (share * count) / total,
      );
    });
  };
  addCounts(
    new Map(
      [...spokenCounts].filter(([word]) => !CONTRACTION_PIECES.includes(word)),
    ),
    SPOKEN_SHARE,
  );
  addCounts(readWrittenCounts(sourceDirectory), 1 - SPOKEN_SHARE);
  return probabilities;
}

function listOffensiveWords(sourceDirectory: string): Set<string> {
  const stems = [
    ...readOffensiveWords(sourceDirectory),
    ...OFFENSIVE_WORDS,
  ].filter(word => /^[a-z]+$/.test(word) && !INOFFENSIVE_WORDS.includes(word));
  return new Set(
    stems.flatMap(stem => {
      return stem.length >= MIN_INFLECTED_LENGTH
        ? INFLECTIONS.map(ending => stem + ending)
        : [stem, `${stem}s`];
    }),
  );
}

/** Lowercase, unless the word has no such spelling or is mostly a name (John; not Bill or Fox). */
function findUsualSpelling(
  spellings: readonly string[],
  levels: ReadonlyMap<string, number>,
  spokenCounts: ReadonlyMap<string, number>,
): string {
  const word = spellings[0].toLowerCase();
  const getLevel = (spelling: string) => levels.get(spelling) ?? Infinity;
  const name = word.charAt(0).toUpperCase() + word.slice(1);
  const isMostlyName =
    spellings.includes(name) &&
    spokenCounts.has(name) &&
    getLevel(name) <= MAX_UNCOUNTED_LEVEL &&
    getLevel(word) > MAX_EVERYDAY_LEVEL;
  if (isMostlyName) {
    return name;
  }
  return spellings.includes(word)
    ? word
    : [...spellings].sort((left, right) => getLevel(left) - getLevel(right))[0];
}

/** Every accepted spelling, by its lowercase form; the usual spelling comes first. */
export function buildVocabulary(
  sourceDirectory: string,
): Map<string, VocabularyWord[]> {
  const levels = readSpellingLevels();
  const spokenCounts = readSpokenCounts(sourceDirectory);
  const probabilities = computeProbabilities(sourceDirectory, spokenCounts);
  const offensiveWords = listOffensiveWords(sourceDirectory);

  const spellingsByWord = new Map<string, string[]>();
  levels.forEach((level, spelling) => {
    const word = spelling.toLowerCase();
    const probability = probabilities.get(word);
    const isKept =
      word.length > SHORT_WORD_LENGTH
        ? probability !== undefined || level <= MAX_UNCOUNTED_LEVEL
        : level <= MAX_SHORT_WORD_LEVEL &&
          (probability ?? 0) >= MIN_SHORT_WORD_PROBABILITY;
    if (
      isKept &&
      /^[a-z]{2,}$/.test(word) &&
      !REMOVED_WORDS.includes(spelling)
    ) {
      spellingsByWord.set(word, [
        ...(spellingsByWord.get(word) ?? []),
        spelling,
      ]);
    }
  });

  const vocabulary = new Map<string, VocabularyWord[]>();
  const addWord = (spellings: readonly string[], minProbability: number) => {
    const word = spellings[0].toLowerCase();
    const cost = convertProbabilityToCost(
      Math.max(probabilities.get(word) ?? 0, minProbability),
    );
    const isOffensive = offensiveWords.has(word) || OFFENSIVE_ROOTS.test(word);
    vocabulary.set(
      word,
      [...new Set(spellings)].map((text, index) => ({
        text,
        cost: index === 0 ? cost : cost + OTHER_SPELLING_COST,
        isOffensive,
      })),
    );
  };
  spellingsByWord.forEach(spellings =>
    addWord(
      [findUsualSpelling(spellings, levels, spokenCounts), ...spellings],
      MIN_PROBABILITY,
    ),
  );
  const addListedWords = (texts: readonly string[], perMillion: number) =>
    texts.forEach(text =>
      addWord(
        [text, ...(spellingsByWord.get(text.toLowerCase()) ?? [])],
        perMillion / MILLION,
      ),
    );
  addListedWords(ABBREVIATIONS, ABBREVIATION_PER_MILLION);
  addListedWords(['a', 'I', ...ADDED_WORDS], ADDED_WORD_PER_MILLION);
  CONTRACTIONS.forEach(({ text, perMillion }) =>
    addWord([text], perMillion / MILLION),
  );
  return vocabulary;
}
