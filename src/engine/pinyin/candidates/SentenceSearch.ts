import { MinHeap } from '../../../lexicon/MinHeap';
import type { LanguageModel } from '../LanguageModel';
import { isInitialState, type Arc, type Column } from '../lattice/latticeTypes';
import { BOUNDARY_WORD_ID } from '../modelFormat';
import type { ArcList, Path } from './paths';

/** A sentence is offered when it costs less than this more than the best one. */
const SENTENCE_MARGIN = 55;
/** The paths that are examined for one input; several may give the same text. */
const MAX_PATH_COUNT = 12;

/** A few keys are seldom a whole clause, so the cost of ending the clause is capped by their number. */
const MAX_END_COST_PER_KEY = 3;

/** Enumerates the paths through the lattice, best first. */
export class SentenceSearch {
  /** A queued path lists its last arcs only; the best arcs before them are implied. */
  private readonly queue = new MinHeap<Path>(
    (left, right) => left.cost - right.cost,
  );
  private maxCost = Infinity;
  private pathCount = 0;

  constructor(
    endColumns: readonly Column[],
    model: LanguageModel,
    keyCount: number,
  ) {
    const maxEndCost = keyCount * MAX_END_COST_PER_KEY;
    for (const { states } of endColumns) {
      for (const state of states) {
        if (state.cost >= this.maxCost) {
          break;
        }
        const endCost = Math.min(
          model.getCost(state, BOUNDARY_WORD_ID),
          maxEndCost,
        );
        this.maxCost = Math.min(
          this.maxCost,
          state.cost + endCost + SENTENCE_MARGIN,
        );
        this.queueArcs(state.arcs, 0, endCost, null);
      }
    }
  }

  findNextPath(): Path | null {
    const path = this.queue.pop();
    if (
      path === undefined ||
      path.cost >= this.maxCost ||
      ++this.pathCount > MAX_PATH_COUNT
    ) {
      return null;
    }
    let { arcs } = path;
    for (
      let state = arcs.arc.previous;
      !isInitialState(state);
      state = arcs.arc.previous
    ) {
      if (state.arcs.length > 1) {
        this.queueArcs(state.arcs, 1, path.cost - state.cost, arcs);
      }
      arcs = { arc: state.arcs[0], next: arcs };
    }
    return { cost: path.cost, arcs };
  }

  /** Queues the paths that take one of `arcs`, from index `start`, and then `next`, which costs `nextCost`. */
  private queueArcs(
    arcs: readonly Arc[],
    start: number,
    nextCost: number,
    next: ArcList | null,
  ): void {
    for (let index = start; index < arcs.length; index++) {
      const arc = arcs[index];
      const cost = arc.cost + nextCost;
      if (cost >= this.maxCost) {
        return;
      }
      this.queue.push({ cost, arcs: { arc, next } });
    }
  }
}
