import {
  SEPARATOR_KEY,
  type DecodeInput,
  type DecodeResult,
  type Word,
} from '../InputEngine';
import { SYLLABLE_SEPARATOR } from '../../lexicon/format';
import type { SyllableSet } from './graph/SpellingTrie';

/** How the first candidate reads the keys. Keys after its last syllable could not be read. */
export interface Reading {
  /** One element a key. In Hermes `concat` copies it several times faster than `split` builds it. */
  keyCharacters: readonly string[];
  /** The number of keys up to the end of each syllable. */
  syllableEnds: readonly number[];
  words: readonly Word[];
}

export type Display = Pick<
  DecodeResult,
  'keyLabels' | 'rawText' | 'spellingChoices'
>;

/** How a scheme shows its keys. */
export interface Notation {
  describeInput(input: DecodeInput, reading: Reading): Display;
  /** The syllables that one of `spellingChoices` stands for. */
  findLockedSyllables?(spelling: string): SyllableSet;
}

/** Returns the index of the first key from `index` on that is no separator. */
export function skipSeparators(keys: string, index: number): number {
  return keys[index] === SEPARATOR_KEY
    ? skipSeparators(keys, index + 1)
    : index;
}

/** Puts a space after each syllable's last label, unless a separator or nothing follows. */
export function separateSyllables(
  labels: string[],
  keys: string,
  { syllableEnds }: Reading,
): string[] {
  const keyCount = keys.length;
  for (const end of syllableEnds) {
    if (end < keyCount && keys[end] !== SEPARATOR_KEY) {
      labels[end - 1] += ' ';
    }
  }
  return labels;
}

/** Calls `visitSyllable` with each syllable of `reading` and the range of its keys. */
export function forEachSyllable(
  keys: string,
  { syllableEnds, words }: Reading,
  visitSyllable: (syllable: string, start: number, end: number) => void,
): void {
  let codes = '';
  for (const { code } of words) {
    codes += code + SYLLABLE_SEPARATOR;
  }
  const syllables = codes.split(SYLLABLE_SEPARATOR);
  let start = 0;
  for (let index = 0, count = syllableEnds.length; index < count; index++) {
    const end = syllableEnds[index];
    visitSyllable(syllables[index], skipSeparators(keys, start), end);
    start = end;
  }
}

/** Returns one label a key: those of `labelSyllable` for the keys of each syllable, and otherwise the key. */
export function labelSyllables(
  keys: string,
  reading: Reading,
  labelSyllable: (syllable: string, keys: string) => ArrayLike<string>,
): string[] {
  const labels = reading.keyCharacters.concat();
  forEachSyllable(keys, reading, (syllable, start, end) => {
    const syllableLabels = labelSyllable(syllable, keys.slice(start, end));
    for (let index = start; index < end; index++) {
      labels[index] = syllableLabels[index - start];
    }
  });
  return labels;
}

/** Shows the keys as they were typed. */
export const PLAIN_NOTATION: Notation = {
  describeInput: ({ keys }, reading) => ({
    keyLabels: separateSyllables(reading.keyCharacters.concat(), keys, reading),
    rawText: keys,
    spellingChoices: [],
  }),
};
