/** A Nerd's one-time codes: sessions, and the lock-out after five failures in a minute. */
import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@pitlamp/core/time';

import type { Machine } from '../machine';
import { jsonReply, type StandInRequest } from '../standIn';
import { words, type Route } from './web';

/** What the owner's authenticator would show. */
export const NERD_CODE = '246810';

export function createGate(machine: Machine) {
  const { clock } = machine;
  const expiries = new Map<string | undefined, number>();
  let failedAt: number[] = [];
  let blockedUntil = 0;

  const hasCode = ({ headers }: StandInRequest) => headers['x-totp'] === NERD_CODE;
  const hasSession = ({ headers }: StandInRequest) =>
    clock.now() < (expiries.get(headers['x-otp-session']) ?? 0);

  const guarded =
    (admits: typeof hasCode, refusal: string, route: Route): Route =>
    (request) => {
      if (clock.now() < blockedUntil) return words(401, 'blocked for 5 minutes');
      if (admits(request)) return route(request);
      failedAt = [...failedAt.filter((at) => at > clock.now() - MINUTE_MS), clock.now()];
      if (failedAt.length >= 5) blockedUntil = clock.now() + 5 * MINUTE_MS;
      return words(401, refusal);
    };

  return {
    guard: (route: Route) =>
      guarded((request) => hasCode(request) || hasSession(request), 'OTP/Session required', route),
    openSession: guarded(hasCode, 'Invalid TOTP', () => {
      const session = { token: randomUUID(), ttlMs: DAY_MS, expiresAt: clock.now() + DAY_MS };
      expiries.set(session.token, session.expiresAt);
      return jsonReply(machine, session);
    }),
  };
}
