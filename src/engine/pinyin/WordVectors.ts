import {
  COST_PER_DECADE,
  type Sections,
  type UintArray,
} from '../../lexicon/format';
import { VECTOR_LENGTH, VECTOR_SCALE } from './modelFormat';

const COST_PER_NAT = COST_PER_DECADE / Math.LN10;
const COST_PER_PRODUCT_UNIT = -COST_PER_NAT / VECTOR_SCALE ** 2;

function viewSigned({ buffer, byteOffset, length }: UintArray): Int8Array {
  return new Int8Array(buffer, byteOffset, length);
}

/** Estimates how well two words go together when the n-grams do not say. */
export class WordVectors {
  private readonly vectorIndexes: UintArray;
  private readonly historyVectors: Int8Array;
  private readonly followingVectors: Int8Array;

  constructor({
    wordVectorIndexes,
    historyVectors,
    followingVectors,
  }: Sections) {
    this.vectorIndexes = wordVectorIndexes;
    this.historyVectors = viewSigned(historyVectors);
    this.followingVectors = viewSigned(followingVectors);
  }

  /** The pointwise mutual information of the two words as a cost: negative when they attract each other. */
  getAffinityCost(previousWordId: number, wordId: number): number {
    const {
      vectorIndexes,
      historyVectors: left,
      followingVectors: right,
    } = this;
    let leftIndex = vectorIndexes[previousWordId] * VECTOR_LENGTH;
    let rightIndex = vectorIndexes[wordId] * VECTOR_LENGTH;
    let product = 0;
    // Unrolled, because in Hermes the loop's own instructions cost as much as a multiplication.
    for (
      const end = leftIndex + VECTOR_LENGTH;
      leftIndex < end;
      leftIndex += 4, rightIndex += 4
    ) {
      product +=
        left[leftIndex] * right[rightIndex] +
        left[leftIndex + 1] * right[rightIndex + 1] +
        left[leftIndex + 2] * right[rightIndex + 2] +
        left[leftIndex + 3] * right[rightIndex + 3];
    }
    return product * COST_PER_PRODUCT_UNIT;
  }
}
