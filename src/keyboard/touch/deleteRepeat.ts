import type { CancelTimer, Scheduler } from '../../services/Scheduler';

const INITIAL_DELAY_MS = 400;
const INTERVAL_MS = 80;
const FAST_INTERVAL_MS = 35;
const REPEAT_COUNT_BEFORE_FAST = 12;

/** Calls `onRepeat` at an accelerating rate until cancelled. */
export function startDeleteRepeat(
  scheduler: Scheduler,
  onRepeat: () => void,
): CancelTimer {
  let repeatCount = 0;
  let cancelTimer = scheduler.startTimer(repeatDelete, INITIAL_DELAY_MS);

  function repeatDelete() {
    repeatCount += 1;
    // Started before `onRepeat`, so that a cancellation from inside it holds.
    cancelTimer = scheduler.startTimer(
      repeatDelete,
      repeatCount < REPEAT_COUNT_BEFORE_FAST ? INTERVAL_MS : FAST_INTERVAL_MS,
    );
    onRepeat();
  }

  return () => cancelTimer();
}
