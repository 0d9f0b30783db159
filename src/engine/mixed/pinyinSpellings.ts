import { SEPARATOR_KEY } from '../InputEngine';
import { listLetterSpellings } from '../pinyin/spellings/fullPinyin';
import { PINYIN_SYLLABLES } from '../pinyin/spellings/syllables';

const MAX_SYLLABLE_LENGTH = 'zhuang'.length;

const SPELLINGS = new Set([
  ...PINYIN_SYLLABLES.flatMap(listLetterSpellings),
  SEPARATOR_KEY,
]);

const SPELLING_PREFIXES = new Set(
  Array.from(SPELLINGS).flatMap(spelling =>
    Array.from(spelling, (_, index) => spelling.slice(0, index + 1)),
  ),
);

/** Whether `keys` are whole syllables followed by at most one unfinished syllable, with no abbreviation or typo. */
export function isPinyinPrefix(keys: string): boolean {
  const boundaries = new Set([0]);
  for (let start = 0; start < keys.length; start++) {
    if (!boundaries.has(start)) {
      continue;
    }
    if (SPELLING_PREFIXES.has(keys.slice(start))) {
      return true;
    }
    for (let end = start + 1; end <= start + MAX_SYLLABLE_LENGTH; end++) {
      if (SPELLINGS.has(keys.slice(start, end))) {
        boundaries.add(end);
      }
    }
  }
  return false;
}

/** Whether `letters` spell a Chinese name: whole syllables that each start with a consonant, as `xiaoming` does. */
export function isPinyinName(letters: string): boolean {
  return (
    /^[^aeiou]/.test(letters) &&
    Array.from(letters.slice(0, MAX_SYLLABLE_LENGTH)).some(
      (_, index) =>
        PINYIN_SYLLABLES.includes(letters.slice(0, index + 1)) &&
        (index + 1 === letters.length ||
          isPinyinName(letters.slice(index + 1))),
    )
  );
}
