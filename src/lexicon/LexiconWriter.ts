import { END_OF_CODE, buildTrie } from './buildTrie';
import {
  SYLLABLE_SEPARATOR,
  UNKNOWN_WORD_ID,
  decodeText,
  getTextSlot,
  type Sections,
  type UintArray,
} from './format';
import { sortIndexes } from './sortIndexes';
import { forEachIndex, type Steps } from './steps';
import { UintList } from './UintList';
import { writeSections } from './writeSections';

const MAX_SYLLABLE_COUNT = 0xffff;
const HASH_SLOTS_PER_ENTRY = 1.35;

export interface LexiconWriterOptions {
  /** `syllables`: codes are syllables joined by single spaces. `characters`: codes are arbitrary strings. */
  codeKind: 'syllables' | 'characters';
  /** Adds the index that `Lexicon.findEntriesByText` needs. */
  indexesText?: boolean;
}

/** Collects entries in typed arrays and compiles them to a lexicon file. `compile` may be called once. */
export class LexiconWriter {
  private readonly syllableIds = new Map<string, number>();
  private readonly symbols = new UintList(2);
  private readonly codeStarts = new UintList(4);
  private readonly characters = new UintList(2);
  private readonly textStarts = new UintList(4);
  private readonly costs = new UintList(4);
  private readonly wordIds = new UintList(4);

  constructor(private readonly options: LexiconWriterOptions) {
    this.codeStarts.push(0);
    this.textStarts.push(0);
  }

  /**
   * `cost` is an unsigned 32-bit integer; lower ranks first, and ties keep the order of insertion. Of several entries
   * with equal `code` and `text`, only the first in that order is written.
   */
  addEntry(
    code: string,
    text: string,
    cost: number,
    wordId = UNKNOWN_WORD_ID,
  ): void {
    if (code === '') {
      throw new RangeError(`addEntry: code of text "${text}" is empty`);
    }
    if (cost >>> 0 !== cost) {
      throw new RangeError(
        `addEntry: cost ${cost} is not a 32-bit unsigned integer`,
      );
    }
    if (this.options.codeKind === 'characters') {
      this.symbols.pushCharacters(code);
    } else {
      for (const syllable of code.split(SYLLABLE_SEPARATOR)) {
        this.symbols.push(this.internSyllable(syllable));
      }
    }
    this.codeStarts.push(this.symbols.length);
    this.characters.pushCharacters(text);
    this.textStarts.push(this.characters.length);
    this.costs.push(cost);
    this.wordIds.push(wordId);
  }

  /** Returns the file's bytes. Only the built-in Pinyin lexicon has `languageModel` sections. */
  *compile(
    languageModel: Partial<Sections> = {},
  ): Steps<Uint8Array<ArrayBuffer>> {
    const syllableCharacters = yield* this.sortSyllables();
    const rows = yield* this.sortRows();
    const entrySections = yield* this.collectEntries(rows);
    const symbols = this.symbols.values;
    const codeStarts = this.codeStarts.values;
    const trieSections = yield* buildTrie({
      costs: entrySections.entryCosts,
      getSymbol: (entryIndex, depth) => {
        const row = rows[entryIndex];
        const index = codeStarts[row] + depth;
        return index < codeStarts[row + 1] ? symbols[index] : END_OF_CODE;
      },
    });
    return yield* writeSections({
      syllableCharacters,
      ...trieSections,
      ...entrySections,
      textHashSlots: this.options.indexesText
        ? yield* this.hashTexts(rows)
        : undefined,
      ...languageModel,
    });
  }

  private internSyllable(syllable: string): number {
    let id = this.syllableIds.get(syllable);
    if (id === undefined) {
      id = this.syllableIds.size;
      if (id === MAX_SYLLABLE_COUNT) {
        throw new RangeError(
          `addEntry: syllable "${syllable}" exceeds the limit of ${MAX_SYLLABLE_COUNT} syllables`,
        );
      }
      this.syllableIds.set(syllable, id);
    }
    return id;
  }

