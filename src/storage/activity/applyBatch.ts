import type { SqlDatabase, Transaction } from '../database/SqlDatabase';
import { MAX_LEARNED_ROW_COUNT, MAX_TOMBSTONE_COUNT } from '../limits';
import { pruneRows, upsertRows } from './activityRows';
import {
  ASSOCIATION_TABLE,
  DAILY_COUNT_TABLE,
  TOMBSTONE_TABLE,
  WORD_TABLE,
  type ActivityBatch,
  type LearnedTable,
} from './activityTables';
import {
  deleteForgottenRows,
  indexTombstones,
  isForgotten,
  listTombstones,
} from './tombstones';

export function addLearnedRows<Row extends { lastUsed: number }>(
  transaction: Transaction,
  table: LearnedTable<Row>,
  rows: readonly Row[],
): void {
  if (rows.length > 0) {
    upsertRows(transaction, table, rows);
    pruneRows(transaction, table, 'lastUsed', MAX_LEARNED_ROW_COUNT);
  }
}

/** Adds `batch` to `database` in one transaction. The tombstones of each side invalidate the older rows of the other. */
export function applyBatch(
  database: SqlDatabase,
  { tombstones, learnedWords, learnedAssociations, dailyCounts }: ActivityBatch,
): void {
  database.transact(transaction => {
    const times = indexTombstones(listTombstones(transaction));
    upsertRows(transaction, TOMBSTONE_TABLE, tombstones);
    deleteForgottenRows(transaction, tombstones);
    pruneRows(transaction, TOMBSTONE_TABLE, 'forgottenAt', MAX_TOMBSTONE_COUNT);
    addLearnedRows(
      transaction,
      WORD_TABLE,
      learnedWords.filter(row => !isForgotten(WORD_TABLE, row, times)),
    );
    addLearnedRows(
      transaction,
      ASSOCIATION_TABLE,
      learnedAssociations.filter(
        row => !isForgotten(ASSOCIATION_TABLE, row, times),
      ),
    );
    upsertRows(transaction, DAILY_COUNT_TABLE, dailyCounts);
  });
}
