import type { SqlValue } from '../../services/DatabaseDriver';
import { MAX_LEARNED_ROW_COUNT } from '../limits';
import type { LearningRepository } from '../repositories';
import { selectRows } from './activityRows';
import type { ActivityStore } from './ActivityStore';
import {
  ALL_TEXTS,
  ASSOCIATION_TABLE,
  WORD_TABLE,
  type LearnedTable,
} from './activityTables';
import { RowSet } from './RowSet';
import { isForgotten } from './tombstones';

/** Extra rows read from each database, since tombstones and the other sources change the ranking. */
const RANKING_MARGIN = 16;

interface LearnedRow {
  count: number;
  lastUsed: number;
}

interface LearnedQuery<Row> {
  table: LearnedTable<Row>;
  pendingRows: Row[];
  /** The clauses after FROM, without LIMIT. */
  clauses: string;
  parameters: SqlValue[];
  compareRows(first: LearnedRow, second: LearnedRow): number;
  limit: number;
}

function compareByTime(first: LearnedRow, second: LearnedRow): number {
  return second.lastUsed - first.lastUsed;
}

function compareByCount(first: LearnedRow, second: LearnedRow): number {
  return second.count - first.count || compareByTime(first, second);
}

/** Runs the query on every source and adds up the rows that have the same key. */
function readTotals<Row extends LearnedRow>(
  store: ActivityStore,
  {
    table,
    pendingRows,
    clauses,
    parameters,
    compareRows,
    limit,
  }: LearnedQuery<Row>,
): Row[] {
  const sources = store.getSources();
  const rowLimit = Math.min(limit + RANKING_MARGIN, MAX_LEARNED_ROW_COUNT);
  const sql = `SELECT * FROM ${table.name} ${clauses} LIMIT ?`;
  const rowsBySource = sources.map(({ database }) =>
    database.query<Row>(sql, [...parameters, rowLimit]),
  );
  const totals = new RowSet(table).addAll(pendingRows);
  sources.forEach(({ database, foreignTombstoneTimes }, index) => {
    let rows = rowsBySource[index];
    if (rows.length === rowLimit) {
      // A row that ranks high elsewhere may have a count below this source's limit.
      const readRows = new RowSet(table).addAll(rows);
      const unreadRows = pendingRows
        .concat(...rowsBySource.filter(other => other !== rows))
        .filter(row => !readRows.has(row));
      rows = rows.concat(selectRows(database, table, unreadRows));
    }
    totals.addAll(
      rows.filter(
        row =>
          !isForgotten(table, row, foreignTombstoneTimes) &&
          !isForgotten(table, row, store.pending.tombstoneTimes),
      ),
    );
  });
  return totals.listRows().sort(compareRows).slice(0, limit);
}

export function createLearningRepository(
  store: ActivityStore,
): LearningRepository {
  const { words, associations } = store.pending;
  return {
    listRecentWords: (codeSpace, limit) =>
      readTotals(store, {
        table: WORD_TABLE,
        pendingRows: words
          .listRows()
          .filter(row => row.codeSpace === codeSpace),
        clauses: 'WHERE codeSpace = ? ORDER BY lastUsed DESC',
        parameters: [codeSpace],
        compareRows: compareByTime,
        limit,
      }),

    findWords: (codeSpace, code) =>
      readTotals(store, {
        table: WORD_TABLE,
        pendingRows: words
          .listRows()
          .filter(row => row.code === code && row.codeSpace === codeSpace),
        clauses: 'WHERE codeSpace = ? AND code = ?',
        parameters: [codeSpace, code],
        compareRows: compareByCount,
        limit: Infinity,
      }),

    listRecentAssociations: limit =>
      readTotals(store, {
        table: ASSOCIATION_TABLE,
        pendingRows: associations.listRows(),
        clauses: 'ORDER BY lastUsed DESC',
        parameters: [],
        compareRows: compareByTime,
        limit,
      }),

    findAssociations: (previous, limit) =>
      readTotals(store, {
        table: ASSOCIATION_TABLE,
        pendingRows: associations
          .listRows()
          .filter(row => row.previous === previous),
        clauses: 'WHERE previous = ? ORDER BY count DESC, lastUsed DESC',
        parameters: [previous],
        compareRows: compareByCount,
        limit,
      }),

    recordWord: ({ codeSpace, code, text, isSelected }) =>
      store.record((pending, timestamp) =>
        pending.words.add({
          codeSpace,
          code,
          text,
          count: 1,
          lastUsed: timestamp,
          lastSelected: isSelected ? timestamp : 0,
        }),
      ),

    recordAssociation: (previous, next) =>
      store.record((pending, timestamp) =>
        pending.associations.add({
          previous,
          next,
          count: 1,
          lastUsed: timestamp,
        }),
      ),

    forgetWord(text) {
      if (text !== ALL_TEXTS) {
        store.record((pending, timestamp) =>
          pending.addTombstone(text, timestamp),
        );
      }
    },
  };
}
