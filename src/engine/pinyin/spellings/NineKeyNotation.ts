import { ROOT_NODE } from '../../../lexicon/format';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { SEPARATOR_KEY, type DecodeInput } from '../../InputEngine';
import { createSyllableSet, type SyllableSet } from '../graph/SpellingTrie';
import {
  forEachSyllable,
  separateSyllables,
  skipSeparators,
  type Display,
  type Notation,
  type Reading,
} from '../Notation';
import type { ListFuzzySyllables } from './fuzzySyllables';
import { convertToDigits } from './nineKey';

const MAX_SPELLING_LENGTH = 'zhuang'.length;

/** Shows digits as the letters of the first candidate, and offers the spellings that the user can lock. */
export class NineKeyNotation implements Notation {
  private choiceKeys = '';
  private choiceSpelling = '';
  private choices: readonly string[] = [];
  /** These caches are bounded by the syllable inventory. */
  private readonly lettersByKeys = new Map<string, string>();
  private readonly spellingsByDigits = new Map<string, readonly string[]>();
  private readonly lockedSyllables = new Map<string, SyllableSet>();

  constructor(
    private readonly lexicon: Lexicon,
    private readonly spellingTable: Lexicon,
    private readonly listFuzzySyllables: ListFuzzySyllables,
  ) {}

  describeInput(
    { keys, lockedSpellings }: DecodeInput,
    reading: Reading,
  ): Display {
    const rawText = this.spellKeys(keys, reading);
    const lockCount = lockedSpellings.length;
    const start = skipSeparators(
      keys,
      lockCount === 0 ? 0 : (reading.syllableEnds[lockCount - 1] ?? 0),
    );
    const currentSpelling = rawText.slice(
      start,
      reading.syllableEnds[lockCount],
    );
    return {
      keyLabels: separateSyllables(rawText.split(''), keys, reading),
      rawText,
      spellingChoices: this.getChoices(
        keys.slice(start, start + MAX_SPELLING_LENGTH),
        currentSpelling,
      ),
    };
  }

  /** A spelling that is no whole syllable stands for every syllable that starts with it. */
  findLockedSyllables(spelling: string): SyllableSet {
    let syllableSet = this.lockedSyllables.get(spelling);
    if (syllableSet === undefined) {
      const findIds = (isMatch: (letters: string) => boolean) =>
        this.lexicon.syllables.flatMap((syllable, id) =>
          this.listLetters(syllable).some(isMatch) ? [id] : [],
        );
      const ids = findIds(letters => letters === spelling);
      syllableSet = createSyllableSet(
        ids.length > 0 ? ids : findIds(letters => letters.startsWith(spelling)),
      );
      this.lockedSyllables.set(spelling, syllableSet);
    }
    return syllableSet;
  }

  /** Replaces the digits of each syllable with its letters. */
  private spellKeys(keys: string, reading: Reading): string {
    let text = '';
    forEachSyllable(keys, reading, (syllable, start, end) => {
      if (text.length < start) {
        text += keys.slice(text.length, start);
      }
      text += this.getLetters(syllable, keys.slice(start, end));
    });
    return text + keys.slice(text.length);
  }

  private listLetters(syllable: string): string[] {
    return [syllable, ...this.listFuzzySyllables(syllable)];
  }

  /** The letters of `syllable` that `digits` type; they may be only its first ones. */
  private getLetters(syllable: string, digits: string): string {
    let letters = this.lettersByKeys.get(syllable + digits);
    if (letters === undefined) {
      const spellings = this.listLetters(syllable);
      letters =
        spellings.find(spelling => convertToDigits(spelling) === digits) ??
        spellings.find(spelling =>
          convertToDigits(spelling).startsWith(digits),
        ) ??
        syllable;
      letters = letters.slice(0, digits.length);
      this.lettersByKeys.set(syllable + digits, letters);
    }
    return letters;
  }

  /** `currentSpelling`, then the other spellings that `keys` start with: the longer first, then the more frequent. */
  private getChoices(keys: string, currentSpelling: string): readonly string[] {
    if (keys !== this.choiceKeys || currentSpelling !== this.choiceSpelling) {
      this.choiceKeys = keys;
      this.choiceSpelling = currentSpelling;
      const digits = keys.split(SEPARATOR_KEY)[0];
      const choices = digits === '' ? [] : [currentSpelling];
      for (let length = digits.length; length > 0; length--) {
        for (const spelling of this.listSpellings(digits.slice(0, length))) {
          if (spelling !== currentSpelling) {
            choices.push(spelling);
          }
        }
      }
      this.choices = choices;
    }
    return this.choices;
  }

  private listSpellings(digits: string): readonly string[] {
    const { lexicon, spellingTable } = this;
    const { start, end } = spellingTable.findEntries(digits);
    if (start === end) {
      return [];
    }
    let spellings = this.spellingsByDigits.get(digits);
    if (spellings === undefined) {
      const getCost = (syllable: string) =>
        lexicon.sections.nodeBestCosts[
          lexicon.findChild(ROOT_NODE, lexicon.findSyllableId(syllable))
        ];
      const letters = Array.from({ length: end - start }, (_, offset) =>
        spellingTable.getText(start + offset),
      )
        .map(syllable => ({ syllable, cost: getCost(syllable) }))
        .sort((left, right) => left.cost - right.cost)
        .map(({ syllable }) => this.getLetters(syllable, digits));
      spellings = [...new Set(letters)];
      this.spellingsByDigits.set(digits, spellings);
    }
    return spellings;
  }
}
