import type { Beam } from './Beam';
import type { Match } from './latticeTypes';

/** Subtracted from each word's cost: the model underrates short words against rare long ones. */
export const WORD_BONUS = 2;

/** Bounds for skipping work: a word is assumed to cost at least this, and at most this less than its unigram. */
export const MIN_WORD_COST = 20;
const MAX_CONTEXT_GAIN = 42;

export function estimateMinWordCost(unigramCost: number): number {
  return unigramCost > MIN_WORD_COST + MAX_CONTEXT_GAIN
    ? unigramCost - MAX_CONTEXT_GAIN
    : MIN_WORD_COST;
}

export interface WordScorer {
  /** Adds to `beam` an arc for each word of `match` after each of its states, as far as the beam has room. */
  scoreWords(match: Match, beam: Beam): void;
}
