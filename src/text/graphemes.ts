import {
  countGraphemes,
  splitGraphemes as iterateGraphemes,
} from 'unicode-segmenter/grapheme';

export { countGraphemes };

/** Longer than any emoji sequence. Segmenting only this much keeps caret steps independent of the text's length. */
const SEGMENTATION_WINDOW_LENGTH = 64;

const REGIONAL_INDICATOR_RUN = /(?:\ud83c[\udde6-\uddff])+$/;

export function splitGraphemes(text: string): string[] {
  return Array.from(iterateGraphemes(text));
}

export function getFirstGrapheme(text: string): string {
  return splitGraphemes(text.slice(0, SEGMENTATION_WINDOW_LENGTH))[0] ?? '';
}

export function getLastGrapheme(text: string): string {
  const tail = text.slice(-SEGMENTATION_WINDOW_LENGTH);
  // Flags pair up from the start of their run, which may lie before the window.
  const isInsideFlagRun = REGIONAL_INDICATOR_RUN.exec(tail)?.index === 0;
  return splitGraphemes(isInsideFlagRun ? text : tail).pop() ?? '';
}
