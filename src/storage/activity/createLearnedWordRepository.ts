import type { SqlDatabase } from '../database/SqlDatabase';
import type { LearnedWord } from '../models';
import type { LearnedWordRepository } from '../repositories';
import { ALL_TEXTS } from './activityTables';
import type { AppActivityStore } from './AppActivityStore';

/** `instr` has no wildcards, unlike LIKE. Codes match without their syllable separators. */
const SEARCH_CONDITION = `instr(lower(text), lower(?1)) > 0
  OR instr(replace(code, ' ', ''), replace(lower(?1), ' ', '')) = 1`;

export function createLearnedWordRepository(
  database: SqlDatabase,
  store: AppActivityStore,
): LearnedWordRepository {
  const writeTombstone = (text: string) =>
    store.write((activity, timestamp) =>
      activity.addTombstone(text, timestamp),
    );

  return {
    searchWords: (searchText, limit) =>
      database.query<LearnedWord>(
        // The subquery scans only the time index, which holds the key columns too.
        `SELECT * FROM learnedWords WHERE (codeSpace, code, text) IN (
           SELECT codeSpace, code, text FROM learnedWords WHERE ${SEARCH_CONDITION} ORDER BY lastUsed DESC LIMIT ?2
         ) ORDER BY lastUsed DESC`,
        [searchText, limit],
      ),

    countWords: () =>
      database.query<{ wordCount: number }>(
        'SELECT count(*) AS wordCount FROM learnedWords',
      )[0].wordCount,

    addWord: ({ codeSpace, code, text }) =>
      store.write((activity, timestamp) =>
        activity.words.add({
          codeSpace,
          code,
          text,
          count: 1,
          lastUsed: timestamp,
          lastSelected: timestamp,
        }),
      ),

    deleteWord(text) {
      if (text !== ALL_TEXTS) {
        writeTombstone(text);
      }
    },

    clearWords: () => writeTombstone(ALL_TEXTS),
  };
}
