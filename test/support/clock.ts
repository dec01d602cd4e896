/** A clock that moves only when a test moves it. */
import { setImmediate } from 'node:timers/promises';

export function createManualClock(startAt = Date.UTC(2027, 0, 4, 12)) {
  const timers = new Set<{ dueMs: number; task: () => void }>();
  let elapsedMs = 0;
  let wallOffsetMs = startAt;

  function nextTimer(untilMs: number) {
    let next;
    for (const timer of timers) {
      if (timer.dueMs <= untilMs && (!next || timer.dueMs < next.dueMs)) next = timer;
    }
    return next;
  }

  return {
    now: () => wallOffsetMs + elapsedMs,
    elapsedMs: () => elapsedMs,
    after(delayMs: number, task: () => void) {
      const timer = { dueMs: elapsedMs + delayMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Runs the timers that fall due, in order, letting promises settle after each. */
    async advance(byMs: number) {
      const untilMs = elapsedMs + byMs;
      await setImmediate();
      for (let timer = nextTimer(untilMs); timer; timer = nextTimer(untilMs)) {
        timers.delete(timer);
        elapsedMs = Math.max(elapsedMs, timer.dueMs);
        timer.task();
        await setImmediate();
      }
      elapsedMs = untilMs;
    },
    /** Moves wall time alone, as a user or a time server does. */
    shiftWallTime(byMs: number) {
      wallOffsetMs += byMs;
    },
  };
}
