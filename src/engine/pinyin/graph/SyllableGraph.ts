import { SEPARATOR_KEY } from '../../InputEngine';
import type { SearchProfile } from '../searchProfiles';
import {
  addDoubling,
  addEarlyKey,
  addOmissions,
  addSubstitutions,
  canSwapKeys,
} from './corrections';
import { EdgeReader } from './EdgeReader';
import type { Cursor, Edge, KeyPress, Vertex } from './graphTypes';
import type { SpellingTrie } from './SpellingTrie';

const MAX_SYLLABLE_KEY_COUNT = 'zhuang'.length;
/** One word is often the whole input, so in its keys most typos are tried without suspicion. */
const FIRST_WORD_KEY_COUNT = 9;
/** Marks a cursor as corrected when the edges before it carry the correction's penalty. */
const NOMINAL_PENALTY = 1;

function createVertex(
  keyCount: number,
  isSuspect = false,
  correctsKeySequence = false,
): Vertex {
  return {
    keyCount,
    edges: [],
    cursors: [],
    isSuspect,
    correctsKeySequence,
    isInsideSwap: false,
  };
}

function isWholeSyllable({ node, penalty }: Cursor): boolean {
  return penalty === 0 && node.groups.length > (node.isAbbreviation ? 1 : 0);
}

function advanceCursor(
  cursors: Cursor[],
  { start, node, penalty }: Cursor,
  keyCode: number,
): void {
  const child = node.getChildren().get(keyCode);
  if (child !== undefined) {
    cursors.push({ start, node: child, penalty });
  }
}

/** Every way to split the keys into syllables. It grows by a key at a time. */
export class SyllableGraph {
  readonly vertices: Vertex[] = [createVertex(0)];
  /** By key count: the index of the vertex after that many keys. */
  readonly vertexIndexes: number[] = [0];
  readonly keys: string[] = [];
  private readonly edgeReader: EdgeReader;

  constructor(
    private readonly trie: SpellingTrie,
    private readonly profile: SearchProfile,
    private readonly correctsTypos: boolean,
  ) {
    this.edgeReader = new EdgeReader(this.vertices, profile);
  }

  truncateKeys(keyCount: number): void {
    this.keys.length = keyCount;
    this.vertexIndexes.length = keyCount + 1;
    this.vertices.length = this.vertexIndexes[keyCount] + 1;
  }

  /** A key that `isSuspect` is also read as an abbreviation and as every kind of typo. */
  appendKey(press: KeyPress, isSuspect: boolean): void {
    const { key, lock } = press;
    const keyCount = this.keys.push(key);
    if (key === SEPARATOR_KEY && this.vertices.length === 1) {
      // A separator that an edit has left in front separates nothing.
      this.vertexIndexes.push(0);
      return;
    }
    const vertex = createVertex(
      keyCount,
      isSuspect,
      this.correctsTypos &&
        this.profile.correctsKeySequence &&
        (isSuspect || keyCount <= FIRST_WORD_KEY_COUNT),
    );
    if (key === SEPARATOR_KEY) {
      vertex.edges = this.getVertex(keyCount - 1).edges.concat(
        this.listCompletionEdges(keyCount - 1),
      );
    } else if (lock === null) {
      this.advanceCursors(vertex, press);
      // A correction is cheap to rule out beside a whole syllable, and is seldom needed beside an unfinished one.
      if (isSuspect || vertex.cursors.some(isWholeSyllable)) {
        vertex.edges = this.edgeReader.readEdges(vertex, keyCount);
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

  listCompletionEdges(keyCount: number): Edge[] {
    return this.edgeReader.readCompletionEdges(this.getVertex(keyCount));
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

  private getVertex(keyCount: number): Vertex {
    return this.vertices[this.vertexIndexes[keyCount]];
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
    { keyCount, isSuspect, correctsKeySequence, cursors }: Vertex,
    press: KeyPress,
  ): void {
    const { key } = press;
    const keyCode = key.charCodeAt(0);
    const previousKey = keyCount > 1 ? this.keys[keyCount - 2] : undefined;
    for (const cursor of this.listCursors(keyCount - 1)) {
      advanceCursor(cursors, cursor, keyCode);
      if (this.correctsTypos && cursor.penalty === 0) {
        addSubstitutions(cursors, cursor, press, isSuspect);
        const isInsideSyllable =
          cursor.start !== this.vertexIndexes[keyCount - 1];
        if (correctsKeySequence && (isSuspect || isInsideSyllable)) {
          addOmissions(cursors, cursor, keyCode);
        }
        if (correctsKeySequence && isInsideSyllable && key === previousKey) {
          addDoubling(cursors, cursor);
        }
      }
    }
    if (correctsKeySequence && canSwapKeys(previousKey, key)) {
      this.addSwaps(
        cursors,
        keyCount,
        keyCode,
        previousKey.charCodeAt(0),
        isSuspect,
      );
    }
  }

  /** Reads `firstKeyCode` before `secondKeyCode`: within a syllable and, through a vertex of its own, across two. */
  private addSwaps(
    cursors: Cursor[],
    keyCount: number,
    firstKeyCode: number,
    secondKeyCode: number,
    crossesSyllables: boolean,
  ): void {
    const middle = createVertex(keyCount);
    middle.isInsideSwap = true;
    for (const cursor of this.listCursors(keyCount - 2)) {
      if (cursor.penalty === 0) {
        addEarlyKey(middle.cursors, cursor, firstKeyCode);
      }
    }
    middle.cursors.forEach(cursor =>
      advanceCursor(cursors, cursor, secondKeyCode),
    );
    if (crossesSyllables) {
      middle.edges = this.edgeReader.readEdges(middle, keyCount - 1);
      if (middle.edges.length > 0) {
        const start = this.vertices.push(middle) - 1;
        advanceCursor(
          cursors,
          { start, node: this.trie.getRoot(), penalty: NOMINAL_PENALTY },
          secondKeyCode,
        );
      }
    }
  }
}
