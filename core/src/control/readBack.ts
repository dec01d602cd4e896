/** Judges a write by what the miner shows afterwards, since a reply of success proves nothing. */
import type { WriteEffect } from '../firmware/control';
import { sleep, type Clock } from '../ports/clock';
import type { Result } from '../result';
import type { Obstacle, Outcome } from './model';
import type { Finding, Plan, Sight } from './plan';

const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 2000;

type Look = () => Promise<Result<Sight, Obstacle>>;

/** Reads until the change shows or patience runs out. `null` if the miner stays silent. */
async function watchFor(
  { check, patienceMs, silenceMs }: NonNullable<Plan['readBack']>,
  look: Look,
  clock: Clock
): Promise<Finding | null> {
  const startMs = clock.elapsedMs();
  let wasSilent = false;
  for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
    const elapsedMs = clock.elapsedMs() - startMs;
    const sight = await look();
    const finding: Finding | null = sight.ok ? check(sight.value, { elapsedMs, wasSilent }) : null;
    if (finding?.is === 'matching' || elapsedMs >= (finding ? patienceMs : silenceMs))
      return finding;
    wasSilent ||= !finding;
    await sleep(clock, pauseMs);
  }
}

/** `effect` is `null` when the miner's reply to the write was lost. */
export async function readBack(
  plan: Plan,
  effect: WriteEffect | null,
  look: Look,
  clock: Clock
): Promise<Outcome> {
  if (effect === 'hidden-until-restart') return { status: 'needs-restart' };
  if (!plan.readBack && !effect) return { status: 'unknown' };

  const finding: Finding | null = plan.readBack
    ? await watchFor(plan.readBack, look, clock)
    : { is: 'matching' };
  // With no reply, the old state proves nothing: the write may be queued, or wait for a restart.
  if (finding?.is === 'different' && effect) return { status: 'not-applied', found: finding.found };
  if (finding && effect === 'after-restart') return { status: 'needs-restart' };
  if (finding?.is === 'unreadable' && effect) return { status: 'unknown', unreadable: true };
  if (finding?.is !== 'matching') return { status: 'unknown' };
  const replyLost = !effect && plan.summary.kind !== 'restart';
  return replyLost ? { status: 'applied', replyLost } : { status: 'applied' };
}
