import type {
  Database as WasmConnection,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type {
  Database,
  DatabaseDriver,
  DatabaseLocation,
  OpenDatabaseOptions,
  SqlRow,
  SqlValue,
} from '../../src/services/DatabaseDriver';
import type { MemoryFileSystem, WritePolicy } from './MemoryFileSystem';
import { MEMORY_VFS_NAME, MemoryVfs } from './MemoryVfs';

const MAX_CACHED_STATEMENT_COUNT = 100;

const vfsByModule = new WeakMap<Sqlite3Static, MemoryVfs>();

/** Rethrows in the caller's realm, so that `instanceof Error` holds in a Jest test. */
function callSqlite<Result>(call: () => Result): Result {
  try {
    return call();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

function readRows(statement: PreparedStatement): SqlRow[] {
  const rows: SqlRow[] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const row: SqlRow = {};
    columnNames.forEach((name, index) => {
      row[name] = statement.get(index) as SqlValue;
    });
    rows.push(row);
  }
  return rows;
}

class WasmDatabase implements Database {
  private readonly statements = new Map<string, PreparedStatement>();

  constructor(
    private readonly connection: WasmConnection,
    private readonly onClose: () => void,
  ) {}

  execute<Row = SqlRow>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Row[] {
    return callSqlite(() => {
      const statement =
        this.statements.get(sql) ?? this.connection.prepare(sql);
      this.statements.delete(sql);
      try {
        if (parameters.length > 0) {
          statement.bind([...parameters]);
        }
        const rows = readRows(statement);
        this.cacheStatement(sql, statement.reset(true));
        return rows as Row[];
      } catch (error) {
        statement.finalize();
        throw error;
      }
    });
  }

  close(): void {
    // An open statement would keep the connection and its file alive.
    this.statements.forEach(statement => statement.finalize());
    this.statements.clear();
    this.connection.close();
    this.onClose();
  }

  private cacheStatement(sql: string, statement: PreparedStatement): void {
    // Some pragmas take effect when they are prepared, not when they are run.
    if (sql.startsWith('PRAGMA')) {
      statement.finalize();
      return;
    }
    this.statements.set(sql, statement);
    if (this.statements.size > MAX_CACHED_STATEMENT_COUNT) {
      const [[oldestSql, oldestStatement]] = this.statements;
      oldestStatement.finalize();
      this.statements.delete(oldestSql);
    }
  }
}

/** Stands in for op-sqlite with real SQLite, which reads and writes the pages of files in a `MemoryFileSystem`. */
export class WasmDatabaseDriver implements DatabaseDriver {
  private readonly vfs: MemoryVfs;
  private connectionCount = 0;

  constructor(
    private readonly sqlite3: Sqlite3Static,
    private readonly fileSystem: MemoryFileSystem,
    private readonly canWrite: WritePolicy = () => true,
  ) {
    this.vfs = vfsByModule.get(sqlite3) ?? new MemoryVfs(sqlite3);
    vfsByModule.set(sqlite3, this.vfs);
    // sqlite-wasm would log every failed statement in addition to throwing.
    Object.assign(sqlite3.config, { warn: () => {} });
  }

  openDatabase({
    directory,
    fileName,
    isReadOnly,
  }: OpenDatabaseOptions): Database {
    const { fileSystem, canWrite } = this;
    const mountId = this.vfs.addMount({ fileSystem, canWrite });
    let connection: WasmConnection;
    try {
      connection = callSqlite(
        () =>
          new this.sqlite3.oo1.DB({
            filename: `${mountId}${directory}/${fileName}`,
            flags: isReadOnly ? 'r' : 'c',
            vfs: MEMORY_VFS_NAME,
          }),
      );
    } catch (error) {
      this.vfs.removeMount(mountId);
      throw error;
    }
    this.connectionCount += 1;
    return new WasmDatabase(connection, () => {
      this.vfs.removeMount(mountId);
      this.connectionCount -= 1;
    });
  }

  deleteDatabase({ directory, fileName }: DatabaseLocation): void {
    this.fileSystem.removePathSync(`${directory}/${fileName}`);
  }

  getConnectionCount(): number {
    return this.connectionCount;
  }
}
