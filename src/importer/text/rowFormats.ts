import type { SkipReason } from '../LineReport';
import { isNumber, type RawEntry } from './parseEntry';
import { splitFields, type Delimiter } from './splitFields';

/** Divides a line into the fields of its entries. Only a line of space-separated texts holds more than one. */
export type RowFormat = (line: string) => RawEntry[] | SkipReason;

/** `language` holds a tag such as `zh-CN`; `other` is ignored. */
export type Column =
  'code' | 'text' | 'weight' | 'language' | 'rowNumber' | 'other';

const LANGUAGE_TAG = /^(?:[a-z]{2}|[a-z]{2,3}(?:[-_]\w+)+)?$/i;
export const NON_ASCII = /[^ -~]/;
const ROW_NUMBER = /^\d*$/;
const HAN_TEXT = /^[\u3400-\u9fff]+$/;
const LETTER = /[a-zａ-ｚ]/i;
const POSITIONED_PHRASE = /^([a-z]+)(?:=(\d+),|,(\d+)=)(.*)$/i;

function mapColumns(
  fields: readonly string[],
  columns: readonly Column[],
): RawEntry[] | SkipReason {
  if (fields.length > columns.length) {
    return 'tooManyColumns';
  }
  const row = {
    code: '',
    text: '',
    weight: '',
    language: '',
    rowNumber: '',
    other: '',
  };
  fields.forEach((field, index) => {
    row[columns[index]] = field;
  });
  if (!ROW_NUMBER.test(row.rowNumber)) {
    return 'tooManyColumns';
  }
  // A number after the text is a frequency: the file is a word list without codes.
  if (columns[0] === 'text' && !LETTER.test(row.code) && isNumber(row.code)) {
    return 'missingCode';
  }
  // In `code<TAB><TAB>7` the text is missing, not the weight.
  if (columns[1] === 'weight' && row.weight === '' && isNumber(row.text)) {
    return 'missingText';
  }
  return LANGUAGE_TAG.test(row.language) ? [row] : 'invalidWeight';
}

export function createColumnFormat(
  delimiter: Delimiter,
  columns: readonly Column[],
): RowFormat {
  return line =>
    line.includes(delimiter) || delimiter === ' '
      ? mapColumns(splitFields(line, delimiter), columns)
      : 'missingSeparator';
}

/** Columns that are indented, or aligned with several tabs. */
export function createAlignedFormat(columns: readonly Column[]): RowFormat {
  return line => {
    const fields = splitFields(line, '\t');
    const filledFields = fields.filter(field => field !== '');
    if (filledFields.length === 1) {
      return 'missingSeparator';
    }
    // In `code<TAB><TAB>7` the empty field is the text.
    return filledFields.length === 2 &&
      fields.length > 2 &&
      isNumber(filledFields[1])
      ? 'missingText'
      : mapColumns(filledFields, columns);
  };
}

function splitSpacedLine(line: string) {
  const fields = splitFields(line, ' ');
  const hasWeight = fields.length > 2 && isNumber(fields[fields.length - 1]);
  return {
    first: fields[0] ?? '',
    others: fields.slice(1, hasWeight ? -1 : undefined),
    weight: hasWeight ? fields[fields.length - 1] : '',
  };
}

/** `code text [text…] [weight]`, or one syllable a character and then the text. Several ASCII words may be one text or many, so they are refused. */
export const readSpacedCodeFirst: RowFormat = line => {
  const { first: code, others: texts, weight } = splitSpacedLine(line);
  if (texts.length === 0) {
    return 'missingSeparator';
  }
  const lastText = texts[texts.length - 1];
  const syllables = [code, ...texts.slice(0, -1)];
  if (
    HAN_TEXT.test(lastText) &&
    syllables.length === lastText.length &&
    syllables.every(syllable => LETTER.test(syllable[0]))
  ) {
    return [{ code: syllables.join(' '), text: lastText, weight }];
  }
  return texts.length === 1 || texts.every(text => NON_ASCII.test(text))
    ? texts.map(text => ({ code, text, weight }))
    : 'tooManyColumns';
};

/** `text syllable [syllable…] [weight]`. */
export const readSpacedTextFirst: RowFormat = line => {
  const { first: text, others: syllables, weight } = splitSpacedLine(line);
  if (syllables.length === 0) {
    return 'missingSeparator';
  }
  return syllables.length === 1 || NON_ASCII.test(text)
    ? mapColumns(
        [text, syllables.join(' '), weight],
        ['text', 'code', 'weight'],
      )
    : 'tooManyColumns';
};

/** `code=position,text` or `code,position=text`, where position 1 ranks first. */
export const readPositionedPhrase: RowFormat = line => {
  const match = POSITIONED_PHRASE.exec(line.trim());
  return match
    ? [{ code: match[1], text: match[4], weight: `-${match[2] ?? match[3]}` }]
    : 'missingSeparator';
};
