/** Time, handed in so that tests and simulations never wait. */

export interface Clock {
  /** Wall time in epoch milliseconds. It can jump either way; use it only to stamp things. */
  now(): number;
  /** Milliseconds on a clock that never goes back; use it to measure. */
  elapsedMs(): number;
  /** Runs `task` once after `delayMs`, and returns a function that cancels it. */
  after(delayMs: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsedMs: () => performance.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

export const sleep = (clock: Clock, delayMs: number) =>
  new Promise<void>((resolve) => clock.after(delayMs, resolve));
