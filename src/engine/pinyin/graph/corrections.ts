import type { Cursor, KeyPress } from './graphTypes';
import { getNeighbors, getSubstitutionPenalty } from './substitutions';

export const DOUBLED_KEY_PENALTY = 60;
export const OMITTED_KEY_PENALTY = 70;
export const SWAPPED_KEYS_PENALTY = 70;

/** The dearest substitutions that are tried for any key, and for a suspect one. */
const MAX_SUBSTITUTION_PENALTY = 70;
const MAX_SUSPECT_SUBSTITUTION_PENALTY = 110;

/** Adds to `cursors` what `cursor` becomes when `press` was meant as a key next to it. */
export function addSubstitutions(
  cursors: Cursor[],
  { start, node }: Cursor,
  press: KeyPress,
  isSuspect: boolean,
): void {
  const maxPenalty = isSuspect
    ? MAX_SUSPECT_SUBSTITUTION_PENALTY
    : MAX_SUBSTITUTION_PENALTY;
  const children = node.getChildren();
  for (const neighbor of getNeighbors(press.key)) {
    const child = children.get(neighbor.key);
    if (child !== undefined) {
      const penalty = getSubstitutionPenalty(neighbor, press.touchOffset);
      if (penalty <= maxPenalty) {
        cursors.push({ start, node: child, penalty });
      }
    }
  }
}

/** Adds to `cursors` what `cursor` becomes when a key was left out before `key`. */
export function addOmissions(
  cursors: Cursor[],
  { start, node }: Cursor,
  key: string,
): void {
  node.getChildren().forEach(omitted => {
    const child = omitted.getChildren().get(key);
    if (child !== undefined) {
      cursors.push({ start, node: child, penalty: OMITTED_KEY_PENALTY });
    }
  });
}
