/** What the app can ask and set about alerts away from home. */
import { remoteAlertsApi } from '@pitlamp/core/contracts/relay';
import type { Api } from '@pitlamp/core/http/api';
import { Refusal } from '@pitlamp/core/http/refusal';

import { createSessions, type Session } from '../accounts/sessions';
import type { Context } from '../context';
import { createLimit } from '../limits';
import { readAudience } from './audience';
import type { Courier } from './courier';
import { claim, pushedAmong, registerDevice } from './devices';
import { noticeDraft } from './messages';
import { enqueue, holdingAccount, isPremium } from './outbox';
import { pair, readPairing, unpair } from './pairings';

async function readStatus(context: Context, { id, accountId }: Session) {
  const { delivery, devices, pushAvailable, channels } = await readAudience(context, accountId);
  const deviceRegistered = devices.some(({ sessionId }) => sessionId === id);
  const hub = await readPairing(context.db, accountId);
  return { ...delivery, hub, pushAvailable, deviceRegistered, channels };
}

async function demandPremium(context: Context, accountId: string) {
  if (await isPremium(context, accountId)) return;
  throw new Refusal(403, 'premium-required', 'Alerts away from home need premium.');
}

export function addAppRoutes(api: Api, context: Context, courier: Courier) {
  const { db, clock } = context;
  const signedIn = api.guarded(createSessions(context).find);
  const pairings = createLimit(context, 'pairings in an hour');
  const tests = createLimit(context, 'test alerts in an hour');

  signedIn(remoteAlertsApi.pair, async ({ caller: { accountId }, body }) => {
    await demandPremium(context, accountId);
    await pairings.spend(accountId);
    return { credential: await pair(db, { ...body, accountId, pairedAt: clock.now() }) };
  });

  signedIn(remoteAlertsApi.unpair, ({ caller }) => unpair(context, caller.accountId));

  signedIn(remoteAlertsApi.status, ({ caller }) => readStatus(context, caller));

  signedIn(remoteAlertsApi.setDelivery, async ({ caller, body }) => {
    if (Object.keys(body).length > 0) {
      await db.updateTable('accounts').set(body).where('id', '=', caller.accountId).execute();
    }
    return readStatus(context, caller);
  });

  signedIn(remoteAlertsApi.sendTest, async ({ caller: { accountId } }) => {
    await demandPremium(context, accountId);
    await tests.spend(accountId);
    const channels = await enqueue(context, accountId, [noticeDraft('test', clock.now())]);
    courier.wake();
    return { channels };
  });

  signedIn(remoteAlertsApi.registerDevice, ({ caller, body }) =>
    registerDevice(context, caller, body)
  );

  const claims = createLimit(context, 'claims in an hour');
  signedIn(remoteAlertsApi.claimEvents, async ({ caller, body }) => {
    await claims.spend(caller.id);
    await holdingAccount(context, caller.accountId, (held) =>
      claim(held, caller, body.eventIds, 'phone')
    );
    return { pushed: await pushedAmong(context, caller.id, body.eventIds) };
  });
}
