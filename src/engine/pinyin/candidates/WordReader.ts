import type { Lexicon } from '../../../lexicon/Lexicon';
import type { Word } from '../../InputEngine';
import type { Arc } from '../lattice/latticeTypes';

const MAX_CACHED_WORD_COUNT = 4096;

/** Turns arcs into words. Reading a code walks the trie, so recent words are cached. */
export class WordReader {
  private readonly words = new Map<number, Word>();

  constructor(private readonly lexicon: Lexicon) {}

  readWord({ word: entry }: Arc): Word {
    if (typeof entry !== 'number') {
      return { text: entry.text, code: entry.code };
    }
    const { lexicon, words } = this;
    let word = words.get(entry);
    if (word === undefined) {
      if (words.size === MAX_CACHED_WORD_COUNT) {
        words.clear();
      }
      word = { text: lexicon.getText(entry), code: lexicon.getCode(entry) };
      words.set(entry, word);
    }
    return word;
  }
}
