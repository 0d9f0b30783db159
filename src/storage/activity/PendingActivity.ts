import {
  ASSOCIATION_TABLE,
  DAILY_COUNT_TABLE,
  WORD_TABLE,
  type ActivityBatch,
} from './activityTables';
import { RowSet } from './RowSet';
import { isForgotten } from './tombstones';

/** The activity that no database holds yet. */
export class PendingActivity {
  readonly words = new RowSet(WORD_TABLE);
  readonly associations = new RowSet(ASSOCIATION_TABLE);
  readonly dailyCounts = new RowSet(DAILY_COUNT_TABLE);
  readonly tombstoneTimes = new Map<string, number>();

  get rowCount(): number {
    return (
      this.words.size +
      this.associations.size +
      this.dailyCounts.size +
      this.tombstoneTimes.size
    );
  }

  addTombstone(text: string, forgottenAt: number): void {
    const times = this.tombstoneTimes.set(text, forgottenAt);
    this.words.deleteRows(row => isForgotten(WORD_TABLE, row, times));
    this.associations.deleteRows(row =>
      isForgotten(ASSOCIATION_TABLE, row, times),
    );
  }

  toBatch(): ActivityBatch {
    return {
      tombstones: Array.from(this.tombstoneTimes, ([text, forgottenAt]) => ({
        text,
        forgottenAt,
      })),
      learnedWords: this.words.listRows(),
      learnedAssociations: this.associations.listRows(),
      dailyCounts: this.dailyCounts.listRows(),
    };
  }

  clear(): void {
    this.words.clear();
    this.associations.clear();
    this.dailyCounts.clear();
    this.tombstoneTimes.clear();
  }
}
