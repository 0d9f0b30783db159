import { FIRST_WORD_ID } from '../../../src/engine/pinyin/modelFormat';
import type { BackoffModel } from './BackoffModel';

/** The sources leave too much probability to the unseen successors of words that have many seen ones. */
const BACKOFF_EXPONENT = 1.6;

/** Exponents of the ratio between a word's probability in the word list and in the model. */
const NGRAM_LIST_EXPONENT = 0.09;
const TEXT_LIST_EXPONENT = 0.15;
const MIN_LIST_PROBABILITY = 1e-7;

function computeListRatio(listProbability: number, frequency: number): number {
  return (listProbability + MIN_LIST_PROBABILITY) / frequency;
}

/** Applies two log-linear corrections. The result ranks better, but is no longer normalized. */
export function adjustModel(
  model: BackoffModel,
  wordFrequencies: Float64Array,
  listProbabilities: Float64Array,
): void {
  const factors = wordFrequencies.map((frequency, word) =>
    word < FIRST_WORD_ID
      ? 1
      : computeListRatio(listProbabilities[word], frequency) **
        NGRAM_LIST_EXPONENT,
  );
  for (let word = FIRST_WORD_ID; word < factors.length; word++) {
    model.unigramProbabilities[word] *= factors[word];
    model.unigramBackoffWeights[word] **= BACKOFF_EXPONENT;
  }
  for (const ngrams of [model.bigrams, model.trigrams]) {
    for (let index = 0; index < ngrams.count; index++) {
      ngrams.probabilities[index] *= factors[ngrams.words[index]];
    }
  }
}

/** Favours the texts that the word list knows as words over the equally frequent ones that are mere sequences. */
export function adjustTextFrequencies(
  textFrequencies: Float64Array,
  listProbabilities: Float64Array,
): Float64Array {
  return textFrequencies.map(
    (frequency, word) =>
      frequency *
      computeListRatio(listProbabilities[word], frequency) **
        TEXT_LIST_EXPONENT,
  );
}
