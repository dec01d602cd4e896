/** The phone's part in remote alerts: it carries the backend's credential to the hub. */
import { Mutex } from 'async-mutex';

import { hubAccessApi } from '../contracts/hub';
import { MAX_EVENTS_PER_CALL, remoteAlertsApi } from '../contracts/relay';
import type { Caller } from '../http/caller';
import type { Clock } from '../ports/clock';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { HubClient } from './client';

/** Watching at home never waits long for the backend. */
const CLAIM_TIMEOUT_MS = 2 * SECOND_MS;

interface Parts {
  hub: HubClient;
  clock: Clock;
  /** Calls the backend as the signed-in user. */
  backend: Caller;
  /** `null` unless somebody is signed in whom the backend knows as premium. */
  session: () => { email: string; backendUrl: string } | null;
}

export function createRemoteAlerts({ hub, clock, backend, session }: Parts) {
  const turn = new Mutex();
  let lastTry = { email: '', elapsedMs: -Infinity };

  /** `null` if the account has no hub, and `undefined` if the backend did not say. */
  async function recordedHubId() {
    const status = await backend(remoteAlertsApi.status, {});
    return status.ok ? (status.value.hub?.hubId ?? null) : undefined;
  }

  async function handOver() {
    const [link, user] = [hub.link(), session()];
    if (!link || !user) return false;
    const issued = await backend(remoteAlertsApi.pair, {
      body: { hubId: link.hubId, url: link.url },
    });
    if (!issued.ok) return false;
    const granted = await hub.call(hubAccessApi.grantRelay, { body: { ...user, ...issued.value } });
    await hub.consult();
    return granted.ok;
  }

  function lacksCredential() {
    const { watcher, heard } = hub.watch.getState();
    return watcher === 'hub' && heard?.status.relay === null;
  }

  return {
    /** Makes this the account's hub and this account the hub's, whatever either had before. */
    connect: () => turn.runExclusive(handOver),

    /** A hub that was just paired takes the place of the account's earlier one. */
    connectNewHub: () => turn.runExclusive(async () => lacksCredential() && handOver()),

    /** The pairing record follows, since the user's next phone is offered its address. */
    moveTo: (url: string) =>
      turn.runExclusive(async () => {
        const hasMoved = await hub.moveTo(url);
        const relay = hub.watch.getState().heard?.status.relay;
        if (hasMoved && relay && relay.email === session()?.email) await handOver();
        return hasMoved;
      }),

    /** Cheap to call often. It displaces nothing, so two phones never undo each other's work. */
    connectIfFree: () =>
      turn.runExclusive(async () => {
        const email = session()?.email;
        const elapsedMs = clock.elapsedMs();
        const isDue = email !== lastTry.email || elapsedMs - lastTry.elapsedMs >= MINUTE_MS;
        if (!email || !isDue || !lacksCredential()) return;
        lastTry = { email, elapsedMs };
        const recorded = await recordedHubId();
        if (recorded === null || recorded === hub.link()?.hubId) await handOver();
      }),

    /** A hub that hears of it gives its credential back. For one that is gone, the phone does. */
    unpair: () =>
      turn.runExclusive(async () => {
        const link = hub.link();
        const wasHeard = await hub.unpair();
        if (!wasHeard && link && (await recordedHubId()) === link.hubId) {
          await backend(remoteAlertsApi.unpair, {});
        }
        return wasHeard;
      }),
  };
}

/** Names the events that were pushed to this phone. The backend will not push the others to it. */
export async function claimEvents(
  eventIds: string[],
  { backend, clock }: Pick<Parts, 'backend' | 'clock'>
) {
  const deadline = new AbortController();
  const cancelTimer = clock.after(CLAIM_TIMEOUT_MS, () => deadline.abort());
  const pushed: string[] = [];
  for (let from = 0; from < eventIds.length; from += MAX_EVENTS_PER_CALL) {
    const body = { eventIds: eventIds.slice(from, from + MAX_EVENTS_PER_CALL) };
    const claim = await backend(remoteAlertsApi.claimEvents, { body, signal: deadline.signal });
    // Unanswered, the phone notifies: twice is better than never.
    if (claim.ok) pushed.push(...claim.value.pushed);
  }
  cancelTimer();
  return pushed;
}
