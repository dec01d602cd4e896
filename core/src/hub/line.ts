/** The phone's line to a hub. A token goes only to a host that has just named itself as that hub. */
import axios from 'axios';

import { HUB_PROTOCOL, openHubApi } from '../contracts/hub';
import { createCaller, type Caller, type CallFailure } from '../http/caller';
import type { Clock } from '../ports/clock';
import { fail, ok, type Result } from '../result';
import { SECOND_MS } from '../time';

/** Short, because the phone waits this long before it polls by itself. */
const GREETING_TIMEOUT_MS = 4 * SECOND_MS;
const CALL_TIMEOUT_MS = 8 * SECOND_MS;
/** On another network, a stranger may have the hub's address. */
const GREETING_LIFE_MS = 3 * SECOND_MS;

const TROUBLES = [
  'unreachable',
  'not-a-hub',
  'hub-outdated',
  'app-outdated',
  /** A hub answers, but not the one that was paired: its data was wiped, or this is not home. */
  'other-hub',
  /** The hub no longer knows this phone. */
  'unauthorized',
] as const;
export type HubTrouble = (typeof TROUBLES)[number] | 'failed';

export const troubleOf = ({ code }: Pick<CallFailure, 'code'>): HubTrouble =>
  TROUBLES.find((trouble) => trouble === code) ?? 'failed';

export const callerAt = (url: string, timeout = CALL_TIMEOUT_MS) =>
  createCaller(axios.create({ baseURL: url, timeout, maxRedirects: 0, proxy: false }));

/** Resolves with the id of the hub at this address. */
export async function greet(url: string): Promise<Result<string, HubTrouble>> {
  const health = await callerAt(url, GREETING_TIMEOUT_MS)(openHubApi.health, {});
  if (!health.ok) {
    // A reverse proxy answers with a status of 500 or more for a hub that is down.
    return fail((health.error.status ?? 500) >= 500 ? 'unreachable' : 'not-a-hub');
  }
  const { hubId, protocol } = health.value;
  if (protocol === HUB_PROTOCOL) return ok(hubId);
  return fail(protocol < HUB_PROTOCOL ? 'hub-outdated' : 'app-outdated');
}

interface Parts {
  url: string;
  hubId: string;
  readToken: () => Promise<string | null>;
  clock: Clock;
}

export function openLine({ url, hubId, readToken, clock }: Parts): Caller {
  const call = callerAt(url);
  const refuse = (code: HubTrouble) => fail({ code, message: code, status: null });
  let greetedAt = -Infinity;

  return async (contract, request) => {
    // Wall time, since a phone's other clock stands still while it sleeps.
    if (Math.abs(clock.now() - greetedAt) >= GREETING_LIFE_MS) {
      const greeted = await greet(url);
      if (!greeted.ok) return refuse(greeted.error);
      if (greeted.value !== hubId) return refuse('other-hub');
      greetedAt = clock.now();
    }
    const token = await readToken().catch(() => null);
    return token ? call(contract, { ...request, token }) : refuse('unauthorized');
  };
}
