/** Deletes what is past its time, without letting a wrong clock delete anything else. */
import { z } from 'zod';

import type { Database } from '../storage/database';
import { DAY_MS } from '../time';
import { LEVELS, ROLLED_UP_LEVELS } from './levels';

/** A time is believed once the host has gone on from it on this many later days. */
const DAYS_OF_PROOF = 5;
const SAMPLES_KEPT_MS = LEVELS['1h'].spanMs;

const claimsSchema = z.array(z.number());

/**
 * The time that has surely been reached. Time spent running counts at once. A leap of the wall
 * clock looks just like a closed app, so it waits for its proof, to which a leap adds only a day.
 */
async function advanceTrustedTime(trx: Database, now: number, ranMs: number) {
  const stored = await trx.selectFrom('pruning').selectAll().executeTakeFirst();
  const claims = claimsSchema.parse(JSON.parse(stored?.claims ?? '[]')).filter((at) => at <= now);
  if (now - (claims.at(-1) ?? -Infinity) >= DAY_MS) claims.push(now);
  const proven = claims.splice(0, claims.length - DAYS_OF_PROOF);
  const trustedAt = Math.min(now, Math.max((stored?.trustedAt ?? now) + ranMs, ...proven));
  await trx
    .replaceInto('pruning')
    .values({ id: 1, trustedAt, claims: JSON.stringify(claims) })
    .execute();
  return trustedAt;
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
