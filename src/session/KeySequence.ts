import {
  SEPARATOR_KEY,
  type Selection,
  type TouchOffset,
} from '../engine/InputEngine';

interface SelectionStep {
  kind: 'selection';
  selection: Selection;
}

interface LockStep {
  kind: 'lock';
  spelling: string;
  startIndex: number;
}

/** `keyCount` is the sequence's length when the step was taken: Backspace first deletes the keys typed since. */
type Step = (SelectionStep | LockStep) & { keyCount: number };

/** The keys of one composition, with the partial selections and locked spellings that cover its start. */
export class KeySequence {
  private keys = '';
  private touchOffsets: (TouchOffset | null)[] = [];
  private steps: Step[] = [];
  /** Measured from the end, so that a selection does not move the caret. */
  private keyCountAfterCaret = 0;

  getKeyCount(): number {
    return this.keys.length;
  }

  getSelections(): Selection[] {
    return this.steps.flatMap(step =>
      step.kind === 'selection' ? [step.selection] : [],
    );
  }

  getSelectedKeys(): string {
    return this.keys.slice(0, this.getConsumedKeyCount());
  }

  getRemainingKeys(): string {
    return this.keys.slice(this.getConsumedKeyCount());
  }

  getRemainingTouchOffsets(): (TouchOffset | null)[] {
    return this.touchOffsets.slice(this.getConsumedKeyCount());
  }

  getLockedSpellings(): string[] {
    return this.getActiveLocks().map(lock => lock.spelling);
  }

  /** An index into the remaining keys. */
  getCaretIndex(): number {
    return Math.max(
      0,
      this.getRemainingKeys().length - this.keyCountAfterCaret,
    );
  }

  setCaretIndex(caretIndex: number): void {
    const remainingKeyCount = this.getRemainingKeys().length;
    this.keyCountAfterCaret =
      remainingKeyCount - Math.min(Math.max(caretIndex, 0), remainingKeyCount);
  }

  insertKey(key: string, touchOffset: TouchOffset | null): void {
    const index = this.keys.length - this.keyCountAfterCaret;
    this.keys = this.keys.slice(0, index) + key + this.keys.slice(index);
    this.touchOffsets.splice(index, 0, touchOffset);
    this.removeLocksFrom(index);
  }

  /** Undoes the last selection or lock when no key follows it, else deletes the key before the caret. */
  deleteBackward(): void {
    const lastStep = this.steps.at(-1);
    const isStepLast =
      this.keyCountAfterCaret === 0 &&
      lastStep !== undefined &&
      this.keys.length <= lastStep.keyCount;
    if (isStepLast || this.getCaretIndex() === 0) {
      this.steps.pop();
      return;
    }
    const index = this.keys.length - this.keyCountAfterCaret - 1;
    this.keys = this.keys.slice(0, index) + this.keys.slice(index + 1);
    this.touchOffsets.splice(index, 1);
    this.removeLocksFrom(index);
  }

  addSelection(selection: Selection): void {
    this.steps.push({
      kind: 'selection',
      selection,
      keyCount: this.keys.length,
    });
    this.keyCountAfterCaret = 0;
  }

  lockSpelling(spelling: string): void {
    const lastLock = this.getActiveLocks().at(-1);
    let startIndex = lastLock
      ? lastLock.startIndex + lastLock.spelling.length
      : this.getConsumedKeyCount();
    while (this.keys[startIndex] === SEPARATOR_KEY) {
      startIndex += 1;
    }
    this.steps.push({
      kind: 'lock',
      spelling,
      startIndex,
      keyCount: this.keys.length,
    });
  }

  /** Keeps only the last `keyCount` keys, without selections or locks. */
  keepLastKeys(keyCount: number): void {
    const startIndex = this.keys.length - keyCount;
    this.keys = this.keys.slice(startIndex);
    this.touchOffsets = this.touchOffsets.slice(startIndex);
    this.steps = [];
    this.keyCountAfterCaret = 0;
  }

  private getConsumedKeyCount(): number {
    return this.steps.reduce(
      (sum, step) =>
        sum + (step.kind === 'selection' ? step.selection.keys.length : 0),
      0,
    );
  }

  private getActiveLocks(): LockStep[] {
    const consumedKeyCount = this.getConsumedKeyCount();
    return this.steps.flatMap(step =>
      step.kind === 'lock' && step.startIndex >= consumedKeyCount ? [step] : [],
    );
  }

  private removeLocksFrom(editedIndex: number): void {
    this.steps = this.steps.filter(
      step =>
        step.kind !== 'lock' ||
        step.startIndex + step.spelling.length <= editedIndex,
    );
  }
}
