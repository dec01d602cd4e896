/** A house with stand-in miners, a real hub and real phone engines, all on one clock to move. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { probe } from '@pitlamp/core/discovery/probe';
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { createEngine } from '@pitlamp/core/fleet/engine';
import { createHubClient } from '@pitlamp/core/hub/client';
import { startHub } from '@pitlamp/hub/hub';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';

import { inMemory } from '../../dev/miners/inMemory';
import { createLan } from '../../dev/miners/lan';
import { STAND_INS } from '../../dev/miners/standIns';
import { createManualClock } from './clock';
import { policyOf } from './engineRig';
import { createMemorySecrets, openTestDatabase } from './storage';

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'pitlamp-hub-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return join(folder, 'data');
}

async function createPhone({ lan, clock }) {
  const phone = {
    tier: 'premium',
    link: null,
    notified: [],
    minerCalls: 0,
    findPushed: async () => [],
  };
  const counted = (way) => (request) => ((phone.minerCalls += 1), lan.transport[way](request));
  const transport = { http: counted('http'), socket: counted('socket') };
  const client = createMinerClient({ transport, clock, drivers: DRIVERS });
  const secrets = createMemorySecrets();
  const engine = await createEngine({
    db: await openTestDatabase(),
    client,
    clock,
    network: lan.network,
    secrets,
    newId: randomUUID,
    policy: policyOf(phone.tier),
    notify: async (events) => phone.notified.push(...events) > 0,
  });
  const hub = createHubClient({
    engine,
    clock,
    secrets,
    findPushed: (eventIds) => phone.findPushed(eventIds),
    policy: () => policyOf(phone.tier),
    mayReadHub: () => phone.tier === 'premium',
    savedLink: null,
    saveLink: (link) => void (phone.link = link),
  });
  onTestFinished(() => hub.fleet.stop());

  return Object.assign(phone, {
    hub,
    engine,
    secrets,
    fleet: hub.fleet,
    state: hub.fleet.state.getState,
    watch: hub.watch.getState,
    names: () => hub.fleet.state.getState().miners.map(({ name }) => name),
    async add({ host, login }, name) {
      const miner = (await probe(client, { host, port: 80 }, { login })).value;
      return hub.fleet.addMiner({ ...miner, name });
    },
    async setTier(tier) {
      phone.tier = tier;
      engine.setPolicy(policyOf(tier));
      await hub.consult();
    },
  });
}

export async function startHouse({ clock = createManualClock() } = {}) {
  const lan = createLan({ clock, wire: inMemory });
  const dataDir = await temporaryFolder();
  const logLines = [];
  const log = pino({}, { write: (line) => void logLines.push(line) });
  const parts = { dataDir, host: '127.0.0.1', transport: lan.atHome.transport, clock, log };

  const house = {
    clock,
    lan,
    dataDir,
    logLines,
    hub: await startHub({ ...parts, port: 0 }),
    /** At the same address and, unless told otherwise, on the same data. */
    async restartHub(changes = {}) {
      await house.hub.stop();
      house.hub = await startHub({ ...parts, port: house.hub.port, ...changes });
    },
    async plug(model = 'bitaxe-gamma', options = {}) {
      const standIn = STAND_INS[model]({ clock, ...options });
      const login = model.startsWith('antminer') ? { user: 'root', password: 'root' } : null;
      return { standIn, login, machine: standIn.machine, host: await lan.plug(standIn) };
    },
    newPhone: () => createPhone(house),
    pair: async (phone, phoneName = 'A phone') =>
      phone.hub.pair({ url: house.hub.url, code: await house.hub.issueCode(), phoneName }),
  };
  onTestFinished(() => house.hub.stop());
  return house;
}

/** One miner, called Shed, that a phone has handed to the hub. The app is closed. */
export async function startPairedHouse(options = {}) {
  const house = await startHouse(options);
  const phone = await house.newPhone();
  const plugged = await house.plug();
  const { id } = (await phone.add(plugged, 'Shed')).value;
  await house.pair(phone);
  await house.clock.advance(10_000);
  return { house, phone, shed: { ...plugged, id }, clock: house.clock };
}
