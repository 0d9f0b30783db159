import type { SqlValue } from '../../services/DatabaseDriver';
import type { StorageServices } from '../../services/Services';
import { attemptWrite } from '../attemptWrite';
import { StorageError, toStorageError } from '../StorageError';
import { Connection } from './Connection';
import type { DatabaseFile } from './databaseFiles';
import type { SqlDatabase, Transaction } from './SqlDatabase';

/** Reads run on the key path, so the wait for the app's lock is short, and is not repeated for `RETRY_DELAY_MS`. */
const BUSY_TIMEOUT_MS = 100;
const RETRY_DELAY_MS = 2000;

/** A database of the keyboard. It connects on first use after `open`, and a read that fails returns no rows. */
export class KeyboardDatabase implements SqlDatabase {
  private connection: Connection | null = null;
  private isReadOnly = true;
  private nextConnectTime = Infinity;

  constructor(
    private readonly services: StorageServices,
    private readonly file: DatabaseFile,
  ) {}

  open({ isReadOnly }: { isReadOnly: boolean }): void {
    this.close();
    this.isReadOnly = isReadOnly;
    this.nextConnectTime = -Infinity;
  }

  close(): void {
    this.connection?.close();
    this.connection = null;
    this.nextConnectTime = Infinity;
  }

  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
    try {
      return this.runConnected(connection =>
        connection.query<Row>(sql, parameters),
      );
    } catch {
      return [];
    }
  }

  transact<Result>(write: (transaction: Transaction) => Result): Result {
    if (this.isReadOnly) {
      throw new StorageError(
        'unavailable',
        `transact: ${this.file.fileName} is read-only`,
      );
    }
    return this.runConnected(connection => connection.transact(write));
  }

  private runConnected<Result>(
    run: (connection: Connection) => Result,
  ): Result {
    const { scheduler } = this.services;
    if (
      this.connection === null &&
      scheduler.getTime() < this.nextConnectTime
    ) {
      throw new StorageError(
        'unavailable',
        `${this.file.fileName} is not open`,
      );
    }
    try {
      this.connection ??= this.connect();
      return run(this.connection);
    } catch (error) {
      const { reason } = toStorageError(error);
      if (reason === 'damaged' && this.file.isReplacedWhenDamaged) {
        this.replaceFile();
      } else if (reason === 'damaged' || reason === 'newer') {
        this.close();
      } else if (reason === 'locked' || this.connection === null) {
        this.close();
        this.nextConnectTime = scheduler.getTime() + RETRY_DELAY_MS;
      }
      throw error;
    }
  }

  /** The next use creates an empty file. */
  private replaceFile(): void {
    this.close();
    const { databaseDriver } = this.services;
    if (attemptWrite(() => databaseDriver.deleteDatabase(this.file))) {
      this.nextConnectTime = -Infinity;
    }
  }

  private connect(): Connection {
    try {
      return Connection.open(this.services.databaseDriver, this.file, {
        isReadOnly: this.isReadOnly,
        busyTimeoutMs: BUSY_TIMEOUT_MS,
      });
    } catch (error) {
      const { reason } = toStorageError(error);
      const isWriteFailure = reason === 'diskFull' || reason === 'unavailable';
      if (this.isReadOnly || !isWriteFailure) {
        throw error;
      }
      // A failed migration leaves the previous version, which is still readable.
      this.isReadOnly = true;
      return this.connect();
    }
  }
}
