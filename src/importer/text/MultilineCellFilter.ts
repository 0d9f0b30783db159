import type { DictEntry } from '../DictEntry';
import type { SkipReason } from '../LineReport';

export interface ParsedLine {
  line: string;
  lineNumber: number;
  result: DictEntry[] | SkipReason;
}

const MAX_CELL_LINE_COUNT = 20;
/** The line's first quote that is not doubled, at the end of a field. */
const CELL_END = /^(?:[^"]|"")*"(?:[\t,;]|\s*$)/;

/**
 * Marks all lines of a quoted spreadsheet cell with line breaks as skipped, since the later ones may parse as entries.
 * The lines after an opening quote are buffered, and pass unchanged when no closing quote follows.
 */
export class MultilineCellFilter {
  private bufferedLines: ParsedLine[] = [];

  constructor(private readonly visitLine: (line: ParsedLine) => void) {}

  addLine(parsedLine: ParsedLine): void {
    const { bufferedLines } = this;
    if (parsedLine.result === 'unclosedQuote') {
      this.flushLines();
      this.bufferedLines.push(parsedLine);
    } else if (bufferedLines.length === 0) {
      this.visitLine(parsedLine);
    } else if (CELL_END.test(parsedLine.line)) {
      this.bufferedLines = [...bufferedLines, parsedLine].map(cellLine => ({
        ...cellLine,
        result: 'unclosedQuote',
      }));
      this.flushLines();
    } else if (bufferedLines.push(parsedLine) === MAX_CELL_LINE_COUNT) {
      this.flushLines();
    }
  }

  flushLines(): void {
    this.bufferedLines.splice(0).forEach(line => this.visitLine(line));
  }
}
