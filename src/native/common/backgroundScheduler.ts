import BackgroundTimer from 'react-native-background-timer';
import type { Scheduler } from '../../services/Scheduler';

export const backgroundScheduler: Scheduler = {
  getTime: Date.now,
  startTimer(callback, delayMs) {
    const timerId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timerId);
  },
};
