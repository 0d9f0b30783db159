export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Methods throw an `Error` whose message contains SQLite's own. */
export interface Database {
  /** Runs one statement and returns its rows. */
  execute<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Row[];
  close(): void;
}

export interface DatabaseLocation {
  directory: string;
  fileName: string;
}

export interface OpenDatabaseOptions extends DatabaseLocation {
  /** A read-only open never creates the file; it throws when the file is missing. */
  isReadOnly: boolean;
}

export interface DatabaseDriver {
  openDatabase(options: OpenDatabaseOptions): Database;
  /** Deletes the file, to which no connection may be open. */
  deleteDatabase(location: DatabaseLocation): void;
}
