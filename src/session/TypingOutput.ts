import type { BufferController } from '../buffer/BufferController';
import type { TextTarget } from '../engine/TextTarget';
import type { FieldTraits, TextProxy } from '../services/TextProxy';
import { countGraphemes } from '../text/graphemes';
import { createFieldTarget } from './fieldTarget';
import { MemoryTextProxy } from './MemoryTextProxy';
import type { ReturnBehavior } from './sessionState';

const SNAPSHOT_LENGTH = 32;

const SEARCH_FIELD_TRAITS: Partial<FieldTraits> = {
  returnKey: 'done',
  capitalization: 'none',
  allowsLearning: false,
  allowsCorrection: false,
};

/** Routes typed text to the emoji search, the open Buffer or the host field, and counts it. */
export class TypingOutput implements TextTarget {
  private readonly fieldTarget: TextTarget;
  private search: { field: MemoryTextProxy; target: TextTarget } | null = null;
  private netGraphemeCount = 0;
  private snapshot = '';

  constructor(
    private readonly textProxy: TextProxy,
    private readonly buffer: BufferController,
  ) {
    this.fieldTarget = createFieldTarget(textProxy);
  }

  getTraits(): FieldTraits {
    return (this.search?.field ?? this.textProxy).getTraits();
  }

  canLearn(): boolean {
    const { allowsLearning, isSecure, kind } = this.getTraits();
    return allowsLearning && !isSecure && kind === 'text';
  }

  /** Returns false when the Buffer is full; the Buffer then shows its refusal. */
  tryInsertText(text: string): boolean {
    if (this.search) {
      this.search.target.insertText(text);
      return true;
    }
    return this.insertIntoDocument(text);
  }

  /** Inserts into the Buffer or the host field, even while a search is active. */
  insertIntoDocument(text: string): boolean {
    const isAccepted = !this.isBufferOpen() || this.buffer.canInsertText(text);
    this.getDocumentTarget().insertText(text);
    if (isAccepted) {
      this.netGraphemeCount += countGraphemes(text);
    }
    return isAccepted;
  }

  insertText(text: string): void {
    this.tryInsertText(text);
  }

  deleteBackward(): void {
    this.netGraphemeCount -= 1;
    this.getTarget().deleteBackward();
  }

  moveCaret(graphemeCount: number): void {
    this.getTarget().moveCaret(graphemeCount);
  }

  getTextBefore(): string {
    const target = this.getTarget();
    const precedingText =
      target === this.buffer.target ? this.buffer.getPrecedingText() : '';
    return precedingText + target.getTextBefore();
  }

  getTextAfter(): string {
    return this.getTarget().getTextAfter();
  }

  /** Returns by how many graphemes the text grew since the last call, so that a corrected word counts once. */
  takeTypedCount(): number {
    const typedCount = Math.max(0, this.netGraphemeCount);
    this.netGraphemeCount = 0;
    return typedCount;
  }

  /** Remembers where the caret is, so that an edit by the host or the Buffer can be told from an unrelated event. */
  takeSnapshot(): void {
    this.snapshot = this.describeCaret();
  }

  hasChangedSinceSnapshot(): boolean {
    return this.snapshot !== this.describeCaret();
  }

  getReturnBehavior(): ReturnBehavior {
    if (this.search) {
      return 'endSearch';
    }
    return this.isBufferOpen()
      ? 'endBlock'
      : this.textProxy.getTraits().returnKey;
  }

  startSearch(): void {
    const field = new MemoryTextProxy(SEARCH_FIELD_TRAITS);
    this.search = { field, target: createFieldTarget(field) };
  }

  endSearch(): void {
    this.search = null;
  }

  getSearchText(): string | null {
    return this.search?.field.getText() ?? null;
  }

  private describeCaret(): string {
    const textBefore = this.getTraits().isSecure
      ? ''
      : this.getTarget().getTextBefore().slice(-SNAPSHOT_LENGTH);
    return `${this.getReturnBehavior()}:${textBefore}`;
  }

  private isBufferOpen(): boolean {
    return this.buffer.state.getState().isOpen;
  }

  private getTarget(): TextTarget {
    return this.search?.target ?? this.getDocumentTarget();
  }

  private getDocumentTarget(): TextTarget {
    return this.isBufferOpen() ? this.buffer.target : this.fieldTarget;
  }
}
