import { executeWrite, type SqlDatabase } from '../database/SqlDatabase';
import { STARTER_PRESET_IDS, type AiPreset, type AiProvider } from '../models';
import type { AiRepository } from '../repositories';

type PresetRow = AiPreset & { isDeleted: number };

function isStarterPreset(id: string): boolean {
  return STARTER_PRESET_IDS.some(starterId => starterId === id);
}

/** A starter preset has a row only after the user has edited or deleted it. */
function listPresets(database: SqlDatabase): AiPreset[] {
  const rows = database.query<PresetRow>(
    'SELECT * FROM aiPresets ORDER BY rowid',
  );
  const starterRows = STARTER_PRESET_IDS.map(
    id =>
      rows.find(row => row.id === id) ?? {
        id,
        name: null,
        instruction: null,
        isDeleted: 0,
      },
  );
  return [...starterRows, ...rows.filter(row => !isStarterPreset(row.id))]
    .filter(row => row.isDeleted === 0)
    .map(({ id, name, instruction }) => ({ id, name, instruction }));
}

export function createAiRepository(database: SqlDatabase): AiRepository {
  return {
    getProvider: () =>
      database.query<AiProvider>('SELECT * FROM aiProviders')[0] ?? null,

    saveProvider: provider =>
      database.transact(transaction => {
        transaction.execute('DELETE FROM aiProviders');
        transaction.execute(
          `INSERT INTO aiProviders (id, name, baseUrl, model, keyRef, consentedHost, consentedAt)
           VALUES (?, ?, ?, ?, ?, ?, ?)`,
          [
            provider.id,
            provider.name,
            provider.baseUrl,
            provider.model,
            provider.keyRef,
            provider.consentedHost,
            provider.consentedAt,
          ],
        );
      }),

    deleteProvider: () => executeWrite(database, 'DELETE FROM aiProviders'),

    listPresets: () => listPresets(database),

    savePreset: ({ id, name, instruction }) =>
      executeWrite(
        database,
        `INSERT INTO aiPresets (id, name, instruction, isDeleted) VALUES (?1, ?2, ?3, 0)
         ON CONFLICT (id) DO UPDATE SET name = ?2, instruction = ?3, isDeleted = 0`,
        [id, name, instruction],
      ),

    deletePreset: id =>
      executeWrite(
        database,
        isStarterPreset(id)
          ? 'REPLACE INTO aiPresets (id, isDeleted) VALUES (?, 1)'
          : 'DELETE FROM aiPresets WHERE id = ?',
        [id],
      ),
  };
}
