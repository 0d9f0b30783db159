import { countGraphemes } from '../text/graphemes';

/** The longest emoji sequence has 15 UTF-16 code units. */
const MAX_GRAPHEME_CODE_UNITS = 16;

/** Refuses text far past `limit` without segmenting it, including text padded with combining marks. */
export function hasAtMostGraphemes(text: string, limit: number): boolean {
  return (
    text.length <= limit ||
    (text.length <= limit * MAX_GRAPHEME_CODE_UNITS &&
      countGraphemes(text) <= limit)
  );
}
