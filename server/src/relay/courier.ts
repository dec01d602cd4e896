/** Empties the outbox. Each channel has its own lanes, so that one outage holds up no other. */
import type { Channel } from '@pitlamp/core/contracts/relay';
import { MINUTE_MS, SECOND_MS } from '@pitlamp/core/time';

import type { Context } from '../context';
import { CHANNELS, type Outcome } from './channels';
import { inTransaction } from './outbox';
import type { QueuedMessage } from './tables';

const LANES = 3;
const DELAY_MS = {
  // Short enough that the next turn of the minutely job finds the message due.
  retry: 30 * SECOND_MS,
  // The fault may lie in this one message, so it does not keep its place in line.
  'set-aside': 10 * MINUTE_MS,
};

/** Blocks go first; all else reaches each recipient in the order that it was queued. */
const takeNext = ({ db, clock }: Context, channel: Channel) =>
  db
    .selectFrom('outbox')
    .selectAll()
    .where('channel', '=', channel)
    .where('dueAt', '<=', clock.now())
    .where((eb) => {
      const ahead = eb
        .selectFrom('outbox as ahead')
        .select('ahead.id')
        .whereRef('ahead.accountId', '=', 'outbox.accountId')
        .whereRef('ahead.sessionId', 'is not distinct from', 'outbox.sessionId')
        .whereRef('ahead.position', '<', 'outbox.position')
        .where('ahead.dueAt', '<=', clock.now() + DELAY_MS.retry);
      return eb('isBlock', '=', true).or(eb.not(eb.exists(ahead)));
    })
    .orderBy('isBlock', 'desc')
    .orderBy('position')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();

/**
 * Keeps the account and the session from being deleted during a send. False if that has begun: it
 * then waits for this message's row, so waiting for it in turn would be a deadlock.
 */
async function holdRecipient({ db }: Context, { accountId, sessionId }: QueuedMessage) {
  const hold = async (table: 'accounts' | 'sessions', id: string) => {
    const row = db.selectFrom(table).select('id').where('id', '=', id);
    return (await row.forKeyShare().skipLocked().execute()).length > 0;
  };
  return (await hold('accounts', accountId)) && (sessionId === null || hold('sessions', sessionId));
}

function settle({ db, clock }: Context, id: string, outcome: Outcome) {
  if (outcome === 'finished') return db.deleteFrom('outbox').where('id', '=', id).execute();
  const change =
    outcome === 'mail-instead'
      ? ({ channel: 'email', sessionId: null } as const)
      : { dueAt: clock.now() + DELAY_MS[outcome] };
  return db.updateTable('outbox').set(change).where('id', '=', id).execute();
}

/** The row stays locked while it is sent: no other copy takes it, and a crash frees it at once. */
const sendNext = (outer: Context, channel: Channel) =>
  inTransaction(outer, async (context) => {
    const message = await takeNext(context, channel);
    if (!message) return 'nothing-due';
    const isHeld = await holdRecipient(context, message);
    const outcome = isHeld ? await CHANNELS[channel](context, message) : 'retry';
    await settle(context, message.id, outcome);
    return outcome;
  });

export function createCourier(context: Context) {
  const lanes = { email: new Set<Promise<void>>(), push: new Set<Promise<void>>() };
  let wakes = 0;
  let isStopping = false;

  async function runLane(channel: Channel) {
    while (!isStopping) {
      const wakesBefore = wakes;
      const outcome = await sendNext(context, channel);
      if (outcome === 'mail-instead') wake();
      // Something that was queued during the look could have been missed by it.
      if (outcome === 'nothing-due' && wakes === wakesBefore) return;
    }
  }

  function addLane(channel: Channel) {
    if (lanes[channel].size >= LANES) return;
    const lane: Promise<void> = runLane(channel)
      .catch((err: unknown) => context.log.error({ err, channel }, 'delivery failed'))
      .finally(() => lanes[channel].delete(lane));
    lanes[channel].add(lane);
  }

  function wake() {
    wakes += 1;
    addLane('email');
    addLane('push');
  }

  async function idle() {
    await Promise.all([...lanes.email, ...lanes.push]);
  }

  return {
    /** Starts on what was just queued, without waiting for it. */
    wake,
    /** Resolves once all that is due has been tried. */
    drain() {
      for (let lane = 0; lane < LANES; lane += 1) wake();
      return idle();
    },
    stop() {
      isStopping = true;
      return idle();
    },
  };
}

export type Courier = ReturnType<typeof createCourier>;
