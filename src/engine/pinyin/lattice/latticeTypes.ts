import type { Word } from '../../InputEngine';
import type { LeadingWords } from '../candidates/LeadingWords';
import type { Edge } from '../graph/graphTypes';
import type { History } from '../LanguageModel';

/**
 * The `minCost` of a match that spells the keys exactly from the first one. Its words must be among the candidates
 * however rare they are, so it is never pruned.
 */
export const UNPRUNED = -Infinity;

/** A sequence of edges that leads from a trie's root to the sibling nodes `node`..`nodeEnd`. */
export interface Match {
  node: number;
  nodeEnd: number;
  /** The states where the first edge starts, best first. */
  states: readonly State[];
  /** The sum over the edges. */
  penalty: number;
  /** The match without its last edge; null at the root. */
  previous: Match | null;
  edge: Edge | null;
  /** An estimate of the least cost of a path that continues through this match. */
  minCost: number;
}

/** A word after a state. */
export interface Arc {
  /** Of the best path that ends with this arc. */
  cost: number;
  previous: State;
  match: Match;
  /** The lexicon's entry, or `NOT_FOUND` for a learned word. */
  entry: number;
  /** Read from the lexicon when a candidate needs it; always set for a learned word. */
  word: ModelWord | null;
}

export interface ModelWord extends Word {
  /** The id of the text in the language model, or `UNKNOWN_WORD_ID`. */
  wordId: number;
}

/** The paths to one vertex that have the same history. */
export interface State extends History {
  cost: number;
  /** The arcs that lead here, best first. Empty for the state before the first key. */
  arcs: Arc[];
}

/** What the search knows at one vertex. */
export interface Column {
  /** Best first. */
  states: readonly State[];
  /** The matches that the next syllable can extend, by `minCost`. */
  prefixes: readonly Match[];
  /** The same in the trie of learned words. */
  learnedPrefixes: readonly Match[];
  /** The matches that start at the first key, for the word candidates. */
  leadingMatches: readonly Match[];
  /** The arcs that start at the first key, with every learned word among them. */
  leadingArcs: readonly Arc[];
  /** The ranking of the two above, once a candidate list has needed it. */
  leadingWords: LeadingWords | null;
}

export function isExactMatch({ edge, previous }: Match): boolean {
  return (
    edge === null ||
    previous === null ||
    (edge.isExact && isExactMatch(previous))
  );
}

export function countSyllables({ previous }: Match): number {
  return previous === null ? 0 : countSyllables(previous) + 1;
}

export function isInitialState(state: State): boolean {
  return state.arcs.length === 0;
}
