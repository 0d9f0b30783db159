import type { SqlDatabase } from '../database/SqlDatabase';
import type { PendingActivity } from './PendingActivity';
import type { TombstoneTimes } from './tombstones';

export interface ActivitySource {
  database: SqlDatabase;
  /** The tombstones of the other database. */
  foreignTombstoneTimes: TombstoneTimes;
}

/** Where learning and statistics read and write. The total is the sum of `pending` and every source. */
export interface ActivityStore {
  readonly pending: PendingActivity;
  getSources(): readonly ActivitySource[];
  /** Never throws. `timestamp` is later than every one before it, even after the device's clock was set back. */
  record(change: (pending: PendingActivity, timestamp: number) => void): void;
}
