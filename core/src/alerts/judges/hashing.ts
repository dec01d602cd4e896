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

  // A reply that repeats its uptime too may come from a cache, and proves nothing.
  const stepMs = saysIdle || seen.measures.uptimeS !== baseline.last?.uptimeS ? seen.stepMs : 0;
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
