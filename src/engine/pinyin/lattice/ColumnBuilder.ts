import { findLowerBound } from '../../../lexicon/findLowerBound';
import { ROOT_NODE } from '../../../lexicon/format';
import type { Lexicon } from '../../../lexicon/Lexicon';
import type { Edge } from '../graph/graphTypes';
import type { LanguageModel } from '../LanguageModel';
import type { LearnedWords } from '../learning/LearnedWords';
import type { SearchProfile } from '../searchProfiles';
import { Beam } from './Beam';
import {
  UNPRUNED,
  isInitialState,
  type Arc,
  type Column,
  type Match,
  type State,
} from './latticeTypes';
import { matchLearnedWords } from './matchLearnedWords';
import {
  MIN_WORD_COST,
  estimateMinWordCost,
  type WordScorer,
} from './WordScorer';

/** Added to the beam's limit for an unfinished word, which will cover more keys than the arcs do. */
const PREFIX_MARGIN = 0;

/** What every step of the search reads. */
export interface SearchResources {
  lexicon: Lexicon;
  model: LanguageModel;
  scorer: WordScorer;
  learnedWords: LearnedWords;
  profile: SearchProfile;
}

export function createRootMatch(states: readonly State[]): Match {
  return {
    node: ROOT_NODE,
    nodeEnd: ROOT_NODE + 1,
    states,
    penalty: 0,
    previous: null,
    edge: null,
    minCost: isInitialState(states[0])
      ? UNPRUNED
      : states[0].cost + MIN_WORD_COST,
  };
}

/** Extends the matches of earlier columns by the edges into one vertex. */
export class ColumnBuilder {
  private readonly beam: Beam;
  private readonly prefixes: Match[] = [];
  private readonly learnedPrefixes: Match[] = [];
  private readonly leadingMatches: Match[] = [];
  private readonly leadingArcs: Arc[] = [];

  /** `isLast` saves the work for further syllables. `rivalCost` is that of a known path to the same key. */
  constructor(
    private readonly resources: SearchResources,
    private readonly isLast: boolean,
    rivalCost: number,
  ) {
    const { arcCount, exactMargin } = resources.profile;
    this.beam = new Beam(arcCount, exactMargin, rivalCost);
  }

  /** Exact edges must come first. */
  addEdge(edge: Edge, { prefixes, learnedPrefixes }: Column): void {
    const { beam, resources } = this;
    if (!edge.isExact) {
      beam.setMargin(resources.profile.inexactMargin);
    }
    for (let index = 0, count = prefixes.length; index < count; index++) {
      const prefix = prefixes[index];
      if (prefix.minCost + edge.penalty >= beam.maxCost) {
        break;
      }
      this.extendPrefix(prefix, edge);
    }
    for (const prefix of learnedPrefixes) {
      matchLearnedWords(
        resources.learnedWords,
        prefix,
        edge,
        beam,
        this.learnedPrefixes,
        this.leadingArcs,
      );
    }
  }

  finishColumn(): Column {
    const { beam, leadingMatches, leadingArcs } = this;
    const { profile, learnedWords } = this.resources;
    const states = this.mergeArcs();
    const maxCost = beam.maxCost + PREFIX_MARGIN;
    const prefixes = this.prefixes.filter(prefix => prefix.minCost < maxCost);
    const learnedPrefixes = this.learnedPrefixes.filter(
      prefix => prefix.minCost < maxCost,
    );
    if (states.length > 0 && !this.isLast) {
      const root = createRootMatch(states);
      prefixes.push(root);
      if (!learnedWords.isEmpty()) {
        learnedPrefixes.push(root);
      }
    }
    prefixes.sort((left, right) => left.minCost - right.minCost || 0);
    let prefixCount = profile.prefixCount;
    while (prefixes[prefixCount - profile.prefixCount]?.minCost === UNPRUNED) {
      prefixCount++;
    }
    prefixes.length = Math.min(prefixes.length, prefixCount);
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
    const { nodeChildStarts, nodeSymbols } = this.resources.lexicon.sections;
    const childEnd = nodeChildStarts[prefix.node + 1];
    let node = nodeChildStarts[prefix.node];
    const { syllables } = edge;
    for (
      let index = 0, count = syllables.length;
      index < count && node < childEnd;
      index++
    ) {
      const { start, end } = syllables[index];
      node = findLowerBound(nodeSymbols, node, childEnd, start);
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
    const match = {
      node: firstNode,
      nodeEnd,
      states,
      penalty,
      previous,
      edge,
      minCost: pathCost,
    };
    scorer.scoreWords(match, beam);
    if (isInitialState(states[0])) {
      this.leadingMatches.push(match);
    }
    if (this.isLast) {
      return;
    }
    const isUnpruned = previous.minCost === UNPRUNED && edge.isExact;
    for (let node = firstNode; node < nodeEnd; node++) {
      if (nodeChildStarts[node] < nodeChildStarts[node + 1]) {
        const minCost = isUnpruned
          ? UNPRUNED
          : pathCost + estimateMinWordCost(nodeBestCosts[node]);
        if (minCost < beam.maxCost + PREFIX_MARGIN) {
          this.prefixes.push({
            node,
            nodeEnd: node + 1,
            states,
            penalty,
            previous,
            edge,
            minCost,
          });
        }
      }
    }
  }

  /** Groups the beam's arcs by the history that they lead to. */
  private mergeArcs(): State[] {
    const { lexicon, model, profile } = this.resources;
    const { entryWordIds } = lexicon.sections;
    const { arcs, bestCost } = this.beam;
    const states: State[] = [];
    for (const arc of arcs) {
      if (arc.cost >= bestCost + profile.exactMargin) {
        break;
      }
      if (arc.word === null && isInitialState(arc.previous)) {
        this.leadingArcs.push(arc);
      }
      const wordId =
        arc.word === null ? entryWordIds[arc.entry] : arc.word.wordId;
      const contextIndex = model.findContextIndex(arc.previous.wordId, wordId);
      let index = 0;
      const count = states.length;
      while (
        index < count &&
        (states[index].wordId !== wordId ||
          states[index].contextIndex !== contextIndex)
      ) {
        index++;
      }
      if (index < count) {
        states[index].arcs.push(arc);
      } else if (count < profile.stateCount) {
        states.push({ wordId, contextIndex, cost: arc.cost, arcs: [arc] });
      }
    }
    return states;
  }
}
