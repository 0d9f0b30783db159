/** A computation that pauses often, so that its caller can keep the UI responsive. */
export type Steps<Result> = Generator<void, Result, void>;

/** Loop iterations between two pauses: a few milliseconds in Hermes. */
export const STEP_SIZE = 4096;

export function* forEachIndex(
  count: number,
  visitIndex: (index: number) => void,
): Steps<void> {
  const visitRange = (start: number, end: number) => {
    for (let index = start; index < end; index++) {
      visitIndex(index);
    }
  };
  for (let start = 0; start < count; start += STEP_SIZE) {
    visitRange(start, Math.min(start + STEP_SIZE, count));
    yield;
  }
}

/** Runs `steps` to the end without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}
