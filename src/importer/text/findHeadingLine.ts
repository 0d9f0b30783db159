import { parseEntry } from './parseEntry';
import { NON_ASCII, type RowFormat } from './rowFormats';

const CAPITALIZED_WORD = /^[A-Z][a-z]/;
const LATIN_WORDS = /^[a-z][a-z\d ]*$/i;
/** Starts with a capital or a character outside ASCII, and holds no digit. */
const COLUMN_NAME = /^(?:[A-Z]|[^ -~])\D*$/;

/**
 * Returns the first line of `sample` when it is a title or names the columns in unknown words. `My words` parses as an
 * entry, so it counts only as the one capitalized Latin line among mostly Chinese ones.
 */
export function findHeadingLine(
  readRow: RowFormat,
  sample: readonly string[],
): string | null {
  const [line, ...otherLines] = sample;
  if (otherLines.length === 0) {
    return null;
  }
  const row = readRow(line);
  if (typeof row === 'string' || typeof parseEntry(row[0]) === 'string') {
    const names = line.trimEnd().split(/[\t,]/);
    return names.length > 1 && names.every(name => COLUMN_NAME.test(name))
      ? line
      : null;
  }
  const isOutlier =
    CAPITALIZED_WORD.test(row[0].code) &&
    LATIN_WORDS.test(row[0].text) &&
    !otherLines.some(other => CAPITALIZED_WORD.test(other)) &&
    otherLines.filter(other => NON_ASCII.test(other)).length >
      otherLines.length / 2;
  return isOutlier ? line : null;
}
