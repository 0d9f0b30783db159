import type { Word } from '../../InputEngine';
import type { Arc, Match } from '../lattice/latticeTypes';

/** A sequence of arcs from the first key. */
export interface Path {
  cost: number;
  text: string;
  words: readonly Word[];
  /** The last arc, and the path before it. */
  arc: Arc;
  previous: Path | null;
}

export function createPath(
  previous: Path | null,
  arc: Arc,
  word: Word,
  cost: number,
): Path {
  return previous === null
    ? { cost, text: word.text, words: [word], arc, previous }
    : {
        cost,
        text: previous.text + word.text,
        words: previous.words.concat(word),
        arc,
        previous,
      };
}

export function sumPenalties(path: Path | null): number {
  return path === null
    ? 0
    : path.arc.match.penalty + sumPenalties(path.previous);
}

/** Returns the number of keys up to the end of each syllable. */
export function listSyllableEnds(lastPath: Path): number[] {
  const ends: number[] = [];
  for (let path: Path | null = lastPath; path !== null; path = path.previous) {
    for (
      let match: Match | null = path.arc.match;
      match?.edge;
      match = match.previous
    ) {
      ends.push(match.edge.keyCount);
    }
  }
  return ends.reverse();
}
