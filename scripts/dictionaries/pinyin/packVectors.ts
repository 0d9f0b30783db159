import {
  VECTOR_LENGTH,
  VECTOR_SCALE,
} from '../../../src/engine/pinyin/modelFormat';
import { addVector, type WordVectors } from './trainVectors';

/** The most frequent words keep their own vectors. The others share the mean of those with the same last character. */
const OWN_VECTOR_COUNT = 24000;
const MAX_COMPONENT = 127;

export interface PackedVectors {
  /** By the vocabulary's ids. */
  vectorIndexes: number[];
  /** Signed bytes. */
  historyVectors: Uint8Array;
  followingVectors: Uint8Array;
}

export function packVectors(
  vectors: WordVectors,
  texts: readonly string[],
  wordFrequencies: Float64Array,
): PackedVectors {
  const minFrequency =
    wordFrequencies.slice().sort().at(-OWN_VECTOR_COUNT) ?? 0;
  const groupNames = texts.map((text, word) => {
    if (wordFrequencies[word] >= minFrequency) {
      return text;
    }
    return text.length === 1 ? 'rare character' : `ends with ${text.at(-1)}`;
  });
  const groupIndexes = new Map(
    [...new Set(groupNames)].map((name, index) => [name, index]),
  );
  const vectorIndexes = groupNames.map(name => groupIndexes.get(name) ?? 0);
  const groupSizes = new Uint32Array(groupIndexes.size);
  vectorIndexes.forEach(index => groupSizes[index]++);

  const packSide = (wordVectors: Float32Array) => {
    const means = new Float32Array(groupIndexes.size * VECTOR_LENGTH);
    vectorIndexes.forEach((index, word) =>
      addVector(
        means,
        index * VECTOR_LENGTH,
        wordVectors,
        word * VECTOR_LENGTH,
        VECTOR_SCALE / groupSizes[index],
      ),
    );
    return Uint8Array.from(means, mean =>
      Math.max(-MAX_COMPONENT, Math.min(Math.round(mean), MAX_COMPONENT)),
    );
  };
  return {
    vectorIndexes,
    historyVectors: packSide(vectors.history),
    followingVectors: packSide(vectors.following),
  };
}
