import type { EventSubscription } from 'react-native';
import type {
  FieldSnapshot,
  Spec,
} from '../../../src/native/specs/NativeTextProxy';
import type { FieldTraits } from '../../../src/services/TextProxy';
import { MemoryTextProxy } from '../../../src/session/MemoryTextProxy';

/** Follows the protocol of HostField.swift and HostField.kt. The test decides when edits and snapshots arrive. */
export class FakeTextProxyModule implements Spec {
  readonly field = new MemoryTextProxy();
  private fieldId = 1;
  private lastEditId = 0;
  private readonly queuedEdits: (() => void)[] = [];
  private listener: (snapshot: FieldSnapshot) => void = () => {};

  constructor(private readonly contextLength = 1000) {}

  readonly onSnapshot = (listener: (snapshot: FieldSnapshot) => void) => {
    this.listener = listener;
    return { remove() {} } as EventSubscription;
  };

  startObserving(): void {
    this.emitSnapshot();
  }

  insertText(fieldId: number, editId: number, text: string): void {
    this.queueEdit(fieldId, editId, () => this.field.insertText(text));
  }

  deleteBackward(fieldId: number, editId: number): void {
    this.queueEdit(fieldId, editId, () => this.field.deleteBackward());
  }

  moveCaret(fieldId: number, editId: number, offset: number): void {
    this.queueEdit(fieldId, editId, () => this.field.moveCaret(offset));
  }

  performReturn(fieldId: number, editId: number): void {
    this.queueEdit(fieldId, editId, () => this.field.performReturn());
  }

  applyEdits(editCount = this.queuedEdits.length): void {
    this.queuedEdits.splice(0, editCount).forEach(edit => edit());
  }

  focusField(traits: Partial<FieldTraits> = {}, text = ''): void {
    this.fieldId += 1;
    this.field.focusField(traits, text);
    this.emitSnapshot();
  }

  emitSnapshot(overrides: Partial<FieldSnapshot> = {}): void {
    const { before, selected, after } = this.field.getContext();
    this.listener({
      fieldId: this.fieldId,
      lastEditId: this.lastEditId,
      before: before.slice(-this.contextLength),
      selected,
      after: after.slice(0, this.contextLength),
      traits: this.field.getTraits(),
      ...overrides,
    });
  }

  private queueEdit(fieldId: number, editId: number, edit: () => void): void {
    this.queuedEdits.push(() => {
      this.lastEditId = editId;
      if (fieldId === this.fieldId) {
        edit();
      }
    });
  }
}
