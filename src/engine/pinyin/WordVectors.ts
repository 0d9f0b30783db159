import {
  COST_PER_DECADE,
  type Sections,
  type UintArray,
} from '../../lexicon/format';
import { VECTOR_LENGTH, VECTOR_SCALE } from './modelFormat';

const COST_PER_NAT = COST_PER_DECADE / Math.LN10;
const COST_PER_PRODUCT_UNIT = -COST_PER_NAT / VECTOR_SCALE ** 2;

/** Four components are read at once, because in Hermes a typed array read costs much more than two shifts. */
const COMPONENTS_PER_ELEMENT = Int32Array.BYTES_PER_ELEMENT;
const ELEMENTS_PER_VECTOR = VECTOR_LENGTH / COMPONENTS_PER_ELEMENT;

function viewPacked({ buffer, byteOffset, length }: UintArray): Int32Array {
  return new Int32Array(buffer, byteOffset, length / COMPONENTS_PER_ELEMENT);
}

/** Estimates how well two words go together when the n-grams do not say. */
export class WordVectors {
  private readonly vectorIndexes: UintArray;
  private readonly historyVectors: Int32Array;
  private readonly followingVectors: Int32Array;

  constructor({
    wordVectorIndexes,
    historyVectors,
    followingVectors,
  }: Sections) {
    this.vectorIndexes = wordVectorIndexes;
    this.historyVectors = viewPacked(historyVectors);
    this.followingVectors = viewPacked(followingVectors);
  }

  /** The pointwise mutual information of the two words as a cost: negative when they attract each other. */
  getAffinityCost(previousWordId: number, wordId: number): number {
    const { vectorIndexes, historyVectors, followingVectors } = this;
    let leftIndex = vectorIndexes[previousWordId] * ELEMENTS_PER_VECTOR;
    let rightIndex = vectorIndexes[wordId] * ELEMENTS_PER_VECTOR;
    const leftEnd = leftIndex + ELEMENTS_PER_VECTOR;
    let product = 0;
    while (leftIndex < leftEnd) {
      const left = historyVectors[leftIndex++];
      const right = followingVectors[rightIndex++];
      // Each pair of shifts extracts one signed byte.
      product +=
        (left >> 24) * (right >> 24) +
        ((left << 8) >> 24) * ((right << 8) >> 24) +
        ((left << 16) >> 24) * ((right << 16) >> 24) +
        ((left << 24) >> 24) * ((right << 24) >> 24);
    }
    return product * COST_PER_PRODUCT_UNIT;
  }
}
