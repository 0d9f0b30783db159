import type { TextTarget } from '../engine/TextTarget';
import type { CancelTimer, Scheduler } from '../services/Scheduler';
import { Store, type ReadableStore } from '../services/Store';
import type { TextProxy } from '../services/TextProxy';
import type { Settings } from '../storage/settings';
import {
  INITIAL_BUFFER_STATE,
  NO_SELECTION,
  type BufferState,
} from './bufferState';
import { prefixBlock, removeBlocks } from './draft/blockOperations';
import { EMPTY_DRAFT, joinBlocks } from './draft/blocks';
import { getPrecedingText } from './draft/caretOperations';
import { DraftEditor } from './draft/DraftEditor';
import { prepareInsertion } from './lineBreaks';
import { TimedInsertion } from './TimedInsertion';

/** Without this delay the host's Send button slides under a finger that taps twice. */
export const CLOSE_DELAY_MS = 400;

/** Timed insertion waits while any of these holds. `fieldChange` lasts until the next key. */
type PauseReason = 'composition' | 'tool' | 'touch' | 'fieldChange';

interface BufferOptions {
  textProxy: TextProxy;
  scheduler: Scheduler;
  settings: ReadableStore<Settings>;
}

/** Opens and closes the Buffer and moves text between it and the host field. It never calls `performReturn`. */
export class BufferController {
  private readonly store = new Store(INITIAL_BUFFER_STATE);
  readonly state: ReadableStore<BufferState> = this.store;
  readonly editor = new DraftEditor(this.store);
  readonly target: TextTarget = this.editor;
  readonly timedInsertion: TimedInsertion;

  private readonly textProxy: TextProxy;
  private readonly scheduler: Scheduler;
  private readonly pauseReasons = new Set<PauseReason>();
  private importedSelection = '';
  private isClosePending = false;
  private cancelCloseTimer: CancelTimer | null = null;

  constructor({ textProxy, scheduler, settings }: BufferOptions) {
    this.textProxy = textProxy;
    this.scheduler = scheduler;
    this.timedInsertion = new TimedInsertion({
      scheduler,
      settings,
      getAvailableBlocks: () =>
        this.canInsertOnTimer() ? this.store.getState().draft.blocks : [],
      insertBlock: id => this.insertRange(this.findBlockIndex(id), 1),
    });
    this.store.subscribe(() => this.timedInsertion.restartCountdown());
    textProxy.subscribe(() => this.checkFieldSelection());
  }

  open(): void {
    this.setClosePending(false);
    this.store.setState({ isOpen: true });
  }

  /** Keeps the draft. */
  close(): void {
    this.setClosePending(false);
    this.pauseReasons.delete('touch');
    this.store.setState({
      isOpen: false,
      isEditing: false,
      selectedIds: NO_SELECTION,
      notice: null,
    });
  }

  /** Closes the Buffer and discards the draft and its history. */
  reset(): void {
    this.close();
    this.pauseReasons.clear();
    this.setImportedSelection('');
    this.editor.replaceDraft(EMPTY_DRAFT);
  }

  setEditing(isEditing: boolean): void {
    this.store.setState({ isEditing, selectedIds: NO_SELECTION, notice: null });
  }

  /** Appends the field's selection, or else the text around its caret. */
  importField(): void {
    this.open();
    const { before, selected, after } = this.textProxy.getContext();
    const text = selected === '' ? before + after : selected;
    if (text.trim() === '') {
      this.store.setState({ notice: 'fieldEmpty' });
    } else if (this.editor.appendText(text, 'imported')) {
      this.setImportedSelection(selected);
      this.store.setState({ notice: selected === '' ? 'importPartial' : null });
    }
  }

  /** Shows the `limitReached` notice when it returns false. */
  canInsertText(text: string): boolean {
    return this.editor.canInsertText(text);
  }

