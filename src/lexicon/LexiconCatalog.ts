import type { MappedFiles } from '../services/MappedFiles';
import { Lexicon } from './Lexicon';

/** A scheme uses a few files; an evicted one is unmapped once its engine is gone. */
const MAX_IMPORTED_COUNT = 8;

/** Opens lexicon files on first use and keeps them open. Both getters throw for a missing or damaged file. */
export class LexiconCatalog {
  private readonly bundled = new Map<string, Lexicon>();
  private readonly imported = new Map<string, Lexicon>();

  constructor(private readonly mappedFiles: MappedFiles) {}

  /** `fileName` names a file of `dict/`, such as `pinyin.lexicon`. */
  getBundled(fileName: string): Lexicon {
    let lexicon = this.bundled.get(fileName);
    if (lexicon === undefined) {
      lexicon = new Lexicon(
        this.mappedFiles.mapBundledFile(fileName),
        fileName,
      );
      this.bundled.set(fileName, lexicon);
    }
    return lexicon;
  }

  /** The file at `absolutePath` must never be rewritten: a recompiled dictionary needs a new path. */
  getImported(absolutePath: string): Lexicon {
    const lexicon =
      this.imported.get(absolutePath) ??
      new Lexicon(this.mappedFiles.mapFile(absolutePath), absolutePath);
    // A Map iterates in insertion order, so reinserting keeps the least recently used path first.
    this.imported.delete(absolutePath);
    this.imported.set(absolutePath, lexicon);
    if (this.imported.size > MAX_IMPORTED_COUNT) {
      const [oldestPath] = this.imported.keys();
      this.imported.delete(oldestPath);
    }
    return lexicon;
  }
}
