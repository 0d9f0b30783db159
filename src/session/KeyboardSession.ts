import type { BufferController } from '../buffer/BufferController';
import { SEPARATOR_KEY, type TouchOffset } from '../engine/InputEngine';
import { Store } from '../services/Store';
import type { TextProxy } from '../services/TextProxy';
import { ChineseTyping } from './ChineseTyping';
import type { Composer } from './Composer';
import type { TypingDependencies } from './createTypingMode';
import { SchemeSelector, type SchemeInEffect } from './SchemeSelector';
import {
  EMPTY_COMPOSITION,
  type CompositionState,
  type ModeState,
  type ReturnBehavior,
  type ShiftState,
} from './sessionState';
import type { TypingMode } from './TypingMode';
import { TypingOutput } from './TypingOutput';

const NINE_KEY_SEPARATOR_DIGIT = '1';

export interface SessionDependencies extends TypingDependencies {
  textProxy: TextProxy;
  buffer: BufferController;
}

/** Routes key actions to the scheme in effect and publishes what the views show. It acts only between `start` and `end`. */
export class KeyboardSession {
  readonly composition = new Store<CompositionState>(EMPTY_COMPOSITION);
  readonly mode: Store<ModeState>;
  readonly buffer: BufferController;
  private readonly output: TypingOutput;
  private readonly selector: SchemeSelector;
  private current: SchemeInEffect;
  private isStarted = false;
  private isRunningAction = false;
  private wasComposingAtDeletePress = false;

  constructor(private readonly dependencies: SessionDependencies) {
    this.buffer = dependencies.buffer;
    this.output = new TypingOutput(dependencies.textProxy, this.buffer);
    this.selector = new SchemeSelector(this.output, dependencies);
    this.current = this.selector.getIdleScheme();
    this.mode = new Store<ModeState>({
      sessionId: 0,
      shift: 'off',
      ...this.deriveMode(),
    });
  }

  /** The keyboard appeared: reads the schemes again, since the app may have changed them. */
  start(): void {
    this.isStarted = true;
    this.selector.reloadSchemes();
    this.handleFieldChange();
  }

  /** The keyboard disappeared: discards the composition and the Buffer. */
  end(): void {
    this.runEdit(() => {
      this.discardInput();
      this.buffer.reset();
      this.selector.clearCache();
      this.current = this.selector.getIdleScheme();
    });
    this.isStarted = false;
  }

  handleFieldChange(): void {
    this.runEdit(() => {
      const field = this.dependencies.textProxy.getTraits();
      this.discardInput();
      if (field.isSecure) {
        this.buffer.reset();
      } else {
        this.buffer.handleFieldChange();
      }
      this.selector.setField(field);
      this.current = this.selector.resolveScheme();
    });
  }

  /** The host or the Buffer may have changed the text before the caret. */
  handleTextChange(): void {
    if (!this.isRunningAction && this.output.hasChangedSinceSnapshot()) {
      this.runEdit(() => this.typing.resetContext());
    }
  }

  /** Frees the engine that is not in effect. */
  releaseCaches(): void {
    this.selector.clearCache();
  }

  /** Rebuilds the engine after a change of script. */
  reloadEngine(): void {
    this.runAfterCommit(() => {
      this.selector.clearCache();
      this.current = this.selector.resolveScheme();
    });
  }

  /** A character key: applies Shift, then composes, or commits and inserts (in Chinese schemes `,` becomes `，`). */
  typeCharacter(character: string, touchOffset?: TouchOffset): void {
    const { shift, scheme, isComposing } = this.mode.getState();
    const isSeparator =
      scheme.kind === 't9' &&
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

  setShift(shift: ShiftState): void {
    this.mode.setState({ shift });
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

  private get typing(): TypingMode {
    return this.current.typing;
  }

  private get composer(): Composer | null {
    return this.typing instanceof ChineseTyping ? this.typing.composer : null;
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

  private discardInput(): void {
    this.composer?.clearKeys();
    this.typing.resetContext();
    this.output.endSearch();
    this.mode.setState({
      sessionId: this.mode.getState().sessionId + 1,
      shift: 'off',
    });
  }

  private runUnlessSecure(action: () => void): void {
    if (!this.mode.getState().field.isSecure) {
      this.runAfterCommit(action);
    }
  }

  private runAfterCommit(action: () => void): void {
    this.runKey(() => {
      if (this.composer?.commitAll() ?? true) {
        this.typing.resetContext();
        action();
      }
    });
  }

  /** An edit by the user, which restarts timed insertion. */
  private runKey(action: () => void): void {
    this.runEdit(() => {
      action();
      this.buffer.notifyKey();
    });
  }

  /** An action after which Shift is decided anew. */
  private runEdit(action: () => void): void {
    this.runAction(() => {
      action();
      if (this.mode.getState().shift !== 'locked') {
        this.setShift(this.typing.shouldCapitalize() ? 'once' : 'off');
      }
    });
  }

  private runAction(action: () => void): void {
    if (!this.isStarted) {
      return;
    }
    const schemeId = this.current.scheme.id;
    this.isRunningAction = true;
    try {
      action();
      const mode = this.deriveMode();
      const typedCount = this.output.takeTypedCount();
      if (typedCount > 0 && !mode.field.isSecure) {
        this.dependencies.storage.statistics.recordCharacters(
          schemeId,
          typedCount,
        );
      }
      this.buffer.setComposing(mode.isComposing);
      this.output.takeSnapshot();
      this.composition.setState(this.typing.getState());
      this.mode.setState(mode);
    } finally {
      this.isRunningAction = false;
    }
  }

  private deriveMode(): Omit<ModeState, 'sessionId' | 'shift'> {
    const isComposing = this.composer?.isComposing() ?? false;
    return {
      scheme: this.current.scheme,
      failedScheme: this.current.failedScheme,
      activeSchemes: this.selector.activeSchemes,
      field: this.dependencies.textProxy.getTraits(),
      isComposing,
      returnBehavior: isComposing ? 'confirm' : this.output.getReturnBehavior(),
      searchText: this.output.getSearchText(),
    };
  }
}
