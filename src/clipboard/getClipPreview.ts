import { splitGraphemes } from '../text/graphemes';

/** More than three lines hold on any screen. */
const PREVIEW_CODE_UNITS = 400;

/** The start of a clip on one line, so that a list never lays out 10,000 characters a row. */
export function getClipPreview(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= PREVIEW_CODE_UNITS) {
    return line;
  }
  // The cut may have split the last grapheme.
  const graphemes = splitGraphemes(line.slice(0, PREVIEW_CODE_UNITS + 1));
  return `${graphemes.slice(0, -2).join('')}…`;
}
