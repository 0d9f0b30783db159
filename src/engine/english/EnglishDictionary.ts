import { NOT_FOUND } from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { TouchOffset } from '../InputEngine';
import {
  ENGLISH_BIGRAM_FILE_NAME,
  ENGLISH_FILE_NAME,
  OFFENSIVE_WORD_ID,
} from './englishFormat';
import { searchCorrections } from './searchCorrections';

/** About one in ten million words. */
const MAX_COMMON_COST = 175;

export interface EnglishWord {
  text: string;
  /** On the lexicon's scale: 25 for each factor of ten of probability. */
  cost: number;
  isCommon: boolean;
  isOffensive: boolean;
}

interface EnglishCorrection extends EnglishWord {
  editCost: number;
}

/** The bundled English words and word pairs. Every `code` is a result of `getWordCode`. */
export class EnglishDictionary {
  private readonly lexicon: Lexicon;
  private readonly bigrams: Lexicon;
  private lastFollowers = { word: '', costs: new Map<string, number>() };

  constructor(lexicons: LexiconCatalog) {
    this.lexicon = lexicons.getBundled(ENGLISH_FILE_NAME);
    this.bigrams = lexicons.getBundled(ENGLISH_BIGRAM_FILE_NAME);
  }

  /** The forms that differ only in capitals and apostrophes, best first. */
  findWords(code: string): EnglishWord[] {
    const { start, end } = this.lexicon.findEntries(code);
    const words: EnglishWord[] = [];
    for (let index = start; index < end; index++) {
      words.push(this.getWord(index));
    }
    return words;
  }

  hasPrefix(code: string): boolean {
    return this.lexicon.findNode(code) !== NOT_FOUND;
  }

  completeWord(code: string, limit: number): EnglishWord[] {
    const words: EnglishWord[] = [];
    for (const entryIndex of this.lexicon.completePrefix(code)) {
      const word = this.getWord(entryIndex);
      if (!word.isOffensive && words.push(word) === limit) {
        break;
      }
    }
    return words;
  }

  /** The words that are mistyped as `code`, with a word cost plus edit cost of at most `costLimit`. */
  findCorrections(
    code: string,
    touchOffsets: readonly (TouchOffset | null)[],
    costLimit: number,
  ): EnglishCorrection[] {
    return Array.from(
      searchCorrections(this.lexicon, code, touchOffsets, costLimit),
      ([entryIndex, editCost]) => ({ ...this.getWord(entryIndex), editCost }),
    );
  }

  /** The cost of each word that often follows `word`, best first. */
  getFollowerCosts(word: string): ReadonlyMap<string, number> {
    if (word !== this.lastFollowers.word) {
      const { bigrams } = this;
      const { start, end } = bigrams.findEntries(word.toLowerCase());
      const costs = new Map<string, number>();
      for (let index = start; index < end; index++) {
        costs.set(bigrams.getText(index), bigrams.getCost(index));
      }
      this.lastFollowers = { word, costs };
    }
    return this.lastFollowers.costs;
  }

  /** The cost of `nextWord` after `word`, or null when the pair is not listed. */
  findPairCost(word: string, nextWord: string): number | null {
    const { start, end } = this.bigrams.findEntries(word.toLowerCase());
    for (let index = start; index < end; index++) {
      if (this.bigrams.getText(index) === nextWord) {
        return this.bigrams.getCost(index);
      }
    }
    return null;
  }

  private getWord(entryIndex: number): EnglishWord {
    const cost = this.lexicon.getCost(entryIndex);
    return {
      text: this.lexicon.getText(entryIndex),
      cost,
      isCommon: cost <= MAX_COMMON_COST,
      isOffensive: this.lexicon.getWordId(entryIndex) === OFFENSIVE_WORD_ID,
    };
  }
}
