import type { TextTarget } from '../../engine/TextTarget';
import type { Store } from '../../services/Store';
import { NO_SELECTION, type BufferState } from '../bufferState';
import {
  addSentences,
  mergeBlocks,
  moveBlock,
  removeBlocks,
  splitAtCaret,
} from './blockOperations';
import {
  hasCapacity,
  joinBlocks,
  type BlockOrigin,
  type BufferBlock,
  type Draft,
  type ResultOrigin,
} from './blocks';
import {
  deleteBeforeCaret,
  endBlockAtCaret,
  getCaretContext,
  insertAtCaret,
  moveCaretBy,
} from './caretOperations';
import { DraftHistory } from './DraftHistory';

/** Edits the draft and its selection, with undo and the size limit. It never touches the host field. */
export class DraftEditor implements TextTarget {
  private readonly history = new DraftHistory();

  constructor(private readonly store: Store<BufferState>) {}

  private get draft(): Draft {
    return this.store.getState().draft;
  }

  /** Shows the `limitReached` notice when it returns false. */
  canInsertText(text: string): boolean {
    const isAccepted = hasCapacity(this.draft.blocks, text);
    if (!isAccepted) {
      this.store.setState({ notice: 'limitReached' });
    }
    return isAccepted;
  }

  insertText(text: string): void {
    if (this.canInsertText(text)) {
      const draft = insertAtCaret(this.draft, text);
      this.applyEdit(draft, `insert:${draft.caret.blockIndex}`);
    }
  }

  deleteBackward(): void {
    this.applyEdit(deleteBeforeCaret(this.draft), 'delete');
  }

  moveCaret(graphemeCount: number): void {
    this.applyEdit(moveCaretBy(this.draft, graphemeCount));
  }

  /** Does nothing when the block is gone or `offset` is outside it. */
  setCaret(blockId: string, offset: number): void {
    const { blocks } = this.draft;
    const blockIndex = blocks.findIndex(block => block.id === blockId);
    if (blockIndex >= 0 && offset <= blocks[blockIndex].text.length) {
      this.applyEdit({ ...this.draft, caret: { blockIndex, offset } });
    }
  }

  moveCaretToEnd(): void {
    const blockIndex = this.draft.blocks.length;
    this.applyEdit({ ...this.draft, caret: { blockIndex, offset: null } });
  }

  /** Stops at the start of the caret's block. */
  getTextBefore(): string {
    return getCaretContext(this.draft).before;
  }

  getTextAfter(): string {
    return getCaretContext(this.draft).after;
  }

  /** Between blocks, where there is none to end, this starts a new line. */
  endBlock(): void {
    const { before, after } = getCaretContext(this.draft);
    if ((before + after).trim() !== '') {
      this.applyEdit(endBlockAtCaret(this.draft));
    } else if (this.draft.caret.blockIndex > 0) {
      this.insertText('\n');
    }
  }

  /** Returns false when the size limit refuses `text`. */
  appendText(text: string, origin: BlockOrigin): boolean {
    if (!this.canInsertText(text)) {
      return false;
    }
    const { draft } = this;
    this.applyEdit(addSentences(draft, draft.blocks.length, text, origin));
    return true;
  }

  /** Adds `result` after the last of `sources`. Returns false when the size limit refuses it. */
  addResult(
    result: string,
    origin: ResultOrigin,
    sources: readonly BufferBlock[],
  ): boolean {
    // With the source's outer whitespace, the result can replace it between its neighbours.
    const source = joinBlocks(sources);
    const text =
      source.slice(0, source.length - source.trimStart().length) +
      result.trim() +
      source.slice(source.trimEnd().length);
    if (!this.canInsertText(text)) {
      return false;
    }
    const { blocks } = this.draft;
    const lastSourceId = sources[sources.length - 1].id;
    const sourceIndex = blocks.findIndex(block => block.id === lastSourceId);
    const index = sourceIndex < 0 ? blocks.length : sourceIndex + 1;
    this.applyEdit({
      ...addSentences(this.draft, index, text, origin),
      resultSourceIds: new Set(sources.map(block => block.id)),
    });
    return true;
  }

  dropResultSource(): void {
    this.deleteBlocks(this.draft.resultSourceIds ?? NO_SELECTION);
  }

  mergeBlocks(ids: ReadonlySet<string>): void {
    this.applyEdit(mergeBlocks(this.draft, ids));
  }

  splitBlock(): void {
    this.applyEdit(splitAtCaret(this.draft));
  }

  moveBlock(id: string, targetIndex: number): void {
    this.applyEdit(moveBlock(this.draft, id, targetIndex));
  }

  deleteBlocks(ids: ReadonlySet<string>): void {
    this.applyEdit(removeBlocks(this.draft, ids));
  }

  undo(): void {
    this.publishDraft(this.history.undo(this.draft));
  }

  redo(): void {
    this.publishDraft(this.history.redo(this.draft));
  }

  getSelectedBlocks(): BufferBlock[] {
    const { selectedIds } = this.store.getState();
    return this.draft.blocks.filter(block => selectedIds.has(block.id));
  }

  selectBlocks(blocks: readonly BufferBlock[]): void {
    this.store.setState({ selectedIds: new Set(blocks.map(({ id }) => id)) });
  }

  toggleSelection(id: string): void {
    const selectedIds = new Set(this.store.getState().selectedIds);
    if (!selectedIds.delete(id)) {
      selectedIds.add(id);
    }
    this.store.setState({ selectedIds });
  }

  /** Sets the draft and forgets the history, whose steps may hold text that has left the Buffer. */
  replaceDraft(draft: Draft): void {
    this.history.clear();
    this.publishDraft(draft);
  }

  private applyEdit(draft: Draft, undoGroup: string | null = null): void {
    if (draft === this.draft) {
      return;
    }
    if (draft.blocks === this.draft.blocks) {
      this.history.endGroup();
    } else {
      this.history.recordStep(this.draft, undoGroup);
    }
    this.publishDraft(draft);
  }

  private publishDraft(draft: Draft): void {
    const { selectedIds } = this.store.getState();
    this.store.setState({
      draft,
      selectedIds:
        selectedIds.size === 0
          ? selectedIds
          : new Set(
              draft.blocks
                .map(({ id }) => id)
                .filter(id => selectedIds.has(id)),
            ),
      canUndo: this.history.canUndo,
      canRedo: this.history.canRedo,
      notice: null,
    });
  }
}
