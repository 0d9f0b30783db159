import { SEPARATOR_KEY } from '../../InputEngine';
import type { KeyPress } from '../graph/graphTypes';
import {
  NO_PRESSES,
  countSharedPresses,
  getPress,
  type KeyPresses,
} from '../graph/keyPresses';
import type { SpellingTrie } from '../graph/SpellingTrie';
import { SyllableGraph } from '../graph/SyllableGraph';
import { buildInitialsColumn } from './buildInitialsColumn';
import { ColumnBuilder, createRootMatch } from './ColumnBuilder';
import {
  EMPTY_COLUMN,
  getBestCost,
  hasLeadingWords,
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

/**
 * The best word sequences to each vertex of the syllable graph, built a key at a time and reused while the keys stay
 * the same. Abbreviations and corrections multiply the work, so they are tried only where the exact reading is poor.
 */
export class Lattice {
  readonly graph: SyllableGraph;
  /** No column after more keys than this has a word that starts at the first key. */
  maxLeadingKeyCount = 0;
  /** One for each vertex of `graph`. */
  private columns: Column[] = [];
  private readonly records: KeyRecord[] = [];
  private readonly syllableBuilder: ColumnBuilder;
  private readonly completionBuilder: ColumnBuilder;
  private presses = NO_PRESSES;
  private context: string | null = null;

  constructor(
    private readonly resources: SearchResources,
    private readonly trie: SpellingTrie,
    correctsTypos: boolean,
  ) {
    this.graph = new SyllableGraph(trie, resources.profile, correctsTypos);
    this.syllableBuilder = new ColumnBuilder(resources, false);
    this.completionBuilder = new ColumnBuilder(resources, true);
  }

  /** Drops every column; needed when learned data changes. */
  clearColumns(): void {
    this.context = null;
  }

  setInput(presses: KeyPresses, context: string): void {
    const { records } = this;
    if (context !== this.context) {
      this.context = context;
      this.columns = [this.createInitialColumn(context)];
      this.presses = NO_PRESSES;
      records.length = 0;
      this.truncateColumns(0);
    }
    const reusableCount = this.countReusableKeys(presses);
    this.presses = presses;
    if (reusableCount < records.length) {
      records.length = reusableCount;
      this.truncateColumns(reusableCount);
    }
    for (let index = reusableCount; index < presses.keys.length; index++) {
      this.appendKey(getPress(presses, index));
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

  /** The words whose initials are `keys`. */
  buildInitialsColumn(keys: string): Column {
    return buildInitialsColumn(
      this.syllableBuilder,
      this.completionBuilder,
      this.columns[0],
      keys,
      this.trie.getRoot(),
    );
  }

  /** A key that a removed key had read again is not reusable: the result must not depend on what was typed earlier. */
  private countReusableKeys(presses: KeyPresses): number {
    const { records } = this;
    let count = countSharedPresses(this.presses, presses);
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
      cost: index === 0 ? 0 : records[index - 1].cost,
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
    record.completions = this.completionBuilder.buildColumn(
      edges,
      this.columns,
      bestCost,
    );
    const state: State | undefined = record.completions.states[0];
    // The first edge, which has the least penalty, is an unfinished syllable and no correction.
    const completionCost =
      state === undefined ? Infinity : state.cost - edges[0].penalty;
    record.cost = Math.min(bestCost, completionCost);
  }

  private truncateColumns(keyCount: number): void {
    this.maxLeadingKeyCount = Math.min(this.maxLeadingKeyCount, keyCount);
    this.graph.truncateKeys(keyCount);
    this.columns.length = this.graph.vertices.length;
  }

  private addColumns({ press, suspectedBy }: KeyRecord): void {
    const { columns, graph } = this;
    graph.appendKey(press, suspectedBy >= 0);
    for (let index = columns.length; index < graph.vertices.length; index++) {
      const { edges, isInsideSwap, keyCount } = graph.vertices[index];
      const referenceCost = isInsideSwap
        ? getBestCost(this.getColumn(keyCount - 1))
        : Infinity;
      const column = this.syllableBuilder.buildColumn(
        edges,
        columns,
        referenceCost,
      );
      columns.push(column);
      if (hasLeadingWords(column)) {
        this.maxLeadingKeyCount = keyCount;
      }
    }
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
