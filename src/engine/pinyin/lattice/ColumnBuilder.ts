import { findLowerBound } from '../../../lexicon/findLowerBound';
import { ROOT_NODE } from '../../../lexicon/format';
import type { Edge } from '../graph/graphTypes';
import { Beam } from './Beam';
import {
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
  const rivals = prefixes.filter(
    ({ minCost }) => minCost !== UNPRUNED && minCost < maxCost,
  );
  if (rivals.length > maxCount) {
    rivals.sort((left, right) => left.minCost - right.minCost).length =
      maxCount;
  }
  return rivals.concat(prefixes.filter(({ minCost }) => minCost === UNPRUNED));
}

/** Extends the matches of earlier columns by the edges into one vertex. */
export class ColumnBuilder {
  private readonly beam: Beam;
  private readonly prefixes: Match[] = [];
  private readonly learnedPrefixes: Match[] = [];
  private readonly leadingMatches: Match[] = [];
  private readonly leadingArcs: Arc[] = [];

  /** `isLast` says that no syllable will follow. `rivalCost` is that of a known path to the same key. */
  constructor(
    private readonly resources: SearchResources,
    private readonly isLast: boolean,
    rivalCost: number,
  ) {
    const { profile } = resources;
    this.beam = isLast
      ? new Beam(
          profile.completionArcCount,
          profile.completionMargin,
          rivalCost,
        )
      : new Beam(profile.arcCount, profile.arcMargin, rivalCost);
  }

  /** The likelier edges should come first, so that the beam's limit prunes the others. */
  addEdge(edge: Edge, { prefixes, learnedPrefixes }: Column): void {
    const { beam } = this;
    if (!edge.isExact) {
      beam.narrowMargin(this.resources.profile.inexactMargin);
    }
    for (let index = 0, count = prefixes.length; index < count; index++) {
      const prefix = prefixes[index];
      if (prefix.minCost + edge.penalty < beam.maxCost) {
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

  finishColumn(): Column {
    const { beam, resources, leadingMatches, leadingArcs } = this;
    const { prefixCount } = resources.profile;
    const states = mergeArcs(beam, resources);
    const prefixes = prunePrefixes(
      this.prefixes,
      beam.getRetainedCost(),
      prefixCount,
    );
    const learnedPrefixes = prunePrefixes(
      this.learnedPrefixes,
      beam.getRetainedCost(),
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
    const { sections, syllables: inventory } = this.resources.lexicon;
    const { nodeChildStarts, nodeSymbols } = sections;
    const childEnd = nodeChildStarts[prefix.node + 1];
    let node = nodeChildStarts[prefix.node];
    const { syllables } = edge;
    // A child's rank is at most its syllable's id, and at least that less the missing syllables: few, near the root.
    const firstChild = node;
    const missingCount = inventory.length - (childEnd - firstChild);
    for (
      let index = 0, count = syllables.length;
      index < count && node < childEnd;
      index++
    ) {
      const { start, end } = syllables[index];
      const lastChild = firstChild + start;
      node = findLowerBound(
        nodeSymbols,
        lastChild - missingCount > node ? lastChild - missingCount : node,
        lastChild < childEnd ? lastChild : childEnd,
        start,
      );
      if (node < childEnd && nodeSymbols[node] < end) {
        const nodeEnd =
          end - start === 1
            ? node + 1
            : findLowerBound(nodeSymbols, node, childEnd, end);
        this.addMatch(prefix, edge, node, nodeEnd);
        node = nodeEnd;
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
    const { lexicon, scorer } = this.resources;
    const { nodeChildStarts, nodeBestCosts } = lexicon.sections;
    const { states } = previous;
    const penalty = previous.penalty + edge.penalty;
    const pathCost = states[0].cost + penalty;
    const isLeading = isInitialState(states[0]);
    const isSingleNode = nodeEnd - firstNode === 1;
    const minCost =
      pathCost +
      estimateMinWordCost(isSingleNode ? nodeBestCosts[firstNode] : 0);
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
      scorer.scoreWords(match, beam);
    }
    if (isLeading) {
      this.leadingMatches.push(match);
    }
    if (this.isLast) {
      return;
    }
    const isUnpruned = previous.minCost === UNPRUNED && edge.isExact;
    for (let node = firstNode; node < nodeEnd; node++) {
      if (nodeChildStarts[node] < nodeChildStarts[node + 1]) {
        const prefixCost = isUnpruned
          ? UNPRUNED
          : pathCost + estimateMinWordCost(nodeBestCosts[node]);
        if (prefixCost < beam.maxCost) {
          this.prefixes.push(
            isSingleNode && !isUnpruned
              ? match
              : {
                  node,
                  nodeEnd: node + 1,
                  states,
                  penalty,
                  minCost: prefixCost,
                  previous,
                  edge,
                },
          );
        }
      }
    }
  }
}
