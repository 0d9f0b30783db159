import type { Draft } from './blocks';

const MAX_UNDO_STEPS = 50;

/** Undo and redo stacks. Drafts share their unchanged blocks, so a step costs one array. */
export class DraftHistory {
  private undoStack: Draft[] = [];
  private redoStack: Draft[] = [];
  private lastGroup: string | null = null;

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.redoStack.length > 0;
  }

  /** Records the draft before an edit. Consecutive edits of one non-null `group` are one step. */
  recordStep(previous: Draft, group: string | null): void {
    if (group === null || group !== this.lastGroup) {
      this.undoStack = [...this.undoStack, previous].slice(-MAX_UNDO_STEPS);
    }
    this.redoStack = [];
    this.lastGroup = group;
  }

  endGroup(): void {
    this.lastGroup = null;
  }

  undo(current: Draft): Draft {
    return this.transferStep(this.undoStack, this.redoStack, current);
  }

  redo(current: Draft): Draft {
    return this.transferStep(this.redoStack, this.undoStack, current);
  }

  clear(): void {
    this.undoStack = [];
    this.redoStack = [];
    this.endGroup();
  }

  private transferStep(source: Draft[], target: Draft[], current: Draft) {
    const draft = source.pop();
    if (draft === undefined) {
      return current;
    }
    target.push(current);
    this.endGroup();
    return draft;
  }
}
