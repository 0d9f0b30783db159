/** A Scheduler whose clock moves only through `advanceTime`. */
export class ManualScheduler {
  private timers = new Set<{ callback: () => void; dueTime: number }>();

  constructor(private time = new Date(2027, 0, 10, 12).getTime()) {}

  getTime() {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { callback, dueTime: this.time + delayMs };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  getTimerCount() {
    return this.timers.size;
  }

  advanceTime(durationMs: number) {
    const endTime = this.time + durationMs;
    for (;;) {
      const [nextTimer] = [...this.timers].sort(
        (left, right) => left.dueTime - right.dueTime,
      );
      if (nextTimer === undefined || nextTimer.dueTime > endTime) {
        break;
      }
      this.timers.delete(nextTimer);
      this.time = nextTimer.dueTime;
      nextTimer.callback();
    }
    this.time = endTime;
  }
}
