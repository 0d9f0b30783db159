import type { BackoffModel } from './BackoffModel';
import type { NgramTable } from './NgramTable';

/** Keeps a backoff weight finite where the n-grams of a context hold nearly all of the probability. */
const MIN_REMAINING_PROBABILITY = 0.002;

function setBackoffWeights(
  backoffWeights: Float64Array,
  ngrams: NgramTable,
  getLowerOrderProbability: (context: number, word: number) => number,
): void {
  const sums = new Float64Array(backoffWeights.length);
  const lowerOrderSums = new Float64Array(backoffWeights.length);
  for (let index = 0; index < ngrams.count; index++) {
    const context = ngrams.contexts[index];
    sums[context] += ngrams.probabilities[index];
    lowerOrderSums[context] += getLowerOrderProbability(
      context,
      ngrams.words[index],
    );
  }
  for (let context = 0; context < sums.length; context++) {
    backoffWeights[context] =
      Math.max(1 - sums[context], MIN_REMAINING_PROBABILITY) /
      Math.max(1 - lowerOrderSums[context], MIN_REMAINING_PROBABILITY);
  }
}

/** Sets the backoff weights so that the probabilities after each history sum to 1. */
export function normalizeModel(model: BackoffModel): void {
  const { bigrams, trigrams } = model;
  setBackoffWeights(
    model.unigramBackoffWeights,
    bigrams,
    (_, word) => model.unigramProbabilities[word],
  );
  setBackoffWeights(bigrams.backoffWeights, trigrams, (context, word) =>
    model.getBigramProbability(bigrams.words[context], word),
  );
}
