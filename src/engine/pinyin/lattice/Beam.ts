import type { Arc } from './latticeTypes';

/** The cheapest arcs into one vertex. */
export class Beam {
  /** Best first. */
  readonly arcs: Arc[] = [];
  /** An arc must cost less than this to enter. */
  maxCost: number;
  private bestCost: number;
  private arcCount = 0;
  private entryMargin: number;

  /** `rivalCost` is that of a known path to the same key, or `Infinity`. */
  constructor(
    readonly capacity: number,
    private readonly margin: number,
    rivalCost: number,
  ) {
    this.bestCost = rivalCost;
    this.entryMargin = margin;
    this.maxCost = rivalCost + margin;
  }

  /** Applies to the arcs that follow. */
  narrowMargin(margin: number): void {
    if (margin < this.entryMargin) {
      this.entryMargin = margin;
      this.maxCost = Math.min(this.maxCost, this.bestCost + margin);
    }
  }

  /** What has entered, and has since fallen this far behind, is not worth keeping. */
  getRetainedCost(): number {
    return this.bestCost + this.margin;
  }

  /** The caller has checked that the cost of `arc` is below `maxCost`. */
  addArc(arc: Arc): void {
    const { arcs, capacity } = this;
    const { cost } = arc;
    let index = this.arcCount < capacity ? this.arcCount++ : capacity - 1;
    for (; index > 0; index--) {
      const other = arcs[index - 1];
      if (other.cost <= cost) {
        break;
      }
      arcs[index] = other;
    }
    arcs[index] = arc;
    if (cost < this.bestCost) {
      this.bestCost = cost;
    }
    const marginCost = this.bestCost + this.entryMargin;
    const lastCost =
      this.arcCount === capacity ? arcs[capacity - 1].cost : Infinity;
    this.maxCost = lastCost < marginCost ? lastCost : marginCost;
  }
}
