import { createAdaptorServer } from '@hono/node-server';
import { listen } from '@pitlamp/core/http/listen';
import { HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startTestBackend } from '../../../test/support/backend';
import { linkHome } from '../../../test/support/relay';

let proxyStatus;
const fetch = () => new Response(null, { status: proxyStatus });
const proxy = await listen(createAdaptorServer({ fetch }), '127.0.0.1', 0);
const backend = await startTestBackend({ env: { PUBLIC_URL: proxy.url } });
afterAll(() => backend.stop().then(proxy.close));

async function pass(minutes, ...beating) {
  for (let minute = 0; minute < minutes; minute += 1) {
    await backend.clock.advance(MINUTE_MS);
    for (const one of beating) await one.beat();
    await backend.runJob('watch-silence');
  }
}

let home;
beforeEach(async () => {
  proxyStatus = 200;
  await backend.db.deleteFrom('hubs').execute();
  home = await linkHome(backend);
  await pass(6, home);
});

test('five silent minutes bring one alarm, and the return one message', async () => {
  await pass(4);
  expect(await home.subjects()).toEqual([]);
  await pass(1);
  expect(await home.subjects()).toEqual(['Home unreachable']);
  expect((await home.ask('GET', '/me')).body.hub.unreachable).toBe(true);

  await pass(30);
  await Promise.all([home.beat(), home.beat(), home.beat()]);
  await pass(10, home);
  expect(await home.subjects()).toEqual(['Home unreachable', 'Home is reachable again']);
});

test('two copies raise one alarm', async () => {
  const copy = await backend.startCopy();
  await pass(4);
  await backend.clock.advance(MINUTE_MS);
  await Promise.all([copy, backend].map((one) => one.runJob('watch-silence')));
  await copy.stop();
  expect(await home.subjects()).toEqual(['Home unreachable']);
});

test('a hub that has not yet used its credential raises none', async () => {
  await home.ask('PUT', '/me/hub', home.pairing);
  await pass(10);
  expect(await home.subjects()).toEqual([]);
});

test('after an outage of the backend, each hub gets five minutes to call again', async () => {
  const dead = await linkHome(backend);
  await dead.beat();
  await backend.halt();
  await backend.clock.advance(HOUR_MS);
  await backend.resume();

  await pass(4);
  expect(await dead.subjects()).toEqual([]);
  await pass(2, home);
  expect([await home.subjects(), await dead.subjects()]).toEqual([[], ['Home unreachable']]);
});

test('a backend that runs but cannot be reached at its public address alarms nobody', async () => {
  proxyStatus = 502;
  await pass(20);
  proxyStatus = 200;
  await pass(1);
  await pass(10, home);
  expect(await home.subjects()).toEqual([]);
});

test('while other homes get through, a public address that fails holds back no alarm', async () => {
  const other = await linkHome(backend);
  proxyStatus = 502;
  await pass(5, other);
  expect(await home.subjects()).toEqual(['Home unreachable']);
});

test('when every home goes quiet at once, only one that stays quiet is alarmed', async () => {
  const others = [await linkHome(backend), await linkHome(backend)];
  await pass(1, home, ...others);
  await pass(20);
  expect(await home.subjects()).toEqual([]);
  await pass(5, ...others);
  expect([await home.subjects(), await others[0].subjects()]).toEqual([['Home unreachable'], []]);
});

test.each([
  [200, ['Home unreachable']],
  [502, []],
])('after half an hour without any home, and a %i at its own address: %j', async (status, told) => {
  const homes = [home, await linkHome(backend), await linkHome(backend)];
  const subjects = () => Promise.all(homes.map((one) => one.subjects()));
  await pass(1, ...homes);
  proxyStatus = status;
  await pass(29);
  expect(await subjects()).toEqual([[], [], []]);
  await pass(1);
  await backend.runJob('deliver-alerts');
  expect(await subjects()).toEqual([told, told, told]);
});
