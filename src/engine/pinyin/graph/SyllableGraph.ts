import { SEPARATOR_KEY } from '../../InputEngine';
import type { SearchProfile } from '../searchProfiles';
import type { SpellingKind } from '../spellings/Spelling';
import {
  OMITTED_KEY_PENALTY,
  SWAPPED_KEYS_PENALTY,
  addDoubling,
  addOmissions,
  addSubstitutions,
} from './corrections';
import type { Cursor, Edge, KeyPress, Vertex } from './graphTypes';
import type { SpellingTrie } from './SpellingTrie';

const FUZZY_PENALTY = 30;
/** For a misspelling that a spelling table lists. */
const LISTED_CORRECTION_PENALTY = 50;
/** For an abbreviation where no whole syllable ends: whoever abbreviates one syllable abbreviates the next. */
const REPEATED_ABBREVIATION_PENALTY = 30;

function isSamePress(left: KeyPress, right: KeyPress): boolean {
  return (
    left.key === right.key &&
    left.touchOffset?.x === right.touchOffset?.x &&
    left.touchOffset?.y === right.touchOffset?.y &&
    left.lock?.spelling === right.lock?.spelling &&
    left.lock?.start === right.lock?.start
  );
}

/** Every way to split the keys into syllables. It grows by a key at a time. */
export class SyllableGraph {
  readonly vertices: Vertex[] = [
    { keyCount: 0, isInsideSwap: false, edges: [], cursors: [] },
  ];
  /** By key count: the index of the vertex after that many keys. */
  readonly vertexIndexes: number[] = [0];
  private readonly presses: KeyPress[] = [];

  constructor(
    private readonly trie: SpellingTrie,
    private readonly profile: SearchProfile,
    private readonly correctsTypos: boolean,
  ) {}

  /** Returns how many leading vertices are unchanged. */
  setPresses(presses: readonly KeyPress[]): number {
    const maxCount = Math.min(presses.length, this.presses.length);
    let commonCount = 0;
    while (
      commonCount < maxCount &&
      isSamePress(presses[commonCount], this.presses[commonCount])
    ) {
      commonCount++;
    }
    const unchangedCount = this.vertexIndexes[commonCount] + 1;
    this.presses.length = commonCount;
    this.vertexIndexes.length = commonCount + 1;
    this.vertices.length = unchangedCount;
    for (let index = commonCount; index < presses.length; index++) {
      this.presses.push(presses[index]);
      this.vertexIndexes.push(
        this.vertices.push(this.createVertex(presses[index])) - 1,
      );
    }
    return unchangedCount;
  }

  /** The readings of the spellings that are unfinished at `vertex`. */
  listCompletionEdges({ cursors, keyCount }: Vertex): Edge[] {
    const edges: Edge[] = [];
    const { completionPenalty, completionPenaltyPerKey } = this.profile;
    const penalty = Math.min(
      completionPenalty,
      completionPenaltyPerKey * keyCount,
    );
    for (const cursor of cursors) {
      const { start, node } = cursor;
      const hasCheaperEdge =
        node.isAbbreviation &&
        this.getPenalty('abbreviation', start) <= penalty;
      if (
        cursor.penalty === 0 &&
        !hasCheaperEdge &&
        node.getCompletions().length > 0
      ) {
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

  private createVertex(press: KeyPress): Vertex {
    const keyCount = this.presses.length;
    const vertex: Vertex = {
      keyCount,
      isInsideSwap: false,
      edges: [],
      cursors: [],
    };
    const { key, lock } = press;
    if (key === SEPARATOR_KEY) {
      const previous = this.vertices[this.vertexIndexes[keyCount - 1]];
      vertex.edges = [...previous.edges, ...this.listCompletionEdges(previous)];
    } else if (lock === null) {
      this.advanceCursors(vertex, press);
      this.addEdges(vertex, keyCount);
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
    return vertex;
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

  private advanceCursors({ keyCount, cursors }: Vertex, press: KeyPress): void {
    const { key } = press;
    const previousKey = this.presses[keyCount - 2]?.key ?? SEPARATOR_KEY;
    const previousVertexIndex = this.vertexIndexes[keyCount - 1];
    for (const cursor of this.listCursors(keyCount - 1)) {
      const { start, node, penalty } = cursor;
      const child = node.getChildren().get(key);
      if (child !== undefined) {
        cursors.push({ start, node: child, penalty });
      }
      if (this.correctsTypos && penalty === 0) {
        addSubstitutions(cursors, cursor, press);
        if (this.profile.correctsKeySequence) {
          addOmissions(cursors, cursor, key);
          if (key === previousKey && start !== previousVertexIndex) {
            addDoubling(cursors, cursor);
          }
        }
      }
    }
    const canSwap = previousKey !== key && previousKey !== SEPARATOR_KEY;
    if (this.correctsTypos && this.profile.correctsKeySequence && canSwap) {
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
    const middle: Vertex = {
      keyCount,
      isInsideSwap: true,
      edges: [],
      cursors: [],
    };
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

  private addEdges({ cursors, edges }: Vertex, keyCount: number): void {
    const omitsKeys = this.correctsTypos && this.profile.correctsKeySequence;
    for (const cursor of cursors) {
      const { start, node } = cursor;
      for (const { kind, syllables } of node.groups) {
        if (cursor.penalty === 0 || kind === 'normal') {
          const penalty = cursor.penalty + this.getPenalty(kind, start);
          const isExact = penalty === 0 || kind === 'fuzzy';
          edges.push({ start, syllables, penalty, isExact, keyCount });
        }
      }
      if (omitsKeys && cursor.penalty === 0 && !node.isAbbreviation) {
        const syllables = node.getNextKeyCompletions();
        if (syllables.length > 0) {
          edges.push({
            start,
            syllables,
            penalty: OMITTED_KEY_PENALTY,
            isExact: false,
            keyCount,
          });
        }
      }
    }
    edges.sort(
      (left, right) =>
        Number(right.isExact) - Number(left.isExact) ||
        left.penalty - right.penalty ||
        left.start - right.start,
    );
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
        return this.vertices[start].edges[0]?.isExact === false
          ? REPEATED_ABBREVIATION_PENALTY
          : this.profile.abbreviationPenalty;
    }
  }
}
