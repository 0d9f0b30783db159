import { NOT_FOUND, ROOT_NODE } from '../../../lexicon/format';
import type { IndexRange, Lexicon } from '../../../lexicon/Lexicon';
import { SPELLING_KINDS, type SpellingKind } from '../spellings/Spelling';

/** The cache is dropped past this size, because an imported table may have 200,000 spellings. */
const MAX_CACHED_NODE_COUNT = 2048;

/** Syllable ids, as sorted runs: the lexicon keeps the words of consecutive syllables together. */
export type SyllableSet = readonly IndexRange[];

export interface SyllableGroup {
  kind: SpellingKind;
  syllables: SyllableSet;
}

export function createSyllableSet(syllableIds: Iterable<number>): SyllableSet {
  const runs: IndexRange[] = [];
  for (const id of [...new Set(syllableIds)].sort(
    (left, right) => left - right,
  )) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.end === id) {
      lastRun.end++;
    } else {
      runs.push({ start: id, end: id + 1 });
    }
  }
  return runs;
}

/** A sequence of keys that starts at least one spelling. Its members are read from the table on first use. */
export class SpellingNode {
  /** The syllables that these keys spell, by kind. */
  readonly groups: readonly SyllableGroup[];
  readonly isAbbreviation: boolean;
  private children: Map<number, SpellingNode> | null = null;
  private completions: SyllableSet | null = null;
  private nextKeyCompletions: SyllableSet | null = null;

  constructor(
    private readonly trie: SpellingTrie,
    private readonly node: number,
    private readonly keys: string,
  ) {
    const entries = trie.table.getNodeEntries(node);
    this.groups =
      entries.start === entries.end
        ? []
        : SPELLING_KINDS.map(kind => ({
            kind,
            syllables: createSyllableSet(trie.listSyllableIds(entries, kind)),
          })).filter(group => group.syllables.length > 0);
    this.isAbbreviation = this.groups.some(
      ({ kind }) => kind === 'abbreviation',
    );
  }

  /** By the key's code unit: Hermes hashes a string anew for each lookup. */
  getChildren(): ReadonlyMap<number, SpellingNode> {
    if (this.children === null) {
      const { nodeChildStarts, nodeSymbols } = this.trie.table.sections;
      const end = nodeChildStarts[this.node + 1];
      this.children = new Map();
      for (let child = nodeChildStarts[this.node]; child < end; child++) {
        const key = String.fromCharCode(nodeSymbols[child]);
        this.children.set(
          nodeSymbols[child],
          this.trie.createNode(child, this.keys + key),
        );
      }
    }
    return this.children;
  }

  /** The syllables that more keys would spell and that these keys do not. */
  getCompletions(): SyllableSet {
    if (this.completions === null) {
      const { trie } = this;
      const spelledIds = new Set(
        trie.listSyllableIds(trie.table.getNodeEntries(this.node), 'normal'),
      );
      const ids = trie.listSyllableIds(
        trie.table.findPrefixEntries(this.keys),
        'normal',
      );
      this.completions = createSyllableSet(
        ids.filter(id => !spelledIds.has(id)),
      );
    }
    return this.completions;
  }

  /** The syllables that exactly one more key would spell. */
  getNextKeyCompletions(): SyllableSet {
    const { trie } = this;
    this.nextKeyCompletions ??= createSyllableSet(
      [...this.getChildren().values()].flatMap(child =>
        trie.listSyllableIds(trie.table.getNodeEntries(child.node), 'normal'),
      ),
    );
    return this.nextKeyCompletions;
  }
}

/** A spelling table, resolved against the syllables of one lexicon. */
export class SpellingTrie {
  private nodeCount = 0;
  private root: SpellingNode;
  private keyCodes: ReadonlySet<number> | null = null;

  constructor(
    readonly table: Lexicon,
    private readonly lexicon: Lexicon,
  ) {
    this.root = this.createNode(ROOT_NODE, '');
  }

  getRoot(): SpellingNode {
    if (this.nodeCount > MAX_CACHED_NODE_COUNT) {
      this.nodeCount = 0;
      this.root = this.createNode(ROOT_NODE, '');
    }
    return this.root;
  }

  hasKey(key: string): boolean {
    this.keyCodes ??= new Set(
      this.table.sections.nodeSymbols.subarray(ROOT_NODE + 1),
    );
    return key.length === 1 && this.keyCodes.has(key.charCodeAt(0));
  }

  createNode(node: number, keys: string): SpellingNode {
    this.nodeCount++;
    return new SpellingNode(this, node, keys);
  }

  /** The syllables of the table's `entries` that are spelled in the way of `kind` and that the lexicon has. */
  listSyllableIds(entries: IndexRange, kind: SpellingKind): number[] {
    const ids: number[] = [];
    for (let entry = entries.start; entry < entries.end; entry++) {
      if (SPELLING_KINDS[this.table.getCost(entry)] === kind) {
        ids.push(this.lexicon.findSyllableId(this.table.getText(entry)));
      }
    }
    return ids.filter(id => id !== NOT_FOUND);
  }
}
