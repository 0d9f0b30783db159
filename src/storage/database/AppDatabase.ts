import type { DatabaseDriver, SqlValue } from '../../services/DatabaseDriver';
import { Connection } from './Connection';
import type { DatabaseFile } from './databaseFiles';
import type { SqlDatabase, Transaction } from './SqlDatabase';

const BUSY_TIMEOUT_MS = 2000;

/** A database of the companion app. It opens on first use, and every failure throws. */
export class AppDatabase implements SqlDatabase {
  private connection: Connection | null = null;

  constructor(
    private readonly driver: DatabaseDriver,
    private readonly file: DatabaseFile,
  ) {}

  connect(): Connection {
    this.connection ??= Connection.open(this.driver, this.file, {
      isReadOnly: false,
      busyTimeoutMs: BUSY_TIMEOUT_MS,
      checksIntegrity: true,
    });
    return this.connection;
  }

  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
    return this.connect().query(sql, parameters);
  }

  transact<Result>(write: (transaction: Transaction) => Result): Result {
    return this.connect().transact(write);
  }

  close(): void {
    this.connection?.close();
    this.connection = null;
  }
}
