/** Rate limits, counted in PostgreSQL so that they hold across copies of the backend. */
import { getConnInfo } from '@hono/node-server/conninfo';
import { Refusal } from '@pitlamp/core/http/refusal';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@pitlamp/core/time';
import type { Context as Http } from 'hono';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from './context';
import { keyedHash } from './secrets';

const LIMITS = {
  'codes for one address in an hour': { points: 5, perMs: HOUR_MS },
  'codes for one address in a day': { points: 15, perMs: DAY_MS },
  'codes from one caller in an hour': { points: 60, perMs: HOUR_MS },
  'sign-in tries from one caller in an hour': { points: 120, perMs: HOUR_MS },
  'receipts from one caller in an hour': { points: 120, perMs: HOUR_MS },
  'moves of one purchase in 30 days': { points: 3, perMs: 30 * DAY_MS },
  'pairings in an hour': { points: 20, perMs: HOUR_MS },
  'test alerts in an hour': { points: 10, perMs: HOUR_MS },
  'claims in an hour': { points: 600, perMs: HOUR_MS },
};
type Limit = keyof typeof LIMITS;

export function createLimit({ pool, settings }: Context, name: Limit) {
  const { points, perMs } = LIMITS[name];
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: perMs / SECOND_MS,
  });
  const keyOf = (subject: string) => keyedHash(settings.SERVER_SECRET, subject);

  return {
    /** Counts one use, and refuses with 429 past the limit. */
    async spend(subject: string) {
      await limiter.consume(keyOf(subject)).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal(429, 'rate-limited', `The limit is ${points} ${name}.`, {
          'Retry-After': String(Math.ceil(outcome.msBeforeNext / SECOND_MS)),
        });
      });
    },
    refund: (subject: string) => limiter.reward(keyOf(subject)),
  };
}

/** Who is calling: an IPv4 address, or an IPv6 /64 since one home holds all of one. */
export function callerOf({ settings }: Context, http: Http) {
  const forwarded = http.req.header('x-forwarded-for')?.split(',') ?? [];
  const peer = getConnInfo(http).remote.address ?? '';
  // Each trusted proxy appends one address. Whatever stands before those is the caller's own claim.
  const text = ([...forwarded, peer].at(-1 - settings.TRUSTED_PROXIES) ?? peer).trim();
  if (!ipaddr.isValid(text)) return peer;
  const address = ipaddr.process(text);
  return address.toByteArray().slice(0, 8).join('.');
}
