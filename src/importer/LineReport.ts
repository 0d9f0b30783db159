export type SkipReason =
  | 'heading'
  | 'missingCode'
  | 'missingText'
  | 'missingSeparator'
  | 'invalidCode'
  | 'invalidText'
  | 'unclosedQuote'
  | 'invalidWeight'
  | 'tooManyColumns'
  | 'tooLong'
  | 'notEncodable';

interface SkippedLine {
  fileName: string;
  /** Counted from 1, comments and blank lines included. */
  lineNumber: number;
  reason: SkipReason;
  /** The start of the line. */
  excerpt: string;
}

export interface LineReport {
  skippedCount: number;
  /** The first `MAX_REPORTED_LINE_COUNT` of the skipped lines. */
  lines: SkippedLine[];
}

const MAX_REPORTED_LINE_COUNT = 200;
const MAX_EXCERPT_LENGTH = 60;

export function createLineReport(): LineReport {
  return { skippedCount: 0, lines: [] };
}

export function recordSkippedLine(
  report: LineReport,
  { line, ...details }: Omit<SkippedLine, 'excerpt'> & { line: string },
): void {
  report.skippedCount += 1;
  if (report.lines.length < MAX_REPORTED_LINE_COUNT) {
    const excerpt = Array.from(line).slice(0, MAX_EXCERPT_LENGTH).join('');
    report.lines.push({ ...details, excerpt });
  }
}
