import type { Unsubscribe } from './Emitter';

export type FieldKind = 'text' | 'email' | 'url' | 'number' | 'phone';

/** `newline` is the plain multi-line Return key; every other value triggers a host action. */
export type ReturnKeyKind =
  'newline' | 'send' | 'search' | 'go' | 'next' | 'done';

export type Capitalization = 'none' | 'sentences' | 'words' | 'characters';

export interface FieldTraits {
  kind: FieldKind;
  returnKey: ReturnKeyKind;
  capitalization: Capitalization;
  isSecure: boolean;
  allowsLearning: boolean;
  allowsCorrection: boolean;
}

/** The text around the caret. Hosts may truncate `before` and `after`. */
export interface TextContext {
  before: string;
  selected: string;
  after: string;
}

/**
 * `fieldChange`: another field has the focus.
 * `textChange`: the host or the user changed the text or the selection. The proxy's own edits do not emit it.
 */
export type TextProxyEvent = 'fieldChange' | 'textChange';

/** The host app's focused text field. */
export interface TextProxy {
  /** Replaces the selection with `text`. */
  insertText(text: string): void;
  /** Deletes the selection, or else the grapheme before the caret. */
  deleteBackward(): void;
  /** Moves the caret by `offset` UTF-16 code units. */
  moveCaret(offset: number): void;
  /** Presses Return: the only method that triggers the field's action. */
  performReturn(): void;
  /** Includes this proxy's earlier edits, even those that the host has not applied yet. */
  getContext(): TextContext;
  getTraits(): FieldTraits;
  subscribe(listener: (event: TextProxyEvent) => void): Unsubscribe;
}
