import type { Cursor, KeyPress } from './graphTypes';
import { getNeighbors, getSubstitutionPenalty } from './substitutions';

const DOUBLED_KEY_PENALTY = 60;
export const OMITTED_KEY_PENALTY = 90;
export const SWAPPED_KEYS_PENALTY = 70;

/** Adds to `cursors` what `cursor` becomes when `press` was meant as a key next to it. */
export function addSubstitutions(
  cursors: Cursor[],
  { start, node }: Cursor,
  press: KeyPress,
): void {
  const children = node.getChildren();
  for (const neighbor of getNeighbors(press.key)) {
    const child = children.get(neighbor.key);
    if (child !== undefined) {
      const penalty = getSubstitutionPenalty(neighbor, press.touchOffset);
      if (penalty !== Infinity) {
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

/** Adds to `cursors` what `cursor` becomes when the key that it ends with is typed again by mistake. */
export function addDoubling(cursors: Cursor[], { start, node }: Cursor): void {
  cursors.push({ start, node, penalty: DOUBLED_KEY_PENALTY });
}
