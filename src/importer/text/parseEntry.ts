import { MAX_COMPOSITION_KEY_COUNT } from '../../engine/InputEngine';
import type { DictEntry } from '../DictEntry';
import { MAX_TEXT_LENGTH } from '../limits';
import type { SkipReason } from '../LineReport';

/** The fields of one entry, as written. */
export interface RawEntry {
  code: string;
  text: string;
  weight: string;
}

const PLAIN_CODE = /^[a-z]+$/;
const PRINTABLE_ASCII = /^[!-~]+$/;
/** Syllable separators, combining tone marks and zero-width characters. */
const UNTYPED_CHARACTERS = /[\s'’]|[\u0300-\u036f]|[\u200b-\u200d]/g;
const CONTROL_CHARACTER = /[^ -~\u00a0-\uffff]/;
const UNCLOSED_QUOTE = /^"(?:[^"]|"")+$/;
const DECIMAL_NUMBER = /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d{1,2})?$/i;
const GROUPED_NUMBER = /^[-+]?[1-9]\d{0,2}(?:[,'\s]\d{3})+(?:\.\d+)?$/;
const DECIMAL_COMMA_NUMBER = /^[-+]?\d+,\d+$/;

/** Returns NaN unless `field` is a number as a person or a spreadsheet writes it. */
function parseNumber(field: string): number {
  if (DECIMAL_NUMBER.test(field)) {
    return Number(field);
  }
  const normalized = field.normalize('NFKC').replace(/%$/, '');
  if (GROUPED_NUMBER.test(normalized)) {
    return Number(normalized.replace(/[,'\s]/g, ''));
  }
  if (DECIMAL_COMMA_NUMBER.test(normalized)) {
    return Number(normalized.replace(',', '.'));
  }
  return DECIMAL_NUMBER.test(normalized) ? Number(normalized) : NaN;
}

export function isNumber(field: string): boolean {
  return !Number.isNaN(parseNumber(field));
}

/** The keys that type `field`: `Ni Hao`, `ni'hao`, `nǐ hǎo` and full-width letters all give `nihao`. */
export function normalizeCode(field: string): string {
  return PLAIN_CODE.test(field)
    ? field
    : field
        .normalize('NFKD')
        .toLowerCase()
        .replace(/u\u0308/g, 'v')
        .replace(UNTYPED_CHARACTERS, '');
}

export function parseEntry(raw: RawEntry): DictEntry | SkipReason {
  const { text } = raw;
  const code = normalizeCode(raw.code);
  const weight = raw.weight === '' ? 0 : parseNumber(raw.weight);
  if (code === '') {
    return 'missingCode';
  }
  if (text === '') {
    return 'missingText';
  }
  if (!PRINTABLE_ASCII.test(code)) {
    // A word and its frequency.
    return isNumber(text) ? 'missingCode' : 'invalidCode';
  }
  if (
    code.length > MAX_COMPOSITION_KEY_COUNT ||
    text.length > MAX_TEXT_LENGTH
  ) {
    return 'tooLong';
  }
  if (CONTROL_CHARACTER.test(text)) {
    return 'invalidText';
  }
  // The first line of a spreadsheet cell that holds a line break.
  if (UNCLOSED_QUOTE.test(text)) {
    return 'unclosedQuote';
  }
  return Number.isFinite(weight) ? { code, text, weight } : 'invalidWeight';
}
