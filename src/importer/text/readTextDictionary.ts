import type { AddEntry, DictEntry } from '../DictEntry';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { MAX_MALFORMED_PERCENT } from '../limits';
import {
  recordSkippedLine,
  type LineReport,
  type SkipReason,
} from '../LineReport';
import type { TextFile } from '../TextFile';
import { detectFormat, isIgnoredLine } from './detectFormat';
import { parseEntry } from './parseEntry';
import type { RowFormat } from './rowFormats';

const MIN_SAMPLE_LINE_COUNT = 1000;
const MAX_TITLE_LINE_COUNT = 3;
/** Words without a tab that cannot be a mistyped code: they hold a capital or a character outside ASCII. */
const TITLE = /^[^\t]*[^\t -@[-~][^\t]*\s*$/;
const MAX_TITLE_LENGTH = 200;

function parseLine(readRow: RowFormat, line: string): DictEntry[] | SkipReason {
  const row = readRow(line);
  if (typeof row === 'string') {
    return row;
  }
  const entries: DictEntry[] = [];
  for (const rawEntry of row) {
    const entry = parseEntry(rawEntry);
    if (typeof entry === 'string') {
      return entry;
    }
    entries.push(entry);
  }
  return entries;
}

/** Streams the entries of a text dictionary, and throws when there are none or too many lines are malformed. */
export async function readTextDictionary(
  task: ImportTask,
  file: TextFile,
  lineReport: LineReport,
  addEntry: AddEntry,
): Promise<void> {
  const leadingLines = await file.readLeadingLines(
    lines => lines.length >= MIN_SAMPLE_LINE_COUNT,
  );
  const { headerLineCount, readRow } = await task.runSteps(
    detectFormat(leadingLines),
  );
  let validCount = 0;
  let malformedCount = 0;
  await file.forEachLine(task, (line, lineNumber) => {
    if (lineNumber <= headerLineCount || isIgnoredLine(line)) {
      return;
    }
    const entries = parseLine(readRow, line);
    if (typeof entries !== 'string') {
      validCount += 1;
      entries.forEach(entry => addEntry(entry));
      return;
    }
    // A title cannot be told from a broken entry for certain, so it is reported, but it never rejects the file.
    const isTitle =
      validCount === 0 &&
      lineReport.skippedCount < MAX_TITLE_LINE_COUNT &&
      line.length <= MAX_TITLE_LENGTH &&
      TITLE.test(line);
    malformedCount += isTitle ? 0 : 1;
    recordSkippedLine(lineReport, {
      fileName: file.name,
      lineNumber,
      reason: entries,
      line,
    });
  });
  if (validCount === 0) {
    throw new ImportError('noEntries', file.name, { lineReport });
  }
  const malformedPercent =
    (100 * malformedCount) / (validCount + malformedCount);
  if (malformedPercent > MAX_MALFORMED_PERCENT) {
    throw new ImportError('tooManyMalformedLines', file.name, { lineReport });
  }
}
