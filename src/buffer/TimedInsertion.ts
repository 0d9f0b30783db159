import type { CancelTimer, Scheduler } from '../services/Scheduler';
import { Store, type ReadableStore } from '../services/Store';
import type { Settings } from '../storage/settings';
import type { BufferBlock } from './draft/blocks';

interface Countdown {
  blockId: string;
  durationMs: number;
  endTime: number;
}

interface TimedInsertionOptions {
  scheduler: Scheduler;
  settings: ReadableStore<Settings>;
  /** The blocks that may be inserted now: none while timed insertion must wait. */
  getAvailableBlocks(): readonly BufferBlock[];
  insertBlock(id: string): void;
}

/** Counts down to the insertion of the first typed block. */
export class TimedInsertion {
  readonly state = new Store<{ countdown: Countdown | null }>({
    countdown: null,
  });
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: TimedInsertionOptions) {}

  /** Starts a full interval, or stops when no block is due. */
  restartCountdown(): void {
    const { scheduler, settings, insertBlock } = this.options;
    this.cancelTimer?.();
    const block = this.findDueBlock();
    if (block === undefined) {
      this.state.setState({ countdown: null });
      return;
    }
    const durationMs = settings.getState().timedIntervalSec * 1000;
    this.cancelTimer = scheduler.startTimer(() => {
      if (this.findDueBlock() === block) {
        insertBlock(block.id);
      } else {
        this.restartCountdown();
      }
    }, durationMs);
    const endTime = scheduler.getTime() + durationMs;
    this.state.setState({
      countdown: { blockId: block.id, durationMs, endTime },
    });
  }

  private findDueBlock(): BufferBlock | undefined {
    if (!this.options.settings.getState().timedInsert) {
      return undefined;
    }
    return this.options
      .getAvailableBlocks()
      .find(({ origin, text }) => origin === 'typed' && text.trim() !== '');
  }
}
