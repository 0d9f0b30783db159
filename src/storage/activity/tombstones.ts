import type { SqlDatabase, Transaction } from '../database/SqlDatabase';
import {
  ALL_TEXTS,
  ASSOCIATION_TABLE,
  WORD_TABLE,
  type LearnedTable,
  type Tombstone,
} from './activityTables';

/** `forgottenAt` by text. */
export type TombstoneTimes = ReadonlyMap<string, number>;

export function listTombstones(database: SqlDatabase): Tombstone[] {
  return database.query<Tombstone>('SELECT * FROM tombstones');
}

export function indexTombstones(
  tombstones: readonly Tombstone[],
): TombstoneTimes {
  return new Map(
    tombstones.map(({ text, forgottenAt }) => [text, forgottenAt]),
  );
}

export function isForgotten<Row extends { lastUsed: number }>(
  { textColumns }: LearnedTable<Row>,
  row: Row,
  times: TombstoneTimes,
): boolean {
  const isForgottenBy = (text: string) =>
    row.lastUsed <= (times.get(text) ?? -1);
  return (
    isForgottenBy(ALL_TEXTS) ||
    textColumns.some(column => isForgottenBy(String(row[column])))
  );
}

/** Deletes the rows for which `isForgotten` holds. */
export function deleteForgottenRows(
  transaction: Transaction,
  tombstones: readonly Tombstone[],
): void {
  if (tombstones.length === 0) {
    return;
  }
  const clearedAt = indexTombstones(tombstones).get(ALL_TEXTS) ?? -1;
  for (const { name, keyColumns, textColumns } of [
    WORD_TABLE,
    ASSOCIATION_TABLE,
  ]) {
    const key = keyColumns.join(', ');
    transaction.execute(`DELETE FROM ${name} WHERE lastUsed <= ?`, [clearedAt]);
    for (const column of textColumns) {
      transaction.execute(
        `DELETE FROM ${name} WHERE (${key}) IN (
           SELECT ${key} FROM json_each(?) CROSS JOIN ${name}
           ON ${column} = value ->> 'text' AND lastUsed <= value ->> 'forgottenAt'
         )`,
        [JSON.stringify(tombstones)],
      );
    }
  }
  transaction.execute('DELETE FROM tombstones WHERE forgottenAt < ?', [
    clearedAt,
  ]);
}

/** The latest timestamp among the learned rows and tombstones. */
export function readLatestTime(database: SqlDatabase): number {
  const [row] = database.query<{ time: number | null }>(
    `SELECT max(time) AS time FROM (
       SELECT max(lastUsed) AS time FROM learnedWords
       UNION ALL SELECT max(lastUsed) FROM learnedAssociations
       UNION ALL SELECT max(forgottenAt) FROM tombstones
     )`,
  );
  return row?.time ?? 0;
}
