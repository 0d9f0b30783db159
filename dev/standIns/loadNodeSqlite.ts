import type initSqlite from '@sqlite.org/sqlite-wasm';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

let modulePromise: Promise<Sqlite3Static> | undefined;

/** Initializes sqlite-wasm once for a script or a test file. */
export function loadNodeSqlite(): Promise<Sqlite3Static> {
  // Node's own `require` loads this ES module; the one that Jest supplies cannot.
  const requireModule = process
    .getBuiltinModule('module')
    .createRequire(__filename);
  const initModule: typeof initSqlite = requireModule(
    '@sqlite.org/sqlite-wasm',
  ).default;
  modulePromise ??= initModule();
  return modulePromise;
}
