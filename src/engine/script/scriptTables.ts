export const SCRIPT_FILE_NAME = 'script.lexicon';

/** The lexicon holds four tables. A code is the table's prefix followed by a phrase or a character. */
export const SCRIPT_TABLE_PREFIXES = {
  toTraditional: 'T',
  toSimplified: 'S',
  taiwan: 'W',
  hongKong: 'H',
} as const;
