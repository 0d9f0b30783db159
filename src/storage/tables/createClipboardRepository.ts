import type { Scheduler } from '../../services/Scheduler';
import { hasAtMostGraphemes } from '../hasAtMostGraphemes';
import { createId } from '../createId';
import { executeWrite, type SqlDatabase } from '../database/SqlDatabase';
import { MAX_CLIP_COUNT, MAX_CLIP_LENGTH } from '../limits';
import type { ClipEntry } from '../models';
import type { ClipboardRepository } from '../repositories';

/** Entries are ordered by `rowid`, which a change of the device's clock does not affect. */
export function createClipboardRepository(
  database: SqlDatabase,
  scheduler: Scheduler,
): ClipboardRepository {
  return {
    listEntries: () =>
      database.query<ClipEntry>(
        'SELECT * FROM clipEntries ORDER BY rowid DESC',
      ),

    addEntry(text) {
      if (text.trim() === '') {
        return 'empty';
      }
      if (!hasAtMostGraphemes(text, MAX_CLIP_LENGTH)) {
        return 'tooLong';
      }
      return database.transact(transaction => {
        const duplicates = transaction.query(
          'SELECT id FROM clipEntries WHERE rowid = (SELECT max(rowid) FROM clipEntries) AND text = ?',
          [text],
        );
        if (duplicates.length > 0) {
          return 'duplicate';
        }
        transaction.execute(
          'INSERT INTO clipEntries (id, createdAt, text) VALUES (?, ?, ?)',
          [createId(), scheduler.getTime(), text],
        );
        transaction.execute(
          'DELETE FROM clipEntries WHERE rowid <= (SELECT rowid FROM clipEntries ORDER BY rowid DESC LIMIT 1 OFFSET ?)',
          [MAX_CLIP_COUNT],
        );
        return 'added';
      });
    },

    deleteEntry: id =>
      executeWrite(database, 'DELETE FROM clipEntries WHERE id = ?', [id]),

    clearEntries: () => executeWrite(database, 'DELETE FROM clipEntries'),
  };
}
