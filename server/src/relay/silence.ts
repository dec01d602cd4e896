/** Silence is an alarm, but only for as long as the backend was there to listen. */
import { MINUTE_MS, SECOND_MS } from '@pitlamp/core/time';

import type { Context } from '../context';
import { noticeDraft } from './messages';
import { enqueue, inTransaction } from './outbox';

const SILENCE_MS = 5 * MINUTE_MS;
/** Sweeps and heartbeats come each minute, so a longer gap than this is a break. */
const BREAK_MS = 2.5 * MINUTE_MS;
/** When every one of this many homes goes quiet at once, the fault is at our end. */
const UNLIKELY_COINCIDENCE = 3;

/** Whether a hub could get through, as far as can be told from inside. */
async function isReachable({ db, clock, settings }: Context) {
  if (settings.PUBLIC_URL) {
    const request = { method: 'HEAD', signal: AbortSignal.timeout(10 * SECOND_MS) };
    const url = `${settings.PUBLIC_URL.replace(/\/$/, '')}/health`;
    const response = await fetch(url, request).catch(() => null);
    if (!response?.ok) return false;
  }
  const { watched, lastHeardAt } = await db
    .selectFrom('hubs')
    .select(({ fn }) => [
      fn.count<number>('lastHeardAt').as('watched'),
      fn.max<number>('lastHeardAt').as('lastHeardAt'),
    ])
    .where('unreachable', '=', false)
    .executeTakeFirstOrThrow();
  return watched < UNLIKELY_COINCIDENCE || clock.now() - lastHeardAt < BREAK_MS;
}

/** Notes this sweep, and returns for how long the backend has listened without a break. */
async function listenedMs(context: Context) {
  const now = context.clock.now();
  const reachable = await isReachable(context);
  if (!reachable) context.log.warn('hubs cannot reach the backend, so silence alarms wait');
  const { listeningSince } = await context.db
    .updateTable('silenceWatch')
    .set((eb) => ({
      sweptAt: now,
      listeningSince: reachable
        ? eb
            .case()
            .when('sweptAt', '>', now - BREAK_MS)
            .then(eb.ref('listeningSince'))
            .else(now)
            .end()
        : now,
    }))
    .returning('listeningSince')
    .executeTakeFirstOrThrow();
  return now - listeningSince;
}

/** Queues one "home unreachable" for each hub that has newly gone silent. */
export async function raiseSilenceAlarms(context: Context) {
  const silentSince = context.clock.now() - SILENCE_MS;
  if ((await listenedMs(context)) < SILENCE_MS) return;
  const silent = await context.db
    .selectFrom('hubs')
    .select(['accountId', 'lastHeardAt', 'unreachable'])
    .where('unreachable', '=', false)
    .where('lastHeardAt', '<=', silentSince)
    .$narrowType<{ lastHeardAt: number }>()
    .execute();

  for (const hub of silent) {
    await inTransaction(context, async (tx) => {
      // Unless the hub was heard, or another copy raised the alarm, in the meantime.
      const { numUpdatedRows } = await tx.db
        .updateTable('hubs')
        .set({ unreachable: true })
        .where((eb) => eb.and(hub))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return;
      await enqueue(tx, hub.accountId, [noticeDraft('unreachable', hub.lastHeardAt)]);
    });
  }
}

/** Notes that the hub was heard. Returns true if that ends an alarm, and then queues the news. */
export async function hearHub(context: Context, accountId: string) {
  const now = context.clock.now();
  const hub = await context.db
    .updateTable('hubs')
    .set({ lastHeardAt: now })
    .where('accountId', '=', accountId)
    .returning('unreachable')
    .executeTakeFirst();
  if (!hub?.unreachable) return false;

  await inTransaction(context, async (tx) => {
    const { numUpdatedRows } = await tx.db
      .updateTable('hubs')
      .set({ unreachable: false })
      .where((eb) => eb.and({ accountId, unreachable: true }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await enqueue(tx, accountId, [noticeDraft('reachable', now)]);
  });
  return true;
}
