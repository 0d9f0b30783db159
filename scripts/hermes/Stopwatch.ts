const CALIBRATION_INTERVAL = 8;
const CALIBRATION_SAMPLE_COUNT = 5;

function countSpinsUntilTick(time: number): number {
  let spinCount = 0;
  while (Date.now() === time) {
    spinCount += 1;
  }
  return spinCount;
}

export function getPercentile(values: readonly number[], rank: number): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[
    Math.min(Math.floor((values.length * rank) / 100), values.length - 1)
  ];
}

export function roundMs(durationMs: number): number {
  return Math.round(durationMs * 1000) / 1000;
}

export function summarizeDurations(durationsMs: readonly number[]) {
  const getRank = (rank: number) => roundMs(getPercentile(durationsMs, rank));
  return { p50Ms: getRank(50), p95Ms: getRank(95), p99Ms: getRank(99) };
}

/**
 * Times one run of an operation on a clock with 1 ms steps: the operation starts on a tick, and the unused part of
 * its last millisecond is measured by counting the spins that still fit.
 */
export class Stopwatch {
  private spinSamples: number[] = [];
  private spinsPerMs = 0;
  private measurementCount = CALIBRATION_INTERVAL;

  measureMs(operation: () => void): number {
    return this.measureEachMs([null], operation)[0];
  }

  /** Each run starts on the tick that ended the one before, which halves the time spent waiting. */
  measureEachMs<Item>(
    items: readonly Item[],
    operation: (item: Item) => void,
  ): number[] {
    if (this.measurementCount >= CALIBRATION_INTERVAL) {
      this.calibrate();
      this.measurementCount = 0;
    }
    this.measurementCount += items.length;

    countSpinsUntilTick(Date.now());
    return items.map(item => {
      const startTime = Date.now();
      operation(item);
      const endTime = Date.now();
      const unusedFraction = Math.min(
        countSpinsUntilTick(endTime) / this.spinsPerMs,
        1,
      );
      return endTime + 1 - startTime - unusedFraction;
    });
  }

  /** The processor's speed drifts, so the rate is the median of the latest samples. */
  private calibrate(): void {
    this.spinSamples.shift();
    while (this.spinSamples.length < CALIBRATION_SAMPLE_COUNT) {
      countSpinsUntilTick(Date.now());
      this.spinSamples.push(countSpinsUntilTick(Date.now()));
    }
    this.spinsPerMs = getPercentile(this.spinSamples, 50);
  }
}
