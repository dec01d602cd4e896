import { expect, test } from 'vitest';

import { inMemory } from '../../../dev/miners/inMemory';
import { homeAddress } from '../../../dev/miners/lan';
import { STAND_INS } from '../../../dev/miners/standIns';
import { answering, startMinerLan } from '../../../test/support/minerLan';
import { hostsOf, subnetOf } from './subnet';
import { sweep } from './sweep';

const HOSTS = hostsOf(subnetOf(homeAddress(1)));

function setUp() {
  const network = startMinerLan({ wire: inMemory });
  const listed = [];
  const onFound = ({ endpoint }) => listed.push(endpoint.host);
  const start = (options) => sweep(network.client, HOSTS, { onFound, ...options });
  return { ...network, listed, start };
}

test('lists every kind of miner and no router, and sends no password', async () => {
  const { plug, start, clock, listed, requests } = setUp();
  const miners = await Promise.all(Object.keys(STAND_INS).map((model) => plug(model)));
  await plug('bitaxe-gamma', { alter: answering('<html><a href="/cgi-bin/luci">LuCI</a></html>') });

  const [found] = await Promise.all([start(), clock.advance(30_000)]);

  expect(listed.toSorted()).toEqual(miners.map(({ host }) => host).toSorted());
  expect(found).toHaveLength(miners.length);
  expect(requests.filter(({ headers, body }) => headers ?? body)).toEqual([]);
});

test('lists a prompt miner in the quick pass, and still finds one that takes 3 s', async () => {
  const { plug, start, clock, listed } = setUp();
  const slow = await plug('avalon-nano-3s', { host: homeAddress(5) });
  const prompt = await plug('bitaxe-gamma', { host: homeAddress(254) });
  slow.machine.faults.latencyMs = 3000;
  prompt.machine.faults.latencyMs = 150;

  const finished = start();
  await clock.advance(5000);
  expect(listed).toEqual([prompt.host]);
  await Promise.all([finished, clock.advance(40_000)]);
  expect(listed).toEqual([prompt.host, slow.host]);
});

test("keeps within a phone's requests, and opens a socket only where there was life", async () => {
  const { plug, start, clock, listed, requests, load } = setUp();
  const { host } = await plug('avalon-nano-3s', { alter: (one) => ({ ...one, http: undefined }) });

  await Promise.all([start(), clock.advance(30_000)]);

  expect(listed).toEqual([host]);
  expect(load.peak).toBeLessThan(64);
  expect(requests.filter((request) => 'framing' in request && request.host !== host)).toEqual([]);
});

test('asks a host nothing twice', async () => {
  const { plug, client, requests } = setUp();
  const { host } = await plug('elphapex-dg-home');
  expect(await sweep(client, [host])).toHaveLength(1);
  const asked = requests.map(({ path, text, port }) => `${port} ${path ?? text}`);
  expect(asked).toEqual([...new Set(asked)]);
});

test('lists every kind of miner within five replies when all hosts are asked at once', async () => {
  const { plug, start, clock, listed, requests } = setUp();
  const miners = await Promise.all(Object.keys(STAND_INS).map((model) => plug(model)));
  for (const { machine } of miners) machine.faults.latencyMs = 150;

  const finished = start({ hostsAtOnce: HOSTS.length });
  await clock.advance(5 * 150);
  expect(listed).toHaveLength(miners.length);
  await Promise.all([finished, clock.advance(4000)]);
  expect(requests.filter(({ host }) => host === homeAddress(254))).toHaveLength(1);
});

test('reports its progress through both passes', async () => {
  const { plug, start, clock } = setUp();
  await plug('bitaxe-gamma');
  const steps = [];
  await Promise.all([start({ onProgress: (step) => steps.push(step) }), clock.advance(30_000)]);
  expect(steps.filter(({ asked, total }) => asked === total)).toEqual([
    { pass: 'quick', asked: 254, total: 254 },
    { pass: 'patient', asked: 253, total: 253 },
  ]);
});

test('stops at once when cancelled, and keeps what it found', async () => {
  const { plug, start, clock, requests, load } = setUp();
  await plug('bitaxe-gamma');
  const cancel = new AbortController();
  const finished = start({ signal: cancel.signal });
  await clock.advance(100);
  const sentCount = requests.length;

  cancel.abort();

  expect(await finished).toMatchObject([{ model: 'Bitaxe Gamma' }]);
  expect([requests.length, load.now]).toEqual([sentCount, 0]);
});
