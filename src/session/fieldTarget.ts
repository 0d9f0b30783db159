import type { TextTarget } from '../engine/TextTarget';
import type { TextProxy } from '../services/TextProxy';
import { getFirstGrapheme, getLastGrapheme } from '../text/graphemes';

export function createFieldTarget(textProxy: TextProxy): TextTarget {
  function stepCaret(direction: number): void {
    const { before, after } = textProxy.getContext();
    const grapheme =
      direction < 0 ? getLastGrapheme(before) : getFirstGrapheme(after);
    // An empty context does not prove the end of the field: iOS truncates it at line breaks.
    textProxy.moveCaret(direction * Math.max(grapheme.length, 1));
  }

  return {
    insertText: text => textProxy.insertText(text),
    deleteBackward: () => textProxy.deleteBackward(),
    moveCaret(graphemeCount) {
      for (let step = 0; step < Math.abs(graphemeCount); step += 1) {
        stepCaret(Math.sign(graphemeCount));
      }
    },
    getTextBefore: () => textProxy.getContext().before,
    getTextAfter: () => textProxy.getContext().after,
  };
}
