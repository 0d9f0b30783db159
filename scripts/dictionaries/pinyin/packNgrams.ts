import {
  BACKOFF_COST_BIAS,
  COST_BIT_COUNT,
  MAX_STORED_COST,
} from '../../../src/engine/pinyin/modelFormat';
import { findLowerBound } from '../../../src/lexicon/findLowerBound';
import {
  convertProbabilityToCost,
  type Sections,
} from '../../../src/lexicon/format';
import type { BackoffModel } from './BackoffModel';

const ELEMENT_LIMIT = 2 ** 28;
/** The n-grams of a rarer reading are not stored; the decoder reaches it by backoff. */
const MIN_READING_PROBABILITY = 0.02;

/** A reading of a text, under the id that it has in the file. */
export interface NumberedReading {
  wordId: number;
  probability: number;
}

function clampCost(cost: number): number {
  return Math.max(0, Math.min(cost, MAX_STORED_COST));
}

export function encodeProbability(probability: number): number {
  return clampCost(convertProbabilityToCost(probability));
}

export function encodeBackoffWeight(weight: number): number {
  return clampCost(convertProbabilityToCost(weight) + BACKOFF_COST_BIAS);
}

/** Collects elements in any order and lays them out as consecutive sorted lists. */
class ListPacker {
  private readonly keys: number[] = [];

  addElement(listIndex: number, wordId: number, cost: number): void {
    this.keys.push(
      listIndex * ELEMENT_LIMIT + (wordId << COST_BIT_COUNT) + cost,
    );
  }

  addReadings(
    listIndex: number,
    readings: readonly NumberedReading[],
    probability: number,
  ): void {
    for (const reading of readings) {
      if (reading.probability >= MIN_READING_PROBABILITY) {
        const cost = encodeProbability(probability * reading.probability);
        this.addElement(listIndex, reading.wordId, cost);
      }
    }
  }

  pack(listCount: number): { starts: Uint32Array; elements: Uint32Array } {
    const keys = Float64Array.from(this.keys).sort();
    const starts = new Uint32Array(listCount + 1);
    for (const key of keys) {
      starts[Math.floor(key / ELEMENT_LIMIT) + 1]++;
    }
    for (let index = 0; index < listCount; index++) {
      starts[index + 1] += starts[index];
    }
    return {
      starts,
      elements: Uint32Array.from(keys, key => key % ELEMENT_LIMIT),
    };
  }
}

/** `readings` is indexed by the model's ids and sorted by probability. A history uses a text's first reading. */
export function packNgrams(
  { bigrams, trigrams }: BackoffModel,
  readings: readonly (readonly NumberedReading[])[],
  wordCount: number,
): Partial<Sections> {
  const getHistoryId = (word: number) => readings[word][0].wordId;

  const bigramPacker = new ListPacker();
  for (let index = 0; index < bigrams.count; index++) {
    bigramPacker.addReadings(
      getHistoryId(bigrams.contexts[index]),
      readings[bigrams.words[index]],
      bigrams.probabilities[index],
    );
  }
  const packedBigrams = bigramPacker.pack(wordCount);

  const contextPacker = new ListPacker();
  for (const context of new Set(
    trigrams.contexts.subarray(0, trigrams.count),
  )) {
    contextPacker.addElement(
      getHistoryId(bigrams.words[context]),
      getHistoryId(bigrams.contexts[context]),
      encodeBackoffWeight(bigrams.backoffWeights[context]),
    );
  }
  const contexts = contextPacker.pack(wordCount);

  const trigramPacker = new ListPacker();
  for (let index = 0; index < trigrams.count; index++) {
    const context = trigrams.contexts[index];
    const second = getHistoryId(bigrams.words[context]);
    const contextIndex = findLowerBound(
      contexts.elements,
      contexts.starts[second],
      contexts.starts[second + 1],
      getHistoryId(bigrams.contexts[context]) << COST_BIT_COUNT,
    );
    trigramPacker.addReadings(
      contextIndex,
      readings[trigrams.words[index]],
      trigrams.probabilities[index],
    );
  }
  const packedTrigrams = trigramPacker.pack(contexts.elements.length);

  return {
    bigramStarts: packedBigrams.starts,
    bigrams: packedBigrams.elements,
    contextStarts: contexts.starts,
    contexts: contexts.elements,
    trigramStarts: packedTrigrams.starts,
    trigrams: packedTrigrams.elements,
  };
}
