import { createId } from '../createId';
import type { SqlDatabase } from '../database/SqlDatabase';
import { MAX_TOMBSTONE_COUNT } from '../limits';
import { takeRows } from './activityRows';
import {
  ASSOCIATION_TABLE,
  DAILY_COUNT_TABLE,
  TOMBSTONE_TABLE,
  WORD_TABLE,
  type ActivityBatch,
} from './activityTables';
import { applyBatch } from './applyBatch';

// No transaction spans two files, so a batch moves in three: the private database stages it under an id, the shared
// one applies it and records the id, and the private one resolves it. An interruption at any point is repaired by
// that last step, which looks the id up.

/** Keeps each transaction short, and its rows small in the keyboard's heap. */
const BATCH_ROWS_PER_TABLE = 250;

export interface MergeDatabases {
  sharedDatabase: SqlDatabase;
  privateDatabase: SqlDatabase;
}

export function hasActivity(database: SqlDatabase): boolean {
  return (
    database.query(
      `SELECT 1 WHERE EXISTS (SELECT 1 FROM learnedWords) OR EXISTS (SELECT 1 FROM learnedAssociations)
       OR EXISTS (SELECT 1 FROM tombstones) OR EXISTS (SELECT 1 FROM dailyCounts)`,
    ).length > 0
  );
}

/**
 * Drops the staged batch if the shared database has it, and otherwise returns it to the private tables.
 * It stays staged while the shared database is unreadable.
 */
export function resolveStagedBatch({
  sharedDatabase,
  privateDatabase,
}: MergeDatabases): void {
  const [staged] = privateDatabase.query<{ id: string; batch: string }>(
    'SELECT * FROM outgoingBatches',
  );
  if (staged === undefined) {
    return;
  }
  const [lookup] = sharedDatabase.query<{ matchCount: number }>(
    'SELECT count(*) AS matchCount FROM mergedBatches WHERE id = ?',
    [staged.id],
  );
  if (lookup === undefined) {
    return;
  }
  privateDatabase.transact(transaction => {
    transaction.execute('DELETE FROM outgoingBatches');
    if (lookup.matchCount === 0) {
      applyBatch(transaction, JSON.parse(staged.batch));
    }
  });
}

function stageBatch(privateDatabase: SqlDatabase, id: string): ActivityBatch {
  return privateDatabase.transact(transaction => {
    const batch: ActivityBatch = {
      // All tombstones go first, so that no later row adds to a count that they invalidate.
      tombstones: takeRows(transaction, TOMBSTONE_TABLE, MAX_TOMBSTONE_COUNT),
      learnedWords: takeRows(transaction, WORD_TABLE, BATCH_ROWS_PER_TABLE),
      learnedAssociations: takeRows(
        transaction,
        ASSOCIATION_TABLE,
        BATCH_ROWS_PER_TABLE,
      ),
      dailyCounts: takeRows(
        transaction,
        DAILY_COUNT_TABLE,
        BATCH_ROWS_PER_TABLE,
      ),
    };
    transaction.execute(
      'INSERT INTO outgoingBatches (slot, id, batch) VALUES (1, ?, ?)',
      [id, JSON.stringify(batch)],
    );
    return batch;
  });
}

/** Moves one batch from the private database to the shared one. */
export function mergeNextBatch(databases: MergeDatabases): void {
  const { sharedDatabase, privateDatabase } = databases;
  // Throws before anything is staged for a database that cannot be written.
  sharedDatabase.transact(() => {});
  resolveStagedBatch(databases);
  const id = createId();
  const batch = stageBatch(privateDatabase, id);
  try {
    sharedDatabase.transact(transaction => {
      applyBatch(transaction, batch);
      transaction.execute('DELETE FROM mergedBatches');
      transaction.execute('INSERT INTO mergedBatches (id) VALUES (?)', [id]);
    });
  } finally {
    resolveStagedBatch(databases);
  }
}
