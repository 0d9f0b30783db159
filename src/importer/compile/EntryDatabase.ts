import type { Database, DatabaseDriver } from '../../services/DatabaseDriver';
import type { DictEntry } from '../DictEntry';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { MAX_ENTRY_COUNT } from '../limits';

const ENTRY_DATABASE_FILE_NAME = 'entries.sqlite';
const SCHEMA_VERSION = 1;
/** Rows a statement: a few milliseconds on a phone. */
const BATCH_SIZE = 500;
/** Keeps sums of weights finite. */
const MAX_WEIGHT = 1e15;

type Row = [code: string, text: string, weight: number];

/**
 * The `DictEntry` rows of one dictionary, in source order. They keep the rows out of the JavaScript heap between
 * parsing and compiling, and allow a later version to compile them again. A batch crosses to and from SQLite
 * as joined text, which costs far less than binding and reading each field.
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

  /** Writes all the entries that `produceEntries` passes to its argument. */
  async writeEntries(
    produceEntries: (addEntry: (entry: DictEntry) => void) => Promise<void>,
  ): Promise<void> {
    // A failed import discards the whole file, so it needs no journal.
    this.database.execute('PRAGMA journal_mode = OFF');
    this.database.execute('PRAGMA synchronous = OFF');
    this.database.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    this.database.execute(
      'CREATE TABLE DictEntry (code TEXT NOT NULL, text TEXT NOT NULL, weight NUMERIC NOT NULL)',
    );
    await produceEntries(entry => this.addEntry(entry));
    this.flushRows();
  }

  /** Calls `visitBatch` for consecutive batches of entries. */
  async forEachBatch(
    task: ImportTask,
    visitBatch: (entries: readonly DictEntry[]) => Promise<void>,
  ): Promise<void> {
    for (let start = 0; start < this.entryCount; start += BATCH_SIZE) {
      await visitBatch(this.readEntries(start, BATCH_SIZE));
      task.reportProgress((start + BATCH_SIZE) / this.entryCount);
      await task.pauseIfDue();
    }
  }

  /** `start` must be below `entryCount`. */
  readEntries(start: number, count: number): DictEntry[] {
    // No field holds a line feed, since each comes from one line of a file.
    const [columns] = this.database.execute<Record<keyof DictEntry, string>>(
      `SELECT group_concat(code, char(10)) AS code,
         group_concat(text, char(10)) AS text,
         group_concat(weight, char(10)) AS weight
       FROM DictEntry WHERE rowid > ? AND rowid <= ?`,
      [start, start + count],
    );
    const texts = columns.text.split('\n');
    const weights = columns.weight.split('\n');
    return columns.code.split('\n').map((code, index) => ({
      code,
      text: texts[index],
      weight: Number(weights[index]),
    }));
  }

  close(): void {
    this.database.close();
  }

  private addEntry({ code, text, weight }: DictEntry): void {
    if (++this.entryCount > MAX_ENTRY_COUNT) {
      throw new ImportError('dictionaryTooLarge');
    }
    const boundedWeight = Math.max(-MAX_WEIGHT, Math.min(weight, MAX_WEIGHT));
    this.totalWeight += Math.max(0, boundedWeight);
    if (this.pendingRows.push([code, text, boundedWeight]) === BATCH_SIZE) {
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
