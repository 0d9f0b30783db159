import { BackoffModel } from './BackoffModel';

/** The least loss of relative entropy for which an n-gram is kept. They are set so that the file fits its limit. */
const MIN_BIGRAM_GAIN = 8e-9;
const MIN_TRIGRAM_GAIN = 9e-9;

/** The divergence between the event's probability and its estimate by backoff. */
function computeGain(probability: number, estimate: number): number {
  return (
    probability * Math.log(probability / estimate) - probability + estimate
  );
}

/** Returns `model` without the n-grams that backoff predicts well. The backoff weights are left unset. */
export function pruneModel(
  model: BackoffModel,
  wordFrequencies: Float64Array,
): BackoffModel {
  const { bigrams, trigrams, unigramProbabilities } = model;
  const pruned = new BackoffModel(unigramProbabilities.length);
  pruned.unigramProbabilities.set(unigramProbabilities);
  const keepBigram = (previous: number, word: number) => {
    const index = pruned.bigrams.addNgram(previous, word);
    pruned.bigrams.probabilities[index] = model.getBigramProbability(
      previous,
      word,
    );
    return index;
  };

  for (let index = 0; index < bigrams.count; index++) {
    const previous = bigrams.contexts[index];
    const word = bigrams.words[index];
    const estimate =
      model.unigramBackoffWeights[previous] * unigramProbabilities[word];
    const gain = computeGain(bigrams.probabilities[index], estimate);
    if (wordFrequencies[previous] * gain >= MIN_BIGRAM_GAIN) {
      keepBigram(previous, word);
    }
  }
  for (let index = 0; index < trigrams.count; index++) {
    const context = trigrams.contexts[index];
    const first = bigrams.contexts[context];
    const second = bigrams.words[context];
    const word = trigrams.words[index];
    const probability = trigrams.probabilities[index];
    const estimate =
      bigrams.backoffWeights[context] *
      model.getBigramProbability(second, word);
    const contextFrequency =
      wordFrequencies[first] * bigrams.probabilities[context];
    if (
      contextFrequency * computeGain(probability, estimate) >=
      MIN_TRIGRAM_GAIN
    ) {
      keepBigram(second, word);
      const prunedIndex = pruned.trigrams.addNgram(
        keepBigram(first, second),
        word,
      );
      pruned.trigrams.probabilities[prunedIndex] = probability;
    }
  }
  return pruned;
}
