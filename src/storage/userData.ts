import { selectAllRows, upsertRows } from './activity/activityRows';
import {
  ASSOCIATION_TABLE,
  DAILY_COUNT_TABLE,
  WORD_TABLE,
  type ActivityBatch,
} from './activity/activityTables';
import { addLearnedRows } from './activity/applyBatch';
import { attemptWrite } from './attemptWrite';
import { createId } from './createId';
import type { SqlDatabase, Transaction } from './database/SqlDatabase';
import {
  LAYOUT_IDS,
  type AiPreset,
  type ChordMapping,
  type LayoutId,
  type LayoutKey,
  type SchemeOptions,
  type UserPhrase,
} from './models';
import type { Settings, SettingsStore } from './settings';
import { createTableRepositories } from './tables/createTableRepositories';

/** What a backup holds: never the AI provider, its key, the clipboard history or imported dictionaries. */
export interface UserData extends Omit<ActivityBatch, 'tombstones'> {
  settings: Partial<Settings>;
  builtinSchemes: ({ id: string } & SchemeOptions)[];
  layouts: { id: LayoutId; keys: LayoutKey[] }[];
  chordMappings: Omit<ChordMapping, 'id'>[];
  userPhrases: Omit<UserPhrase, 'id'>[];
  presets: AiPreset[];
}

export function exportUserData(
  database: SqlDatabase,
  settings: SettingsStore,
): UserData {
  const { schemes, layouts, chordMappings, userPhrases, ai } =
    createTableRepositories(database);
  return {
    settings: settings.getState(),
    builtinSchemes: schemes
      .listSchemes()
      .filter(scheme => scheme.source === 'builtin')
      .map(scheme => ({
        id: scheme.id,
        active: scheme.active,
        autoCommitUnique: scheme.autoCommitUnique,
        zLookup: scheme.zLookup,
        correctsTypos: scheme.correctsTypos,
        fuzzyPairs: scheme.fuzzyPairs,
        layoutId: scheme.layoutId,
      })),
    layouts: LAYOUT_IDS.map(id => ({ id, keys: layouts.getCustomKeys(id) })),
    chordMappings: chordMappings
      .listMappings()
      .map(({ keys, output, schemeId }) => ({ keys, output, schemeId })),
    userPhrases: userPhrases
      .listPhrases()
      .map(({ code, text }) => ({ code, text })),
    presets: ai.listPresets(),
    learnedWords: selectAllRows(database, WORD_TABLE),
    learnedAssociations: selectAllRows(database, ASSOCIATION_TABLE),
    dailyCounts: selectAllRows(database, DAILY_COUNT_TABLE),
  };
}

function restoreSchemes(
  transaction: Transaction,
  { builtinSchemes }: UserData,
): void {
  const { schemes } = createTableRepositories(transaction);
  const activeSchemes = builtinSchemes.filter(scheme => scheme.active);
  const inactiveSchemes = builtinSchemes.filter(scheme => !scheme.active);
  for (const { id, ...options } of [...activeSchemes, ...inactiveSchemes]) {
    // The backup's only active scheme may be an imported one that this device lacks.
    const isLastActive = schemes
      .listSchemes()
      .every(scheme => scheme.id === id || !scheme.active);
    schemes.updateScheme(id, {
      ...options,
      active: options.active || isLastActive,
    });
  }
}

function restoreEntries(transaction: Transaction, data: UserData): void {
  const { layouts, chordMappings, ai } = createTableRepositories(transaction);
  data.layouts.forEach(({ id, keys }) => layouts.saveCustomKeys(id, keys));
  for (const mapping of data.chordMappings) {
    transaction.execute(
      'DELETE FROM chordMappings WHERE schemeId = ? AND keys = ?',
      [mapping.schemeId, JSON.stringify([...mapping.keys].sort())],
    );
    chordMappings.saveMapping({ ...mapping, id: createId() });
  }
  for (const { code, text } of data.userPhrases) {
    transaction.execute(
      'INSERT OR IGNORE INTO userPhrases (id, code, text) VALUES (?, ?, ?)',
      [createId(), code, text],
    );
  }
  // Unedited starter presets hold nothing of the user's, so the backup decides which of them exist.
  ai.listPresets()
    .filter(({ name, instruction }) => name === null && instruction === null)
    .forEach(({ id }) => ai.deletePreset(id));
  data.presets.forEach(preset => ai.savePreset(preset));
}

/** A backup's counts overlap the device's, so the larger of the two is kept and a repeated restore adds nothing. */
function replaceSumsWithMaxima<
  Table extends Record<'sumColumns' | 'maxColumns', readonly string[]>,
>(table: Table): Table {
  return {
    ...table,
    sumColumns: [],
    maxColumns: [...table.sumColumns, ...table.maxColumns],
  };
}

function restoreActivity(transaction: Transaction, data: UserData): void {
  addLearnedRows(
    transaction,
    replaceSumsWithMaxima(WORD_TABLE),
    data.learnedWords,
  );
  addLearnedRows(
    transaction,
    replaceSumsWithMaxima(ASSOCIATION_TABLE),
    data.learnedAssociations,
  );
  upsertRows(
    transaction,
    replaceSumsWithMaxima(DAILY_COUNT_TABLE),
    data.dailyCounts,
  );
}

export function restoreUserData(
  database: SqlDatabase,
  settings: SettingsStore,
  data: UserData,
): void {
  const previousSettings = settings.getState();
  try {
    database.transact(transaction => {
      restoreSchemes(transaction, data);
      restoreEntries(transaction, data);
      restoreActivity(transaction, data);
      settings.updateSettings(data.settings);
    });
  } catch (error) {
    // The commit can fail after the settings were written.
    if (settings.getState() !== previousSettings) {
      attemptWrite(() => settings.updateSettings(previousSettings));
    }
    throw error;
  }
}
