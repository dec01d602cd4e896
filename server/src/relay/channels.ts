/** One try at sending a message, for each channel. */
import type { Channel } from '@pitlamp/core/contracts/relay';

import type { Context } from '../context';
import { readAudience } from './audience';
import { claim, release } from './devices';
import { push } from './gateway';
import { mailText } from './messages';
import type { QueuedMessage } from './tables';

export type Outcome = 'finished' | 'retry' | 'set-aside' | 'mail-instead';
type Send = (context: Context, message: QueuedMessage) => Promise<Outcome>;

const AFTER_MAIL_FAILURE = {
  'no-mailbox': 'finished',
  refused: 'set-aside',
  unavailable: 'retry',
} as const;

const sendMail: Send = async (context, message) => {
  const { email, delivery } = await readAudience(context, message.accountId);
  const text = mailText(message, delivery);
  const sent = await context.mailer.send({
    id: message.id,
    to: email,
    subject: message.title,
    text,
  });
  return sent.ok ? 'finished' : AFTER_MAIL_FAILURE[sent.error];
};

const withoutPhone: Send = async (context, { accountId }) =>
  (await readAudience(context, accountId)).mailsInstead ? 'mail-instead' : 'finished';

const sendPush: Send = async (context, message) => {
  const { accountId, eventIds } = message;
  const { devices } = await readAudience(context, accountId);
  const device = devices.find(({ sessionId }) => sessionId === message.sessionId);
  if (!device) return withoutPhone(context, message);

  const claimed = await claim(context, { id: device.sessionId, accountId }, eventIds, 'push');
  if (eventIds.length > 0 && claimed.length === 0) return 'finished';
  const sent = await push(context, device, message);
  if (sent.ok) return 'finished';

  await release(context, device.sessionId, claimed);
  if (sent.error === 'unavailable') return 'retry';
  await context.db.deleteFrom('devices').where('token', '=', device.token).execute();
  return withoutPhone(context, message);
};

export const CHANNELS: Record<Channel, Send> = { email: sendMail, push: sendPush };
