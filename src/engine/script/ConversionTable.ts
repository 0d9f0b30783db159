import { NOT_FOUND } from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';

/** One of OpenCC's tables: replaces the longest listed phrase at each index. */
export class ConversionTable {
  private readonly rootNode: number;

  constructor(
    private readonly lexicon: Lexicon,
    private readonly prefix: string,
  ) {
    this.rootNode = lexicon.findNode(prefix);
  }

  /**
   * A phrase may lie inside one word or span whole words, but never ends inside a later word: in 好 + 困难, the
   * phrase 好困 (好睏) does not apply.
   */
  convertWords(words: readonly string[]): string {
    const { nodeEntryCounts, nodeEntryStarts } = this.lexicon.sections;
    const text = words.join('');
    let length = 0;
    const wordEnds = words.map(word => (length += word.length));
    let result = '';
    let wordIndex = 0;
    for (let start = 0; start < text.length;) {
      while (wordEnds[wordIndex] <= start) {
        wordIndex++;
      }
      const wordEnd = wordEnds[wordIndex];
      const isWordStart = start === wordEnd - words[wordIndex].length;
      const maxEnd = isWordStart ? text.length : wordEnd;
      let matchNode = NOT_FOUND;
      let matchEnd = start + 1;
      let node = this.rootNode;
      for (let end = start + 1; end <= maxEnd && node !== NOT_FOUND; end++) {
        node = this.lexicon.findChild(node, text.charCodeAt(end - 1));
        if (
          node !== NOT_FOUND &&
          nodeEntryCounts[node] > 0 &&
          (end <= wordEnd || wordEnds.includes(end))
        ) {
          matchNode = node;
          matchEnd = end;
        }
      }
      result +=
        matchNode === NOT_FOUND
          ? text[start]
          : this.lexicon.getText(nodeEntryStarts[matchNode]);
      start = matchEnd;
    }
    return result;
  }

  /** The forms that the table lists for exactly `text` after the usual one. */
  findOtherForms(text: string): string[] {
    const { start, end } = this.lexicon.findEntries(this.prefix + text);
    const forms: string[] = [];
    for (let index = start + 1; index < end; index++) {
      forms.push(this.lexicon.getText(index));
    }
    return forms;
  }
}
