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
  private touchOffsets: readonly (TouchOffset | null)[] = [];
  private steps: readonly Step[] = [];
  /** Derived from `steps` when they change, because every key reads them several times. */
  private selections: readonly Selection[] = [];
  private consumedKeyCount = 0;
  private activeLocks: readonly LockStep[] = [];
  /** Measured from the end, so that a selection does not move the caret. */
  private keyCountAfterCaret = 0;

  getKeyCount(): number {
    return this.keys.length;
  }

  getSelections(): readonly Selection[] {
    return this.selections;
  }

  getSelectedKeys(): string {
    return this.keys.slice(0, this.consumedKeyCount);
  }

  getKeysBeforeCaret(): string {
    return this.keys.slice(
      this.consumedKeyCount,
      this.keys.length - this.keyCountAfterCaret,
    );
  }

  getRemainingKeys(): string {
    return this.keys.slice(this.consumedKeyCount);
  }

  getRemainingTouchOffsets(): readonly (TouchOffset | null)[] {
    return this.consumedKeyCount === 0
      ? this.touchOffsets
      : this.touchOffsets.slice(this.consumedKeyCount);
  }

  getLockedSpellings(): string[] {
    return this.activeLocks.map(lock => lock.spelling);
  }

  /** An index into the remaining keys. */
  getCaretIndex(): number {
    return Math.max(
      0,
      this.keys.length - this.consumedKeyCount - this.keyCountAfterCaret,
    );
  }

  setCaretIndex(caretIndex: number): void {
    const remainingKeyCount = this.getRemainingKeys().length;
    this.keyCountAfterCaret =
      remainingKeyCount - Math.min(Math.max(caretIndex, 0), remainingKeyCount);
  }

  insertKey(key: string, touchOffset: TouchOffset | null): void {
    const index = this.keys.length - this.keyCountAfterCaret;
    const { keys, touchOffsets } = this;
    this.keys = keys.slice(0, index) + key + keys.slice(index);
    // In Hermes `concat` copies an array several times faster than `slice` does.
    this.touchOffsets =
      index === keys.length
        ? touchOffsets.concat(touchOffset)
        : touchOffsets
            .slice(0, index)
            .concat(touchOffset, touchOffsets.slice(index));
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
      this.setSteps(this.steps.slice(0, -1));
      return;
    }
    const index = this.keys.length - this.keyCountAfterCaret - 1;
    this.keys = this.keys.slice(0, index) + this.keys.slice(index + 1);
    this.touchOffsets = this.touchOffsets.filter(
      (_, keyIndex) => keyIndex !== index,
    );
    this.removeLocksFrom(index);
  }

  addSelection(selection: Selection): void {
    this.setSteps([
      ...this.steps,
      {
        kind: 'selection',
        selection,
        keyCount: this.keys.length,
      },
    ]);
    this.keyCountAfterCaret = 0;
  }

  lockSpelling(spelling: string): void {
    const lastLock = this.activeLocks.at(-1);
    let startIndex = lastLock
      ? lastLock.startIndex + lastLock.spelling.length
      : this.consumedKeyCount;
    while (this.keys[startIndex] === SEPARATOR_KEY) {
      startIndex += 1;
    }
    this.setSteps([
      ...this.steps,
      {
        kind: 'lock',
        spelling,
        startIndex,
        keyCount: this.keys.length,
      },
    ]);
  }

  /** Keeps only the last `keyCount` keys, without selections or locks. */
  keepLastKeys(keyCount: number): void {
    const startIndex = this.keys.length - keyCount;
    this.keys = this.keys.slice(startIndex);
    this.touchOffsets = this.touchOffsets.slice(startIndex);
    this.setSteps([]);
    this.keyCountAfterCaret = 0;
  }

  private setSteps(steps: readonly Step[]): void {
    this.steps = steps;
    this.selections = steps.flatMap(step =>
      step.kind === 'selection' ? [step.selection] : [],
    );
    this.consumedKeyCount = this.selections.reduce(
      (sum, selection) => sum + selection.keys.length,
      0,
    );
    this.activeLocks = steps.flatMap(step =>
      step.kind === 'lock' && step.startIndex >= this.consumedKeyCount
        ? [step]
        : [],
    );
  }

  private removeLocksFrom(editedIndex: number): void {
    if (this.steps.length === 0) {
      return;
    }
    this.setSteps(
      this.steps.filter(
        step =>
          step.kind !== 'lock' ||
          step.startIndex + step.spelling.length <= editedIndex,
      ),
    );
  }
}
