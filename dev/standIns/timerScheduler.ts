import type { Scheduler } from '../../src/services/Scheduler';

export const timerScheduler: Scheduler = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
