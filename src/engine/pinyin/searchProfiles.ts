/** How widely the decoder searches. Margins and penalties are costs: 25 is a factor of ten in probability. */
export interface SearchProfile {
  /** The word arcs that are kept at a vertex. */
  arcCount: number;
  /** The distinct histories that continue from a vertex. */
  stateCount: number;
  /** The unfinished words that continue from a vertex. */
  prefixCount: number;
  /** An arc is dropped when it costs this much more than the best one at its vertex. */
  arcMargin: number;
  /** The same for an arc that ends in an inexact edge. */
  inexactMargin: number;
  /** The same two limits for the words that end in an unfinished syllable, which the next key replaces. */
  completionArcCount: number;
  completionMargin: number;
  /** When a few keys have added more than this, they are read again as abbreviations and typos. */
  suspectCost: number;
  abbreviationPenalty: number;
  /** An unfinished last syllable costs the lesser of the first, and of the second times the number of keys. */
  completionPenalty: number;
  completionPenaltyPerKey: number;
  /** Whether typo correction covers omitted, doubled and swapped keys as well as substituted ones. */
  correctsKeySequence: boolean;
  /** Whether the keys are also read as the initials of one word. */
  searchesInitials: boolean;
}

export const LETTER_PROFILE: SearchProfile = {
  arcCount: 12,
  stateCount: 8,
  prefixCount: 16,
  arcMargin: 55,
  inexactMargin: 45,
  completionArcCount: 4,
  completionMargin: 15,
  suspectCost: 180,
  abbreviationPenalty: 60,
  completionPenalty: 75,
  completionPenaltyPerKey: 30,
  correctsKeySequence: true,
  searchesInitials: true,
};

/** Any two keys spell a syllable, so there is no evidence for an abbreviation or a missing key. */
export const DOUBLE_PINYIN_PROFILE: SearchProfile = {
  ...LETTER_PROFILE,
  suspectCost: 240,
  abbreviationPenalty: 90,
  correctsKeySequence: false,
  searchesInitials: false,
};

/** Each digit abbreviates some fifty syllables, so abbreviations must stay rare. */
export const NINE_KEY_PROFILE: SearchProfile = {
  arcCount: 12,
  stateCount: 10,
  prefixCount: 24,
  arcMargin: 45,
  inexactMargin: 20,
  completionArcCount: 3,
  completionMargin: 0,
  suspectCost: 260,
  abbreviationPenalty: 90,
  completionPenalty: 75,
  completionPenaltyPerKey: 6,
  correctsKeySequence: false,
  searchesInitials: false,
};
