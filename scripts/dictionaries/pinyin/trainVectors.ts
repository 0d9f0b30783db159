import * as modelFormat from '../../../src/engine/pinyin/modelFormat';
import { createRandom } from '../../support/createRandom';
import type { NgramTable } from './NgramTable';

// A local binding: under tsx an imported one is a getter call, which makes training several times slower.
const { VECTOR_LENGTH } = modelFormat;

const EPOCH_COUNT = 6;
/** The bigrams of one update. Each one's history, paired with the others' words, gives the negative samples. */
const BATCH_SIZE = 8;
const LEARNING_RATE = 0.4;
const INITIAL_RANGE = 0.2;
const SEED = 1;

/** The vectors of one side of a bigram. A word's vector is the sum of its features' vectors, trained by AdaGrad. */
class VectorTable {
  /** The vectors of the batch's words, and the gradients of the objective with respect to them. */
  readonly batch = new Float32Array(BATCH_SIZE * VECTOR_LENGTH);
  readonly gradients = new Float32Array(BATCH_SIZE * VECTOR_LENGTH);
  private readonly batchWords = new Int32Array(BATCH_SIZE);
  private readonly weights: Float32Array;
  private readonly squaredGradientSums: Float32Array;

  constructor(
    private readonly features: readonly (readonly number[])[],
    featureCount: number,
    random: () => number,
  ) {
    // A word's own feature, whose id is the word's, starts at zero: a rare word stays close to its shared features.
    this.weights = Float32Array.from(
      { length: featureCount * VECTOR_LENGTH },
      (_, index) =>
        index < features.length * VECTOR_LENGTH
          ? 0
          : (random() - 0.5) * INITIAL_RANGE,
    );
    this.squaredGradientSums = new Float32Array(featureCount).fill(1);
  }

  loadWord(row: number, word: number): void {
    this.batchWords[row] = word;
    this.writeVector(word, this.batch, row * VECTOR_LENGTH);
  }

  applyGradients(): void {
    const { gradients, weights, squaredGradientSums } = this;
    for (let row = 0; row < BATCH_SIZE; row++) {
      const start = row * VECTOR_LENGTH;
      const squaredNorm = multiplyVectors(gradients, start, gradients, start);
      for (const feature of this.features[this.batchWords[row]]) {
        squaredGradientSums[feature] += squaredNorm;
        const rate = LEARNING_RATE / Math.sqrt(squaredGradientSums[feature]);
        addVector(weights, feature * VECTOR_LENGTH, gradients, start, rate);
      }
    }
    gradients.fill(0);
  }

  collectVectors(): Float32Array {
    const vectors = new Float32Array(this.features.length * VECTOR_LENGTH);
    this.features.forEach((_, word) =>
      this.writeVector(word, vectors, word * VECTOR_LENGTH),
    );
    return vectors;
  }

  private writeVector(word: number, target: Float32Array, start: number): void {
    target.fill(0, start, start + VECTOR_LENGTH);
    for (const feature of this.features[word]) {
      addVector(target, start, this.weights, feature * VECTOR_LENGTH, 1);
    }
  }
}

function multiplyVectors(
  left: Float32Array,
  leftStart: number,
  right: Float32Array,
  rightStart: number,
): number {
  let product = 0;
  for (let offset = 0; offset < VECTOR_LENGTH; offset++) {
    product += left[leftStart + offset] * right[rightStart + offset];
  }
  return product;
}

export function addVector(
  target: Float32Array,
  targetStart: number,
  source: Float32Array,
  sourceStart: number,
  scale: number,
): void {
  for (let offset = 0; offset < VECTOR_LENGTH; offset++) {
    target[targetStart + offset] += scale * source[sourceStart + offset];
  }
}

/** By word: `VECTOR_LENGTH` numbers for the word as a history, and as many for it as the following word. */
export interface WordVectors {
  history: Float32Array;
  following: Float32Array;
}

/**
 * Factorizes the set of `bigrams` by skip-gram with negative sampling, so that the product of two words' vectors
 * estimates their pointwise mutual information in nats. Every bigram counts once, as unseen pairs resemble rare ones.
 * `featureNames` lists, by word, what the word shares with others.
 */
export function trainVectors(
  bigrams: NgramTable,
  featureNames: readonly (readonly string[])[],
): WordVectors {
  const wordCount = featureNames.length;
  const featureIds = new Map(
    [...new Set(featureNames.flat())].map((name, index) => [
      name,
      wordCount + index,
    ]),
  );
  const features = featureNames.map((names, word) => [
    word,
    ...names.map(name => featureIds.get(name) ?? word),
  ]);
  const random = createRandom(SEED);
  const history = new VectorTable(
    features,
    wordCount + featureIds.size,
    random,
  );
  const following = new VectorTable(
    features,
    wordCount + featureIds.size,
    random,
  );

  const negativeLogCount = Math.log(BATCH_SIZE - 1);
  for (
    let sample = 0;
    sample < EPOCH_COUNT * bigrams.count;
    sample += BATCH_SIZE
  ) {
    for (let row = 0; row < BATCH_SIZE; row++) {
      const index = Math.floor(random() * bigrams.count);
      history.loadWord(row, bigrams.contexts[index]);
      following.loadWord(row, bigrams.words[index]);
    }
    for (let left = 0; left < history.batch.length; left += VECTOR_LENGTH) {
      for (
        let right = 0;
        right < following.batch.length;
        right += VECTOR_LENGTH
      ) {
        const product = multiplyVectors(
          history.batch,
          left,
          following.batch,
          right,
        );
        const error =
          Number(left === right) -
          1 / (1 + Math.exp(negativeLogCount - product));
        addVector(history.gradients, left, following.batch, right, error);
        addVector(following.gradients, right, history.batch, left, error);
      }
    }
    history.applyGradients();
    following.applyGradients();
  }
  return {
    history: history.collectVectors(),
    following: following.collectVectors(),
  };
}
