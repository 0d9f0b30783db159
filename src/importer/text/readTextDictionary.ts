import type { AddEntry, DictEntry } from '../DictEntry';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { MAX_MALFORMED_PERCENT } from '../limits';
import { recordSkippedLine, type LineReport } from '../LineReport';
import type { TextFile } from '../TextFile';
import type { FileFormat } from './detectFormat';
import { MultilineCellFilter, type ParsedLine } from './MultilineCellFilter';
import { parseEntry } from './parseEntry';
import { isDataLine } from './readFileHeader';
import type { RowFormat } from './rowFormats';

const MAX_TITLE_LINE_COUNT = 3;
/** Words without a tab that cannot be a mistyped code: they hold a capital or a character outside ASCII. */
const TITLE = /^[^\t]*[^\t -@[-~][^\t]*\s*$/;
const MAX_TITLE_LENGTH = 200;

function parseLine(readRow: RowFormat, line: string): ParsedLine['result'] {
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
  { header, headingLine, readRow }: FileFormat,
  lineReport: LineReport,
  addEntry: AddEntry,
): Promise<void> {
  let validCount = 0;
  let malformedCount = 0;

  /** A title cannot be told from a broken entry for certain, so it is reported, but it never rejects the file. */
  function isTitle({ line, result }: ParsedLine): boolean {
    return (
      result === 'heading' ||
      (validCount === 0 &&
        lineReport.skippedCount < MAX_TITLE_LINE_COUNT &&
        line.length <= MAX_TITLE_LENGTH &&
        TITLE.test(line))
    );
  }

  const cellFilter = new MultilineCellFilter(parsedLine => {
    const { line, lineNumber, result } = parsedLine;
    if (typeof result !== 'string') {
      validCount += 1;
      result.forEach(entry => addEntry(entry));
    } else if (lineNumber > (header.namesRow?.lineNumber ?? 0)) {
      malformedCount += isTitle(parsedLine) ? 0 : 1;
      recordSkippedLine(lineReport, {
        fileName: file.name,
        lineNumber,
        reason: result,
        line,
      });
    }
  });
  await file.forEachLine(task, (line, lineNumber) => {
    if (isDataLine(header, line, lineNumber)) {
      const result =
        line === headingLine ? 'heading' : parseLine(readRow, line);
      cellFilter.addLine({ line, lineNumber, result });
    }
  });
  cellFilter.flushLines();

  if (validCount === 0) {
    const hasImports = header.importedTables.length > 0;
    throw hasImports
      ? new ImportError('loneRimeFile', file.name)
      : new ImportError('noEntries', file.name, { lineReport });
  }
  const malformedPercent =
    (100 * malformedCount) / (validCount + malformedCount);
  if (malformedPercent > MAX_MALFORMED_PERCENT) {
    throw new ImportError('tooManyMalformedLines', file.name, { lineReport });
  }
}
