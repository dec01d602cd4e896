import { readFile } from 'node:fs/promises';

import { MINUTE_MS } from '@pitlamp/core/time';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { createDatabase } from '../../../dev/backend/database';
import { startTestBackend } from '../../../test/support/backend';
import { createManualClock } from '../../../test/support/clock';
import { createLog } from '../log';
import { createPool, openDatabase } from './database';

const FIXTURE = new URL('../../../test/fixtures/backend-1.0.sql', import.meta.url);
const WRITTEN_AT = '2027-01-04T12:00:00.000Z';
const SERVER_SECRET = 'the secret that the fixture was written with';
/** What the fixture holds the hashes of. */
const ISSUED = {
  ann: 'cJdShAgR67XvlfsWa1DFzGzn5CMEGW00d6LXYePb5iE',
  bob: '3WXfA8eROFGgYJlHJiWMa_eIozGb8lfx0rDXUC-_2D8',
  hub: 'CzMLjyhzoKkfYWkP8VBeG2aLJ5QSbiQ6zYXhNAOljEQ',
  code: '645967',
};

async function restore() {
  const database = await createDatabase();
  const pool = createPool(database.url, createLog('silent'));
  onTestFinished(() => pool.end().then(database.drop));
  await pool.query(await readFile(FIXTURE, 'utf8'));
  return { url: database.url, pool };
}

async function rowsByTable(pool) {
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const names = tables.rows
    .map(({ tablename }) => tablename)
    .filter((name) => name !== 'backendMigrations');
  const read = async (name) =>
    (await pool.query(`select * from ${pg.escapeIdentifier(name)} t order by t`)).rows;
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await read(name)])));
}

test('migrating a version 1.0 database keeps every row', async () => {
  const { pool } = await restore();
  const before = await rowsByTable(pool);
  expect(Object.values(before).map((rows) => rows.length > 0)).toEqual(Array(16).fill(true));
  await openDatabase(pool);
  expect(await rowsByTable(pool)).toMatchObject(before);
});

test('the backend carries on from a version 1.0 database', async () => {
  const { url: DATABASE_URL } = await restore();
  const clock = createManualClock(Date.parse(WRITTEN_AT) + MINUTE_MS);
  const backend = await startTestBackend({ env: { DATABASE_URL, SERVER_SECRET }, clock });
  onTestFinished(backend.stop);
  const get = async (path, token) => (await backend.request('GET', path, { token })).body;
  const post = async (path, body, token) =>
    (await backend.request('POST', path, { token, body })).body;

  // Ann's lifetime plan was refunded, and Bob's yearly plan replaced a monthly one that ends later.
  expect((await get('/entitlement', ISSUED.ann)).source).toBe('monthly');
  expect((await get('/entitlement', ISSUED.bob)).source).toBe('yearly');
  expect(await get('/me/alerts', ISSUED.ann)).toMatchObject({
    language: 'de',
    temperatureUnit: 'F',
    timeZone: 'Europe/Berlin',
    deviceRegistered: true,
    hub: { hubId: 'hub-1', url: 'http://127.0.0.1:7878', lastHeardAt: WRITTEN_AT },
  });
  const { token } = await post('/auth/session', { email: 'cy@example.com', code: ISSUED.code });
  expect((await get('/me/alerts', token)).language).toBe('fr');

  expect(await get('/coins')).toMatchObject([
    { symbol: 'BTC', difficulty: 1e14, priceUsd: 65_000, fetchedAt: WRITTEN_AT },
    { symbol: 'XEC', blockReward: 1_812_500, priceUsd: null },
  ]);
  expect(await get('/fx')).toContainEqual({ currency: 'GBP', perUsd: 0.78, fetchedAt: WRITTEN_AT });

  // One alert had gone out, and stays sent. A block was still in the outbox.
  const facts = { minerName: 'Again', phase: 'began' };
  const sent = { id: 'sent', ruleType: 'offline', minerId: 'a', occurredAt: WRITTEN_AT, facts };
  expect(await post('/hub/events', { events: [sent] }, ISSUED.hub)).toEqual({ deferred: [] });
  const claim = await post('/me/device/claims', { eventIds: ['sent'] }, ISSUED.ann);
  expect(claim.pushed).toEqual(['sent']);
  await backend.runJob('deliver-alerts');
  const title = "Ann's Küche hat einen Block gefunden!";
  expect(backend.mailbox.mails).toMatchObject([{ to: 'ann@example.com', subject: title }]);
  expect(backend.gateway.pushes).toMatchObject([{ tokens: ['a1b2c3d4'], title }]);
});
