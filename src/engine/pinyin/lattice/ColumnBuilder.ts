import { findLowerBound } from '../../../lexicon/findLowerBound';
import { ROOT_NODE, type Sections } from '../../../lexicon/format';
import type { Edge } from '../graph/graphTypes';
import { Beam } from './Beam';
import {
  EMPTY_COLUMN,
  UNPRUNED,
  isInitialState,
  type Arc,
  type Column,
  type Match,
  type SearchResources,
  type State,
} from './latticeTypes';
import { matchLearnedWords } from './matchLearnedWords';
import { mergeArcs } from './mergeArcs';
import { MIN_WORD_COST, estimateMinWordCost } from './WordScorer';

export function createRootMatch(states: readonly State[]): Match {
  const minCost = isInitialState(states[0])
    ? UNPRUNED
    : states[0].cost + MIN_WORD_COST;
  return {
    node: ROOT_NODE,
    nodeEnd: ROOT_NODE + 1,
    states,
    penalty: 0,
    minCost,
    previous: null,
    edge: null,
  };
}

/** Returns the best `maxCount` of the prefixes that cost less than `maxCost`, and those that are never pruned. */
function prunePrefixes(
  prefixes: Match[],
  maxCost: number,
  maxCount: number,
): Match[] {
  if (prefixes.length <= maxCount) {
    return prefixes;
  }
  const prunable = prefixes.filter(
    ({ minCost }) => minCost !== UNPRUNED && minCost < maxCost,
  );
  if (prunable.length > maxCount) {
    prunable.sort((left, right) => left.minCost - right.minCost).length =
      maxCount;
  }
  return prunable.concat(
    prefixes.filter(({ minCost }) => minCost === UNPRUNED),
  );
}

/** Extends the matches of earlier columns by the edges into one vertex. */
export class ColumnBuilder {
  private readonly beam: Beam;
  private readonly sections: Sections;
  private readonly syllableCount: number;
  private prefixes: Match[] = [];
  private learnedPrefixes: Match[] = [];
  private leadingMatches: Match[] = [];
  private leadingArcs: Arc[] = [];

  /** `isLast` says that no syllable will follow the columns that it builds. */
  constructor(
    private readonly resources: SearchResources,
    private readonly isLast: boolean,
  ) {
    const { lexicon, profile } = resources;
    this.sections = lexicon.sections;
    this.syllableCount = lexicon.syllables.length;
    this.beam = isLast
      ? new Beam(profile.completionArcCount, profile.completionMargin)
      : new Beam(profile.arcCount, profile.arcMargin);
  }

  /**
   * `columns` is indexed by `Edge.start`. The likelier edges should come first, so that the beam's limit prunes the
   * others. `referenceCost` is that of a known path to the same key.
   */
  buildColumn(
    edges: readonly Edge[],
    columns: readonly Column[],
    referenceCost: number,
  ): Column {
    const edgeCount = edges.length;
    if (edgeCount === 0) {
      return EMPTY_COLUMN;
    }
    this.beam.resetArcs(referenceCost);
    this.prefixes = [];
    this.learnedPrefixes = [];
    this.leadingMatches = [];
    this.leadingArcs = [];
    for (let index = 0; index < edgeCount; index++) {
      const edge = edges[index];
      this.addEdge(edge, columns[edge.start]);
    }
    return this.finishColumn();
  }

  private addEdge(edge: Edge, { prefixes, learnedPrefixes }: Column): void {
    const { beam } = this;
    const { penalty } = edge;
    if (!edge.isExact) {
      beam.narrowMargin(this.resources.profile.inexactMargin);
    }
    for (let index = 0, count = prefixes.length; index < count; index++) {
      const prefix = prefixes[index];
      if (prefix.minCost + penalty < beam.maxCost) {
        this.extendPrefix(prefix, edge);
      }
    }
    for (
      let index = 0, count = learnedPrefixes.length;
      index < count;
      index++
    ) {
      const { learnedWords } = this.resources;
      matchLearnedWords(
        learnedWords,
        learnedPrefixes[index],
        edge,
        beam,
        this.learnedPrefixes,
        this.leadingArcs,
      );
    }
  }

