import type { Lexicon } from '../../lexicon/Lexicon';
import {
  labelSyllables,
  separateSyllables,
  skipSeparators,
  type Notation,
} from '../pinyin/Notation';
import { convertToDigits } from '../pinyin/spellings/nineKey';
import { NineKeyNotation } from '../pinyin/spellings/NineKeyNotation';
import { getSyllableLetters } from './getSyllableLetters';

/** Nine-key: shows and inserts the letters of the first candidate, never the digits. */
export function createKeypadNotation(
  lexicon: Lexicon,
  spellingTable: Lexicon,
): Notation {
  // Each syllable's plain letters are passed as its fuzzy spelling, so that `ni` locks `nǐ` and `ni3` too.
  const builtinNotation = new NineKeyNotation(
    lexicon,
    spellingTable,
    syllable => [getSyllableLetters(syllable)],
  );
  return {
    describeInput(input, reading) {
      const { keys, lockedSpellings } = input;
      const labels = labelSyllables(keys, reading, (syllable, syllableKeys) =>
        Array.from(syllableKeys, (_, index) =>
          getSyllableLetters(syllable).charAt(index),
        ),
      );
      const rawText = labels.join('');
      const unlockedIndex = skipSeparators(
        keys,
        reading.syllableEnds[lockedSpellings.length - 1] ?? 0,
      );
      return {
        keyLabels: separateSyllables(labels, keys, reading),
        rawText,
        // A lock covers one digit a letter, which a spelling that the algebra corrects does not.
        spellingChoices: builtinNotation
          .describeInput(input, reading)
          .spellingChoices.filter(
            choice =>
              choice !== '' &&
              keys.startsWith(convertToDigits(choice), unlockedIndex),
          ),
      };
    },
    findLockedSyllables: spelling =>
      builtinNotation.findLockedSyllables(spelling),
  };
}
