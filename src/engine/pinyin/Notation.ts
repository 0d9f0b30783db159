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
  for (const end of syllableEnds) {
    if (end < keys.length && keys[end] !== SEPARATOR_KEY) {
      labels[end - 1] += ' ';
    }
  }
  return labels;
}

/** Returns one label a key: those of `labelSyllable` for the keys of each syllable, and otherwise the key. */
export function labelSyllables(
  keys: string,
  { syllableEnds, words }: Reading,
  labelSyllable: (syllable: string, keys: string) => ArrayLike<string>,
): string[] {
  const labels = keys.split('');
  const syllables = words
    .map(word => word.code)
    .join(SYLLABLE_SEPARATOR)
    .split(SYLLABLE_SEPARATOR);
  let start = 0;
  syllableEnds.forEach((end, index) => {
    start = skipSeparators(keys, start);
    const syllableLabels = labelSyllable(
      syllables[index],
      keys.slice(start, end),
    );
    for (let offset = 0; start < end; offset++, start++) {
      labels[start] = syllableLabels[offset];
    }
  });
  return labels;
}

/** Shows the keys as they were typed. */
export const PLAIN_NOTATION: Notation = {
  describeInput: ({ keys }, reading) => ({
    keyLabels: separateSyllables(keys.split(''), keys, reading),
    rawText: keys,
    spellingChoices: [],
  }),
};
