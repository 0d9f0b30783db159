import { SEPARATOR_KEY } from '../../InputEngine';
import type { Edge, KeyPress } from '../graph/graphTypes';
import type { SpellingTrie } from '../graph/SpellingTrie';
import { SyllableGraph } from '../graph/SyllableGraph';
import {
  ColumnBuilder,
  createRootMatch,
  type SearchResources,
} from './ColumnBuilder';
import type { Column, State } from './latticeTypes';

/** For each key of an input that is read as the initials of one word. */
const INITIAL_PENALTY = 5;
const MAX_INITIAL_COUNT = 8;

function getBestCost(column: Column): number {
  return column.states.length > 0 ? column.states[0].cost : Infinity;
}

/** The best word sequences to each vertex of the syllable graph. Columns are reused while their keys stay the same. */
export class Lattice {
  readonly graph: SyllableGraph;
  /** One for each vertex of `graph`. */
  private columns: Column[] = [];
  private presses: readonly KeyPress[] = [];
  private context: string | null = null;

  constructor(
    private readonly resources: SearchResources,
    private readonly trie: SpellingTrie,
    correctsTypos: boolean,
  ) {
    this.graph = new SyllableGraph(trie, resources.profile, correctsTypos);
  }

  /** Drops every column; needed when learned data changes. */
  clearColumns(): void {
    this.context = null;
  }

  setInput(presses: readonly KeyPress[], context: string): void {
    if (context !== this.context) {
      this.context = context;
      this.columns = [this.createInitialColumn(context)];
    }
    const { columns, graph } = this;
    this.presses = presses;
    columns.length = Math.min(columns.length, graph.setPresses(presses));
    for (let index = columns.length; index < graph.vertices.length; index++) {
      const { edges, isInsideSwap, keyCount } = graph.vertices[index];
      const rivalCost = isInsideSwap
        ? getBestCost(this.getColumn(keyCount - 1))
        : Infinity;
      columns.push(this.buildColumn(edges, false, rivalCost));
    }
  }

  getColumn(keyCount: number): Column {
    return this.columns[this.graph.vertexIndexes[keyCount]];
  }

  /** The columns that end after `keyCount` keys: with whole syllables, and with an unfinished one. */
  listEndColumns(keyCount: number): Column[] {
    const { graph } = this;
    const column = this.getColumn(keyCount);
    const edges = graph.listCompletionEdges(
      graph.vertices[graph.vertexIndexes[keyCount]],
    );
    return edges.length === 0
      ? [column]
      : [column, this.buildColumn(edges, true, getBestCost(column))];
  }

  /** Returns the column of the words whose initials are the keys, or null when the keys are not initials. */
  buildInitialsColumn(): Column | null {
    const edges = this.listInitialEdges();
    if (edges.length < 2 || edges.length > MAX_INITIAL_COUNT) {
      return null;
    }
    return edges.reduce((column, edge, index) => {
      const isLast = index === edges.length - 1;
      // No arc beats such a rival, so only the matches of one word go on to the last key.
      const builder = new ColumnBuilder(
        this.resources,
        isLast,
        isLast ? Infinity : -Number.MAX_VALUE,
      );
      builder.addEdge(edge, column);
      return builder.finishColumn();
    }, this.columns[0]);
  }

  private listInitialEdges(): Edge[] {
    const edges: Edge[] = [];
    const children = this.trie.getRoot().getChildren();
    for (let index = 0; index < this.presses.length; index++) {
      const { key } = this.presses[index];
      const group = children
        .get(key)
        ?.groups.find(({ kind }) => kind === 'abbreviation');
      if (group !== undefined) {
        const { syllables } = group;
        edges.push({
          start: 0,
          syllables,
          penalty: INITIAL_PENALTY,
          isExact: true,
          keyCount: index + 1,
        });
      } else if (key !== SEPARATOR_KEY) {
        return [];
      }
    }
    return edges;
  }

  private createInitialColumn(context: string): Column {
    const { wordId, contextIndex } = this.resources.model.findHistory(context);
    const states: State[] = [{ wordId, contextIndex, cost: 0, arcs: [] }];
    const prefixes = [createRootMatch(states)];
    return {
      states,
      prefixes,
      learnedPrefixes: prefixes,
      leadingMatches: [],
      leadingArcs: [],
      leadingWords: null,
    };
  }

  private buildColumn(
    edges: readonly Edge[],
    isLast: boolean,
    rivalCost: number,
  ): Column {
    const builder = new ColumnBuilder(this.resources, isLast, rivalCost);
    for (const edge of edges) {
      builder.addEdge(edge, this.columns[edge.start]);
    }
    return builder.finishColumn();
  }
}
