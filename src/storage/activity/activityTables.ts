import type { LearnedAssociation, LearnedWord } from '../models';

/** Invalidates the uses of `text` up to `forgottenAt` in the other database too. */
export interface Tombstone {
  text: string;
  forgottenAt: number;
}

/** The `text` of the tombstone that clears all learned data. */
export const ALL_TEXTS = '';

export interface DailyCount {
  date: string;
  schemeId: string;
  characterCount: number;
}

/** What typing records. A row is an increment, so the rows of several sources add up in any order. */
export interface ActivityBatch {
  tombstones: Tombstone[];
  learnedWords: LearnedWord[];
  learnedAssociations: LearnedAssociation[];
  dailyCounts: DailyCount[];
}

type ColumnOf<Row, Value> = {
  [Column in keyof Row]: Row[Column] extends Value ? Column : never;
}[keyof Row] &
  string;

/** Says how two rows with the same key combine. */
export interface ActivityTable<Row> {
  name: keyof ActivityBatch;
  keyColumns: readonly ColumnOf<Row, string>[];
  sumColumns: readonly ColumnOf<Row, number>[];
  maxColumns: readonly ColumnOf<Row, number>[];
}

export interface LearnedTable<Row> extends ActivityTable<Row> {
  /** The columns that a tombstone's `text` is compared with. */
  textColumns: readonly ColumnOf<Row, string>[];
}

export const WORD_TABLE: LearnedTable<LearnedWord> = {
  name: 'learnedWords',
  keyColumns: ['codeSpace', 'code', 'text'],
  sumColumns: ['count'],
  maxColumns: ['lastUsed', 'lastSelected'],
  textColumns: ['text'],
};

export const ASSOCIATION_TABLE: LearnedTable<LearnedAssociation> = {
  name: 'learnedAssociations',
  keyColumns: ['previous', 'next'],
  sumColumns: ['count'],
  maxColumns: ['lastUsed'],
  textColumns: ['previous', 'next'],
};

export const TOMBSTONE_TABLE: ActivityTable<Tombstone> = {
  name: 'tombstones',
  keyColumns: ['text'],
  sumColumns: [],
  maxColumns: ['forgottenAt'],
};

export const DAILY_COUNT_TABLE: ActivityTable<DailyCount> = {
  name: 'dailyCounts',
  keyColumns: ['date', 'schemeId'],
  sumColumns: ['characterCount'],
  maxColumns: [],
};
