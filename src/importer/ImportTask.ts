import type { Steps } from '../lexicon/steps';
import type { Scheduler } from '../services/Scheduler';
import { ImportError } from './ImportError';

/** Leaves room under 50 ms for the step that is running when the slice ends. */
const TIME_SLICE_MS = 20;
const INDEXES_PER_TIME_CHECK = 16;

interface TaskControl {
  scheduler: Scheduler;
  onProgress(fraction: number): void;
  sliceEndTime: number;
  fraction: number;
  isCancelled: boolean;
}

/** Divides long work into time slices, and carries its progress and cancellation. */
export class ImportTask {
  private constructor(
    private readonly control: TaskControl,
    private readonly startFraction: number,
    private readonly endFraction: number,
  ) {}

  /** `onProgress` runs between two slices, with a fraction that never decreases. */
  static start(
    scheduler: Scheduler,
    onProgress: (fraction: number) => void = () => {},
  ): ImportTask {
    const sliceEndTime = scheduler.getTime() + TIME_SLICE_MS;
    return new ImportTask(
      { scheduler, onProgress, sliceEndTime, fraction: 0, isCancelled: false },
      0,
      1,
    );
  }

  /** A task whose progress from 0 to 1 moves this one from `start` to `end`. */
  createSubtask(start: number, end: number): ImportTask {
    return new ImportTask(
      this.control,
      this.scaleFraction(start),
      this.scaleFraction(end),
    );
  }

  /** One subtask for each of `sizes`, in order, with a share of the progress proportional to its size. */
  splitTask(sizes: readonly number[]): ImportTask[] {
    const totalSize = sizes.reduce((sum, size) => sum + size, 0) || 1;
    let start = 0;
    return sizes.map(size => {
      const subtask = this.createSubtask(start, start + size / totalSize);
      start += size / totalSize;
      return subtask;
    });
  }

  reportProgress(fraction: number): void {
    this.control.fraction = Math.max(
      this.control.fraction,
      this.scaleFraction(Math.min(fraction, 1)),
    );
  }

  cancel(): void {
    this.control.isCancelled = true;
  }

  assertNotCancelled(): void {
    if (this.control.isCancelled) {
      throw new ImportError('cancelled');
    }
  }

  async pauseIfDue(): Promise<void> {
    if (this.isPauseDue()) {
      await this.pause();
    }
  }

  /** Visits 0..`count` - 1 in order, pausing between two indexes whenever the slice has ended. */
  async forEachIndex(
    count: number,
    visitIndex: (index: number) => void,
  ): Promise<void> {
    for (let index = 0; index < count; index++) {
      visitIndex(index);
      if (index % INDEXES_PER_TIME_CHECK === 0 && this.isPauseDue()) {
        await this.pause();
      }
    }
  }

  /** Reports progress when `expectedStepCount` is given. */
  async runSteps<Result>(
    steps: Steps<Result>,
    expectedStepCount = Infinity,
  ): Promise<Result> {
    for (let stepCount = 0; ; stepCount++) {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
      if (this.isPauseDue()) {
        this.reportProgress(stepCount / expectedStepCount);
        await this.pause();
      }
    }
  }

  private isPauseDue(): boolean {
    return this.control.scheduler.getTime() >= this.control.sliceEndTime;
  }

  private async pause(): Promise<void> {
    const { control } = this;
    control.onProgress(control.fraction);
    await new Promise<void>(resolve => {
      control.scheduler.startTimer(resolve, 0);
    });
    control.sliceEndTime = control.scheduler.getTime() + TIME_SLICE_MS;
    this.assertNotCancelled();
  }

  private scaleFraction(fraction: number): number {
    return (
      this.startFraction + fraction * (this.endFraction - this.startFraction)
    );
  }
}
