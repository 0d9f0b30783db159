import { SEPARATOR_KEY } from '../../InputEngine';
import type { Edge, KeyPress } from '../graph/graphTypes';
import type { SpellingTrie } from '../graph/SpellingTrie';
import { SyllableGraph } from '../graph/SyllableGraph';
import { ColumnBuilder, createRootMatch } from './ColumnBuilder';
import {
  EMPTY_COLUMN,
  getBestCost,
  type Column,
  type SearchResources,
  type State,
} from './latticeTypes';

/** The keys are suspect when the last `SUSPECT_KEY_COUNT` of them have added more than the profile allows. */
const SUSPECT_KEY_COUNT = 5;
/** The keys that are then read again. */
const REREAD_KEY_COUNT = 7;
const MIN_EXACT_WORD_KEY_COUNT = 3;

interface KeyRecord {
  press: KeyPress;
  /** The index of the key that had this one read again, inexactly too; -1 while it has only been read exactly. */
  suspectedBy: number;
  /** The cost of the best reading so far, with no penalty for an unfinished syllable. */
  cost: number;
  /** The words that end in an unfinished syllable here. */
  completions: Column;
}

function isSamePress(left: KeyPress, right: KeyPress): boolean {
  return (
    left.key === right.key &&
    (left.touchOffset === right.touchOffset ||
      (left.touchOffset?.x === right.touchOffset?.x &&
        left.touchOffset?.y === right.touchOffset?.y)) &&
    (left.lock === right.lock ||
      (left.lock?.spelling === right.lock?.spelling &&
        left.lock?.start === right.lock?.start))
  );
}

/**
 * The best word sequences to each vertex of the syllable graph, built a key at a time and reused while the keys stay
 * the same. Abbreviations and corrections multiply the work, so they are tried only where the exact reading is poor.
 */
export class Lattice {
  readonly graph: SyllableGraph;
  /** One for each vertex of `graph`. */
  private columns: Column[] = [];
  private readonly records: KeyRecord[] = [];
  private context: string | null = null;

  constructor(
    private readonly resources: SearchResources,
    trie: SpellingTrie,
    correctsTypos: boolean,
  ) {
    this.graph = new SyllableGraph(trie, resources.profile, correctsTypos);
  }

  /** Drops every column; needed when learned data changes. */
  clearColumns(): void {
    this.context = null;
  }

  setInput(presses: readonly KeyPress[], context: string): void {
    const { records } = this;
    if (context !== this.context) {
      this.context = context;
      this.columns = [this.createInitialColumn(context)];
      records.length = 0;
    }
    records.length = this.countReusableKeys(presses);
    this.truncateColumns(records.length);
    for (let index = records.length; index < presses.length; index++) {
      this.appendKey(presses[index]);
    }
  }

  getColumn(keyCount: number): Column {
    return this.columns[this.graph.vertexIndexes[keyCount]];
  }

  /** Whether the first `keyCount` keys, or three or more of them, spell a word exactly: `zhes` is no initials, `heb` is. */
  startsWithExactWord(keyCount: number): boolean {
    for (
      let count = Math.min(keyCount, MIN_EXACT_WORD_KEY_COUNT);
      count <= keyCount;
      count++
    ) {
      if (this.getColumn(count).leadingMatches[0]?.penalty === 0) {
        return true;
      }
    }
    return false;
  }

  getCompletionColumn(keyCount: number): Column {
    return this.records[keyCount - 1].completions;
  }

  /** A key that a removed key had read again is not reusable: the result must not depend on what was typed earlier. */
  private countReusableKeys(presses: readonly KeyPress[]): number {
    const { records } = this;
    const maxCount = Math.min(presses.length, records.length);
    let count = 0;
    while (
      count < maxCount &&
      isSamePress(presses[count], records[count].press)
    ) {
      count++;
    }
    for (let index = count - 1; index >= 0 && count < records.length; index--) {
      if (records[index].suspectedBy >= count) {
        count = index;
      }
    }
    return count;
  }

  private appendKey(press: KeyPress): void {
    const { records } = this;
    const index = records.length;
    const record = {
      press,
      suspectedBy: -1,
      cost: records[index - 1]?.cost ?? 0,
      completions: EMPTY_COLUMN,
    };
    records.push(record);
    this.addColumns(record);
    if (press.lock !== null || press.key === SEPARATOR_KEY) {
      return;
    }
    this.completeSyllables(record);
    if (this.isSuspect(index)) {
      this.rereadKeys(index);
      this.completeSyllables(record);
    }
  }

  /** Whether the keys up to `index` have no reading, a costly one, or one that ends in a correction after a suspect key. */
  private isSuspect(index: number): boolean {
    const { records } = this;
    const { cost } = records[index];
    const earlierCost =
      index < SUSPECT_KEY_COUNT ? 0 : records[index - SUSPECT_KEY_COUNT].cost;
    const state: State | undefined = this.getColumn(index + 1).states[0];
    return (
      cost === Infinity ||
      cost - earlierCost > this.resources.profile.suspectCost ||
      (records[index - 1]?.suspectedBy >= 0 &&
        state?.arcs[0].match.edge?.isExact === false)
    );
  }

  private rereadKeys(lastIndex: number): void {
    const { records } = this;
    let index = Math.max(0, lastIndex + 1 - REREAD_KEY_COUNT);
    while (records[index].suspectedBy >= 0) {
      index++;
    }
    this.truncateColumns(index);
    for (; index <= lastIndex; index++) {
      records[index].suspectedBy = lastIndex;
      this.addColumns(records[index]);
    }
  }

  private completeSyllables(record: KeyRecord): void {
    const keyCount = this.records.length;
    const bestCost = getBestCost(this.getColumn(keyCount));
    const edges = this.graph.listCompletionEdges(keyCount);
    record.completions = this.buildColumn(edges, true, bestCost);
    const state: State | undefined = record.completions.states[0];
    // The first edge, which has the least penalty, is an unfinished syllable and no correction.
    const completionCost =
      state === undefined ? Infinity : state.cost - edges[0].penalty;
    record.cost = Math.min(bestCost, completionCost);
  }

  private truncateColumns(keyCount: number): void {
    this.graph.truncateKeys(keyCount);
    this.columns.length = this.graph.vertices.length;
  }

  private addColumns({ press, suspectedBy }: KeyRecord): void {
    const { columns, graph } = this;
    graph.appendKey(press, suspectedBy >= 0);
    for (let index = columns.length; index < graph.vertices.length; index++) {
      const { edges, isInsideSwap, keyCount } = graph.vertices[index];
      const rivalCost = isInsideSwap
        ? getBestCost(this.getColumn(keyCount - 1))
        : Infinity;
      columns.push(this.buildColumn(edges, false, rivalCost));
    }
  }

  private buildColumn(
    edges: readonly Edge[],
    isLast: boolean,
    rivalCost: number,
  ): Column {
    if (edges.length === 0) {
      return EMPTY_COLUMN;
    }
    const builder = new ColumnBuilder(this.resources, isLast, rivalCost);
    for (const edge of edges) {
      builder.addEdge(edge, this.columns[edge.start]);
    }
    return builder.finishColumn();
  }

  private createInitialColumn(context: string): Column {
    const { model, learnedWords } = this.resources;
    const { wordId, contextIndex } = model.findHistory(context);
    const states: State[] = [
      { wordId, contextIndex, cost: 0, arcs: [], paths: null },
    ];
    const prefixes = [createRootMatch(states)];
    return {
      ...EMPTY_COLUMN,
      states,
      prefixes,
      learnedPrefixes: learnedWords.isEmpty() ? [] : prefixes,
    };
  }
}
