// Lengths of text that the user enters are in characters.

export const MAX_CLIP_LENGTH = 10_000;
export const MAX_CLIP_COUNT = 200;

export const MAX_PRESET_NAME_LENGTH = 40;
export const MAX_PRESET_INSTRUCTION_LENGTH = 2000;

export const MAX_PHRASE_CODE_LENGTH = 32;
export const MAX_PHRASE_TEXT_LENGTH = 500;

export const MAX_LEARNED_TEXT_LENGTH = 200;

/** Past this count a database drops its least recently used words; the same holds for associations. */
export const MAX_LEARNED_ROW_COUNT = 50_000;
export const MAX_TOMBSTONE_COUNT = 2000;

/** About three times a backup with full learned tables. */
export const MAX_BACKUP_MEGABYTES = 32;
