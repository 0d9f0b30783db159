export interface TableOptions {
  /** The keys that compose. */
  alphabet: string;
  /** The keys that may start a code. */
  initials: string;
  /** A key after a matching code of this length starts the next code. 0 for no limit. */
  maxCodeLength: number;
  /** Commits a full-length code that has exactly one match. */
  autoSelect: boolean;
  /** When set, the codes that `autoSelect` applies to, whatever their length. */
  autoSelectPattern: RegExp | null;
  offersCompletions: boolean;
  /** Splits input that matches no code into several codes. */
  makesSentences: boolean;
  /** Entries of at least this cost are rare: they follow the completions. */
  rareEntryCost: number;
  /** Converts keys to the form that comments show, such as Cangjie's radicals. */
  formatCode: (code: string) => string;
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

export const DEFAULT_TABLE_OPTIONS: TableOptions = {
  alphabet: LETTERS,
  initials: LETTERS,
  maxCodeLength: 0,
  autoSelect: false,
  autoSelectPattern: null,
  offersCompletions: true,
  makesSentences: false,
  rareEntryCost: Infinity,
  formatCode: code => code,
};
