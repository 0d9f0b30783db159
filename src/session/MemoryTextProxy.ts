import { Emitter, type Unsubscribe } from '../services/Emitter';
import { Store } from '../services/Store';
import type {
  FieldTraits,
  TextContext,
  TextProxy,
  TextProxyEvent,
} from '../services/TextProxy';
import { getLastGrapheme } from '../text/graphemes';

export const PLAIN_FIELD_TRAITS: FieldTraits = {
  kind: 'text',
  returnKey: 'newline',
  capitalization: 'sentences',
  isSecure: false,
  allowsLearning: true,
  allowsCorrection: true,
};

/** A text field in memory, for the live preview and the emoji search. */
export class MemoryTextProxy implements TextProxy {
  /** How many times the field's action, such as Send, was triggered. */
  actionCount = 0;
  readonly content = new Store<TextContext>({
    before: '',
    selected: '',
    after: '',
  });
  private traits: FieldTraits;
  private readonly emitter = new Emitter<TextProxyEvent>();

  constructor(traits: Partial<FieldTraits> = {}) {
    this.traits = { ...PLAIN_FIELD_TRAITS, ...traits };
  }

  insertText(text: string): void {
    this.content.setState({
      before: this.getContext().before + text,
      selected: '',
    });
  }

  deleteBackward(): void {
    const { before, selected, after } = this.getContext();
    const deletedLength = selected === '' ? getLastGrapheme(before).length : 0;
    this.content.setState({
      before: before.slice(0, before.length - deletedLength),
      selected: '',
      after,
    });
  }

  moveCaret(offset: number): void {
    const { before, selected } = this.getContext();
    const caretIndex = Math.max(
      0,
      before.length + (offset > 0 ? selected.length : 0) + offset,
    );
    this.selectRange(this.getText(), caretIndex, caretIndex);
  }

  performReturn(): void {
    if (this.traits.returnKey === 'newline') {
      this.insertText('\n');
    } else {
      this.actionCount += 1;
    }
  }

  getContext(): TextContext {
    return this.content.getState();
  }

  getTraits(): FieldTraits {
    return this.traits;
  }

  subscribe(listener: (event: TextProxyEvent) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  getText(): string {
    const { before, selected, after } = this.getContext();
    return before + selected + after;
  }

  /** An edit by the field's owner. */
  setText(
    text: string,
    selectionStart = text.length,
    selectionEnd = selectionStart,
  ): void {
    this.selectRange(text, selectionStart, selectionEnd);
    this.emitter.emit('textChange');
  }

  /** Replaces this field by another one. */
  focusField(traits: Partial<FieldTraits> = {}, text = ''): void {
    this.traits = { ...PLAIN_FIELD_TRAITS, ...traits };
    this.selectRange(text, text.length, text.length);
    this.emitter.emit('fieldChange');
  }

  private selectRange(
    text: string,
    startIndex: number,
    endIndex: number,
  ): void {
    this.content.setState({
      before: text.slice(0, startIndex),
      selected: text.slice(startIndex, endIndex),
      after: text.slice(endIndex),
    });
  }
}
