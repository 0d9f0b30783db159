import { SEPARATOR_KEY, type TouchOffset } from '../engine/InputEngine';
import { ChineseTyping } from './ChineseTyping';
import { SessionLifecycle } from './SessionLifecycle';
import type { ReturnBehavior } from './sessionState';

const NINE_KEY_SEPARATOR_DIGIT = '1';

/** Routes each action of the keyboard's views to the scheme in effect, the Buffer or the field. */
export class KeyboardSession extends SessionLifecycle {
  private wasComposingAtDeletePress = false;

  /** A character key: applies Shift, then composes, or commits and inserts (in Chinese schemes `,` becomes `，`). */
  typeCharacter(character: string, touchOffset?: TouchOffset): void {
    const { shift, scheme, isComposing } = this.mode.getState();
    const isSeparator =
      scheme.layoutId === 't9' &&
      isComposing &&
      character === NINE_KEY_SEPARATOR_DIGIT;
    const shiftedCharacter =
      shift === 'off' ? character : character.toUpperCase();
    this.runKey(() =>
      this.typing.typeCharacter(
        isSeparator ? SEPARATOR_KEY : shiftedCharacter,
        touchOffset ?? null,
      ),
    );
  }

  typeSpace(): void {
    this.typeCharacter(' ');
  }

  /** Commits the composition, then inserts `text` literally. */
  typeText(text: string): void {
    this.runAfterCommit(() => this.output.insertText(text));
  }

  /** Inserts both and leaves the caret between them. */
  typePair(opening: string, closing: string): void {
    this.runAfterCommit(() => {
      if (this.output.tryInsertText(opening + closing)) {
        this.output.moveCaret(-1);
      }
    });
  }

  /** A Ziranma code composes as one syllable; any other output is inserted. */
  typeChord(chordOutput: string): void {
    this.runKey(
      () =>
        this.typing instanceof ChineseTyping &&
        this.typing.typeChord(chordOutput),
    );
  }

  /** A held Delete that began in a composition stops at its start. */
  deleteBackward({ isRepeat } = { isRepeat: false }): void {
    const { isComposing } = this.mode.getState();
    if (!isRepeat) {
      this.wasComposingAtDeletePress = isComposing;
    }
    if (isComposing || !this.wasComposingAtDeletePress) {
      this.runKey(() => this.typing.deleteBackward());
    }
  }

  /** `behavior` is `mode.returnBehavior` at touch-down, so that a state change under the finger cannot send. */
  pressReturn(
    behavior: ReturnBehavior = this.mode.getState().returnBehavior,
  ): void {
    const currentBehavior = this.mode.getState().returnBehavior;
    this.runKey(() => {
      if (currentBehavior === 'confirm') {
        this.composer?.commitRawText();
      } else if (behavior === currentBehavior) {
        this.performReturn(behavior);
      }
    });
  }

  moveCaret(graphemeCount: number): void {
    this.runAfterCommit(() => this.output.moveCaret(graphemeCount));
  }

  selectCandidate(index: number): void {
    this.runKey(() => this.typing.selectCandidate(index));
  }

  forgetCandidate(index: number): void {
    this.runAction(() => this.typing.forgetCandidate(index));
  }

  highlightCandidate(index: number): void {
    this.runAction(() => this.composer?.highlightCandidate(index));
  }

  /** Loads candidates until `candidateCount` are present or none remain. */
  loadCandidates(candidateCount: number): void {
    this.runAction(() => this.composer?.loadCandidates(candidateCount));
  }

  dismissSuggestions(): void {
    this.runAction(() => this.typing.resetContext());
  }

  setCompositionCaret(caretIndex: number): void {
    this.runAction(() => this.composer?.setCaretIndex(caretIndex));
  }

  lockSpelling(spelling: string): void {
    this.runAction(() => this.composer?.lockSpelling(spelling));
  }

  clearComposition(): void {
    this.runAction(() => this.composer?.clearKeys());
  }

  commitComposition(): void {
    this.runAfterCommit(() => {});
  }

  selectScheme(schemeId: string): void {
    this.runAfterCommit(() => {
      this.selector.selectScheme(schemeId);
      this.current = this.selector.resolveScheme();
      this.setShift('off');
    });
  }

  /** The 中/英 key keeps the letters of a composition: the user meant them as English. */
  toggleEnglish(): void {
    this.runAction(() => this.composer?.commitRawText());
    this.selectScheme(this.selector.getAlternateScheme(this.current.scheme).id);
  }

  openBuffer(): void {
    this.runUnlessSecure(() => this.buffer.open());
  }

  closeBuffer(): void {
    this.runAfterCommit(() => this.buffer.close());
  }

  importField(): void {
    this.runUnlessSecure(() => this.buffer.importField());
  }

  /** While a search is active, typing goes to `mode.searchText`. */
  startSearch(): void {
    this.runUnlessSecure(() => this.output.startSearch());
  }

  endSearch(): void {
    this.runEdit(() => {
      this.composer?.clearKeys();
      this.typing.resetContext();
      this.output.endSearch();
    });
  }

  insertSearchResult(text: string): void {
    this.runKey(() => this.output.insertIntoDocument(text));
  }

  private performReturn(behavior: ReturnBehavior): void {
    this.typing.finishWord();
    if (behavior === 'endSearch') {
      this.output.endSearch();
    } else if (behavior === 'endBlock') {
      this.typing.separateWord();
      this.buffer.endBlock();
    } else {
      this.dependencies.textProxy.performReturn();
    }
    this.typing.resetContext();
  }

  private runUnlessSecure(action: () => void): void {
    if (!this.mode.getState().field.isSecure) {
      this.runAfterCommit(action);
    }
  }
}
