import { listSpellings } from './fullPinyin';
import type { ListFuzzySyllables } from './fuzzySyllables';
import type { Spelling } from './Spelling';

/** The digit of each letter from a to z. */
const LETTER_DIGITS = '22233344455566677778889999';
const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

/** Characters other than a to z stay as they are. */
export function convertToDigits(letters: string): string {
  let digits = '';
  for (let index = 0; index < letters.length; index++) {
    digits +=
      LETTER_DIGITS[letters.charCodeAt(index) - FIRST_LETTER_CODE] ??
      letters[index];
  }
  return digits;
}

export function listNineKeySpellings(
  listFuzzySyllables: ListFuzzySyllables,
): Spelling[] {
  return listSpellings(
    // u and v share a key, so one spelling of ü serves for both.
    syllable => [convertToDigits(syllable)],
    syllable => [convertToDigits(syllable[0])],
    listFuzzySyllables,
  );
}
