/** Follows one running trial from reading to reading. */
import type { Report } from '../../firmware/report';
import type { Clock } from '../../ports/clock';
import { MINUTE_MS, SECOND_MS } from '../../time';
import { figuresOf, judgeTrial, type TrialReading } from './judge';
import { timingOf, type Trial, type TrialCause } from './model';

export const READING_INTERVAL_MS = 5 * SECOND_MS;
const READINGS_KEPT = 24;
/** A gap this long between two tries means that the app was asleep, and nobody was watching. */
const MAX_GAP_MS = MINUTE_MS;
const MAX_SILENCE_MS = MINUTE_MS;

export const failed = (trial: Trial, cause: TrialCause): Trial => ({
  ...trial,
  stage: 'reverting',
  cause,
});

/** Returns what moves the trial on by one reading, which is `null` if the miner did not answer. */
export function createWatch(clock: Clock, errorPctBefore: number) {
  const startMs = clock.elapsedMs();
  let readings: TrialReading[] = [];
  let heardMs = startMs;
  let lastTry = { ms: startMs, at: clock.now() };

  return (trial: Trial, report: Report | null, thresholdC: number): Trial => {
    const { settleMs, lengthMs } = timingOf(trial.tried);
    const now = { ms: clock.elapsedMs(), at: clock.now() };
    const stepMs = now.ms - lastTry.ms;
    // The steady clock stands still while some phones sleep, so wall time is asked too.
    const gapMs = Math.max(stepMs, now.at - lastTry.at);
    lastTry = now;
    if (gapMs > MAX_GAP_MS) return failed(trial, 'interrupted');
    if (!report) {
      const isLost = now.ms - heardMs > MAX_SILENCE_MS && now.ms - startMs > settleMs;
      return isLost ? failed(trial, 'silence') : trial;
    }

    heardMs = now.ms;
    const watchedMs = Math.min(lengthMs, trial.watchedMs + stepMs);
    readings = [...readings, { watchedMs, report }].slice(-READINGS_KEPT);
    const next = { ...trial, watchedMs, after: figuresOf(readings) };
    const cause = judgeTrial(trial, readings, { thresholdC, errorPctBefore });
    if (cause) return failed(next, cause);
    return watchedMs < lengthMs ? next : { ...next, stage: 'kept' };
  };
}
