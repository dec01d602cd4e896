/** Work that runs when it is asked for, never twice at once, and says itself when to run again. */
import type { Clock } from '@pitlamp/core/ports/clock';
import { MINUTE_MS } from '@pitlamp/core/time';
import { Mutex } from 'async-mutex';
import type { Logger } from 'pino';

interface Parts {
  clock: Clock;
  log: Logger;
  /** Resolves with the delay before its next run, or `null` for none. */
  work: () => Promise<number | null>;
}

export function createChore({ clock, log, work }: Parts) {
  const turn = new Mutex();
  let cancelTimer: (() => void) | undefined;
  let isQueued = false;
  let isStopped = false;

  async function runOnce() {
    isQueued = false;
    cancelTimer?.();
    if (isStopped) return;
    const delayMs = await work().catch((err: unknown) => {
      log.error({ err }, 'The line to the backend failed.');
      return MINUTE_MS;
    });
    if (delayMs !== null) cancelTimer = clock.after(delayMs, run);
  }

  function run() {
    if (isQueued) return;
    isQueued = true;
    void turn.runExclusive(runOnce);
  }

  return {
    run,
    stop() {
      isStopped = true;
      return turn.runExclusive(() => cancelTimer?.());
    },
  };
}
