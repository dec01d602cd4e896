/** A push gateway that answers as gorush does with `core.sync` on, and keeps what it is sent. */
import { createAdaptorServer } from '@hono/node-server';
import { listen } from '@pitlamp/core/http/listen';
import { Hono } from 'hono';
import { z } from 'zod';

const notificationSchema = z.looseObject({
  notif_id: z.string(),
  tokens: z.array(z.string()).min(1),
  platform: z.literal([1, 2]),
  title: z.string(),
  message: z.string(),
  topic: z.string().optional(),
  data: z.object({ body: z.record(z.string(), z.unknown()) }),
});
type Notification = z.infer<typeof notificationSchema>;

const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

export async function startGateway() {
  const pushes: Notification[] = [];
  /** The error that Apple or Google gives for a token. */
  const tokenErrors = new Map<string, string>();
  const state = { condition: 'up' as 'up' | 'down' };

  function push(notification: Notification) {
    const { notif_id, tokens, platform, message } = notification;
    const error = tokens.map((token) => tokenErrors.get(token)).find(Boolean);
    if (!error) pushes.push(notification);
    const entry = { notif_id, type: 'failed-push', token: '**********', message, error };
    return error ? [{ ...entry, platform: platform === 1 ? 'ios' : 'android' }] : [];
  }

  const app = new Hono().post('/api/push', async (http) => {
    if (state.condition === 'down') return http.text('Bad Gateway', 502);
    const { data, error } = requestSchema.safeParse(await http.req.json());
    if (!data) return http.json({ code: 400, message: error.message }, 400);
    const { notifications } = data;
    const counts = notifications.reduce((sum, n) => sum + n.tokens.length + (n.topic ? 1 : 0), 0);
    return http.json({ success: 'ok', counts, logs: notifications.flatMap(push) });
  });

  const { url, close } = await listen(createAdaptorServer(app), '127.0.0.1', 0);
  return Object.assign(state, { url, pushes, tokenErrors, close });
}
