import type { SqlValue } from '../../services/DatabaseDriver';

/** What a repository needs from a database. Failures of SQLite are `StorageError`s. */
export interface SqlDatabase {
  /** Runs a read. In the keyboard a read that fails returns no rows. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  /** Runs `write` atomically. A nested call joins the outer transaction. */
  transact<Result>(write: (transaction: Transaction) => Result): Result;
}

/** Inside a transaction every failure throws. */
export interface Transaction extends SqlDatabase {
  execute(sql: string, parameters?: readonly SqlValue[]): void;
}

export function executeWrite(
  database: SqlDatabase,
  sql: string,
  parameters?: readonly SqlValue[],
): void {
  database.transact(transaction => transaction.execute(sql, parameters));
}
