export type CancelTimer = () => void;

export interface Scheduler {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
