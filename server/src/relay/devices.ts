/** The phones that take pushes, and which events each has already told its user of. */
import type { Device } from '@pitlamp/core/contracts/relay';
import { Refusal } from '@pitlamp/core/http/refusal';

import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { holdingAccount } from './outbox';

const MAX_DEVICES = 20;

export const registerDevice = (context: Context, { id, accountId }: Session, device: Device) =>
  holdingAccount(context, accountId, async ({ db }) => {
    await db.deleteFrom('devices').where('sessionId', '=', id).execute();
    // A token is one phone, so it follows whoever signed in there last.
    const row = { ...device, sessionId: id, accountId };
    await db
      .insertInto('devices')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
    const all = await db
      .selectFrom('devices')
      .select('sessionId')
      .where('accountId', '=', accountId)
      .execute();
    if (all.length > MAX_DEVICES) {
      throw new Refusal(409, 'too-many-devices', `Pushes go to at most ${MAX_DEVICES} phones.`);
    }
  });

/** Takes on telling of these events, and returns those that the other side had not taken. */
export async function claim(
  { db, clock }: Context,
  { id: sessionId, accountId }: Session,
  eventIds: string[],
  by: 'push' | 'phone'
) {
  if (eventIds.length === 0) return [];
  const row = { sessionId, accountId, pushed: by === 'push', notedAt: clock.now() };
  const won = await db
    .insertInto('deviceEvents')
    // Sorted, so that two claims at once cannot deadlock.
    .values(eventIds.toSorted().map((eventId) => ({ ...row, eventId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('eventId')
    .execute();
  return won.map(({ eventId }) => eventId);
}

export async function release({ db }: Context, sessionId: string, eventIds: string[]) {
  if (eventIds.length === 0) return;
  await db
    .deleteFrom('deviceEvents')
    .where('sessionId', '=', sessionId)
    .where('eventId', 'in', eventIds)
    .execute();
}

export async function pushedAmong({ db }: Context, sessionId: string, eventIds: string[]) {
  const rows = await db
    .selectFrom('deviceEvents')
    .select('eventId')
    .where((eb) => eb.and({ sessionId, pushed: true }))
    .where('eventId', 'in', eventIds)
    .execute();
  return rows.map(({ eventId }) => eventId);
}
