const MEGABYTE = 1_000_000;

/** Exclusive: a file of exactly this size is refused. */
export const FILE_LIMIT_MB = 50;
export const FILE_LIMIT_BYTES = FILE_LIMIT_MB * MEGABYTE;
export const MAX_UNPACKED_MB = 300;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MB * MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 5000;
export const MAX_ENTRY_COUNT = 5_000_000;
export const MAX_PHRASE_COUNT = 500_000;
export const MAX_MALFORMED_PERCENT = 20;

// Lengths are in UTF-16 code units.
export const MAX_TEXT_LENGTH = 1000;
export const MAX_CODE_LENGTH = 255;
export const MAX_ENCODED_CHARACTER_COUNT = 32;
export const MAX_YAML_LENGTH = MEGABYTE;
export const MAX_SCHEME_NAME_LENGTH = 60;

/** Nodes of one YAML file with its aliases expanded, and edits made while one schema is resolved. */
export const MAX_CONFIG_NODE_COUNT = 100_000;
export const MAX_CONFIG_DEPTH = 100;

export const MAX_RULE_COUNT = 2000;
export const MAX_RULE_LENGTH = 1000;
export const MAX_SPELLINGS_PER_CODE = 1000;
/** Spellings that the algebra may add to those of a dictionary. */
export const MAX_DERIVED_SPELLING_COUNT = 1_000_000;
