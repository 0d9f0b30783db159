import type { FieldTraits, ReturnKeyKind } from '../services/TextProxy';
import type { Scheme } from '../storage/models';

export interface CandidateItem {
  text: string;
  comment: string;
  /** True when a long press can forget the candidate. */
  isLearned: boolean;
}

/** Changes with every key. Only the bar, the candidate panel and the nine-key column subscribe to it. */
export interface CompositionState {
  /** The text of the partial selections, shown before the keys. */
  selectedText: string;
  /** One label for each remaining key. */
  keyLabels: readonly string[];
  /** Index into `keyLabels`; equal to its length when the caret is at the end. */
  caretIndex: number;
  /** `conversion`: Space selects. `completion` (English) and `prediction` (next word): Space types a space. */
  candidateKind: 'none' | 'conversion' | 'completion' | 'prediction';
  /** The candidates loaded so far. */
  candidates: readonly CandidateItem[];
  hasMoreCandidates: boolean;
  /** The candidate that Space commits or applies as a correction; -1 for none. */
  highlightedIndex: number;
  spellingChoices: readonly string[];
}

export const EMPTY_COMPOSITION: CompositionState = {
  selectedText: '',
  keyLabels: [],
  caretIndex: 0,
  candidateKind: 'none',
  candidates: [],
  hasMoreCandidates: false,
  highlightedIndex: -1,
  spellingChoices: [],
};

export type ShiftState = 'off' | 'once' | 'locked';

/** `confirm` inserts the raw composition, `endBlock` ends a Buffer block, `endSearch` leaves the emoji search. */
export type ReturnBehavior =
  ReturnKeyKind | 'confirm' | 'endBlock' | 'endSearch';

/** Changes rarely. The keys subscribe to the parts that they show. */
export interface ModeState {
  /** Increments on every hide and field change; views reset their own state (page, panel, touches) on it. */
  sessionId: number;
  /** The scheme in effect: English in secure, email and URL fields until the user switches. */
  scheme: Scheme;
  activeSchemes: readonly Scheme[];
  field: FieldTraits;
  isComposing: boolean;
  shift: ShiftState;
  returnBehavior: ReturnBehavior;
  /** The emoji search field's text; null when no search is active. */
  searchText: string | null;
  /** The scheme whose dictionary could not be opened, so that another scheme is in effect; else null. */
  failedScheme: Scheme | null;
}
