/** A miner is not hashing when it answers, has done no work for 5 minutes, and is not paused. */
import { MINUTE_MS, SECOND_MS } from '../../time';
import type { Baseline } from '../baseline';
import { isExcused, type Observation } from '../observation';
import type { Condition, Figures } from '../verdict';

export const NOT_HASHING_AFTER_MS = 5 * MINUTE_MS;
/** A large miner tunes its boards for this long before it hashes. */
const WARM_UP_MS = 10 * MINUTE_MS;

/** Some firmware updates its hashrate only when a chip answers, so a dead chip freezes it. */
const isFrozen = ({ last }: Baseline, { measures }: Observation) =>
  last !== null &&
  measures.hashrateThs !== null &&
  measures.sharesAccepted !== null &&
  measures.hashrateThs === last.hashrateThs &&
  measures.sharesAccepted === last.sharesAccepted;

/** By the miner's own uptime, so that neither a cached reply nor a jump of our clock counts. */
function runTimeMs({ last }: Baseline, { measures: { uptimeS } }: Observation) {
  const beforeS = last?.uptimeS ?? null;
  return uptimeS === null || beforeS === null ? 0 : Math.max(0, uptimeS - beforeS) * SECOND_MS;
}

export function judgeHashing(
  baseline: Baseline,
  seen: Observation
): { idleMs: number | null; condition: Condition; facts: Figures } {
  const { idleCause } = seen.details;
  if (idleCause === 'paused') return { idleMs: null, condition: 'moot', facts: {} };

  const saysIdle = idleCause !== null || seen.measures.hashrateThs === 0;
  if (!saysIdle && !isFrozen(baseline, seen)) {
    const condition = seen.measures.hashrateThs === null ? 'unclear' : 'good';
    return { idleMs: null, condition, facts: {} };
  }

  const stepMs = saysIdle ? seen.stepMs : Math.min(seen.stepMs, runTimeMs(baseline, seen));
  const startsNow = baseline.idleMs === null || isExcused(baseline, seen.now);
  const idleMs = startsNow ? 0 : (baseline.idleMs ?? 0) + stepMs;
  const cause = idleCause === 'starting' ? null : idleCause;
  const isWarmingUp = !cause && (seen.measures.uptimeS ?? Infinity) * SECOND_MS < WARM_UP_MS;
  return {
    idleMs,
    condition: idleMs >= NOT_HASHING_AFTER_MS + (isWarmingUp ? WARM_UP_MS : 0) ? 'bad' : 'unclear',
    facts: cause ? { idleCause: cause } : {},
  };
}
