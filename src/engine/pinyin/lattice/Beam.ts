import type { Arc } from './latticeTypes';

/** The cheapest arcs into one vertex. It is reused, because in Hermes it is slow to append to an array. */
export class Beam {
  /** Best first. Only the first `arcCount` are current. */
  readonly arcs: Arc[] = [];
  arcCount = 0;
  /** An arc must cost less than this to enter. */
  maxCost = Infinity;
  private bestCost = Infinity;
  private entryMargin = 0;

  constructor(
    readonly capacity: number,
    private readonly margin: number,
  ) {}

  /** `referenceCost` is that of a known path to the same key, or `Infinity`. */
  resetArcs(referenceCost: number): void {
    this.arcCount = 0;
    this.bestCost = referenceCost;
    this.entryMargin = this.margin;
    this.maxCost = referenceCost + this.margin;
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
