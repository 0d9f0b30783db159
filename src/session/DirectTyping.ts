import type { TextTarget } from '../engine/TextTarget';
import { EMPTY_COMPOSITION, type CompositionState } from './sessionState';
import type { TypingMode } from './TypingMode';

/** Plain keys that never read the field: for secure fields, and when no dictionary opens. */
export class DirectTyping implements TypingMode {
  constructor(private readonly target: TextTarget) {}

  typeCharacter(character: string): void {
    this.target.insertText(character);
  }

  deleteBackward(): void {
    this.target.deleteBackward();
  }

  selectCandidate(): void {}

  forgetCandidate(): void {}

  finishWord(): void {}

  separateWord(): void {}

  resetContext(): void {}

  shouldCapitalize(): boolean {
    return false;
  }

  getState(): CompositionState {
    return EMPTY_COMPOSITION;
  }
}
