import type { CancelTimer, Scheduler } from '../../services/Scheduler';
import { attemptWrite } from '../attemptWrite';
import type { ActivitySource, ActivityStore } from './ActivityStore';
import { applyBatch } from './applyBatch';
import { PendingActivity } from './PendingActivity';
import {
  hasActivity,
  mergeNextBatch,
  resolveStagedBatch,
  type MergeDatabases,
} from './privateMerge';
import {
  deleteForgottenRows,
  indexTombstones,
  listTombstones,
  readLatestTime,
} from './tombstones';

/** A commit waits for the disk, so it runs in a pause of the typing. */
const FLUSH_DELAY_MS = 1500;
const MERGE_INTERVAL_MS = 100;
/** From this many pending rows on, typing no longer postpones the flush. */
const MAX_POSTPONED_ROW_COUNT = 100;
/** Reached only when timers do not run or no database is writable. */
const MAX_PENDING_ROW_COUNT = 500;

/** Batches the keyboard's activity into the shared database, or into the private one while that fails. */
export class KeyboardActivityStore implements ActivityStore {
  readonly pending = new PendingActivity();
  private sources: ActivitySource[] = [];
  private hasPrivateActivity = false;
  private hasFlushFailed = false;
  private isOpen = false;
  private latestTime = 0;
  private cancelFlush: CancelTimer | null = null;

  constructor(
    private readonly databases: MergeDatabases,
    private readonly scheduler: Scheduler,
  ) {}

  open({ canMerge }: { canMerge: boolean }): void {
    this.isOpen = true;
    this.hasFlushFailed = false;
    attemptWrite(() => resolveStagedBatch(this.databases));
    this.refreshSources();
    this.latestTime = Math.max(
      this.latestTime,
      ...this.sources.map(({ database }) => readLatestTime(database)),
    );
    if (this.pending.rowCount > 0 || (canMerge && this.hasPrivateActivity)) {
      this.scheduleFlush(FLUSH_DELAY_MS);
    }
  }

  /** Rows that no database accepts stay pending until the next `open`. */
  close(): void {
    if (this.isOpen) {
      this.flush();
    }
    this.stopTimer();
    this.isOpen = false;
    this.sources = [];
  }

  getSources(): readonly ActivitySource[] {
    return this.sources;
  }

  record(change: (pending: PendingActivity, timestamp: number) => void): void {
    if (
      this.pending.rowCount >= MAX_PENDING_ROW_COUNT &&
      this.isOpen &&
      !this.hasFlushFailed
    ) {
      this.flush();
    }
    if (this.pending.rowCount < MAX_PENDING_ROW_COUNT) {
      this.latestTime = Math.max(this.scheduler.getTime(), this.latestTime + 1);
      change(this.pending, this.latestTime);
    }
    const canPostpone = this.pending.rowCount < MAX_POSTPONED_ROW_COUNT;
    if (this.isOpen && (canPostpone || this.cancelFlush === null)) {
      this.scheduleFlush(FLUSH_DELAY_MS);
    }
  }

  private scheduleFlush(delayMs: number): void {
    this.stopTimer();
    this.cancelFlush = this.scheduler.startTimer(() => this.flush(), delayMs);
  }

  private stopTimer(): void {
    this.cancelFlush?.();
    this.cancelFlush = null;
  }

  private flush(): void {
    this.stopTimer();
    const hasMerged =
      this.hasPrivateActivity &&
      attemptWrite(() => mergeNextBatch(this.databases));
    const hasWritten = this.pending.rowCount > 0 && this.writePending();
    if (hasMerged || hasWritten) {
      this.refreshSources();
    }
    if (hasMerged && this.hasPrivateActivity) {
      this.scheduleFlush(MERGE_INTERVAL_MS);
    }
  }

  private writePending(): boolean {
    const { sharedDatabase, privateDatabase } = this.databases;
    const batch = this.pending.toBatch();
    const hasWritten =
      attemptWrite(() => applyBatch(sharedDatabase, batch)) ||
      attemptWrite(() => applyBatch(privateDatabase, batch));
    if (hasWritten) {
      this.pending.clear();
    }
    this.hasFlushFailed = !hasWritten;
    return hasWritten;
  }

  /** An empty private database is left out, which halves the cost of a lookup. */
  private refreshSources(): void {
    const { sharedDatabase, privateDatabase } = this.databases;
    this.hasPrivateActivity = hasActivity(privateDatabase);
    if (!this.hasPrivateActivity) {
      this.sources = [
        { database: sharedDatabase, foreignTombstoneTimes: new Map() },
      ];
      return;
    }
    const sharedTombstones = listTombstones(sharedDatabase);
    // Deleted now, a word that the app forgot restarts from zero when it is typed again.
    attemptWrite(() =>
      privateDatabase.transact(transaction =>
        deleteForgottenRows(transaction, sharedTombstones),
      ),
    );
    this.sources = [
      {
        database: sharedDatabase,
        foreignTombstoneTimes: indexTombstones(listTombstones(privateDatabase)),
      },
      {
        database: privateDatabase,
        foreignTombstoneTimes: indexTombstones(sharedTombstones),
      },
    ];
  }
}
