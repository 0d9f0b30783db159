import type { Candidate } from '../engine/InputEngine';

/** The candidates of one decoding, pulled from the engine only as far as they are shown. */
export class CandidateList {
  items: readonly Candidate[] = [];
  hasMore = true;

  constructor(private readonly source: Iterator<Candidate>) {}

  loadItems(itemCount: number): void {
    const { source } = this;
    const newItems: Candidate[] = [];
    for (
      let count = this.items.length;
      this.hasMore && count < itemCount;
      count++
    ) {
      const result = source.next();
      if (result.done) {
        this.hasMore = false;
      } else {
        newItems.push(result.value);
      }
    }
    if (newItems.length > 0) {
      this.items =
        this.items.length === 0 ? newItems : this.items.concat(newItems);
    }
  }
}
