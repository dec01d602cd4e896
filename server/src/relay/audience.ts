/** Where an account's alerts go, and in which words. */
import type { Channel } from '@pitlamp/core/contracts/relay';

import type { Context } from '../context';

interface Recipient {
  channel: Channel;
  sessionId: string | null;
}

export async function readAudience({ db, settings }: Context, accountId: string) {
  const { email, ...delivery } = await db
    .selectFrom('accounts')
    .select(['email', 'byEmail', 'byPush', 'language', 'temperatureUnit', 'timeZone'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const devices = await db
    .selectFrom('devices')
    .selectAll()
    .where('accountId', '=', accountId)
    .execute();

  const pushAvailable = settings.PUSH_GATEWAY_URL !== undefined;
  const phones = pushAvailable && delivery.byPush ? devices : [];
  const recipients = phones.map(({ sessionId }): Recipient => ({ channel: 'push', sessionId }));
  /** Whoever asked only for pushes still wants to be told when no phone can take one. */
  const mailsInstead = delivery.byPush && !delivery.byEmail && phones.length === 0;
  if (delivery.byEmail || mailsInstead) recipients.unshift({ channel: 'email', sessionId: null });
  const channels = [...new Set(recipients.map(({ channel }) => channel))];

  return { email, delivery, devices, pushAvailable, mailsInstead, recipients, channels };
}
