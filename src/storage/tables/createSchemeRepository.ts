import { BUILTIN_SCHEMES } from '../builtinSchemes';
import type { SqlDatabase, Transaction } from '../database/SqlDatabase';
import type { Scheme } from '../models';
import type { SchemeRepository } from '../repositories';

type SchemeRow = Pick<
  Scheme,
  'id' | 'name' | 'kind' | 'source' | 'layoutId'
> & {
  active: number;
  autoCommitUnique: number;
  zLookup: number;
  correctsTypos: number;
  fuzzyPairs: string;
  importDetails: string | null;
};

function parseRow(row: SchemeRow): Scheme {
  return {
    ...row,
    active: row.active === 1,
    autoCommitUnique: row.autoCommitUnique === 1,
    zLookup: row.zLookup === 1,
    correctsTypos: row.correctsTypos === 1,
    fuzzyPairs: JSON.parse(row.fuzzyPairs),
    importDetails: JSON.parse(row.importDetails ?? 'null'),
  };
}

/** A built-in scheme has a row only after the user has changed it. */
function listSchemes(database: SqlDatabase): Scheme[] {
  const stored = database
    .query<SchemeRow>(
      `SELECT * FROM schemes
       WHERE json_valid(fuzzyPairs) AND json_valid(coalesce(importDetails, 'null'))
       ORDER BY importDetails ->> 'importedAt', rowid`,
    )
    .map(parseRow);
  return [
    ...BUILTIN_SCHEMES.map(
      builtin => stored.find(scheme => scheme.id === builtin.id) ?? builtin,
    ),
    ...stored.filter(scheme => scheme.source === 'imported'),
  ];
}

function saveScheme(transaction: Transaction, scheme: Scheme): void {
  transaction.execute(
    `INSERT INTO schemes (id, name, kind, source, active, autoCommitUnique, zLookup, correctsTypos, fuzzyPairs, layoutId, importDetails)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11)
     ON CONFLICT (id) DO UPDATE SET
       active = ?5, autoCommitUnique = ?6, zLookup = ?7, correctsTypos = ?8, fuzzyPairs = ?9, layoutId = ?10`,
    [
      scheme.id,
      scheme.name,
      scheme.kind,
      scheme.source,
      Number(scheme.active),
      Number(scheme.autoCommitUnique),
      Number(scheme.zLookup),
      Number(scheme.correctsTypos),
      JSON.stringify(scheme.fuzzyPairs),
      scheme.layoutId,
      scheme.importDetails && JSON.stringify(scheme.importDetails),
    ],
  );
}

function getScheme(database: SqlDatabase, id: string): Scheme {
  const scheme = listSchemes(database).find(each => each.id === id);
  if (scheme === undefined) {
    throw new RangeError(`no scheme has id ${id}`);
  }
  return scheme;
}

function hasActiveScheme(database: SqlDatabase): boolean {
  return listSchemes(database).some(scheme => scheme.active);
}

export function createSchemeRepository(
  database: SqlDatabase,
): SchemeRepository {
  return {
    listSchemes: () => listSchemes(database),

    updateScheme: (id, options) =>
      database.transact(transaction => {
        saveScheme(transaction, { ...getScheme(transaction, id), ...options });
        if (!hasActiveScheme(transaction)) {
          throw new RangeError(`updateScheme: ${id} is the last active scheme`);
        }
      }),

    addSchemes: schemes =>
      database.transact(transaction =>
        schemes.forEach(scheme => saveScheme(transaction, scheme)),
      ),

    deleteScheme: id =>
      database.transact(transaction => {
        const { source, importDetails } = getScheme(transaction, id);
        if (source === 'builtin') {
          throw new RangeError(`deleteScheme: ${id} is a built-in scheme`);
        }
        transaction.execute('DELETE FROM schemes WHERE id = ?', [id]);
        transaction.execute(
          `DELETE FROM learnedWords WHERE codeSpace = ?1
           AND NOT EXISTS (SELECT 1 FROM schemes WHERE importDetails ->> 'dictionaryId' = ?1)`,
          [importDetails?.dictionaryId ?? null],
        );
        if (!hasActiveScheme(transaction)) {
          const pinyin = getScheme(transaction, 'pinyin');
          saveScheme(transaction, { ...pinyin, active: true });
        }
      }),
  };
}
