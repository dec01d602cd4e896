/** Sends one push through the operator's gorush, which must run with `core.sync` on. */
import type { Device } from '@pitlamp/core/contracts/relay';
import { done, fail } from '@pitlamp/core/result';
import { SECOND_MS } from '@pitlamp/core/time';
import { z } from 'zod';

import type { Context } from '../context';
import { callOut } from '../outbound';
import type { QueuedMessage } from './tables';

const TIMEOUT_MS = 5 * SECOND_MS;

const replySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
});

/** Apple's reasons, then Google's prose. */
const DEAD_TOKEN =
  /Unregistered|ExpiredToken|BadDeviceToken|DeviceTokenNotForTopic|NotRegistered|entity was not found|not a valid FCM registration token/i;

function notificationOf({ settings }: Context, device: Device, message: QueuedMessage) {
  const common = {
    notif_id: message.id,
    tokens: [device.token],
    title: message.title,
    message: message.body,
    priority: 'high',
    sound: 'default',
    // The app's notification library hands over only what is under `body`.
    data: { body: { eventId: message.eventIds[0], minerId: message.minerId ?? undefined } },
  };
  // On Android a `topic` would broadcast the message.
  if (device.platform === 'android') return { ...common, platform: 2 };
  return {
    ...common,
    platform: 1,
    topic: settings.APPLE_BUNDLE_ID,
    push_type: 'alert',
    collapse_id: message.id,
    [device.sandbox ? 'development' : 'production']: true,
  };
}

/** `refused` is final for that token; `unavailable` is worth another try. */
export async function push(context: Context, device: Device, message: QueuedMessage) {
  const baseURL = context.settings.PUSH_GATEWAY_URL;
  if (!baseURL) return fail('refused');
  try {
    const data = { notifications: [notificationOf(context, device, message)] };
    const response = await callOut({ method: 'post', baseURL, url: '/api/push', data }, TIMEOUT_MS);
    const { counts, logs } = replySchema.parse(response.data);
    const failure = logs?.find(({ type }) => type === 'failed-push');
    // The gateway counts nothing for a platform that it has no key for.
    if (counts === 0 || DEAD_TOKEN.test(failure?.error ?? '')) return fail('refused');
    if (failure) throw new Error(failure.error.replaceAll(device.token, '…'));
    return done;
  } catch (error) {
    context.log.warn({ reason: String(error) }, 'push not sent');
    return fail('unavailable');
  }
}
