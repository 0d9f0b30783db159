import { STEP_SIZE, forEachIndex, type Steps } from './steps';

/** Returns 0..`count` - 1 in the order of `compare`. A stable merge sort, because `Array.sort` cannot pause. */
export function* sortIndexes(
  count: number,
  compare: (left: number, right: number) => number,
): Steps<Uint32Array> {
  let source = new Uint32Array(count);
  let target = new Uint32Array(count);
  yield* forEachIndex(count, index => {
    source[index] = index;
  });

  let left = 0;
  let leftEnd = 0;
  let right = 0;
  let rightEnd = 0;
  const mergeRuns = (runLength: number, start: number, end: number) => {
    for (let index = start; index < end; index++) {
      if (index === rightEnd) {
        left = index;
        leftEnd = right = Math.min(index + runLength, count);
        rightEnd = Math.min(leftEnd + runLength, count);
      }
      const takesLeft =
        right === rightEnd ||
        (left < leftEnd && compare(source[left], source[right]) <= 0);
      target[index] = source[takesLeft ? left++ : right++];
    }
  };

  for (let runLength = 1; runLength < count; runLength *= 2) {
    rightEnd = 0;
    for (let start = 0; start < count; start += STEP_SIZE) {
      mergeRuns(runLength, start, Math.min(start + STEP_SIZE, count));
      yield;
    }
    [source, target] = [target, source];
  }
  return source;
}
