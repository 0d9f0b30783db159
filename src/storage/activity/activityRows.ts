import type { SqlDatabase, Transaction } from '../database/SqlDatabase';
import type { ActivityTable } from './activityTables';

// Many rows cross the driver as one JSON value, which costs far less than binding or reading each field.

function formatJsonColumns(columns: readonly string[]): string {
  return columns.map(column => `value ->> '${column}'`).join(', ');
}

export function selectAllRows<Row>(
  database: SqlDatabase,
  { name, keyColumns, sumColumns, maxColumns }: ActivityTable<Row>,
): Row[] {
  const properties = [...keyColumns, ...sumColumns, ...maxColumns].map(
    column => `'${column}', ${column}`,
  );
  return database
    .query<{ json: string }>(
      `SELECT json_group_array(json_object(${properties.join(', ')})) AS json FROM ${name}`,
    )
    .flatMap(({ json }) => JSON.parse(json));
}

/** Returns the stored rows that have the keys of `rows`. */
export function selectRows<Row>(
  database: SqlDatabase,
  { name, keyColumns }: ActivityTable<Row>,
  rows: readonly Row[],
): Row[] {
  if (rows.length === 0) {
    return [];
  }
  return database.query<Row>(
    `SELECT * FROM ${name}
     WHERE (${keyColumns.join(', ')}) IN (SELECT ${formatJsonColumns(keyColumns)} FROM json_each(?))`,
    [JSON.stringify(rows)],
  );
}

/** Deletes and returns up to `limit` rows. */
export function takeRows<Row>(
  transaction: Transaction,
  { name, keyColumns }: ActivityTable<Row>,
  limit: number,
): Row[] {
  const key = keyColumns.join(', ');
  return transaction.query<Row>(
    `DELETE FROM ${name} WHERE (${key}) IN (SELECT ${key} FROM ${name} LIMIT ?) RETURNING *`,
    [limit],
  );
}

/** Inserts `rows`, combining each with the stored row of the same key. */
export function upsertRows<Row>(
  transaction: Transaction,
  { name, keyColumns, sumColumns, maxColumns }: ActivityTable<Row>,
  rows: readonly Row[],
): void {
  if (rows.length === 0) {
    return;
  }
  const columns = [...keyColumns, ...sumColumns, ...maxColumns];
  const assignments = [
    ...sumColumns.map(column => `${column} = ${column} + excluded.${column}`),
    ...maxColumns.map(
      column => `${column} = max(${column}, excluded.${column})`,
    ),
  ];
  // Without a WHERE clause SQLite would parse ON as a join constraint.
  transaction.execute(
    `INSERT INTO ${name} (${columns.join(', ')})
     SELECT ${formatJsonColumns(columns)} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

/** Deletes the rows past `maxRowCount` that have the lowest `timeColumn`. */
export function pruneRows<Row>(
  transaction: Transaction,
  { name, keyColumns }: ActivityTable<Row>,
  timeColumn: keyof Row & string,
  maxRowCount: number,
): void {
  const key = keyColumns.join(', ');
  transaction.execute(
    `DELETE FROM ${name} WHERE (${key}) IN (
       SELECT ${key} FROM ${name} ORDER BY ${timeColumn} LIMIT max(0, (SELECT count(*) FROM ${name}) - ?)
     )`,
    [maxRowCount],
  );
}
