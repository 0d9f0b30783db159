/** A spelling table stores a kind as its index in this list. */
export const SPELLING_KINDS = [
  'normal',
  'fuzzy',
  'abbreviation',
  'correction',
] as const;

export type SpellingKind = (typeof SPELLING_KINDS)[number];

/** One way to type a syllable. */
export interface Spelling {
  keys: string;
  syllable: string;
  kind: SpellingKind;
}
