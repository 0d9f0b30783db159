import type { Arc, Match } from '../lattice/latticeTypes';

/** Arcs in reading order. */
export interface ArcList {
  arc: Arc;
  next: ArcList | null;
}

export interface Path {
  cost: number;
  arcs: ArcList;
}

export function createWordPath(arc: Arc, cost: number): Path {
  return { cost, arcs: { arc, next: null } };
}

export function sumPenalties({ arcs }: Path): number {
  let penalty = 0;
  for (let list: ArcList | null = arcs; list !== null; list = list.next) {
    penalty += list.arc.match.penalty;
  }
  return penalty;
}

function addSyllableEnds(ends: number[], { previous, edge }: Match): void {
  if (previous !== null && edge !== null) {
    addSyllableEnds(ends, previous);
    ends.push(edge.keyCount);
  }
}

/** Returns the number of keys up to the end of each syllable. */
export function listSyllableEnds({ arcs }: Path): number[] {
  const ends: number[] = [];
  for (let list: ArcList | null = arcs; list !== null; list = list.next) {
    addSyllableEnds(ends, list.arc.match);
  }
  return ends;
}
