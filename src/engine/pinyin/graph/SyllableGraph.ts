import { SEPARATOR_KEY } from '../../InputEngine';
import type { SearchProfile } from '../searchProfiles';
import type { SpellingKind } from '../spellings/Spelling';
import {
  DOUBLED_KEY_PENALTY,
  OMITTED_KEY_PENALTY,
  SWAPPED_KEYS_PENALTY,
  addOmissions,
  addSubstitutions,
} from './corrections';
import type { Cursor, Edge, KeyPress, Vertex } from './graphTypes';
import type { SpellingTrie } from './SpellingTrie';

const MAX_SYLLABLE_KEY_COUNT = 'zhuang'.length;

const FUZZY_PENALTY = 40;
/** For a misspelling that a spelling table lists. */
const LISTED_CORRECTION_PENALTY = 50;
/** For an abbreviation where no whole syllable ends: whoever abbreviates one syllable abbreviates the next. */
const REPEATED_ABBREVIATION_PENALTY = 30;
/** Every typist passes through `zh`, which must show 这 beside the words with the initials z and h. */
const FIRST_ABBREVIATION_BONUS = 12;

function createVertex(
  keyCount: number,
  isSuspect: boolean,
  isInsideSwap = false,
): Vertex {
  return { keyCount, isSuspect, isInsideSwap, edges: [], cursors: [] };
}

/** Every way to split the keys into syllables. It grows by a key at a time. */
export class SyllableGraph {
  readonly vertices: Vertex[] = [createVertex(0, false)];
  /** By key count: the index of the vertex after that many keys. */
  readonly vertexIndexes: number[] = [0];
  private readonly keys: string[] = [];
  private readonly correctsKeySequence: boolean;

  constructor(
    private readonly trie: SpellingTrie,
    private readonly profile: SearchProfile,
    private readonly correctsTypos: boolean,
  ) {
    this.correctsKeySequence = correctsTypos && profile.correctsKeySequence;
  }

  truncateKeys(keyCount: number): void {
    this.keys.length = keyCount;
    this.vertexIndexes.length = keyCount + 1;
    this.vertices.length = this.vertexIndexes[keyCount] + 1;
  }

  /** A key that `isSuspect` is also read as an abbreviation and as a typo. */
  appendKey(press: KeyPress, isSuspect: boolean): void {
    const { key, lock } = press;
    const keyCount = this.keys.push(key);
    if (key === SEPARATOR_KEY && this.vertices.length === 1) {
      // A separator that an edit has left in front separates nothing.
      this.vertexIndexes.push(0);
      return;
    }
    const vertex = createVertex(keyCount, isSuspect);
    if (key === SEPARATOR_KEY) {
      vertex.edges = [
        ...this.getVertex(keyCount - 1).edges,
        ...this.listCompletionEdges(keyCount - 1),
      ];
    } else if (lock === null) {
      this.advanceCursors(vertex, press);
      // A correction is cheap to rule out beside a whole syllable, and is not needed beside an unfinished one.
      if (isSuspect || vertex.cursors.some(isWholeSyllable)) {
        this.addEdges(vertex, keyCount);
      }
    } else if (keyCount === lock.start + lock.spelling.length) {
      const start = this.vertexIndexes[lock.start];
      vertex.edges = [
        {
          start,
          syllables: lock.syllables,
          penalty: 0,
          isExact: true,
          keyCount,
        },
      ];
    }
    this.vertexIndexes.push(this.vertices.push(vertex) - 1);
  }

  getVertex(keyCount: number): Vertex {
    return this.vertices[this.vertexIndexes[keyCount]];
  }

  /** Whether the keys after the first `keyCount` spell a syllable exactly. */
  startsExactSyllable(keyCount: number): boolean {
    const start = this.vertexIndexes[keyCount];
    const lastKeyCount = Math.min(
      keyCount + MAX_SYLLABLE_KEY_COUNT,
      this.keys.length,
    );
    for (let end = keyCount + 1; end <= lastKeyCount; end++) {
      const { edges } = this.getVertex(end);
      for (
        let index = 0;
        index < edges.length && edges[index].isExact;
        index++
      ) {
        if (edges[index].start === start) {
          return true;
        }
      }
    }
    return false;
  }

  /** The readings of the spellings that are unfinished after `keyCount` keys. */
  listCompletionEdges(keyCount: number): Edge[] {
    const { completionPenalty, completionPenaltyPerKey } = this.profile;
    const maxPenalty = Math.min(
      completionPenalty,
      completionPenaltyPerKey * keyCount,
    );
    const { cursors, isSuspect } = this.getVertex(keyCount);
    const edges: Edge[] = [];
    for (const cursor of cursors) {
      const { start, node } = cursor;
      const abbreviationPenalty = node.isAbbreviation
        ? this.getPenalty('abbreviation', start)
        : Infinity;
      const hasEqualEdge = isSuspect && abbreviationPenalty <= maxPenalty;
      if (
        cursor.penalty === 0 &&
        !hasEqualEdge &&
        node.getCompletions().length > 0
      ) {
        const penalty = Math.min(abbreviationPenalty, maxPenalty);
        edges.push({
          start,
          syllables: node.getCompletions(),
          penalty,
          isExact: false,
          keyCount,
        });
      }
    }
    return edges;
  }

