/** Deletes what is past its time, without letting a wrong clock delete anything else. */
import type { Database } from '../storage/database';
import { DAY_MS } from '../time';
import { LEVELS, ROLLED_UP_LEVELS } from './levels';

const PROOF_MS = 3 * DAY_MS;
const SAMPLES_KEPT_MS = LEVELS['1h'].spanMs;

/**
 * The time that has surely been reached. Time spent running counts at once. A leap of the wall
 * clock looks just like a closed app, so it counts only once the clock has kept to it for days.
 */
async function advanceTrustedTime(trx: Database, now: number, ranMs: number) {
  const stored = await trx.selectFrom('pruning').selectAll().executeTakeFirst();
  const { trustedAt, claimedAt } = stored ?? { trustedAt: now, claimedAt: now };
  const proven = Math.abs(now - claimedAt) >= PROOF_MS;
  const next = {
    id: 1,
    trustedAt: Math.min(now, Math.max(trustedAt + ranMs, proven ? claimedAt : 0)),
    claimedAt: proven ? now : claimedAt,
  } as const;
  await trx.replaceInto('pruning').values(next).execute();
  return next.trustedAt;
}

interface Occasion {
  now: number;
  /** How long the host has run since it last pruned. */
  ranMs: number;
  capMs: number;
  /** The user has just asked for older history to go, which waits for no proof of the clock. */
  capIsNew: boolean;
}

export async function pruneExpired(trx: Database, { now, ranMs, capMs, capIsNew }: Occasion) {
  const trustedAt = await advanceTrustedTime(trx, now, ranMs);
  const cappedAt = (capIsNew ? now : trustedAt) - capMs;
  await trx
    .deleteFrom('samples')
    .where('takenAt', '<', trustedAt - SAMPLES_KEPT_MS)
    .where((row) => row('rolledUp', '=', 1).or('expiresAt', '<=', trustedAt))
    .execute();
  for (const level of ROLLED_UP_LEVELS) {
    const { spanMs, stepMs } = LEVELS[level];
    const firstAt = Math.max(trustedAt - spanMs, cappedAt - stepMs);
    await trx
      .deleteFrom('rollUps')
      .where('level', '=', level)
      .where((row) => row('at', '<', firstAt).or('expiresAt', '<=', trustedAt))
      .execute();
  }
}

/** Cuts one unbroken run of samples to its last hour, so that they do not pile up for a day. */
export async function trimRun(trx: Database, startedAt: number, newestAt: number) {
  await trx
    .deleteFrom('samples')
    .where('rolledUp', '=', 1)
    .where('takenAt', '>=', startedAt)
    .where('takenAt', '<', newestAt - SAMPLES_KEPT_MS)
    .execute();
}
