import { Emitter, type Unsubscribe } from '../../services/Emitter';
import type {
  FieldTraits,
  TextContext,
  TextProxy,
  TextProxyEvent,
} from '../../services/TextProxy';
import { MemoryTextProxy } from '../../session/MemoryTextProxy';
import type { FieldSnapshot, Spec } from '../specs/NativeTextProxy';
import { isConsistentContext, isSameContext } from './contextComparison';

const NO_FIELD_ID = -1;
const EMPTY_CONTEXT: TextContext = { before: '', selected: '', after: '' };

function hasSameTraits(first: FieldTraits, second: FieldTraits): boolean {
  const names = Object.keys(first) as (keyof FieldTraits)[];
  return names.every(name => first[name] === second[name]);
}

/**
 * The host applies edits asynchronously, and typing logic needs the context at once. So each edit
 * is also applied to a local copy of the field, which the host's next current snapshot replaces.
 */
export class HostTextProxy implements TextProxy {
  private readonly localField = new MemoryTextProxy();
  private readonly emitter = new Emitter<TextProxyEvent>();
  private fieldId = NO_FIELD_ID;
  private lastEditId = 0;
  private hostContext = EMPTY_CONTEXT;
  /** The `lastEditId` of the snapshot that `hostContext` came from. */
  private hostEditId = 0;

  constructor(private readonly nativeModule: Spec) {
    nativeModule.onSnapshot(snapshot => this.applySnapshot(snapshot));
    nativeModule.startObserving();
  }

  insertText(text: string): void {
    this.nativeModule.insertText(this.fieldId, ++this.lastEditId, text);
    if (!this.getTraits().isSecure) {
      this.localField.insertText(text);
    }
  }

  deleteBackward(): void {
    this.nativeModule.deleteBackward(this.fieldId, ++this.lastEditId);
    this.localField.deleteBackward();
  }

  moveCaret(offset: number): void {
    this.nativeModule.moveCaret(this.fieldId, ++this.lastEditId, offset);
    this.localField.moveCaret(offset);
  }

  performReturn(): void {
    this.nativeModule.performReturn(this.fieldId, ++this.lastEditId);
    this.localField.performReturn();
  }

  getContext(): TextContext {
    return this.localField.getContext();
  }

  getTraits(): FieldTraits {
    return this.localField.getTraits();
  }

  subscribe(listener: (event: TextProxyEvent) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  private applySnapshot(snapshot: FieldSnapshot): void {
    if (
      snapshot.fieldId !== this.fieldId ||
      !hasSameTraits(snapshot.traits, this.getTraits())
    ) {
      this.fieldId = snapshot.fieldId;
      this.localField.focusField(snapshot.traits);
      this.adoptContext(snapshot);
      this.emitEvent('fieldChange');
      return;
    }
    if (snapshot.lastEditId < this.lastEditId) {
      // The edits that this snapshot lacks will cause another one.
      return;
    }
    const isConfirmation =
      snapshot.lastEditId > this.hostEditId &&
      isConsistentContext(snapshot, this.getContext());
    // A host that exposes no text, or that refused an edit, repeats its previous context.
    const isExternalChange =
      !isConfirmation && !isSameContext(snapshot, this.hostContext);
    this.adoptContext(snapshot);
    if (isExternalChange) {
      this.emitEvent('textChange');
    }
  }

  private adoptContext(snapshot: FieldSnapshot): void {
    const { before, selected, after } = snapshot;
    this.hostEditId = snapshot.lastEditId;
    this.hostContext = { before, selected, after };
    this.localField.setText(
      before + selected + after,
      before.length,
      before.length + selected.length,
    );
  }

  private emitEvent(event: TextProxyEvent): void {
    this.emitter.emit(event);
  }
}
