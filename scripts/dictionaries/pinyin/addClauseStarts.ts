import {
  BOUNDARY_WORD_ID,
  FIRST_WORD_ID,
} from '../../../src/engine/pinyin/modelFormat';
import type { BackoffModel } from './BackoffModel';
import type { Vocabulary } from './Vocabulary';
import { predictFrequencies } from './wordFrequencies';

/** A clause follows each of these words. */
const CONJUNCTIONS = '但是 所以 因为 而且 不过 如果 然而 因此 其实 可是'.split(
  ' ',
);
const CONJUNCTION_WEIGHT = 0.8;
const CONJUNCTION_EXPONENT = 0.7;

/** The share of a word's occurrences that follow no word: a floor, and the share of a typical word. */
const MIN_START_SHARE = 0.06;
const TYPICAL_START_SHARE = 0.26;
/** The estimates are noise for a rarer word. */
const MIN_WORD_PROBABILITY = 3e-6;

/**
 * Adds to `model` the bigrams from a boundary, which no source has. A word is taken to start clauses as far as it
 * follows conjunctions, and as far as the bigrams of `punctuated` leave its frequency unexplained.
 */
export function addClauseStarts(
  model: BackoffModel,
  punctuated: BackoffModel,
  vocabulary: Vocabulary,
): void {
  const conjunctions = CONJUNCTIONS.flatMap(
    text => vocabulary.findId(text) ?? [],
  );
  const isTypable = (word: number) => vocabulary.readings[word].size > 0;
  const frequencies = punctuated.unigramProbabilities;
  const frequenciesAfterWords = predictFrequencies(
    punctuated,
    frequencies.map((frequency, word) => (isTypable(word) ? frequency : 0)),
  );
  for (let word = FIRST_WORD_ID; word < frequencies.length; word++) {
    if (isTypable(word) && frequencies[word] > MIN_WORD_PROBABILITY) {
      const probability = model.unigramProbabilities[word];
      const conjunctionRatio =
        conjunctions.reduce(
          (sum, conjunction) =>
            sum + model.getBigramProbability(conjunction, word),
          0,
        ) /
        (conjunctions.length * probability);
      const startShare =
        Math.max(0, 1 - frequenciesAfterWords[word] / frequencies[word]) +
        MIN_START_SHARE;
      model.bigrams.probabilities[
        model.bigrams.addNgram(BOUNDARY_WORD_ID, word)
      ] =
        probability *
        (CONJUNCTION_WEIGHT * conjunctionRatio + 1 - CONJUNCTION_WEIGHT) **
          CONJUNCTION_EXPONENT *
        (startShare / TYPICAL_START_SHARE);
    }
  }
}
