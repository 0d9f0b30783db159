import { NO_NGRAM, NgramTable } from './NgramTable';

/** A trigram model in floating point, over the ids of a `Vocabulary`. */
export class BackoffModel {
  readonly unigramProbabilities: Float64Array;
  readonly unigramBackoffWeights: Float64Array;
  readonly bigrams = new NgramTable();
  readonly trigrams = new NgramTable();

  constructor(wordCount: number) {
    this.unigramProbabilities = new Float64Array(wordCount);
    this.unigramBackoffWeights = new Float64Array(wordCount).fill(1);
  }

  getBigramProbability(previous: number, word: number): number {
    const index = this.bigrams.findNgram(previous, word);
    return index === NO_NGRAM
      ? this.unigramBackoffWeights[previous] * this.unigramProbabilities[word]
      : this.bigrams.probabilities[index];
  }

  getTrigramProbability(first: number, second: number, word: number): number {
    const context = this.bigrams.findNgram(first, second);
    if (context === NO_NGRAM) {
      return this.getBigramProbability(second, word);
    }
    const index = this.trigrams.findNgram(context, word);
    return index === NO_NGRAM
      ? this.bigrams.backoffWeights[context] *
          this.getBigramProbability(second, word)
      : this.trigrams.probabilities[index];
  }
}
