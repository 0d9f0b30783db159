import { ROOT_NODE } from '../../../lexicon/format';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { SEPARATOR_KEY, type DecodeInput } from '../../InputEngine';
import { createSyllableSet, type SyllableSet } from '../graph/SpellingTrie';
import {
  labelSyllables,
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
  private choiceDigits = '';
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
    const labels = labelSyllables(keys, reading, (syllable, digits) =>
      this.getLetters(syllable, digits),
    );
    const rawText = labels.join('');
    const start = skipSeparators(
      keys,
      reading.syllableEnds[lockedSpellings.length - 1] ?? 0,
    );
    const currentSpelling = rawText.slice(
      start,
      reading.syllableEnds[lockedSpellings.length],
    );
    const [digits] = keys
      .slice(start, start + MAX_SPELLING_LENGTH)
      .split(SEPARATOR_KEY);
    const choices = this.getChoices(digits);
    return {
      keyLabels: separateSyllables(labels, keys, reading),
      rawText,
      spellingChoices:
        digits === ''
          ? []
          : [currentSpelling].concat(
              choices.filter(choice => choice !== currentSpelling),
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

  /** The spellings of the leading `digits`: the longer first, then the more frequent. */
  private getChoices(digits: string): readonly string[] {
    if (digits !== this.choiceDigits) {
      this.choiceDigits = digits;
      this.choices = Array.from(digits, (_, index) =>
        this.listSpellings(digits.slice(0, digits.length - index)),
      ).flat();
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
