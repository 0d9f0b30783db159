import { findLowerBound } from './findLowerBound';
import {
  NOT_FOUND,
  ROOT_NODE,
  SYLLABLE_SEPARATOR,
  decodeText,
  getTextSlot,
  type Sections,
} from './format';
import { MinHeap } from './MinHeap';
import { readSections } from './readSections';

/** The indexes from `start` up to, but not including, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** A subtree that has not been expanded, or, when `node` is `NOT_FOUND`, the remaining entries of one node. */
interface CompletionItem extends IndexRange {
  cost: number;
  node: number;
}

/**
 * Reads a compiled dictionary in place. Entries are numbered by code, then by cost, and hang on a trie of symbols.
 * A symbol is an index of `syllables`, or a UTF-16 code unit when the lexicon has no syllables.
 */
export class Lexicon {
  /** The raw arrays, for inner loops that cannot afford a method call an element. */
  readonly sections: Sections;
  readonly entryCount: number;
  /** Sorted. Empty when the codes are characters. */
  readonly syllables: readonly string[];
  private readonly syllableIds = new Map<string, number>();

  /** Throws `LexiconFormatError`, whose message names `fileName`. */
  constructor(buffer: ArrayBuffer, fileName: string) {
    this.sections = readSections(buffer, fileName);
    const { entryCosts, syllableCharacters } = this.sections;
    this.entryCount = entryCosts.length;
    this.syllables = decodeText(
      syllableCharacters,
      0,
      syllableCharacters.length,
    )
      .split(SYLLABLE_SEPARATOR)
      .slice(0, -1);
    this.syllables.forEach((syllable, id) =>
      this.syllableIds.set(syllable, id),
    );
  }

  getText(entryIndex: number): string {
    const { textCharacters, textStarts } = this.sections;
    return decodeText(
      textCharacters,
      textStarts[entryIndex],
      textStarts[entryIndex + 1],
    );
  }

  getCost(entryIndex: number): number {
    return this.sections.entryCosts[entryIndex];
  }

  getWordId(entryIndex: number): number {
    return this.sections.entryWordIds[entryIndex];
  }

  getCode(entryIndex: number): string {
    const { nodeChildStarts, nodeEntryStarts, nodeEntryCounts, nodeSymbols } =
      this.sections;
    const { syllables } = this;
    let code = '';
    let node = ROOT_NODE;
    while (entryIndex >= nodeEntryStarts[node] + nodeEntryCounts[node]) {
      const childStart = nodeChildStarts[node];
      const childEnd = nodeChildStarts[node + 1];
      if (childStart === childEnd) {
        throw new RangeError(
          `getCode: entryIndex ${entryIndex} is outside 0..${this.entryCount - 1}`,
        );
      }
      node =
        findLowerBound(nodeEntryStarts, childStart, childEnd, entryIndex + 1) -
        1;
      const symbol = nodeSymbols[node];
      if (syllables.length === 0) {
        code += String.fromCharCode(symbol);
      } else {
        code += (code === '' ? '' : SYLLABLE_SEPARATOR) + syllables[symbol];
      }
    }
    return code;
  }

  findSyllableId(syllable: string): number {
    return this.syllableIds.get(syllable) ?? NOT_FOUND;
  }

  findChild(node: number, symbol: number): number {
    const { nodeChildStarts, nodeSymbols } = this.sections;
    const end = nodeChildStarts[node + 1];
    const child = findLowerBound(
      nodeSymbols,
      nodeChildStarts[node],
      end,
      symbol,
    );
    return child < end && nodeSymbols[child] === symbol ? child : NOT_FOUND;
  }

  /** Returns the node of `code`, or `NOT_FOUND` when no entry's code starts with it. */
  findNode(code: string): number {
    let node = ROOT_NODE;
    if (this.syllables.length === 0 || code === '') {
      for (
        let index = 0, count = code.length;
        index < count && node !== NOT_FOUND;
        index++
      ) {
        node = this.findChild(node, code.charCodeAt(index));
      }
      return node;
    }
    for (const syllable of code.split(SYLLABLE_SEPARATOR)) {
      node = this.findChild(node, this.findSyllableId(syllable));
      if (node === NOT_FOUND) {
        break;
      }
    }
    return node;
  }

  /** The entries whose code ends at `node`, best first. */
  getNodeEntries(node: number): IndexRange {
    if (node === NOT_FOUND) {
      return { start: 0, end: 0 };
    }
    const start = this.sections.nodeEntryStarts[node];
    return { start, end: start + this.sections.nodeEntryCounts[node] };
  }

  /** The entries with exactly this code, best first. */
  findEntries(code: string): IndexRange {
    return this.getNodeEntries(this.findNode(code));
  }

  /** The entries whose code starts with `prefix`, in code order. */
  findPrefixEntries(prefix: string): IndexRange {
    const { nodeChildStarts } = this.sections;
    let node = this.findNode(prefix);
    const { start } = this.getNodeEntries(node);
    while (
      node !== NOT_FOUND &&
      nodeChildStarts[node] < nodeChildStarts[node + 1]
    ) {
      node = nodeChildStarts[node + 1] - 1;
    }
    return { start, end: this.getNodeEntries(node).end };
  }

  /** Lazily yields the entries whose code starts with `prefix`, by cost, then in code order. */
  *completePrefix(prefix: string): Generator<number, void> {
    const { nodeChildStarts, nodeEntryStarts, nodeBestCosts, entryCosts } =
      this.sections;
    const queue = new MinHeap<CompletionItem>(
      (left, right) => left.cost - right.cost || left.start - right.start,
    );
    const pushEntries = (start: number, end: number) => {
      if (start < end) {
        queue.push({ cost: entryCosts[start], node: NOT_FOUND, start, end });
      }
    };
    const expandNode = (node: number) => {
      const { start, end } = this.getNodeEntries(node);
      pushEntries(start, end);
      const childEnd = nodeChildStarts[node + 1];
      for (let child = nodeChildStarts[node]; child < childEnd; child++) {
        const cost = nodeBestCosts[child];
        queue.push({
          cost,
          node: child,
          start: nodeEntryStarts[child],
          end: 0,
        });
      }
    };

    const prefixNode = this.findNode(prefix);
    if (prefixNode !== NOT_FOUND) {
      expandNode(prefixNode);
    }
    for (let item = queue.pop(); item !== undefined; item = queue.pop()) {
      if (item.node === NOT_FOUND) {
        yield item.start;
        pushEntries(item.start + 1, item.end);
      } else {
        expandNode(item.node);
      }
    }
  }

  /** The entries with exactly this text, best first. Empty unless the file was written with `indexesText`. */
  findEntriesByText(text: string): number[] {
    const { textHashSlots: slots, entryCosts } = this.sections;
    const entries: number[] = [];
    if (slots.length === 0) {
      return entries;
    }
    let slot = getTextSlot(text, slots.length);
    for (; slots[slot] !== 0; slot = (slot + 1) % slots.length) {
      if (this.hasText(slots[slot] - 1, text)) {
        entries.push(slots[slot] - 1);
      }
    }
    return entries.length < 2
      ? entries
      : entries.sort(
          (left, right) => entryCosts[left] - entryCosts[right] || left - right,
        );
  }

  hasText(entryIndex: number, text: string): boolean {
    const { textCharacters, textStarts } = this.sections;
    const start = textStarts[entryIndex];
    return (
      textCharacters[start] === text.charCodeAt(0) &&
      textStarts[entryIndex + 1] - start === text.length &&
      this.getText(entryIndex) === text
    );
  }
}
