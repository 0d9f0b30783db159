import type { Scheduler } from '../../services/Scheduler';
import { createId } from '../createId';
import {
  executeWrite,
  type SqlDatabase,
  type Transaction,
} from '../database/SqlDatabase';
import { hasAtMostGraphemes } from '../hasAtMostGraphemes';
import { MAX_CLIP_COUNT, MAX_CLIP_LENGTH } from '../limits';
import type { ClipEntry } from '../models';
import type { ClipboardRepository } from '../repositories';

const SELECT_NEWEST_FIRST = 'SELECT * FROM clipEntries ORDER BY createdAt DESC';

function insertEntry(
  transaction: Transaction,
  { id, createdAt, text }: ClipEntry,
): void {
  transaction.execute(
    'INSERT OR IGNORE INTO clipEntries (id, createdAt, text) VALUES (?, ?, ?)',
    [id, createdAt, text],
  );
  transaction.execute(
    'DELETE FROM clipEntries WHERE rowid IN (SELECT rowid FROM clipEntries ORDER BY createdAt DESC LIMIT -1 OFFSET ?)',
    [MAX_CLIP_COUNT],
  );
}

export function createClipboardRepository(
  database: SqlDatabase,
  scheduler: Scheduler,
): ClipboardRepository {
  return {
    listEntries: () => database.query<ClipEntry>(SELECT_NEWEST_FIRST),

    addEntry(text) {
      if (text.trim() === '') {
        return 'empty';
      }
      if (!hasAtMostGraphemes(text, MAX_CLIP_LENGTH)) {
        return 'tooLong';
      }
      return database.transact(transaction => {
        const [newest] = transaction.query<ClipEntry>(
          `${SELECT_NEWEST_FIRST} LIMIT 1`,
        );
        if (newest?.text === text) {
          return 'duplicate';
        }
        // The new entry must come first even if the device's clock was set back.
        const createdAt = Math.max(
          scheduler.getTime(),
          (newest?.createdAt ?? 0) + 1,
        );
        insertEntry(transaction, { id: createId(), createdAt, text });
        return 'added';
      });
    },

    restoreEntry: entry =>
      database.transact(transaction => insertEntry(transaction, entry)),

    deleteEntry: id =>
      executeWrite(database, 'DELETE FROM clipEntries WHERE id = ?', [id]),

    clearEntries: () => executeWrite(database, 'DELETE FROM clipEntries'),
  };
}
