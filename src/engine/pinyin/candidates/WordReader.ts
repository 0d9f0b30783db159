import type { Lexicon } from '../../../lexicon/Lexicon';
import type { Arc, ModelWord } from '../lattice/latticeTypes';
import type { ArcList, Path } from './paths';

const MAX_CACHED_WORD_COUNT = 2048;

/** Turns arcs into words. Reading a code walks the trie, so recent words are cached. */
export class WordReader {
  private readonly words = new Map<number, ModelWord>();

  constructor(private readonly lexicon: Lexicon) {}

  readWords({ arcs }: Path): ModelWord[] {
    const words: ModelWord[] = [];
    for (let list: ArcList | null = arcs; list !== null; list = list.next) {
      words.push(list.arc.word ?? this.readWord(list.arc));
    }
    return words;
  }

  private readWord(arc: Arc): ModelWord {
    const { lexicon, words } = this;
    const { entry } = arc;
    let word = words.get(entry);
    if (word === undefined) {
      if (words.size === MAX_CACHED_WORD_COUNT) {
        words.clear();
      }
      word = {
        text: lexicon.getText(entry),
        code: lexicon.getCode(entry),
        wordId: lexicon.getWordId(entry),
      };
      words.set(entry, word);
    }
    arc.word = word;
    return word;
  }
}