  private finishColumn(): Column {
    const { beam, resources, leadingMatches, leadingArcs } = this;
    const { prefixCount } = resources.profile;
    const maxCost = beam.getRetainedCost();
    const states = mergeArcs(beam, resources);
    const prefixes = prunePrefixes(this.prefixes, maxCost, prefixCount);
    const learnedPrefixes = prunePrefixes(
      this.learnedPrefixes,
      maxCost,
      prefixCount,
    );
    if (states.length > 0 && !this.isLast) {
      const root = createRootMatch(states);
      prefixes.push(root);
      if (!resources.learnedWords.isEmpty()) {
        learnedPrefixes.push(root);
      }
    }
    return {
      states,
      prefixes,
      learnedPrefixes,
      leadingMatches,
      leadingArcs,
      leadingWords: null,
    };
  }

  private extendPrefix(prefix: Match, edge: Edge): void {
    const { nodeChildStarts, nodeSymbols } = this.sections;
    const childEnd = nodeChildStarts[prefix.node + 1];
    let node = nodeChildStarts[prefix.node];
    let symbol = nodeSymbols[node];
    const { syllables } = edge;
    // A child's rank is at most its syllable's id, and at least that less the missing syllables: few, near the root.
    const firstChild = node;
    const missingCount = this.syllableCount - (childEnd - firstChild);
    for (
      let index = 0, count = syllables.length;
      index < count && node < childEnd;
      index++
    ) {
      const { start, end } = syllables[index];
      if (symbol < start) {
        const lastChild = firstChild + start;
        node = findLowerBound(
          nodeSymbols,
          lastChild - missingCount > node ? lastChild - missingCount : node + 1,
          lastChild < childEnd ? lastChild : childEnd,
          start,
        );
        symbol = nodeSymbols[node];
      }
      if (node < childEnd && symbol < end) {
        const nodeEnd =
          end - start === 1
            ? node + 1
            : findLowerBound(nodeSymbols, node, childEnd, end);
        this.addMatch(prefix, edge, node, nodeEnd);
        node = nodeEnd;
        symbol = nodeSymbols[node];
      }
    }
  }

  private addMatch(
    previous: Match,
    edge: Edge,
    firstNode: number,
    nodeEnd: number,
  ): void {
    const { beam } = this;
    const { states } = previous;
    const penalty = previous.penalty + edge.penalty;
    const bestState = states[0];
    const isLeading = isInitialState(bestState);
    const minCost =
      bestState.cost +
      penalty +
      (nodeEnd - firstNode === 1
        ? estimateMinWordCost(this.sections.nodeBestCosts[firstNode])
        : MIN_WORD_COST);
    if (minCost >= beam.maxCost && !isLeading) {
      return;
    }
    const match = {
      node: firstNode,
      nodeEnd,
      states,
      penalty,
      minCost,
      previous,
      edge,
    };
    if (minCost < beam.maxCost) {
      this.resources.scorer.scoreWords(match, beam);
    }
    if (isLeading) {
      this.leadingMatches.push(match);
    }
    if (!this.isLast) {
      this.addPrefixes(match, previous.minCost === UNPRUNED && edge.isExact);
    }
  }

  /** Keeps the nodes of `match` that another syllable can extend. */
  private addPrefixes(match: Match, isUnpruned: boolean): void {
    const { nodeChildStarts, nodeBestCosts } = this.sections;
    const { maxCost } = this.beam;
    const { node: firstNode, nodeEnd } = match;
    if (!isUnpruned) {
      if (
        match.minCost >= maxCost ||
        nodeChildStarts[firstNode] === nodeChildStarts[nodeEnd]
      ) {
        return;
      }
      if (nodeEnd - firstNode === 1) {
        this.prefixes.push(match);
        return;
      }
    }
    const { states, penalty, previous, edge } = match;
    const pathCost = states[0].cost + penalty;
    for (let node = firstNode; node < nodeEnd; node++) {
      const minCost = isUnpruned
        ? UNPRUNED
        : pathCost + estimateMinWordCost(nodeBestCosts[node]);
      if (
        minCost < maxCost &&
        nodeChildStarts[node] < nodeChildStarts[node + 1]
      ) {
        this.prefixes.push({
          node,
          nodeEnd: node + 1,
          states,
          penalty,
          minCost,
          previous,
          edge,
        });
      }
    }
  }
}
