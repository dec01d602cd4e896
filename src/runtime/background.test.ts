import { randomUUID } from 'node:crypto';

import { createAdaptorServer } from '@hono/node-server';
import { COINS } from '@pitlamp/core/coins/model';
import { probe } from '@pitlamp/core/discovery/probe';
import { listen } from '@pitlamp/core/http/listen';
import { MINUTE_MS, SECOND_MS } from '@pitlamp/core/time';
import { openSqlite } from '@pitlamp/hub/sqlite';
import { expect, onTestFinished, test, vi } from 'vitest';

import { runBackgroundRound } from '@/runtime/background';
import { currentPolicy } from '@/runtime/policy';
import { runtimeFor } from '@/runtime/runtime';

import { createLocalStore } from '../../dev/backend/localStore';
import { inMemory } from '../../dev/miners/inMemory';
import { createLan } from '../../dev/miners/lan';
import { STAND_INS } from '../../dev/miners/standIns';
import { createManualClock } from '../../test/support/clock';
import { createMemorySecrets } from '../../test/support/storage';

vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));

const BITCOIN = {
  symbol: 'BTC',
  ...COINS.BTC,
  difficulty: 2e14,
  priceUsd: null,
  blockReward: null,
  fetchedAt: '2027-01-01T00:00:00Z',
  priceFetchedAt: null,
};

async function closedApp() {
  const fetch = ({ url }) => Response.json(url.endsWith('/coins') ? [BITCOIN] : []);
  const backend = await listen(createAdaptorServer({ fetch }), '127.0.0.1', 0);
  onTestFinished(backend.close);
  const clock = createManualClock();
  const { plug, transport, network } = createLan({ clock, wire: inMemory });
  const services = {
    clock,
    transport,
    network,
    backendUrl: backend.url,
    newId: randomUUID,
    billing: createLocalStore(clock),
    secureStorage: createMemorySecrets(),
    openSql: async () => openSqlite(':memory:'),
    notifications: { schedule: vi.fn(async () => true) },
    widget: { show: vi.fn(async () => undefined) },
  };
  const { client, fleet } = await runtimeFor(services);
  const standIn = STAND_INS['bitaxe-gamma']({ clock, rebootMs: 0 });
  await fleet.addMiner((await probe(client, { host: await plug(standIn), port: 80 })).value);
  return { services, fleet, machine: standIn.machine };
}

test('a round judges by the plan and the difficulty of now', async () => {
  const { services, fleet, machine } = await closedApp();
  await services.billing.purchase('monthly');
  machine.pools[0].worker = 'thief.a';
  machine.reboot();
  await services.clock.advance(15 * MINUTE_MS);
  expect(currentPolicy().alertTypes).not.toContain('pool-changed');

  await runBackgroundRound(services);

  expect(fleet.state.getState().events).toMatchObject([{ ruleType: 'pool-changed' }]);
  expect(services.notifications.schedule).toHaveBeenCalledOnce();
  expect(currentPolicy().difficulties).toEqual({ BTC: BITCOIN.difficulty });
});

test('a store that never answers holds up neither the widget nor the end of the round', async () => {
  const { services } = await closedApp();
  services.billing.getEntitlement = () => new Promise(() => undefined);

  const round = runBackgroundRound(services);
  await services.clock.advance(2 * SECOND_MS);
  await vi.waitFor(() => expect(services.widget.show).toHaveBeenCalledOnce(), 10_000);
  await services.clock.advance(23 * SECOND_MS);

  await expect(round).resolves.toBeUndefined();
});
