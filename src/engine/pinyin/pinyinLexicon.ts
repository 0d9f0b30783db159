import {
  convertCostToProbability,
  convertProbabilityToCost,
} from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';

export const PINYIN_FILE_NAME = 'pinyin.lexicon';

export interface PinyinWord {
  wordId: number;
  /** The cost of the text's frequency, over all of its readings. */
  cost: number;
  /** Best first, such as `zhong guo`. */
  readings: string[];
}

export function getPinyinLexicon(lexicons: LexiconCatalog): Lexicon {
  return lexicons.getBundled(PINYIN_FILE_NAME);
}

/** `text` is in Simplified characters. */
export function findPinyinWord(
  lexicons: LexiconCatalog,
  text: string,
): PinyinWord | null {
  const lexicon = getPinyinLexicon(lexicons);
  const entries = lexicon.findEntriesByText(text);
  if (entries.length === 0) {
    return null;
  }
  const probability = entries.reduce(
    (sum, entry) => sum + convertCostToProbability(lexicon.getCost(entry)),
    0,
  );
  return {
    wordId: lexicon.getWordId(entries[0]),
    cost: convertProbabilityToCost(probability),
    readings: entries.map(entry => lexicon.getCode(entry)),
  };
}
