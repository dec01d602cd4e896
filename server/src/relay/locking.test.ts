import { MINUTE_MS } from '@pitlamp/core/time';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { startTestBackend } from '../../../test/support/backend';
import { linkHome } from '../../../test/support/relay';

const backend = await startTestBackend();
const { db, clock, gateway } = backend;
afterAll(backend.stop);

/** Deletes every row of a table, with `work` between the locking of them and the cascade. */
const deleteAround = (table, work) =>
  db.transaction().execute(async (deletion) => {
    await deletion.selectFrom(table).select('id').forUpdate().execute();
    await work(deletion);
    await deletion.deleteFrom(table).execute();
  });

async function isAnyWaiting() {
  const waiting = sql`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(db)).rows.length > 0;
}

async function staySilent(minutes) {
  for (let minute = 0; minute < minutes; minute += 1) {
    await clock.advance(MINUTE_MS);
    await backend.runJob('watch-silence');
  }
}

test.each(['accounts', 'sessions'])('a push gives way to a deletion from %s', async (table) => {
  const home = await linkHome(backend);
  const phone = await home.addPhone();
  gateway.condition = 'down';
  await home.send(home.event('block-found'));
  await backend.runJob('deliver-alerts');
  await clock.advance(MINUTE_MS);
  gateway.condition = 'up';

  await deleteAround(table, () => backend.runJob('deliver-alerts'));

  expect(await phone.pushes()).toEqual([]);
});

test.each([
  ['an alarm', () => staySilent(6)],
  ['a new push token', (home) => home.addPhone()],
  ['a claim', (home) => home.ask('POST', '/me/device/claims', { eventIds: ['a'] })],
])('%s that waits for the deletion of its account holds nothing that it needs', async (_, act) => {
  const home = await linkHome(backend);
  await home.addPhone();
  await home.beat();
  let acting;

  await deleteAround('accounts', async (deletion) => {
    acting = act(home);
    await expect.poll(isAnyWaiting, { timeout: 10_000 }).toBe(true);
    for (const table of ['hubs', 'sessions', 'devices'] as const) {
      await deletion.selectFrom(table).selectAll().forUpdate().noWait().execute();
    }
  });

  expect((await acting)?.status).not.toBe(500);
  expect(await home.subjects()).toEqual([]);
});
