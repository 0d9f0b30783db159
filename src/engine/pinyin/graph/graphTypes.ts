import type { TouchOffset } from '../../InputEngine';
import type { SpellingNode, SyllableSet } from './SpellingTrie';

/** A spelling that the user has fixed for some consecutive keys. */
export interface SpellingLock {
  spelling: string;
  syllables: SyllableSet;
  /** The index of its first key. */
  start: number;
}

export interface KeyPress {
  key: string;
  touchOffset: TouchOffset | null;
  lock: SpellingLock | null;
}

/** A reading of some consecutive keys as one syllable. */
export interface Edge {
  /** The index of the vertex that it leaves. */
  start: number;
  syllables: SyllableSet;
  penalty: number;
  /** False for an abbreviation, a completion or a correction. */
  isExact: boolean;
  /** The number of keys up to the syllable's end. */
  keyCount: number;
}

/** A spelling that is being typed. */
export interface Cursor {
  start: number;
  node: SpellingNode;
  /** 0 unless a key of it was corrected. */
  penalty: number;
}

/** A position between two syllables. */
export interface Vertex {
  /** The number of keys that it depends on. */
  keyCount: number;
  /** True when its key is also read as an abbreviation and as every kind of typo. */
  isSuspect: boolean;
  /** True when its key is also read as following an omitted key, as doubled and as swapped. */
  correctsKeySequence: boolean;
  /** True when it lies between two swapped keys, and so between no two keys as they were typed. */
  isInsideSwap: boolean;
  /** The edges that end here, by penalty. */
  edges: Edge[];
  /** The spellings that the next key can extend, apart from one that starts here. */
  cursors: Cursor[];
}
