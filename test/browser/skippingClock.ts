/** A clock that runs by itself, and can also be moved ahead. */

export function createSkippingClock() {
  const timers = new Set<{ dueMs: number; fire: () => void; handle?: NodeJS.Timeout }>();
  let skippedMs = 0;
  const elapsedMs = () => performance.now() + skippedMs;
  const arm = (fire: () => void, dueMs: number) =>
    setTimeout(fire, Math.max(0, dueMs - elapsedMs())).unref();

  return {
    now: () => Date.now() + skippedMs,
    elapsedMs,
    after(delayMs: number, task: () => void) {
      const fire = () => {
        timers.delete(timer);
        task();
      };
      const dueMs = elapsedMs() + delayMs;
      const timer = { dueMs, fire, handle: arm(fire, dueMs) };
      timers.add(timer);
      return () => {
        timers.delete(timer);
        clearTimeout(timer.handle);
      };
    },
    skip(byMs: number) {
      skippedMs += byMs;
      for (const timer of [...timers].sort((a, b) => a.dueMs - b.dueMs)) {
        clearTimeout(timer.handle);
        timer.handle = arm(timer.fire, timer.dueMs);
      }
    },
  };
}
