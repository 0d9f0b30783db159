import type { EnglishInput } from '../engine/english/EnglishInput';
import type { TouchOffset } from '../engine/InputEngine';
import { EMPTY_COMPOSITION, type CompositionState } from './sessionState';
import type { TypingMode } from './TypingMode';
import type { TypingOutput } from './TypingOutput';

/** English letters go straight into the text, so there is never a composition to lose. */
export class EnglishTyping implements TypingMode {
  /** Suggestions follow a key, so that the bar shows the shortcuts until then. */
  private showsSuggestions = false;

  constructor(
    private readonly input: EnglishInput,
    private readonly output: TypingOutput,
  ) {}

  typeCharacter(character: string, touchOffset: TouchOffset | null): void {
    this.input.typeCharacter(
      this.output,
      this.output.getTraits(),
      character,
      touchOffset ?? undefined,
    );
    this.showsSuggestions = true;
  }

  deleteBackward(): void {
    this.input.deleteBackward(this.output, this.output.getTraits());
  }

  selectCandidate(index: number): void {
    this.input.selectSuggestion(this.output, this.output.getTraits(), index);
  }

  forgetCandidate(index: number): void {
    this.input.forgetSuggestion(index);
  }

  finishWord(): void {
    this.input.finishWord(this.output, this.output.getTraits());
  }

  separateWord(): void {
    const { output } = this;
    if (
      /\S/.test(output.getTextBefore().slice(-1)) &&
      output.getTextAfter() === ''
    ) {
      output.insertText(' ');
    }
  }

  resetContext(): void {
    this.input.reset();
    this.showsSuggestions = false;
  }

  shouldCapitalize(): boolean {
    return this.input.shouldCapitalize(this.output, this.output.getTraits());
  }

  getState(): CompositionState {
    if (!this.showsSuggestions) {
      return EMPTY_COMPOSITION;
    }
    const { kind, candidates, correctionIndex } = this.input.getSuggestions(
      this.output,
      this.output.getTraits(),
    );
    return {
      ...EMPTY_COMPOSITION,
      candidateKind: kind,
      candidates,
      highlightedIndex: correctionIndex,
    };
  }
}
