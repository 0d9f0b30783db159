/** Matches nearly every entry and no ignored line, which saves the other three tests. */
const WORD_START = /^(?!sep=)[a-z\u3400-\u9fff]/;
const COMMENT = /^\s*(?:#|```|\/\/ |sep=.$)/;
/** One kind of delimiter only: in `;⇥,` the others are a code and a text. */
const EMPTY_ROW = /^(?:\s*|[ ",]*|[ ";]*|[ "\t]*)$/;
const HORIZONTAL_RULE = /^[ |:+-]*$/;

/** Comments, blank lines, a spreadsheet's empty rows, and Markdown's fences and rules. */
export function isIgnoredLine(line: string): boolean {
  if (WORD_START.test(line)) {
    return false;
  }
  return (
    COMMENT.test(line) ||
    EMPTY_ROW.test(line) ||
    (HORIZONTAL_RULE.test(line) && line.includes('--'))
  );
}
