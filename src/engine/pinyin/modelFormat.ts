// Constants that the language model's compiler and its reader share. docs/dictionaries.md describes the sections.

/** Stands for the punctuation that ends one clause and starts the next. It sorts first in every n-gram list. */
export const BOUNDARY_WORD_ID = 1;
export const FIRST_WORD_ID = 2;

/** An n-gram element is a word id shifted left by this many bits, plus a cost. */
export const COST_BIT_COUNT = 8;
export const MAX_STORED_COST = (1 << COST_BIT_COUNT) - 1;

/** Added to a stored backoff cost, which may be negative. */
export const BACKOFF_COST_BIAS = 64;

/** The components of a word vector; a multiple of 4. */
export const VECTOR_LENGTH = 32;
/** A stored component is a signed byte: the real one times this. */
export const VECTOR_SCALE = 32;
