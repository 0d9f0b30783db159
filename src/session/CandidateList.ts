import type { Candidate } from '../engine/InputEngine';

/** The candidates of one decoding, pulled from the engine only as far as they are shown. */
export class CandidateList {
  items: readonly Candidate[] = [];
  hasMore = true;

  constructor(private readonly source: Iterator<Candidate>) {}

  loadItems(itemCount: number): void {
    const items = [...this.items];
    while (this.hasMore && items.length < itemCount) {
      const result = this.source.next();
      if (result.done) {
        this.hasMore = false;
      } else {
        items.push(result.value);
      }
    }
    if (items.length > this.items.length) {
      this.items = items;
    }
  }
}
