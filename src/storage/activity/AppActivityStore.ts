import type { Scheduler } from '../../services/Scheduler';
import { attemptWrite } from '../attemptWrite';
import type { SqlDatabase } from '../database/SqlDatabase';
import type { ActivitySource, ActivityStore } from './ActivityStore';
import { applyBatch } from './applyBatch';
import { PendingActivity } from './PendingActivity';
import { readLatestTime } from './tombstones';

type ActivityChange = Parameters<ActivityStore['record']>[0];

/** Writes the app's activity to the shared database immediately, so nothing is ever pending. */
export class AppActivityStore implements ActivityStore {
  readonly pending = new PendingActivity();

  constructor(
    private readonly database: SqlDatabase,
    private readonly scheduler: Scheduler,
  ) {}

  getSources(): readonly ActivitySource[] {
    return [{ database: this.database, foreignTombstoneTimes: new Map() }];
  }

  record(change: ActivityChange): void {
    attemptWrite(() => this.write(change));
  }

  /** Like `record`, but throws on failure. */
  write(change: ActivityChange): void {
    this.database.transact(transaction => {
      const activity = new PendingActivity();
      change(
        activity,
        Math.max(this.scheduler.getTime(), readLatestTime(transaction) + 1),
      );
      applyBatch(transaction, activity.toBatch());
    });
  }
}
