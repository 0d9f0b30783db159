import type { Lexicon } from '../../lexicon/Lexicon';
import { forEachIndex, type Steps } from '../../lexicon/steps';

const HASH_BIT_COUNT = 22;
const HASH_MULTIPLIER = 0x9e3779b1;

function hashTextEnds(
  firstUnit: number,
  lastUnit: number,
  length: number,
): number {
  return (
    Math.imul(
      ((firstUnit << 16) | lastUnit) + length * 0x10101,
      HASH_MULTIPLIER,
    ) >>>
    (32 - HASH_BIT_COUNT)
  );
}

/**
 * Returns a test that is false for most texts that `lexicon` lacks, and never for one that it has. Most rows of a large
 * dictionary are such texts, and a failing lookup is the slowest kind.
 */
export function* createTextFilter(
  lexicon: Lexicon,
): Steps<(text: string) => boolean> {
  const { textCharacters, textStarts } = lexicon.sections;
  const bits = new Uint8Array(2 ** HASH_BIT_COUNT / 8);
  yield* forEachIndex(lexicon.entryCount, index => {
    const start = textStarts[index];
    const end = textStarts[index + 1];
    const hash = hashTextEnds(
      textCharacters[start],
      textCharacters[end - 1],
      end - start,
    );
    bits[hash >>> 3] |= 1 << (hash & 7);
  });
  return text => {
    const hash = hashTextEnds(
      text.charCodeAt(0),
      text.charCodeAt(text.length - 1),
      text.length,
    );
    return (bits[hash >>> 3] & (1 << (hash & 7))) !== 0;
  };
}
