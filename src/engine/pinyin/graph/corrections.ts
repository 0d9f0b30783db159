import { SEPARATOR_KEY } from '../../InputEngine';
import type { Cursor, KeyPress } from './graphTypes';
import { getNeighbors, getSubstitutionPenalty } from './substitutions';

const DOUBLED_KEY_PENALTY = 60;
export const OMITTED_KEY_PENALTY = 70;
const SWAPPED_KEYS_PENALTY = 70;

/** The dearest substitutions that are tried for any key, and for a suspect one. */
const MAX_SUBSTITUTION_PENALTY = 70;
const MAX_SUSPECT_SUBSTITUTION_PENALTY = 110;

// Each function adds to `cursors` what an uncorrected cursor becomes under one kind of typo.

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
  const neighbors = getNeighbors(press.key);
  for (let index = 0, count = neighbors.length; index < count; index++) {
    const child = children.get(neighbors[index].keyCode);
    if (child !== undefined) {
      const penalty = getSubstitutionPenalty(
        neighbors[index],
        press.touchOffset,
      );
      if (penalty <= maxPenalty) {
        cursors.push({ start, node: child, penalty });
      }
    }
  }
}

/** A key was left out before the one with `keyCode`. */
export function addOmissions(
  cursors: Cursor[],
  { start, node }: Cursor,
  keyCode: number,
): void {
  node.getChildren().forEach(omitted => {
    const child = omitted.getChildren().get(keyCode);
    if (child !== undefined) {
      cursors.push({ start, node: child, penalty: OMITTED_KEY_PENALTY });
    }
  });
}

/** The cursor's last key was typed again. */
export function addDoubling(cursors: Cursor[], { start, node }: Cursor): void {
  cursors.push({ start, node, penalty: DOUBLED_KEY_PENALTY });
}

export function canSwapKeys(
  firstKey: string | undefined,
  secondKey: string,
): firstKey is string {
  return (
    firstKey !== undefined &&
    firstKey !== secondKey &&
    firstKey !== SEPARATOR_KEY
  );
}

/** The key with `keyCode` was typed after the key that it should precede. */
export function addEarlyKey(
  cursors: Cursor[],
  { start, node }: Cursor,
  keyCode: number,
): void {
  const child = node.getChildren().get(keyCode);
  if (child !== undefined) {
    cursors.push({ start, node: child, penalty: SWAPPED_KEYS_PENALTY });
  }
}
