import { EMPTY_DRAFT, type Draft } from './draft/blocks';

/**
 * `limitReached`: text was refused. `fieldEmpty`: an import found no text.
 * `importPartial`: the host may have exposed only the text near the caret.
 * `selectionInField`: an insertion was refused because it would delete a selection that was not imported.
 */
type BufferNotice =
  'limitReached' | 'fieldEmpty' | 'importPartial' | 'selectionInField';

export interface BufferState {
  isOpen: boolean;
  draft: Draft;
  selectedIds: ReadonlySet<string>;
  canUndo: boolean;
  canRedo: boolean;
  isEditing: boolean;
  /** The imported text is still selected in the field, so the next insertion replaces it. */
  replacesSelection: boolean;
  /** Cleared by the next edit. */
  notice: BufferNotice | null;
}

export const NO_SELECTION: ReadonlySet<string> = new Set();

export const INITIAL_BUFFER_STATE: BufferState = {
  isOpen: false,
  draft: EMPTY_DRAFT,
  selectedIds: NO_SELECTION,
  canUndo: false,
  canRedo: false,
  isEditing: false,
  replacesSelection: false,
  notice: null,
};
