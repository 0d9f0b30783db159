import { executeWrite, type SqlDatabase } from '../database/SqlDatabase';
import type { ChordMapping, TranslationModel, UserPhrase } from '../models';
import type {
  ChordMappingRepository,
  LayoutRepository,
  TranslationModelRepository,
  UserPhraseRepository,
} from '../repositories';
import { createAiRepository } from './createAiRepository';
import { createSchemeRepository } from './createSchemeRepository';

function createLayoutRepository(database: SqlDatabase): LayoutRepository {
  return {
    getCustomKeys: layoutId =>
      database
        .query<{ keys: string }>(
          'SELECT keys FROM layouts WHERE id = ? AND json_valid(keys)',
          [layoutId],
        )
        .flatMap(row => JSON.parse(row.keys)),
    saveCustomKeys: (layoutId, keys) =>
      executeWrite(database, 'REPLACE INTO layouts (id, keys) VALUES (?, ?)', [
        layoutId,
        JSON.stringify(keys),
      ]),
  };
}

function createChordMappingRepository(
  database: SqlDatabase,
): ChordMappingRepository {
  return {
    listMappings: chordSchemeId =>
      database
        .query<Omit<ChordMapping, 'keys'> & { keys: string }>(
          `SELECT * FROM chordMappings
           WHERE schemeId = coalesce(?, schemeId) AND json_valid(keys) ORDER BY rowid`,
          [chordSchemeId ?? null],
        )
        .map(row => ({ ...row, keys: JSON.parse(row.keys) })),
    saveMapping: ({ id, keys, output, schemeId }) =>
      executeWrite(
        database,
        `INSERT INTO chordMappings (id, keys, output, schemeId) VALUES (?1, ?2, ?3, ?4)
         ON CONFLICT (id) DO UPDATE SET keys = ?2, output = ?3, schemeId = ?4`,
        [id, JSON.stringify([...keys].sort()), output, schemeId],
      ),
    deleteMapping: id =>
      executeWrite(database, 'DELETE FROM chordMappings WHERE id = ?', [id]),
  };
}

function createUserPhraseRepository(
  database: SqlDatabase,
): UserPhraseRepository {
  return {
    listPhrases: () =>
      database.query<UserPhrase>(
        'SELECT * FROM userPhrases ORDER BY code, rowid',
      ),
    savePhrase: ({ id, code, text }) =>
      executeWrite(
        database,
        `INSERT INTO userPhrases (id, code, text) VALUES (?1, ?2, ?3)
         ON CONFLICT (id) DO UPDATE SET code = ?2, text = ?3`,
        [id, code, text],
      ),
    deletePhrase: id =>
      executeWrite(database, 'DELETE FROM userPhrases WHERE id = ?', [id]),
  };
}

function createTranslationModelRepository(
  database: SqlDatabase,
): TranslationModelRepository {
  return {
    listModels: () =>
      database.query<TranslationModel>(
        'SELECT * FROM translationModels ORDER BY language',
      ),
    saveModel: ({ language, state }) =>
      executeWrite(
        database,
        'REPLACE INTO translationModels (language, state) VALUES (?, ?)',
        [language, state],
      ),
  };
}

/** The repositories that live in the shared database alone and write immediately. */
export function createTableRepositories(database: SqlDatabase) {
  return {
    schemes: createSchemeRepository(database),
    layouts: createLayoutRepository(database),
    chordMappings: createChordMappingRepository(database),
    userPhrases: createUserPhraseRepository(database),
    ai: createAiRepository(database),
    translationModels: createTranslationModelRepository(database),
  };
}
