import type { Lexicon } from '../../../lexicon/Lexicon';
import type { LeadingWords } from '../candidates/LeadingWords';
import type { PathList } from '../candidates/PathList';
import type { Edge } from '../graph/graphTypes';
import type { History, LanguageModel } from '../LanguageModel';
import type { LearnedWords, RecentWord } from '../learning/LearnedWords';
import type { SearchProfile } from '../searchProfiles';
import type { WordScorer } from './WordScorer';

/** What every step of the search reads. */
export interface SearchResources {
  lexicon: Lexicon;
  model: LanguageModel;
  scorer: WordScorer;
  learnedWords: LearnedWords;
  profile: SearchProfile;
}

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
  /** An estimate of the least cost of a path that continues through this match. */
  minCost: number;
  /** The match without its last edge; null at the root. */
  previous: Match | null;
  edge: Edge | null;
}

/** A word after a state. */
export interface Arc {
  /** Of the best path that ends with this arc. */
  cost: number;
  previous: State;
  /** The id of the word's text in the language model, or `UNKNOWN_WORD_ID`. */
  wordId: number;
  /** True when the model has no bigram of the previous word and this one. */
  isBackoff: boolean;
  match: Match;
  /** The index of the lexicon's entry, or a learned word. */
  word: number | RecentWord;
}

/** The paths to one vertex that have the same history. */
export interface State extends History {
  cost: number;
  /** The arcs that lead here, best first. Empty for the state before the first key. */
  arcs: Arc[];
  /** The best paths that lead here, once a candidate list has needed them. */
  paths: PathList | null;
}

/** What the search knows at one vertex. */
export interface Column {
  /** Best first. */
  states: readonly State[];
  /** The matches that the next syllable can extend. */
  prefixes: readonly Match[];
  /** The same in the trie of learned words. */
  learnedPrefixes: readonly Match[];
  /** The matches that start at the first key, for the word candidates. */
  leadingMatches: readonly Match[];
  /** The arcs of the learned words that start at the first key, whether or not the beam had room for them. */
  leadingArcs: readonly Arc[];
  /** The ranking of the words that start at the first key, once a candidate list has needed it. */
  leadingWords: LeadingWords | null;
}

export const EMPTY_COLUMN: Column = {
  states: [],
  prefixes: [],
  learnedPrefixes: [],
  leadingMatches: [],
  leadingArcs: [],
  leadingWords: null,
};

export function getBestCost({ states }: Column): number {
  return states.length > 0 ? states[0].cost : Infinity;
}

export function hasLeadingWords({
  leadingMatches,
  leadingArcs,
}: Column): boolean {
  return leadingMatches.length > 0 || leadingArcs.length > 0;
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
