/**
 * The statements that raise `user_version` by one. Append only, and only add tables, indexes or columns with
 * defaults: a keyboard without Full Access reads the previous version until the user opens the app.
 *
 * An empty table means a fresh install's values, so no migration inserts rows. Columns carry the property names of
 * `models.ts`; booleans are 0 or 1, and lists and objects are JSON.
 */
export type Migration = readonly string[];

export const MAIN_MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE schemes (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      kind TEXT NOT NULL,
      source TEXT NOT NULL,
      active INTEGER NOT NULL,
      autoCommitUnique INTEGER NOT NULL,
      zLookup INTEGER NOT NULL,
      correctsTypos INTEGER NOT NULL,
      fuzzyPairs TEXT NOT NULL,
      layoutId TEXT NOT NULL,
      importDetails TEXT
    )`,
    `CREATE TABLE layouts (
      id TEXT NOT NULL PRIMARY KEY,
      keys TEXT NOT NULL
    )`,
    `CREATE TABLE chordMappings (
      id TEXT NOT NULL PRIMARY KEY,
      keys TEXT NOT NULL,
      output TEXT NOT NULL,
      schemeId TEXT NOT NULL,
      UNIQUE (schemeId, keys)
    )`,
    `CREATE TABLE userPhrases (
      id TEXT NOT NULL PRIMARY KEY,
      code TEXT NOT NULL,
      text TEXT NOT NULL,
      UNIQUE (code, text)
    )`,
    `CREATE TABLE aiProviders (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      baseUrl TEXT NOT NULL,
      model TEXT NOT NULL,
      keyRef TEXT NOT NULL,
      consentedHost TEXT,
      consentedAt INTEGER
    )`,
    `CREATE TABLE aiPresets (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT,
      instruction TEXT,
      isDeleted INTEGER NOT NULL
    )`,
    `CREATE TABLE translationModels (
      language TEXT NOT NULL PRIMARY KEY,
      state TEXT NOT NULL
    )`,
    `CREATE TABLE learnedWords (
      codeSpace TEXT NOT NULL,
      code TEXT NOT NULL,
      text TEXT NOT NULL,
      count INTEGER NOT NULL,
      lastUsed INTEGER NOT NULL,
      lastSelected INTEGER NOT NULL,
      PRIMARY KEY (codeSpace, code, text)
    ) WITHOUT ROWID`,
    'CREATE INDEX learnedWordsByText ON learnedWords (text)',
    'CREATE INDEX learnedWordsByTime ON learnedWords (lastUsed)',
    'CREATE INDEX learnedWordsByCodeSpaceAndTime ON learnedWords (codeSpace, lastUsed)',
    `CREATE TABLE learnedAssociations (
      previous TEXT NOT NULL,
      next TEXT NOT NULL,
      count INTEGER NOT NULL,
      lastUsed INTEGER NOT NULL,
      PRIMARY KEY (previous, next)
    ) WITHOUT ROWID`,
    'CREATE INDEX learnedAssociationsByNext ON learnedAssociations (next)',
    'CREATE INDEX learnedAssociationsByTime ON learnedAssociations (lastUsed)',
    `CREATE TABLE tombstones (
      text TEXT NOT NULL PRIMARY KEY,
      forgottenAt INTEGER NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TABLE dailyCounts (
      date TEXT NOT NULL,
      schemeId TEXT NOT NULL,
      characterCount INTEGER NOT NULL,
      PRIMARY KEY (date, schemeId)
    ) WITHOUT ROWID`,
    // `slot` admits one row: `mergedBatches` remembers only the latest id.
    `CREATE TABLE outgoingBatches (
      slot INTEGER PRIMARY KEY CHECK (slot = 1),
      id TEXT NOT NULL,
      batch TEXT NOT NULL
    )`,
    'CREATE TABLE mergedBatches (id TEXT NOT NULL PRIMARY KEY)',
  ],
];

export const CLIPBOARD_MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE clipEntries (
      id TEXT NOT NULL PRIMARY KEY,
      createdAt INTEGER NOT NULL,
      text TEXT NOT NULL
    )`,
    'CREATE INDEX clipEntriesByTime ON clipEntries (createdAt)',
  ],
];
