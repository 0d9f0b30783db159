/** In order of preference, so `=>` precedes `=`. */
export const PUNCTUATION_DELIMITERS = [
  ',',
  ';',
  '|',
  '=>',
  '=',
  '，',
  ':',
  '：',
  '->',
  '→',
  '⇥',
] as const;
export const DELIMITERS = ['\t', ...PUNCTUATION_DELIMITERS, ' '] as const;

/** A space stands for any run of white space. */
export type Delimiter = (typeof DELIMITERS)[number];

const QUOTED_FIELD = /^\s*"((?:[^"]|"")*)"\s*$/;

/** Rejoins the parts of a quoted field that holds the delimiter, and removes a spreadsheet's quoting. */
function unquoteFields(parts: readonly string[], delimiter: string): string[] {
  const fields: string[] = [];
  for (let start = 0; start < parts.length; start++) {
    let end = start;
    let field = parts[start];
    const isOpen = field.trimStart().startsWith('"');
    let quoteCount = field.split('"').length - 1;
    while (isOpen && quoteCount % 2 === 1 && end + 1 < parts.length) {
      end += 1;
      field += delimiter + parts[end];
      quoteCount += parts[end].split('"').length - 1;
    }
    const match = QUOTED_FIELD.exec(field);
    fields.push(match ? match[1].replace(/""/g, '"') : parts[start]);
    start = match ? end : start;
  }
  return fields;
}

/** Bounds the quadratic search for closing quotes; no dictionary has this many columns. */
const MAX_FIELD_COUNT = 200;

/** Returns trimmed fields, without the empty ones at the end. */
export function splitFields(line: string, delimiter: Delimiter): string[] {
  const parts =
    delimiter === ' '
      ? line.trim().split(/\s+/, MAX_FIELD_COUNT)
      : line.split(delimiter, MAX_FIELD_COUNT);
  const fields = (
    line.includes('"') ? unquoteFields(parts, delimiter) : parts
  ).map(field => field.trim());
  while (fields[fields.length - 1] === '') {
    fields.pop();
  }
  return fields;
}
