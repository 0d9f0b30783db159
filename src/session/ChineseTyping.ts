import { isChordCode } from '../engine/chord/chordOutput';
import {
  SEPARATOR_KEY,
  type InputEngine,
  type Selection,
  type TouchOffset,
} from '../engine/InputEngine';
import { isAddressCharacter, isAddressStart } from './addressInput';
import { convertPunctuation } from './chinesePunctuation';
import { Composer } from './Composer';
import type { NextWordPredictor } from './NextWordPredictor';
import { EMPTY_COMPOSITION, type CompositionState } from './sessionState';
import type { TypingMode } from './TypingMode';
import type { TypingOutput } from './TypingOutput';

const CONTEXT_LENGTH = 16;

/** Keys compose; a commit inserts the text, feeds the learned data and leaves next-word suggestions. */
export class ChineseTyping implements TypingMode {
  readonly composer: Composer;
  /** While true, the characters of an address are inserted as they are. */
  private isInAddress = false;

  constructor(
    private readonly engine: InputEngine,
    private readonly predictor: NextWordPredictor,
    private readonly output: TypingOutput,
    private readonly detectsAddresses: boolean,
  ) {
    this.composer = new Composer(engine, {
      // Recent words come first because they are in the dictionary's script, whatever the output script.
      getContext: () =>
        predictor.getContext() || output.getTextBefore().slice(-CONTEXT_LENGTH),
      commitText: (selections, rawText) => this.commitText(selections, rawText),
    });
  }

  typeCharacter(character: string, touchOffset: TouchOffset | null): void {
    if (this.isInAddress && isAddressCharacter(character)) {
      this.output.insertText(character);
      return;
    }
    this.isInAddress = false;
    if (this.composer.acceptsKey(character)) {
      this.composer.typeKey(character, touchOffset);
    } else if (character === ' ' && this.composer.isComposing()) {
      this.composer.selectHighlighted();
    } else {
      this.typeSymbol(character);
    }
  }

  typeChord(chordOutput: string): void {
    if (!isChordCode(chordOutput)) {
      this.insertAfterComposition(() => chordOutput);
      return;
    }
    // A code is two keys, so it needs a separator only after a letter that was tapped on its own.
    const trailingKeys =
      this.composer.getKeysBeforeCaret().split(SEPARATOR_KEY).pop() ?? '';
    const keys =
      trailingKeys.length % 2 === 0 ? chordOutput : SEPARATOR_KEY + chordOutput;
    for (const key of keys) {
      this.composer.typeKey(key, null);
    }
  }

  deleteBackward(): void {
    if (this.composer.isComposing()) {
      this.composer.deleteBackward();
      this.predictor.predictions = [];
    } else {
      this.output.deleteBackward();
      this.predictor.resetWords();
      this.isInAddress &&= isAddressCharacter(
        this.output.getTextBefore().slice(-1),
      );
    }
  }

  selectCandidate(index: number): void {
    if (this.composer.isComposing()) {
      this.composer.selectCandidate(index);
      return;
    }
    const prediction = this.predictor.predictions[index];
    if (
      prediction !== undefined &&
      this.output.tryInsertText(prediction.text)
    ) {
      this.predictor.appendWords([prediction.word], this.output.canLearn());
    }
  }

  forgetCandidate(index: number): void {
    if (this.composer.isComposing()) {
      this.composer.forgetCandidate(index);
      return;
    }
    const prediction = this.predictor.predictions[index];
    if (prediction !== undefined) {
      this.engine.forgetCandidate({
        ...prediction,
        keyCount: 1,
        words: [{ text: prediction.word, code: '' }],
      });
      this.predictor.updatePredictions();
    }
  }

  finishWord(): void {}

  separateWord(): void {}

  resetContext(): void {
    this.predictor.resetWords();
    this.isInAddress = false;
  }

  shouldCapitalize(): boolean {
    return false;
  }

  getState(): CompositionState {
    const { predictions } = this.predictor;
    if (this.composer.isComposing() || predictions.length === 0) {
      return this.composer.getState();
    }
    return {
      ...EMPTY_COMPOSITION,
      candidateKind: 'prediction',
      candidates: predictions,
    };
  }

  private typeSymbol(character: string): void {
    const keys = this.composer.getKeysBeforeCaret();
    if (character === SEPARATOR_KEY && keys.endsWith(SEPARATOR_KEY)) {
      return;
    }
    if (
      this.detectsAddresses &&
      isAddressStart(character, keys, this.output.getTextBefore())
    ) {
      this.isInAddress =
        this.composer.commitRawText() && this.output.tryInsertText(character);
    } else {
      this.insertAfterComposition(() =>
        convertPunctuation(character, this.output.getTextBefore()),
      );
    }
  }

  private insertAfterComposition(getText: () => string): void {
    if (this.composer.commitAll()) {
      this.output.insertText(getText());
      this.resetContext();
    }
  }

  private commitText(
    selections: readonly Selection[],
    rawText: string,
  ): boolean {
    const candidates = selections.map(selection => selection.candidate);
    if (
      !this.output.tryInsertText(
        candidates.map(candidate => candidate.text).join('') + rawText,
      )
    ) {
      return false;
    }
    const canLearn = this.output.canLearn();
    if (canLearn && selections.length > 0) {
      this.engine.learnCommit({
        previousWord: this.predictor.getPreviousWord(),
        selections,
      });
    }
    if (
      rawText === '' &&
      candidates.every(candidate => candidate.words.length > 0)
    ) {
      this.predictor.appendWords(
        candidates.flatMap(candidate => candidate.words.map(word => word.text)),
        canLearn,
      );
    } else {
      this.resetContext();
    }
    return true;
  }
}
