/** Where typed text goes: the host field, the Buffer or the emoji search field. */
export interface TextTarget {
  insertText(text: string): void;
  /** Deletes the selection, or else the grapheme before the caret. */
  deleteBackward(): void;
  /** Moves the caret by `graphemeCount` graphemes; negative moves it left. */
  moveCaret(graphemeCount: number): void;
  /** The end of the text before the caret; it may be truncated at the start. */
  getTextBefore(): string;
  /** The start of the text after the caret; it may be truncated at the end. */
  getTextAfter(): string;
}
