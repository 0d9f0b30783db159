import type { BackoffModel } from './BackoffModel';
import type { Vocabulary } from './Vocabulary';

const ITERATION_COUNT = 8;

/** Returns how often each word follows, when the previous words occur with `frequencies`. */
export function predictFrequencies(
  { bigrams, unigramProbabilities, unigramBackoffWeights }: BackoffModel,
  frequencies: Float64Array,
): Float64Array {
  const backoffMass = frequencies.reduce(
    (sum, frequency, word) => sum + frequency * unigramBackoffWeights[word],
    0,
  );
  const next = unigramProbabilities.map(
    probability => probability * backoffMass,
  );
  for (let index = 0; index < bigrams.count; index++) {
    const previous = bigrams.contexts[index];
    const word = bigrams.words[index];
    next[word] +=
      frequencies[previous] *
      (bigrams.probabilities[index] -
        unigramBackoffWeights[previous] * unigramProbabilities[word]);
  }
  return next;
}

/**
 * Returns how often each word occurs: the stationary distribution of the bigrams. The unigrams do not say, because
 * smoothing makes them count a word's distinct contexts.
 */
export function computeWordFrequencies(model: BackoffModel): Float64Array {
  let frequencies = model.unigramProbabilities;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const next = predictFrequencies(model, frequencies);
    const total = next.reduce((sum, frequency) => sum + frequency, 0);
    frequencies = next.map(frequency => frequency / total);
  }
  return frequencies;
}

/**
 * Returns how often each word's text occurs, in one piece or in two. The sources' corpora were segmented so that
 * even 一个 and 不是 are nearly always two words.
 */
export function computeTextFrequencies(
  model: BackoffModel,
  vocabulary: Vocabulary,
  wordFrequencies: Float64Array,
): Float64Array {
  return wordFrequencies.map((frequency, word) => {
    const text = vocabulary.texts[word];
    for (let offset = 1; offset < text.length; offset++) {
      const head = vocabulary.findId(text.slice(0, offset));
      const tail = vocabulary.findId(text.slice(offset));
      if (head !== undefined && tail !== undefined) {
        frequency +=
          wordFrequencies[head] * model.getBigramProbability(head, tail);
      }
    }
    return frequency;
  });
}