  /** The cursors after `keyCount` keys, with the one that starts there. */
  private listCursors(keyCount: number): Cursor[] {
    const start = this.vertexIndexes[keyCount];
    const { cursors, edges } = this.vertices[start];
    const isReachable = edges.length > 0 || start === 0;
    return isReachable
      ? cursors.concat({ start, node: this.trie.getRoot(), penalty: 0 })
      : cursors;
  }

  private advanceCursors(
    { keyCount, isSuspect, cursors }: Vertex,
    press: KeyPress,
  ): void {
    const { key } = press;
    const previousKey = this.keys[keyCount - 2] ?? SEPARATOR_KEY;

    const triesKeySequence = this.correctsKeySequence && isSuspect;
    for (const cursor of this.listCursors(keyCount - 1)) {
      const { start, node, penalty } = cursor;
      const child = node.getChildren().get(key);
      if (child !== undefined) {
        cursors.push({ start, node: child, penalty });
      }
      if (this.correctsTypos && penalty === 0) {
        addSubstitutions(cursors, cursor, press, isSuspect);
      }
      if (triesKeySequence && penalty === 0) {
        addOmissions(cursors, cursor, key);
        if (key === previousKey && start !== this.vertexIndexes[keyCount - 1]) {
          cursors.push({ start, node, penalty: DOUBLED_KEY_PENALTY });
        }
      }
    }
    if (
      triesKeySequence &&
      previousKey !== key &&
      previousKey !== SEPARATOR_KEY
    ) {
      this.addSwaps(cursors, keyCount, key, previousKey);
    }
  }

  /** Reads `firstKey` before `secondKey`, within a syllable or, through a vertex of its own, across two. */
  private addSwaps(
    cursors: Cursor[],
    keyCount: number,
    firstKey: string,
    secondKey: string,
  ): void {
    const middle = createVertex(keyCount, false, true);
    for (const { start, node, penalty } of this.listCursors(keyCount - 2)) {
      const child =
        penalty === 0 ? node.getChildren().get(firstKey) : undefined;
      if (child !== undefined) {
        middle.cursors.push({
          start,
          node: child,
          penalty: SWAPPED_KEYS_PENALTY,
        });
        const grandchild = child.getChildren().get(secondKey);
        if (grandchild !== undefined) {
          cursors.push({
            start,
            node: grandchild,
            penalty: SWAPPED_KEYS_PENALTY,
          });
        }
      }
    }
    this.addEdges(middle, keyCount - 1);
    const node = this.trie.getRoot().getChildren().get(secondKey);
    if (middle.edges.length > 0 && node !== undefined) {
      // The edges into `middle` carry the penalty; the nominal one here marks the cursor as corrected.
      cursors.push({ start: this.vertices.push(middle) - 1, node, penalty: 1 });
    }
  }

  private addEdges(
    { cursors, edges, isSuspect }: Vertex,
    keyCount: number,
  ): void {
    for (const cursor of cursors) {
      const { start, node } = cursor;
      const isUncorrected = cursor.penalty === 0;
      for (const { kind, syllables } of node.groups) {
        if (
          kind === 'normal' ||
          (isUncorrected && (isSuspect || kind !== 'abbreviation'))
        ) {
          const penalty = cursor.penalty + this.getPenalty(kind, start);
          insertEdge(edges, {
            start,
            syllables,
            penalty,
            isExact: penalty === 0 || kind === 'fuzzy',
            keyCount,
          });
        }
      }
      if (
        this.correctsKeySequence &&
        isSuspect &&
        isUncorrected &&
        !node.isAbbreviation
      ) {
        const syllables = node.getNextKeyCompletions();
        insertEdge(edges, {
          start,
          syllables,
          penalty: OMITTED_KEY_PENALTY,
          isExact: false,
          keyCount,
        });
      }
    }
  }

  private getPenalty(kind: SpellingKind, start: number): number {
    switch (kind) {
      case 'normal':
        return 0;
      case 'fuzzy':
        return FUZZY_PENALTY;
      case 'correction':
        return LISTED_CORRECTION_PENALTY;
      case 'abbreviation':
        if (start === 0) {
          return this.profile.abbreviationPenalty - FIRST_ABBREVIATION_BONUS;
        }
        return this.vertices[start].edges[0]?.isExact === false
          ? REPEATED_ABBREVIATION_PENALTY
          : this.profile.abbreviationPenalty;
    }
  }
}

function isWholeSyllable({ node, penalty }: Cursor): boolean {
  return penalty === 0 && node.groups.length > (node.isAbbreviation ? 1 : 0);
}

/** Keeps `edges` sorted by penalty. */
function insertEdge(edges: Edge[], edge: Edge): void {
  if (edge.syllables.length > 0) {
    let index = edges.length;
    for (; index > 0 && edges[index - 1].penalty > edge.penalty; index--) {
      edges[index] = edges[index - 1];
    }
    edges[index] = edge;
  }
}
