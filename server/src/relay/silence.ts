/** Silence is an alarm, but only for as long as the backend was there to listen. */
import { MINUTE_MS } from '@pitlamp/core/time';

import type { Context } from '../context';
import { callOut } from '../outbound';
import { hashToken } from '../secrets';
import { noticeDraft } from './messages';
import { enqueue, holdingAccount } from './outbox';

const SILENCE_MS = 5 * MINUTE_MS;
/** Sweeps and heartbeats come each minute, so a longer gap than this is a break. */
const BREAK_MS = 2.5 * MINUTE_MS;
/** When every one of this many homes goes quiet at once, the fault is probably at our end. */
const UNLIKELY_COINCIDENCE = 3;
/** One district's power cut looks the same, so that doubt holds alarms back only this long. */
const DOUBT_MS = 25 * MINUTE_MS;

/** Whether a hub could get through, as far as can be told from inside. */
async function isReachable({ db, clock, settings }: Context) {
  const { watched, lastHeardAt } = await db
    .selectFrom('hubs')
    .select(({ fn }) => [
      fn.count<number>('lastHeardAt').as('watched'),
      fn.max<number>('lastHeardAt').as('lastHeardAt'),
    ])
    .where('unreachable', '=', false)
    .executeTakeFirstOrThrow();
  const quietMs = clock.now() - lastHeardAt;
  if (watched > 0 && quietMs < BREAK_MS) return true;
  if (watched >= UNLIKELY_COINCIDENCE && quietMs <= DOUBT_MS) return false;
  if (!settings.PUBLIC_URL) return true;
  return callOut({ baseURL: settings.PUBLIC_URL, url: '/health' }).then(
    () => true,
    () => false
  );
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

interface SeenHub {
  accountId: string;
  unreachable: boolean;
  lastHeardAt?: number;
}

/** Raises or ends a hub's alarm and says so, unless it has changed since it was `seen`. */
const turn = (outer: Context, seen: SeenHub, at: number) =>
  holdingAccount(outer, seen.accountId, async (context) => {
    const { numUpdatedRows } = await context.db
      .updateTable('hubs')
      .set({ unreachable: !seen.unreachable })
      .where((eb) => eb.and(seen))
      .executeTakeFirstOrThrow();
    const news = noticeDraft(seen.unreachable ? 'reachable' : 'unreachable', at);
    if (numUpdatedRows > 0n) await enqueue(context, seen.accountId, [news]);
  });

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

  for (const hub of silent) await turn(context, hub, hub.lastHeardAt);
}

/** Notes that a hub was heard, and queues the news if that ends an alarm. */
export async function hearHub(context: Context, credential: string) {
  const now = context.clock.now();
  const hub = await context.db
    .updateTable('hubs')
    .set({ lastHeardAt: now })
    .where('credentialHash', '=', hashToken(credential))
    .returning(['accountId', 'unreachable'])
    .executeTakeFirst();
  if (hub?.unreachable) await turn(context, hub, now);
  return hub && { accountId: hub.accountId, isBack: hub.unreachable };
}
