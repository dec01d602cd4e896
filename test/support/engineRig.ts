/** The real engine on real SQLite, with a manual clock and a make-believe network. */
import type { AlertEvent } from '@pitlamp/core/alerts/model';
import { probe } from '@pitlamp/core/discovery/probe';
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { createEngine, type EngineParts, type Policy } from '@pitlamp/core/fleet/engine';
import type { Transport } from '@pitlamp/core/ports/transport';
import { TIERS, type Tier } from '@pitlamp/core/tiers';
import { randomUUID } from 'node:crypto';

import { inMemory } from '../../dev/miners/inMemory';
import { createLan } from '../../dev/miners/lan';
import { createManualClock } from './clock';
import { PLAIN_DRIVERS, plainMiner, type PlainOptions } from './plainFirmware';
import { createMemorySecrets, openTestDatabase } from './storage';

type ManualClock = ReturnType<typeof createManualClock>;

export function policyOf(tier: Tier): Policy {
  const { maxMiners, alertTypes, retentionDays } = TIERS[tier];
  return {
    maxMiners,
    alertTypes,
    retentionDays,
    retentionCapDays: null,
    difficulties: { BTC: 1e14 },
  };
}

/** Moves the clock on until `work` is done. */
export async function runOut<T>(clock: ManualClock, work: Promise<T>) {
  let isDone = false;
  const watched = work.finally(() => (isDone = true));
  watched.catch(() => undefined);
  await clock.advance(0);
  while (!isDone) await clock.advance(500);
  return watched;
}

export function createHome() {
  const clock = createManualClock();
  return { clock, lan: createLan({ clock, wire: inMemory }) };
}

export async function createEngineRig(overrides: Partial<EngineParts> = {}, home = createHome()) {
  const { clock, lan } = home;
  const notifications: AlertEvent[][] = [];
  const secrets = createMemorySecrets();
  const askedHosts: string[] = [];
  const transport: Transport = {
    ...lan.transport,
    http(request) {
      askedHosts.push(request.host);
      return lan.transport.http(request);
    },
  };
  const parts: EngineParts = {
    db: await openTestDatabase(),
    client: createMinerClient({ transport, clock, drivers: PLAIN_DRIVERS }),
    clock,
    network: lan.network,
    secrets,
    newId: randomUUID,
    policy: policyOf('premium'),
    notify: async (events) => notifications.push(events) > 0,
    ...overrides,
  };

  async function plug(options: PlainOptions = {}) {
    const standIn = plainMiner({ clock, ...options });
    const host = await lan.plug(standIn);
    const login = options.password ? { user: 'root', password: options.password } : null;
    const probed = await probe(parts.client, { host, port: 80 }, { login });
    if (!probed.ok) throw new Error(probed.error.reason);
    return { ...standIn, standIn, host, candidate: probed.value };
  }

  const rig = {
    ...home,
    parts,
    secrets,
    notifications,
    askedHosts,
    engine: await createEngine(parts),
    plug,
    state: () => rig.engine.state.getState(),
    /** Each notification as "type phase names". */
    told: () =>
      notifications.map((group) => {
        const names = group.map(({ facts }) => facts.minerName).sort();
        return [group[0]!.ruleType, group[0]!.facts.phase, ...names].join(' ');
      }),
    async add(name: string, options: PlainOptions = {}) {
      const plugged = await plug(options);
      const added = await rig.engine.addMiner({ ...plugged.candidate, name });
      if (!added.ok) throw new Error(added.error.reason);
      const { id } = added.value;
      const miner = () => rig.state().miners.find((one) => one.id === id)!;
      return { ...plugged, id, miner, vitals: () => rig.state().vitals[id]! };
    },
    /** One round, however long its silent miners take. */
    round: () => runOut(clock, rig.engine.refresh()),
    /** Polls every 10 s for this long. */
    async watch(forMs: number) {
      rig.engine.start();
      await clock.advance(forMs);
    },
    /** Closes the app, and opens a new one on the same database. */
    async relaunch(changes: Partial<EngineParts> = {}) {
      await rig.engine.stop();
      rig.engine = await createEngine({ ...parts, ...changes });
    },
  };
  return rig;
}
