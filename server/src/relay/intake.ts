/** Takes a hub's events: each once, and no more in an hour than its limits allow. */
import { groupAlerts } from '@pitlamp/core/alerts/grouping';
import type { RelayedEvent } from '@pitlamp/core/contracts/relay';
import { HOUR_MS } from '@pitlamp/core/time';

import type { Context } from '../context';
import { alertDraft } from './messages';
import { enqueue, inTransaction } from './outbox';

/** Counted apart, so that no flood of other alerts can hold up a block. */
const MESSAGES_PER_HOUR = { blocks: 30, others: 60 };

async function allowancesLeft({ db, clock }: Context, accountId: string) {
  const spent = await db
    .selectFrom('hubEvents')
    .select(['allowance', (eb) => eb.fn.countAll<number>().as('count')])
    .where('accountId', '=', accountId)
    .where('receivedAt', '>', clock.now() - HOUR_MS)
    .groupBy('allowance')
    .execute();
  const left = { ...MESSAGES_PER_HOUR };
  for (const { allowance, count } of spent) if (allowance) left[allowance] -= count;
  return left;
}

async function unseen({ db }: Context, accountId: string, events: RelayedEvent[]) {
  const byId = new Map(events.map((event) => [event.id, event]));
  const seen = await db
    .selectFrom('hubEvents')
    .select('eventId')
    .where('accountId', '=', accountId)
    .where('eventId', 'in', [...byId.keys()])
    .execute();
  for (const { eventId } of seen) byId.delete(eventId);
  return [...byId.values()]
    .map((event) => ({ ...event, occurredAt: Date.parse(event.occurredAt) }))
    .sort((a, b) => a.occurredAt - b.occurredAt);
}

/** Returns the ids of the events that were over a limit, which the hub keeps for later. */
export const takeEvents = (outer: Context, accountId: string, events: RelayedEvent[]) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    // Calls from one hub take turns, whichever copy of the backend they reach. Deleting the
    // account locks this row first too, so the two cannot deadlock.
    await db
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .forNoKeyUpdate()
      .execute();
    const left = await allowancesLeft(context, accountId);
    const groups = groupAlerts(await unseen(context, accountId, events));

    const drafts = [];
    const deferred = [];
    for (const group of groups) {
      const allowance = group[0].ruleType === 'block-found' ? 'blocks' : 'others';
      if (left[allowance] <= 0) {
        deferred.push(...group.map(({ id }) => id));
        continue;
      }
      left[allowance] -= 1;
      drafts.push(alertDraft(group));
      const taken = { accountId, receivedAt: clock.now() };
      await db
        .insertInto('hubEvents')
        .values(
          group.map(({ id }, at) => ({ ...taken, eventId: id, allowance: at ? null : allowance }))
        )
        .execute();
    }
    await enqueue(context, accountId, drafts);
    return deferred;
  });