  /** What will precede the caret's block once the draft is in the field. */
  getPrecedingText(): string {
    return getPrecedingText(
      this.store.getState().draft,
      this.textProxy.getContext().before,
    );
  }

  endBlock(): void {
    this.editor.endBlock();
  }

  insertBlock(id: string): void {
    this.insertExplicitly(this.findBlockIndex(id), 1);
  }

  insertNextBlock(): void {
    this.insertExplicitly(0, 1);
  }

  insertAllBlocks(): void {
    this.insertExplicitly(0, this.store.getState().draft.blocks.length);
  }

  notifyKey(): void {
    this.setClosePending(false);
    this.pauseReasons.delete('fieldChange');
    this.timedInsertion.restartCountdown();
  }

  setComposing(isComposing: boolean): void {
    this.setPaused('composition', isComposing);
  }

  setToolOpen(isToolOpen: boolean): void {
    this.setPaused('tool', isToolOpen);
  }

  /** While a finger is on the panel, no block moves on a timer and the panel does not collapse. */
  setTouching(isTouching: boolean): void {
    this.setPaused('touch', isTouching);
    this.setClosePending(this.isClosePending);
  }

  handleFieldChange(): void {
    this.setPaused('fieldChange', true);
    this.setImportedSelection('');
  }

  private findBlockIndex(id: string): number {
    const { blocks } = this.store.getState().draft;
    return blocks.findIndex(block => block.id === id);
  }

  private insertExplicitly(index: number, blockCount: number): void {
    if (index < 0 || this.store.getState().draft.blocks.length === 0) {
      return;
    }
    const { selected } = this.textProxy.getContext();
    if (selected !== '' && selected !== this.importedSelection) {
      this.store.setState({ notice: 'selectionInField' });
      return;
    }
    this.insertRange(index, blockCount);
    this.setClosePending(this.store.getState().draft.blocks.length === 0);
  }

  private insertRange(index: number, blockCount: number): void {
    const { draft } = this.store.getState();
    const blocks = draft.blocks.slice(index, index + blockCount);
    const { text, trailingBreaks } = prepareInsertion(
      joinBlocks(blocks),
      this.textProxy.getTraits().returnKey === 'newline',
    );
    if (text !== '') {
      this.textProxy.insertText(text);
      this.setImportedSelection('');
    }
    const remainder = removeBlocks(draft, new Set(blocks.map(({ id }) => id)));
    this.editor.replaceDraft(prefixBlock(remainder, index, trailingBreaks));
  }

  private canInsertOnTimer(): boolean {
    const { isOpen, isEditing } = this.store.getState();
    return (
      isOpen &&
      !isEditing &&
      this.pauseReasons.size === 0 &&
      this.textProxy.getContext().selected === ''
    );
  }

  private checkFieldSelection(): void {
    if (
      this.importedSelection !== '' &&
      this.textProxy.getContext().selected !== this.importedSelection
    ) {
      this.setImportedSelection('');
    }
    if (this.store.getState().notice === 'selectionInField') {
      this.store.setState({ notice: null });
    }
    this.timedInsertion.restartCountdown();
  }

  private setImportedSelection(text: string): void {
    this.importedSelection = text;
    this.store.setState({ replacesSelection: text !== '' });
  }

  private setPaused(reason: PauseReason, isPaused: boolean): void {
    if (isPaused === this.pauseReasons.has(reason)) {
      return;
    }
    if (isPaused) {
      this.pauseReasons.add(reason);
    } else {
      this.pauseReasons.delete(reason);
    }
    this.timedInsertion.restartCountdown();
  }

  private setClosePending(isClosePending: boolean): void {
    this.isClosePending = isClosePending;
    this.cancelCloseTimer?.();
    this.cancelCloseTimer =
      isClosePending && !this.pauseReasons.has('touch')
        ? this.scheduler.startTimer(() => this.close(), CLOSE_DELAY_MS)
        : null;
  }
}
