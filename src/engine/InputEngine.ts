/** The key that forces a syllable boundary. */
export const SEPARATOR_KEY = "'";

export const MAX_COMPOSITION_KEY_COUNT = 64;

/** Where a finger landed, from the key's centre, in key pitches: ±0.5 is the border with the next key. */
export interface TouchOffset {
  x: number;
  y: number;
}

/** A dictionary word, in the dictionary's own script. */
export interface Word {
  text: string;
  /** Syllables separated by spaces, or a table code. */
  code: string;
}

export interface Candidate {
  /** Exactly what is shown and what is inserted. */
  text: string;
  comment: string;
  /** How many leading keys of the input this candidate consumes; at least 1. */
  keyCount: number;
  /** The words that make up `text`. Empty for a candidate that is not learned, such as an emoji. */
  words: readonly Word[];
  /** True when learned data ranks this candidate, so that the user can forget it. */
  isLearned: boolean;
  /** True for a phrase that the user gave this code. Learning never moves another candidate before it. */
  isUserPhrase?: boolean;
}

export interface DecodeInput {
  /** The keys that no partial selection has consumed. Never empty. */
  keys: string;
  /** The keys before `keys`, which partial selections have consumed. */
  selectedKeys?: string;
  /** One element a key; null when the position is unknown. */
  touchOffsets: readonly (TouchOffset | null)[];
  /** Nine-key: the spellings that the user locked, in order, over the leading keys. One letter covers one digit. */
  lockedSpellings: readonly string[];
  /** The end of the text before the composition, partial selections included. */
  context: string;
}

export interface DecodeResult {
  /** One label a key. Joined, they are the displayed composition: `['n', 'i ', 'h']` shows `ni h`. */
  keyLabels: readonly string[];
  /** What Return inserts. */
  rawText: string;
  /** Best first, without duplicate text, computed lazily. Valid until the next call on the engine. */
  candidates: Iterator<Candidate>;
  /** Nine-key: the spellings that the first unlocked keys can start, best first. Empty in other schemes. */
  spellingChoices: readonly string[];
  /** True when the first candidate is to be committed without a further key. */
  shouldAutoCommit: boolean;
}

export interface Selection {
  /** The keys that `candidate` consumed. */
  keys: string;
  candidate: Candidate;
  /** False when `candidate` was the first one. */
  isExplicit: boolean;
}

export interface Commit {
  /** The word committed directly before this one, or null. */
  previousWord: string | null;
  /** More than one when the user built the text from parts. */
  selections: readonly Selection[];
}

/**
 * Converts keys to candidates. The `Composer` owns the keys, the caret and partial selections, so an engine's only
 * state is its caches: `decode` must give the same result for the same input and learned data.
 */
export interface InputEngine {
  /** Whether `key` extends the composition `keys`, which may be empty. */
  acceptsKey(key: string, keys: string): boolean;
  /** Whether the first candidate of `keys` is committed before `key` starts a new composition (Wubi's fifth key). */
  shouldCommitBefore(key: string, keys: string): boolean;
  decode(input: DecodeInput): DecodeResult;
  /** Records the commit's words. The session records the associations. */
  learnCommit(commit: Commit): void;
  forgetCandidate(candidate: Candidate): void;
}