  private getText(row: number): string {
    const starts = this.textStarts.values;
    return decodeText(this.characters.values, starts[row], starts[row + 1]);
  }

  /** Renumbers the syllables alphabetically and returns their list as characters. */
  private *sortSyllables(): Steps<UintArray> {
    const syllables = [...this.syllableIds.keys()];
    const order = yield* sortIndexes(syllables.length, (left, right) =>
      syllables[left] < syllables[right] ? -1 : 1,
    );
    const sortedIds = new Uint16Array(syllables.length);
    const characters = new UintList(2);
    yield* forEachIndex(order.length, sortedId => {
      sortedIds[order[sortedId]] = sortedId;
      characters.pushCharacters(
        syllables[order[sortedId]] + SYLLABLE_SEPARATOR,
      );
    });
    if (syllables.length > 0) {
      const symbols = this.symbols.values;
      yield* forEachIndex(this.symbols.length, index => {
        symbols[index] = sortedIds[symbols[index]];
      });
    }
    return characters.toArray();
  }

  /** Returns the rows in entry order, without duplicates. */
  private *sortRows(): Steps<UintArray> {
    const symbols = this.symbols.values;
    const starts = this.codeStarts.values;
    const costs = this.costs.values;
    const compareCodes = (leftRow: number, rightRow: number) => {
      let left = starts[leftRow];
      let right = starts[rightRow];
      const leftEnd = starts[leftRow + 1];
      const rightEnd = starts[rightRow + 1];
      for (; left < leftEnd && right < rightEnd; left++, right++) {
        if (symbols[left] !== symbols[right]) {
          return symbols[left] - symbols[right];
        }
      }
      return leftEnd - left - (rightEnd - right);
    };
    const rows = yield* sortIndexes(
      this.costs.length,
      (left, right) => compareCodes(left, right) || costs[left] - costs[right],
    );

    const uniqueRows = new UintList(4);
    const textsOfCode = new Set<string>();
    yield* forEachIndex(rows.length, index => {
      const row = rows[index];
      const isLastOfCode =
        index + 1 === rows.length || compareCodes(row, rows[index + 1]) !== 0;
      if (isLastOfCode && textsOfCode.size === 0) {
        uniqueRows.push(row);
        return;
      }
      const text = this.getText(row);
      if (!textsOfCode.has(text)) {
        textsOfCode.add(text);
        uniqueRows.push(row);
      }
      if (isLastOfCode) {
        textsOfCode.clear();
      }
    });
    return uniqueRows.toArray();
  }

  private *collectEntries(rows: UintArray) {
    const entryCosts = new Uint32Array(rows.length);
    const entryWordIds = new Uint32Array(rows.length);
    const textStarts = new Uint32Array(rows.length + 1);
    const textCharacters = new Uint16Array(this.characters.length);
    const characters = this.characters.values;
    const starts = this.textStarts.values;
    let characterCount = 0;
    yield* forEachIndex(rows.length, entryIndex => {
      const row = rows[entryIndex];
      entryCosts[entryIndex] = this.costs.values[row];
      entryWordIds[entryIndex] = this.wordIds.values[row];
      for (let index = starts[row]; index < starts[row + 1]; index++) {
        textCharacters[characterCount++] = characters[index];
      }
      textStarts[entryIndex + 1] = characterCount;
    });
    return {
      entryCosts,
      entryWordIds,
      textStarts,
      textCharacters: textCharacters.subarray(0, characterCount),
    };
  }

  /** Open addressing with linear probing. A slot holds an entry index plus 1, or 0 when empty. */
  private *hashTexts(rows: UintArray): Steps<UintArray> {
    const slots = new Uint32Array(
      Math.floor(rows.length * HASH_SLOTS_PER_ENTRY) + 1,
    );
    yield* forEachIndex(rows.length, entryIndex => {
      let slot = getTextSlot(this.getText(rows[entryIndex]), slots.length);
      while (slots[slot] !== 0) {
        slot = (slot + 1) % slots.length;
      }
      slots[slot] = entryIndex + 1;
    });
    return slots;
  }
}
