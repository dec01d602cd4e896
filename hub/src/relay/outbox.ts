/** Events that the backend does not have yet. They wait on disk, so a restart loses none. */
import { MAX_EVENTS_PER_CALL, type RelayedEvent } from '@pitlamp/core/contracts/relay';

import type { HubDatabase } from '../database';

export function createOutbox(db: HubDatabase) {
  return {
    /** An event that is already waiting is not added again. */
    async add(events: RelayedEvent[]) {
      const rows = events.map((event) => ({
        eventId: event.id,
        isBlock: Number(event.ruleType === 'block-found'),
        occurredAt: Date.parse(event.occurredAt),
        json: JSON.stringify(event),
      }));
      await db.insertInto('outbox').orIgnore().values(rows).execute();
    },

    /** Blocks first, then the oldest. */
    async nextBatch() {
      const rows = await db
        .selectFrom('outbox')
        .select('json')
        .orderBy('isBlock', 'desc')
        .orderBy('occurredAt')
        .limit(MAX_EVENTS_PER_CALL)
        .execute();
      return rows.map(({ json }) => JSON.parse(json) as RelayedEvent);
    },

    async count() {
      const { count } = await db
        .selectFrom('outbox')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      return count;
    },

    remove: (ids: string[]) => db.deleteFrom('outbox').where('eventId', 'in', ids).execute(),
    removeBefore: (at: number) => db.deleteFrom('outbox').where('occurredAt', '<', at).execute(),
    clear: () => db.deleteFrom('outbox').execute(),
  };
}
