/** Alerts away from home: hubs dial in, and the outbox carries their news to mail and phones. */
import { relayApi } from '@pitlamp/core/contracts/relay';
import type { Api } from '@pitlamp/core/http/api';
import { DAY_MS } from '@pitlamp/core/time';

import type { Context, Feature } from '../context';
import { addAppRoutes } from './appRoutes';
import { createCourier, type Courier } from './courier';
import { takeEvents } from './intake';
import { unpair } from './pairings';
import { hearHub, raiseSilenceAlarms } from './silence';

const UNSENT_KEPT_MS = 7 * DAY_MS;
const EVENT_IDS_KEPT_MS = 30 * DAY_MS;

function addHubRoutes(api: Api, context: Context, courier: Courier) {
  // Every call is a sign of life, so a heartbeat is just a call that asks for nothing.
  const hub = api.guarded(async (credential) => {
    const heard = await hearHub(context, credential);
    if (heard?.isBack) courier.wake();
    return heard;
  });

  hub(relayApi.heartbeat, () => undefined);

  hub(relayApi.sendEvents, async ({ caller, body }) => {
    const deferred = await takeEvents(context, caller.accountId, body.events);
    courier.wake();
    return { deferred };
  });

  hub(relayApi.unlink, ({ caller }) => unpair(context, caller.accountId));
}

async function forgetOld({ db, clock, log }: Context) {
  const idsSince = clock.now() - EVENT_IDS_KEPT_MS;
  await db.deleteFrom('hubEvents').where('receivedAt', '<', idsSince).execute();
  await db.deleteFrom('deviceEvents').where('notedAt', '<', idsSince).execute();
  const { numDeletedRows: count } = await db
    .deleteFrom('outbox')
    .where('queuedAt', '<', clock.now() - UNSENT_KEPT_MS)
    .executeTakeFirstOrThrow();
  if (count > 0n) log.error({ count }, 'gave up on undeliverable alerts');
}

export const relay: Feature = (api, context) => {
  const courier = createCourier(context);
  addAppRoutes(api, context, courier);
  addHubRoutes(api, context, courier);

  async function watchSilence() {
    await raiseSilenceAlarms(context);
    // Not awaited: a slow mail server must not make the next sweep late.
    void courier.drain();
  }

  return {
    jobs: [
      { name: 'deliver-alerts', schedule: '* * * * *', atStart: true, run: courier.drain },
      { name: 'watch-silence', schedule: '* * * * *', run: watchSilence },
      { name: 'tidy-relay', schedule: '37 * * * *', run: () => forgetOld(context) },
    ],
    stop: courier.stop,
  };
};
