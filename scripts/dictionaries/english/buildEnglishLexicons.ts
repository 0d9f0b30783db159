import {
  OFFENSIVE_WORD_ID,
  getWordCode,
} from '../../../src/engine/english/englishFormat';
import {
  UNKNOWN_WORD_ID,
  convertCostToProbability,
  convertProbabilityToCost,
} from '../../../src/lexicon/format';
import { LexiconWriter } from '../../../src/lexicon/LexiconWriter';
import { runSteps } from '../../../src/lexicon/steps';
import { CONTRACTIONS } from './additions';
import { buildVocabulary } from './buildVocabulary';
import { readPairCounts, readWrittenCounts } from './sources';

const MAX_FOLLOWER_COUNT = 64;
/** The share of a word's occurrences that its listed pairs are taken to cover. */
const LISTED_PAIR_SHARE = 0.7;
/** Pairs are counted in writing. This power of a word's spoken-to-written ratio moves them toward dialogue. */
const REGISTER_EXPONENT = 0.7;
const MAX_REGISTER_RATIO = 4;

type PairCounts = Map<string, Map<string, number>>;

export function buildEnglishLexicon(sourceDirectory: string): Uint8Array {
  const writer = new LexiconWriter({ codeKind: 'characters' });
  for (const spellings of buildVocabulary(sourceDirectory).values()) {
    for (const { text, cost, isOffensive } of spellings) {
      writer.addEntry(
        getWordCode(text),
        text,
        cost,
        isOffensive ? OFFENSIVE_WORD_ID : UNKNOWN_WORD_ID,
      );
    }
  }
  return runSteps(writer.compile());
}

/** The words that follow both "not" and the auxiliary. After "do", whose own followers are mostly subjects, "I" stands in. */
function findNegationFollowers(
  pairs: PairCounts,
  auxiliary: string,
): Map<string, number> {
  const counts = pairs.get(
    /^(?:do|does|did)$/.test(auxiliary) ? 'i' : auxiliary,
  );
  return new Map(
    [...(pairs.get('not') ?? [])].flatMap(([word, count]) => {
      const auxiliaryCount = counts?.get(word);
      return auxiliaryCount === undefined
        ? []
        : [[word, Math.min(count, auxiliaryCount)] as const];
    }),
  );
}

/** The source has no contractions, so their pairs are estimated from the words that they stand for. */
function addContractionPairs(
  pairs: PairCounts,
  getProbability: (word: string) => number,
): void {
  for (const { text, expansion } of CONTRACTIONS) {
    const [firstWord, secondWord] = expansion;
    const word = text.toLowerCase();
    if (secondWord !== 'not') {
      pairs.set(word, new Map(pairs.get(secondWord)));
      continue;
    }
    pairs.set(word, findNegationFollowers(pairs, firstWord));
    const share = getProbability(word) / getProbability(firstWord);
    for (const counts of pairs.values()) {
      const count = counts.get(firstWord);
      if (count !== undefined) {
        counts.set(word, count * share);
      }
    }
  }
}

export function buildEnglishBigramLexicon(sourceDirectory: string): Uint8Array {
  const vocabulary = buildVocabulary(sourceDirectory);
  const writtenCounts = readWrittenCounts(sourceDirectory);
  const writtenTotal = [...writtenCounts.values()].reduce(
    (sum, count) => sum + count,
  );
  const pairs = readPairCounts(sourceDirectory);
  addContractionPairs(pairs, word =>
    convertCostToProbability(vocabulary.get(word)?.[0].cost ?? Infinity),
  );

  const writer = new LexiconWriter({ codeKind: 'characters' });
  pairs.forEach((counts, word) => {
    const followers = [...counts].flatMap(([nextWord, count]) => {
      const [next] = vocabulary.get(nextWord) ?? [];
      if (next === undefined || next.isOffensive) {
        return [];
      }
      const writtenCount = nextWord.includes("'")
        ? undefined
        : writtenCounts.get(nextWord);
      const ratio =
        writtenCount === undefined
          ? 1
          : (convertCostToProbability(next.cost) * writtenTotal) / writtenCount;
      return [
        {
          text: next.text,
          weight:
            count * Math.min(ratio, MAX_REGISTER_RATIO) ** REGISTER_EXPONENT,
        },
      ];
    });
    const total = followers.reduce((sum, { weight }) => sum + weight, 0);
    followers
      .sort((left, right) => right.weight - left.weight)
      .slice(0, vocabulary.has(word) ? MAX_FOLLOWER_COUNT : 0)
      .forEach(({ text, weight }) =>
        writer.addEntry(
          word,
          text,
          convertProbabilityToCost((LISTED_PAIR_SHARE * weight) / total),
        ),
      );
  });
  return runSteps(writer.compile());
}
