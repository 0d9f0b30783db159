import {
  labelSyllables,
  separateSyllables,
  type Notation,
} from '../pinyin/Notation';
import { getSyllableLetters } from './getSyllableLetters';

/** Nine-key: shows and inserts the letters of the first candidate, never the digits. */
export const KEYPAD_NOTATION: Notation = {
  describeInput({ keys }, reading) {
    const labels = labelSyllables(keys, reading, (syllable, syllableKeys) =>
      Array.from(syllableKeys, (_, index) =>
        getSyllableLetters(syllable).charAt(index),
      ),
    );
    const rawText = labels.join('');
    return {
      keyLabels: separateSyllables(labels, keys, reading),
      rawText,
      spellingChoices: [],
    };
  },
};
