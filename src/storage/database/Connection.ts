import type {
  Database,
  DatabaseDriver,
  SqlValue,
} from '../../services/DatabaseDriver';
import { StorageError, toStorageError } from '../StorageError';
import type { DatabaseFile } from './databaseFiles';
import type { Transaction } from './SqlDatabase';

/** SQLite's default of 2 MB a connection is too much for the keyboard's memory limit. */
const PAGE_CACHE_KIB = 512;

interface ConnectionOptions {
  isReadOnly: boolean;
  busyTimeoutMs: number;
  /** Reads the whole file before the first write. */
  checksIntegrity?: boolean;
}

/** An open database whose version this build understands. */
export class Connection implements Transaction {
  private isInTransaction = false;

  private constructor(private readonly database: Database) {}

  /** Migrates the file unless it is read-only. Throws a `StorageError` before writing to a damaged or newer file. */
  static open(
    driver: DatabaseDriver,
    { directory, fileName, migrations }: DatabaseFile,
    { isReadOnly, busyTimeoutMs, checksIntegrity }: ConnectionOptions,
  ): Connection {
    let connection: Connection | undefined;
    try {
      connection = new Connection(
        driver.openDatabase({ directory, fileName, isReadOnly }),
      );
      connection.configure(busyTimeoutMs);
      const version = connection.readVersion(migrations.length);
      if (checksIntegrity) {
        connection.checkIntegrity();
      }
      if (!isReadOnly && version < migrations.length) {
        connection.migrate(migrations);
      }
      return connection;
    } catch (error) {
      connection?.close();
      throw toStorageError(error);
    }
  }

  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
    try {
      return this.database.execute<Row>(sql, parameters);
    } catch (error) {
      throw toStorageError(error);
    }
  }

  execute(sql: string, parameters?: readonly SqlValue[]): void {
    this.query(sql, parameters);
  }

  transact<Result>(write: (transaction: Transaction) => Result): Result {
    if (this.isInTransaction) {
      return write(this);
    }
    // A deferred transaction that later needs the write lock would fail without waiting for the busy timeout.
    this.execute('BEGIN IMMEDIATE');
    this.isInTransaction = true;
    try {
      const result = write(this);
      this.execute('COMMIT');
      return result;
    } catch (error) {
      this.rollBack();
      throw error;
    } finally {
      this.isInTransaction = false;
    }
  }

  close(): void {
    this.database.close();
  }

  private rollBack(): void {
    try {
      this.execute('ROLLBACK');
    } catch {
      // After a full disk or an I/O error, SQLite has already rolled back.
    }
  }

  private configure(busyTimeoutMs: number): void {
    this.execute(`PRAGMA busy_timeout = ${busyTimeoutMs}`);
    this.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    // Overwrites deleted rows with zeros, so that deleted text leaves the file.
    this.execute('PRAGMA secure_delete = ON');
    // Android has no default directory for SQLite's temporary files.
    this.execute('PRAGMA temp_store = MEMORY');
  }

  private readVersion(supportedVersion: number): number {
    const [{ user_version: version }] = this.query<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (version > supportedVersion) {
      throw new StorageError(
        'newer',
        `user_version ${version} is above the supported version ${supportedVersion}`,
      );
    }
    return version;
  }

  private checkIntegrity(): void {
    const [{ quick_check: result }] = this.query<{ quick_check: string }>(
      'PRAGMA quick_check(1)',
    );
    if (result !== 'ok') {
      throw new StorageError('damaged', `quick_check returned: ${result}`);
    }
  }

  private migrate(migrations: DatabaseFile['migrations']): void {
    this.transact(() => {
      // The other process may have migrated the file before this one got the lock.
      const version = this.readVersion(migrations.length);
      migrations
        .slice(version)
        .flat()
        .forEach(sql => this.execute(sql));
      this.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}
