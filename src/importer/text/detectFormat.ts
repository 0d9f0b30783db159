import type { Steps } from '../../lexicon/steps';
import { findHeadingLine } from './findHeadingLine';
import { isNumber, parseEntry } from './parseEntry';
import { isDataLine, readFileHeader, type FileHeader } from './readFileHeader';
import {
  createAlignedFormat,
  createColumnFormat,
  readPositionedPhrase,
  readSpacedCodeFirst,
  readSpacedTextFirst,
  type Column,
  type RowFormat,
} from './rowFormats';
import {
  PUNCTUATION_DELIMITERS,
  splitFields,
  type Delimiter,
} from './splitFields';

export interface FileFormat {
  header: FileHeader;
  /** A first row that is a title or holds unknown column names. */
  headingLine: string | null;
  readRow: RowFormat;
}

const SAMPLE_LINE_COUNT = 200;
const VALID_LINE_SCORE = 6;
/** A number is more often a weight than a text. */
const NUMERIC_TEXT_SCORE = 3;
const SINGLE_CASE_CODE_SCORE = 2;
const WEIGHT_SCORE = 1;
/** The share of the sample that must have a further column for it to belong to the format. */
const MIN_COLUMN_SHARE = 0.25;

/** In order of preference: the first is the documented one. */
const COLUMN_ORDERS: readonly (readonly Column[])[] = [
  ['code', 'text', 'weight'],
  ['text', 'code', 'weight'],
  ['code', 'text', 'language', 'other'],
  ['text', 'weight', 'code'],
  ['code', 'weight', 'text'],
  ['rowNumber', 'code', 'text', 'weight'],
  ['rowNumber', 'text', 'code', 'weight'],
];

const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(?:\.\d{3})+$/;
const SINGLE_CASE_CODE = /^(?:[a-z]+|[A-Z]+)$/;

function createColumnFormats(sample: readonly string[], delimiter: Delimiter) {
  const fieldCounts = sample
    .map(line => splitFields(line, delimiter).length)
    .sort((left, right) => right - left);
  const columnCount = fieldCounts[Math.floor(sample.length * MIN_COLUMN_SHARE)];
  return COLUMN_ORDERS.map(order =>
    createColumnFormat(
      delimiter,
      Array.from(
        { length: Math.max(columnCount, order.length) },
        (_, index) => order[index] ?? 'other',
      ),
    ),
  );
}

function listFormats(sample: readonly string[]): RowFormat[] {
  const isInSample = (delimiter: string) =>
    sample.some(line => line.includes(delimiter));
  const tabLineCount = sample.filter(line => line.includes('\t')).length;
  const tabFormats = [
    ...createColumnFormats(sample, '\t'),
    ...COLUMN_ORDERS.slice(0, 2).map(createAlignedFormat),
  ];
  return tabLineCount > sample.length / 2
    ? tabFormats
    : [
        ...tabFormats,
        readPositionedPhrase,
        ...PUNCTUATION_DELIMITERS.filter(isInSample).flatMap(delimiter =>
          createColumnFormats(sample, delimiter),
        ),
        readSpacedCodeFirst,
        readSpacedTextFirst,
      ];
}

/** A line of ASCII is valid in several formats. The likeliest has a code of letters, a weight, and a text that is no number. */
function scoreLine(readRow: RowFormat, line: string): number {
  const row = readRow(line);
  if (typeof row === 'string' || typeof parseEntry(row[0]) === 'string') {
    return 0;
  }
  const [{ code, text, weight }] = row;
  return (
    (isNumber(text) ? NUMERIC_TEXT_SCORE : VALID_LINE_SCORE) +
    (SINGLE_CASE_CODE.test(code) ? SINGLE_CASE_CODE_SCORE : 0) +
    (weight === '' ? 0 : WEIGHT_SCORE)
  );
}

/** `12.000` is twelve thousand when no weight is plainly a fraction, and some have no point at all. */
function hasThousandsPoints(
  readRow: RowFormat,
  sample: readonly string[],
): boolean {
  const weights = sample
    .map(readRow)
    .flatMap(row =>
      typeof row === 'string' || row[0].weight === '' ? [] : [row[0].weight],
    );
  const weightsWithPoint = weights.filter(weight => weight.includes('.'));
  return (
    weightsWithPoint.length > 0 &&
    weightsWithPoint.length < weights.length &&
    weightsWithPoint.every(weight => POINT_GROUPED_NUMBER.test(weight))
  );
}

function removeThousandsPoints(readRow: RowFormat): RowFormat {
  return line => {
    const row = readRow(line);
    return typeof row === 'string'
      ? row
      : row.map(entry => ({
          ...entry,
          weight: POINT_GROUPED_NUMBER.test(entry.weight)
            ? entry.weight.replace(/\./g, '')
            : entry.weight,
        }));
  };
}

/** A declared layout comes first. One without a code or a text is final, so that the file is refused. */
function listCandidateFormats(
  { layout }: FileHeader,
  sample: readonly string[],
): RowFormat[] {
  const formats =
    sample.length > 0 ? listFormats(sample) : [readSpacedCodeFirst];
  if (layout === null) {
    return formats;
  }
  const { delimiter, columns } = layout;
  const isComplete = columns.includes('code') && columns.includes('text');
  return [
    createColumnFormat(delimiter, columns),
    ...(isComplete ? formats : []),
  ];
}

/** Chooses one format for the whole file from its leading `lines`. */
export function* detectFormat(
  lines: readonly string[],
  fileName: string,
): Steps<FileFormat> {
  const header = readFileHeader(lines, fileName);
  const rows = lines.filter((line, index) =>
    isDataLine(header, line, index + 1),
  );
  const stride = Math.ceil(rows.length / SAMPLE_LINE_COUNT);
  const sample = rows.filter((_, index) => index % stride === 0);
  const formats = listCandidateFormats(header, sample);
  const scores: number[] = [];
  for (const format of formats) {
    scores.push(sample.reduce((sum, line) => sum + scoreLine(format, line), 0));
    yield;
  }
  const readRow = formats[scores.indexOf(Math.max(...scores))];
  return {
    header,
    headingLine: findHeadingLine(readRow, sample),
    readRow: hasThousandsPoints(readRow, sample)
      ? removeThousandsPoints(readRow)
      : readRow,
  };
}
