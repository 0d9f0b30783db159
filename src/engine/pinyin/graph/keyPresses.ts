import type { TouchOffset } from '../../InputEngine';
import type { KeyPress, SpellingLock } from './graphTypes';

/** The keys of an input. A `KeyPress` is allocated only for a key that has changed. */
export interface KeyPresses {
  keys: string;
  touchOffsets: readonly (TouchOffset | null)[];
  /** By key index; null when no spelling is locked. */
  locks: readonly SpellingLock[] | null;
}

export const NO_PRESSES: KeyPresses = {
  keys: '',
  touchOffsets: [],
  locks: null,
};

export function getPress(
  { keys, touchOffsets, locks }: KeyPresses,
  index: number,
): KeyPress {
  return {
    key: keys[index],
    touchOffset: touchOffsets[index] ?? null,
    lock: locks?.[index] ?? null,
  };
}

function isSameTouch(
  left: TouchOffset | null,
  right: TouchOffset | null,
): boolean {
  return left?.x === right?.x && left?.y === right?.y;
}

function isSameLock(
  left: SpellingLock | undefined,
  right: SpellingLock | undefined,
): boolean {
  return left?.spelling === right?.spelling && left?.start === right?.start;
}

/** Returns the number of leading presses that are equal in `left` and `right`. */
export function countSharedPresses(
  left: KeyPresses,
  right: KeyPresses,
): number {
  const { keys: leftKeys, touchOffsets: leftOffsets } = left;
  const { keys: rightKeys, touchOffsets: rightOffsets } = right;
  const maxCount = Math.min(leftKeys.length, rightKeys.length);
  const hasLocks = left.locks !== null || right.locks !== null;
  let count = 0;
  while (
    count < maxCount &&
    leftKeys[count] === rightKeys[count] &&
    (leftOffsets[count] === rightOffsets[count] ||
      isSameTouch(leftOffsets[count], rightOffsets[count])) &&
    (!hasLocks || isSameLock(left.locks?.[count], right.locks?.[count]))
  ) {
    count++;
  }
  return count;
}
