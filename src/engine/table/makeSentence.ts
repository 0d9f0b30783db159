import { NOT_FOUND, ROOT_NODE } from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import { SEPARATOR_KEY, type Candidate, type Word } from '../InputEngine';

/** The best split of the keys up to one index. */
interface Split {
  words: readonly Word[];
  cost: number;
}

function isBetterSplit(split: Split, other: Split | undefined): boolean {
  return (
    other === undefined ||
    (split.words.length - other.words.length || split.cost - other.cost) < 0
  );
}

/** Splits `keys` into the fewest codes, then the most common ones. Returns null when no split covers every key. */
export function makeSentence(lexicon: Lexicon, keys: string): Candidate | null {
  const splits = new Map<number, Split>([[0, { words: [], cost: 0 }]]);
  const addSplit = (end: number, split: Split) => {
    if (isBetterSplit(split, splits.get(end))) {
      splits.set(end, split);
    }
  };
  for (let start = 0; start < keys.length; start++) {
    const split = splits.get(start);
    if (split === undefined) {
      continue;
    }
    if (keys[start] === SEPARATOR_KEY) {
      addSplit(start + 1, split);
    }
    let node = ROOT_NODE;
    for (let end = start + 1; end <= keys.length && node !== NOT_FOUND; end++) {
      node = lexicon.findChild(node, keys.charCodeAt(end - 1));
      const entries = lexicon.getNodeEntries(node);
      if (entries.start < entries.end) {
        const text = lexicon.getText(entries.start);
        addSplit(end, {
          words: [...split.words, { text, code: keys.slice(start, end) }],
          cost: split.cost + lexicon.getCost(entries.start),
        });
      }
    }
  }
  const words = splits.get(keys.length)?.words ?? [];
  if (words.length === 0) {
    return null;
  }
  const text = words.map(word => word.text).join('');
  return { text, comment: '', keyCount: keys.length, words, isLearned: false };
}
