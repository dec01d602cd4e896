/** Each account's pairing record, and the credential that its hub dials out with. */
import type { RemoteAlerts } from '@pitlamp/core/contracts/relay';

import type { Context } from '../context';
import type { Database } from '../database/database';
import { isoTime } from '../isoTime';
import { hashToken, newToken } from '../secrets';
import { holdingAccount } from './outbox';

export async function readPairing(db: Database, accountId: string): Promise<RemoteAlerts['hub']> {
  const hub = await db
    .selectFrom('hubs')
    .select(['hubId', 'url', 'pairedAt', 'lastHeardAt', 'unreachable'])
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  if (!hub) return null;
  return { ...hub, pairedAt: isoTime(hub.pairedAt), lastHeardAt: isoTime(hub.lastHeardAt) };
}

interface NewPairing {
  accountId: string;
  hubId: string;
  url: string;
  pairedAt: number;
}

/** Returns the new credential. The ids of earlier events stay, since the hub may resend them. */
export async function pair(db: Database, pairing: NewPairing) {
  const credential = newToken();
  // Until the credential reaches the hub it can only be silent, which is no cause for alarm.
  const row = { ...pairing, credentialHash: hashToken(credential), lastHeardAt: null };
  await db
    .insertInto('hubs')
    .values(row)
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(row))
    .execute();
  return credential;
}

export const unpair = (context: Context, accountId: string) =>
  holdingAccount(context, accountId, async ({ db }) => {
    for (const table of ['hubs', 'outbox', 'deviceEvents'] as const) {
      await db.deleteFrom(table).where('accountId', '=', accountId).execute();
    }
  });
