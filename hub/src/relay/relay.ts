/** The hub's line to the backend: events and a heartbeat go out, and nothing ever comes in. */
import type { HubStatus } from '@pitlamp/core/contracts/hub';
import { relayApi, type RelayedEvent } from '@pitlamp/core/contracts/relay';
import { createCaller, type CallFailure } from '@pitlamp/core/http/caller';
import type { Clock } from '@pitlamp/core/ports/clock';
import type { SecretStore } from '@pitlamp/core/ports/secrets';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@pitlamp/core/time';
import axios from 'axios';
import type { Logger } from 'pino';

import type { HubDatabase } from '../database';
import { createChore } from './chore';
import { openGrants, type Grant } from './grants';
import { createOutbox } from './outbox';

const HEARTBEAT_MS = MINUTE_MS;
const RETRY_MS = 15 * SECOND_MS;
const TIMEOUT_MS = 8 * SECOND_MS;
/** The backend remembers an event's id for 30 days, and could deliver an older one twice. */
const MAX_WAIT_MS = 30 * DAY_MS;

interface Parts {
  db: HubDatabase;
  secrets: SecretStore;
  clock: Clock;
  log: Logger;
}

export async function openRelay({ db, secrets, clock, log }: Parts) {
  const outbox = createOutbox(db);
  const grants = await openGrants(secrets);
  const closing = new AbortController();

  const callerOf = ({ backendUrl }: Grant) =>
    createCaller(axios.create({ baseURL: backendUrl, timeout: TIMEOUT_MS, maxRedirects: 0 }));
  const signed = ({ credential }: Grant) => ({ token: credential, signal: closing.signal });

  async function noteFailure(grant: Grant, { code, status }: CallFailure) {
    if (closing.signal.aborted) return;
    if (code !== 'unauthorized') return log.warn({ code, status }, 'The backend took no call.');
    log.warn('The backend has ended the credential, so remote alerts are off.');
    if (grants.current() === grant) await outbox.clear();
    await grants.forget(grant);
  }

  async function sendEvents() {
    await outbox.removeBefore(clock.now() - MAX_WAIT_MS);
    for (let grant = grants.current(); grant; grant = grants.current()) {
      const events = await outbox.nextBatch();
      if (events.length === 0) break;
      const request = { ...signed(grant), body: { events } };
      const sent = await callerOf(grant)(relayApi.sendEvents, request);
      if (!sent.ok) return noteFailure(grant, sent.error).then(() => RETRY_MS);
      const { deferred } = sent.value;
      await outbox.remove(events.map(({ id }) => id).filter((id) => !deferred.includes(id)));
      if (deferred.length > 0) return MINUTE_MS;
    }
    return null;
  }

  async function keepInTouch() {
    const grant = grants.current();
    const heard = grant && (await callerOf(grant)(relayApi.heartbeat, signed(grant)));
    if (grant && heard?.ok === false) await noteFailure(grant, heard.error);

    for (const old of grants.retired()) {
      const ended = await callerOf(old)(relayApi.unlink, signed(old));
      if (ended.ok || ended.error.code === 'unauthorized') await grants.forget(old);
    }
    return HEARTBEAT_MS;
  }

  const sender = createChore({ clock, log, work: sendEvents });
  const heart = createChore({ clock, log, work: keepInTouch });
  const runBoth = () => [heart, sender].forEach((chore) => chore.run());

  return {
    start: runBoth,
    async stop() {
      closing.abort();
      await Promise.all([sender.stop(), heart.stop()]);
    },
    /** Resolves once the events are on disk. Without a credential they go nowhere. */
    async send(events: RelayedEvent[]) {
      if (!grants.current()) return;
      await outbox.add(events);
      sender.run();
    },
    async link(grant: Grant) {
      if (grant.email !== grants.current()?.email) await outbox.clear();
      await grants.replace(grant);
      runBoth();
    },
    /** Gives the credential back, if it came from this phone. */
    async unlinkFrom(phoneId: string) {
      if (grants.current()?.phoneId !== phoneId) return;
      await grants.replace(null);
      await outbox.clear();
      heart.run();
    },
    async status(): Promise<HubStatus['relay']> {
      const grant = grants.current();
      return grant && { email: grant.email, queuedCount: await outbox.count() };
    },
  };
}

export type Relay = Awaited<ReturnType<typeof openRelay>>;
