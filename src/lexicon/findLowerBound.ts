import type { UintArray } from './format';

/** Returns the first index of the sorted range `start`..`end` whose element is at least `value`, or `end`. */
export function findLowerBound(
  values: UintArray,
  start: number,
  end: number,
  value: number,
): number {
  while (start < end) {
    const middle = (start + end) >> 1;
    if (values[middle] < value) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}
