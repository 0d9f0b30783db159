import type { Database, DatabaseDriver } from '../../services/DatabaseDriver';
import type { DictEntry } from '../DictEntry';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { MAX_ENTRY_COUNT } from '../limits';

export const ENTRY_DATABASE_FILE_NAME = 'entries.sqlite';
const SCHEMA_VERSION = 1;
/** Rows a statement: a few milliseconds on a phone. */
const BATCH_SIZE = 500;

type Row = [code: string, text: string, weight: number];

/**
 * The `DictEntry` rows of one dictionary, in source order. They keep the rows out of the JavaScript heap between
 * parsing and compiling, and allow a later version to compile them again. A batch crosses to SQLite as one JSON
 * value, which costs far less than binding and reading each field.
 */
export class EntryDatabase {
  entryCount = 0;
  totalWeight = 0;
  private readonly database: Database;
  private pendingRows: Row[] = [];

  constructor(driver: DatabaseDriver, directory: string) {
    this.database = driver.openDatabase({
      directory,
      fileName: ENTRY_DATABASE_FILE_NAME,
      isReadOnly: false,
    });
  }

  /** Writes all the entries that `readEntries` passes to its argument. */
  async writeEntries(
    readEntries: (addEntry: (entry: DictEntry) => void) => Promise<void>,
  ): Promise<void> {
    // A failed import discards the whole file, so it needs no journal.
    this.database.execute('PRAGMA journal_mode = OFF');
    this.database.execute('PRAGMA synchronous = OFF');
    this.database.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    this.database.execute(
      'CREATE TABLE DictEntry (code TEXT NOT NULL, text TEXT NOT NULL, weight NUMERIC NOT NULL)',
    );
    await readEntries(entry => this.addEntry(entry));
    this.flushRows();
  }

  /** Calls `visitBatch` for consecutive batches of entries. */
  async forEachBatch(
    task: ImportTask,
    visitBatch: (entries: readonly DictEntry[]) => Promise<void>,
  ): Promise<void> {
    for (let start = 0; start < this.entryCount; start += BATCH_SIZE) {
      const [{ json }] = this.database.execute<{ json: string }>(
        `SELECT json_group_array(json_array(code, text, weight)) AS json
         FROM DictEntry WHERE rowid > ? AND rowid <= ?`,
        [start, start + BATCH_SIZE],
      );
      const rows: Row[] = JSON.parse(json);
      await visitBatch(
        rows.map(row => ({ code: row[0], text: row[1], weight: row[2] })),
      );
      task.reportProgress((start + rows.length) / this.entryCount);
      await task.pauseIfDue();
    }
  }

  close(): void {
    this.database.close();
  }

  private addEntry({ code, text, weight }: DictEntry): void {
    if (++this.entryCount > MAX_ENTRY_COUNT) {
      throw new ImportError('dictionaryTooLarge');
    }
    this.totalWeight += Math.max(0, weight);
    if (this.pendingRows.push([code, text, weight]) === BATCH_SIZE) {
      this.flushRows();
    }
  }

  private flushRows(): void {
    this.database.execute(
      'INSERT INTO DictEntry SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
      [JSON.stringify(this.pendingRows)],
    );
    this.pendingRows = [];
  }
}
