import { NOT_FOUND } from '../../../lexicon/format';
import type { Arc, Match, ModelWord, State } from './latticeTypes';

/** The cheapest arcs into one vertex. */
export class Beam {
  /** Best first. */
  readonly arcs: Arc[] = [];
  /** An arc must cost less than this to enter. */
  maxCost: number;

  /** `bestCost` is that of the best known rival of the arcs, or `Infinity`. */
  constructor(
    private readonly capacity: number,
    private margin: number,
    public bestCost: number,
  ) {
    this.maxCost = bestCost + margin;
  }

  /** Narrows the margin for the arcs that follow. */
  setMargin(margin: number): void {
    this.margin = margin;
    this.maxCost = Math.min(this.maxCost, this.bestCost + margin);
  }

  /** The caller has checked that `cost` is below `maxCost`. */
  addArc(
    cost: number,
    previous: State,
    match: Match,
    entry: number = NOT_FOUND,
    word: ModelWord | null = null,
  ): void {
    const { arcs, capacity } = this;
    if (cost < this.bestCost) {
      this.bestCost = cost;
      this.setMargin(this.margin);
    }
    let index = arcs.length < capacity ? arcs.length : capacity - 1;
    for (; index > 0 && arcs[index - 1].cost > cost; index--) {
      arcs[index] = arcs[index - 1];
    }
    arcs[index] = { cost, previous, match, entry, word };
    if (arcs.length === capacity && arcs[capacity - 1].cost < this.maxCost) {
      this.maxCost = arcs[capacity - 1].cost;
    }
  }
}
