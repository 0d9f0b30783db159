import type { EnglishInput } from '../engine/english/EnglishInput';
import type { TouchOffset } from '../engine/InputEngine';
import type { FieldTraits } from '../services/TextProxy';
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
    private readonly correctsTypos: boolean,
  ) {}

  typeCharacter(character: string, touchOffset: TouchOffset | null): void {
    this.input.typeCharacter(
      this.output,
      this.getTraits(),
      character,
      touchOffset ?? undefined,
    );
    this.showsSuggestions = true;
  }

  deleteBackward(): void {
    this.input.deleteBackward(this.output, this.getTraits());
  }

  selectCandidate(index: number): void {
    this.input.selectSuggestion(this.output, this.getTraits(), index);
  }

  forgetCandidate(index: number): void {
    this.input.forgetSuggestion(index);
  }

  finishWord(): void {
    this.input.finishWord(this.output, this.getTraits());
  }

  resetContext(): void {
    this.input.reset();
    this.showsSuggestions = false;
  }

  shouldCapitalize(): boolean {
    return this.input.shouldCapitalize(this.output, this.getTraits());
  }

  getState(): CompositionState {
    if (!this.showsSuggestions) {
      return EMPTY_COMPOSITION;
    }
    const { kind, candidates, correctionIndex } = this.input.getSuggestions(
      this.output,
      this.getTraits(),
    );
    return {
      ...EMPTY_COMPOSITION,
      candidateKind: kind,
      candidates,
      highlightedIndex: correctionIndex,
    };
  }

  private getTraits(): FieldTraits {
    const traits = this.output.getTraits();
    return {
      ...traits,
      allowsCorrection: traits.allowsCorrection && this.correctsTypos,
    };
  }
}
