import type { Steps } from '../../lexicon/steps';
import { parseEntry, parseNumber } from './parseEntry';
import {
  createAlignedFormat,
  createColumnFormat,
  readPositionedPhrase,
  readSpacedCodeFirst,
  readSpacedTextFirst,
  type Column,
  type RowFormat,
} from './rowFormats';
import { DELIMITERS, splitFields, type Delimiter } from './splitFields';

interface FileFormat {
  /** Leading lines that hold settings or column names. */
  headerLineCount: number;
  readRow: RowFormat;
}

const SAMPLE_LINE_COUNT = 200;
const MAX_TITLE_LINE_COUNT = 10;
const VALID_LINE_SCORE = 6;
/** The share of the sample that must have a further column for it to belong to the format. */
const MIN_COLUMN_SHARE = 0.25;

/** In order of preference: the first is the documented one. */
const COLUMN_ORDERS: readonly (readonly Column[])[] = [
  ['code', 'text', 'weight'],
  ['text', 'code', 'weight'],
  ['code', 'text', 'language', 'other'],
  ['text', 'weight', 'code'],
  ['code', 'weight', 'text'],
];

const COLUMN_NAMES: readonly (readonly [Column, RegExp])[] = [
  [
    'code',
    /^(?:codes?|keys?|shortcut|pinyin|input|[编編]?[码碼]|拼音|[输輸]入[码碼])$/i,
  ],
  [
    'text',
    /^(?:text|words?|phrase|output|[词詞][条條语語组組]?|字[词詞]?|文[字本]|短[语語]|[汉漢]字|[内內]容)$/i,
  ],
  [
    'weight',
    /^(?:weight|freq(?:uency)?|count|[权權]重|[词詞字][频頻]|[频頻]率)$/i,
  ],
];

/** `[Data]` ends the settings of a fcitx table, and `...` the header of a Rime table. */
const SETTINGS_END = /^\s*(?:\[(?:Data|数据)\]|\.\.\.)\s*$/;
const SETTINGS_LINE = /^(?:name:|KeyCode=|键码=)/;
const IGNORED_LINE = /^\s*(?:#|```|\/\/ |sep=.$)|^[\s,;"]*$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(?:\.\d{3})+$/;
const PLAIN_CODE = /^(?:[a-z]+|[A-Z]+)$/;

/** Comments, blank lines, Markdown fences and a spreadsheet's empty rows. */
export function isIgnoredLine(line: string): boolean {
  return IGNORED_LINE.test(line);
}

function countSettingsLines(lines: readonly string[]): number {
  const endIndex = lines.findIndex(line => SETTINGS_END.test(line));
  const hasSettings = lines
    .slice(0, endIndex + 1)
    .some(line => SETTINGS_LINE.test(line));
  return hasSettings ? endIndex + 1 : 0;
}

function findNamedFormat(lines: readonly string[]): FileFormat | null {
  for (const [index, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    for (const delimiter of isIgnoredLine(line) ? [] : DELIMITERS) {
      const columns = splitFields(line, delimiter).map(
        name =>
          COLUMN_NAMES.find(([, names]) => names.test(name))?.[0] ?? 'other',
      );
      const isAllNamed = columns.length > 1 && !columns.includes('other');
      if (
        isAllNamed ||
        (columns.includes('code') && columns.includes('text'))
      ) {
        const readRow = createColumnFormat(delimiter, columns);
        return { headerLineCount: index + 1, readRow };
      }
    }
  }
  return null;
}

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
        ...DELIMITERS.slice(1, -1)
          .filter(isInSample)
          .flatMap(delimiter => createColumnFormats(sample, delimiter)),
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
  if (!Number.isNaN(parseNumber(text))) {
    return 0;
  }
  return (
    VALID_LINE_SCORE + (PLAIN_CODE.test(code) ? 2 : 0) + (weight === '' ? 0 : 1)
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
  const pointedWeights = weights.filter(weight => weight.includes('.'));
  return (
    pointedWeights.length > 0 &&
    pointedWeights.length < weights.length &&
    pointedWeights.every(weight => POINT_GROUPED_NUMBER.test(weight))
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

/** Chooses one format for the whole file from its leading `lines`. */
export function* detectFormat(lines: readonly string[]): Steps<FileFormat> {
  const settingsLineCount = countSettingsLines(lines);
  const namedFormat = settingsLineCount === 0 ? findNamedFormat(lines) : null;
  const headerLineCount = namedFormat?.headerLineCount ?? settingsLineCount;
  const rows = lines
    .slice(headerLineCount)
    .filter(line => !isIgnoredLine(line));
  const stride = Math.ceil(rows.length / SAMPLE_LINE_COUNT);
  const sample = rows.filter((_, index) => index % stride === 0);
  const formats = [
    ...(namedFormat ? [namedFormat.readRow] : []),
    ...(sample.length > 0 ? listFormats(sample) : [readSpacedCodeFirst]),
  ];
  const scores: number[] = [];
  for (const format of formats) {
    scores.push(sample.reduce((sum, line) => sum + scoreLine(format, line), 0));
    yield;
  }
  const readRow = formats[scores.indexOf(Math.max(...scores))];
  return {
    headerLineCount,
    readRow: hasThousandsPoints(readRow, sample)
      ? removeThousandsPoints(readRow)
      : readRow,
  };
}
