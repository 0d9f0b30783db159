import type { BufferController } from '../buffer/BufferController';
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
  type ShiftState,
} from './sessionState';
import type { TypingMode } from './TypingMode';
import { TypingOutput } from './TypingOutput';

export interface SessionDependencies extends TypingDependencies {
  textProxy: TextProxy;
  buffer: BufferController;
}

/** Follows the keyboard's and the field's lifecycle, and publishes what the views show after each action. It acts only between `start` and `end`. */
export abstract class SessionLifecycle {
  readonly composition = new Store<CompositionState>(EMPTY_COMPOSITION);
  readonly mode: Store<ModeState>;
  readonly buffer: BufferController;
  protected readonly output: TypingOutput;
  protected readonly selector: SchemeSelector;
  protected current: SchemeInEffect;
  private isStarted = false;
  private isRunningAction = false;

  constructor(protected readonly dependencies: SessionDependencies) {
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

  setShift(shift: ShiftState): void {
    if (shift !== this.mode.getState().shift) {
      this.mode.setState({ shift });
    }
  }

  protected get typing(): TypingMode {
    return this.current.typing;
  }

  protected get composer(): Composer | null {
    const { typing } = this.current;
    return typing instanceof ChineseTyping ? typing.composer : null;
  }

  protected runAfterCommit(action: () => void): void {
    this.runKey(() => {
      if (this.composer?.commitAll() ?? true) {
        this.typing.resetContext();
        action();
      }
    });
  }

  /** An edit by the user, which restarts timed insertion. */
  protected runKey(action: () => void): void {
    this.runEdit(() => {
      action();
      this.buffer.notifyKey();
    });
  }

  /** An action after which Shift is decided anew. */
  protected runEdit(action: () => void): void {
    this.runAction(() => {
      action();
      if (this.mode.getState().shift !== 'locked') {
        this.setShift(this.typing.shouldCapitalize() ? 'once' : 'off');
      }
    });
  }

  protected runAction(action: () => void): void {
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

  private discardInput(): void {
    this.composer?.clearKeys();
    this.typing.resetContext();
    this.output.endSearch();
    this.mode.setState({
      sessionId: this.mode.getState().sessionId + 1,
      shift: 'off',
    });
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
