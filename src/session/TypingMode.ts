import type { TouchOffset } from '../engine/InputEngine';
import type { CompositionState } from './sessionState';

/** How the keys of the scheme in effect turn into text. */
export interface TypingMode {
  /** Takes a letter, a digit, punctuation or a space. */
  typeCharacter(character: string, touchOffset: TouchOffset | null): void;
  deleteBackward(): void;
  selectCandidate(index: number): void;
  forgetCandidate(index: number): void;
  /** Applies a pending correction before Return, as a space would. */
  finishWord(): void;
  /** Before a Buffer block ends: blocks join as they are, so a language with spaces needs one here. */
  separateWord(): void;
  /** Forgets the preceding words, because the caret no longer follows them. A composition stays. */
  resetContext(): void;
  shouldCapitalize(): boolean;
  getState(): CompositionState;
}
