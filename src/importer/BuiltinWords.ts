import { getPinyinLexicon } from '../engine/pinyin/pinyinLexicon';
import {
  createScriptConverter,
  type ScriptConverter,
} from '../engine/script/createScriptConverter';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconCatalog } from '../lexicon/LexiconCatalog';

const UTF16_UNIT_COUNT = 0x10000;
const FIRST_SURROGATE = 0xd800;
const LAST_SURROGATE = 0xdfff;
const UNCHECKED = 0;
const UNCHANGED = 1;
const CONVERTIBLE = 2;

/** Finds the words of the built-in Pinyin lexicon and its language model by their text in either script. */
export class BuiltinWords {
  readonly lexicon: Lexicon;
  private readonly toSimplified: ScriptConverter;
  private readonly toTraditional: ScriptConverter;
  /** Whether simplifying changes a code unit. Most texts have no such unit, and skip the costly conversion. */
  private readonly unitStates = new Uint8Array(UTF16_UNIT_COUNT).fill(
    CONVERTIBLE,
    FIRST_SURROGATE,
    LAST_SURROGATE + 1,
  );

  constructor(lexicons: LexiconCatalog) {
    const traditionalRegion = 'taiwan';
    this.lexicon = getPinyinLexicon(lexicons);
    this.toSimplified = createScriptConverter(lexicons, {
      script: 'simplified',
      traditionalRegion,
    });
    this.toTraditional = createScriptConverter(lexicons, {
      script: 'traditional',
      traditionalRegion,
    });
  }

  /** One entry of `lexicon` for each reading of the word, best first. Empty for an unknown word. */
  findReadings(text: string): number[] {
    return this.lexicon.findEntriesByText(this.convertToSimplified(text));
  }

  /** The cost of the word's frequency, over all of its readings. */
  getWordCost(wordId: number): number {
    return this.lexicon.sections.wordCosts[wordId];
  }

  convertToSimplified(text: string): string {
    for (let index = 0; index < text.length; index++) {
      const unit = text.charCodeAt(index);
      if (this.unitStates[unit] === UNCHECKED) {
        const isUnchanged =
          this.toSimplified.convertWord(text[index]) === text[index];
        this.unitStates[unit] = isUnchanged ? UNCHANGED : CONVERTIBLE;
      }
      if (this.unitStates[unit] === CONVERTIBLE) {
        return this.toSimplified.convertWord(text);
      }
    }
    return text;
  }

  convertToTraditional(text: string): string {
    return this.toTraditional.convertWord(text);
  }
}
