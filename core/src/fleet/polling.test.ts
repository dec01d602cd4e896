import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { createEngineRig, policyOf } from '../../../test/support/engineRig';
import { DAY_MS, MINUTE_MS } from '../time';

async function fleetOf(count: number) {
  const rig = await createEngineRig();
  const miners = [];
  for (let index = 0; index < count; index += 1) miners.push(await rig.add(`M${index}`));
  return { rig, miners };
}

describe('a round', () => {
  it('of 100 miners is published once and stored in one transaction, 48 requests at a time', async () => {
    const { rig, miners } = await fleetOf(100);
    for (const { machine } of miners) machine.faults.latencyMs = 150;
    await rig.watch(9000);
    const before = rig.state();
    const published = vi.fn();
    rig.engine.state.subscribe(published);
    const transactions = vi.spyOn(rig.parts.db, 'transaction');
    rig.askedHosts.length = 0;

    await rig.watch(1100);
    expect(rig.askedHosts).toHaveLength(48);
    await rig.watch(5000);
    expect(rig.askedHosts).toHaveLength(100);
    expect(published).toHaveBeenCalledTimes(1);
    expect(transactions).toHaveBeenCalledTimes(1);
    for (const part of ['miners', 'rules', 'events'] as const) {
      expect(rig.state()[part]).toBe(before[part]);
    }
  });

  it('is not held up by silent miners, however many', async () => {
    const { rig, miners } = await fleetOf(100);
    const live = miners.pop()!;
    for (const { machine } of miners) machine.faults.reply = 'silent';
    await rig.watch(31_500);
    for (let round = 0; round < 6; round += 1) {
      await rig.watch(10_000);
      expect(rig.clock.now() - live.vitals().lastSeenAt!).toBe(1500);
    }
  });

  it('joins a request that is in flight instead of sending another', async () => {
    const { rig, miners } = await fleetOf(1);
    miners[0]!.machine.faults.latencyMs = 5000;
    rig.askedHosts.length = 0;
    await rig.watch(1000);
    await rig.round();
    expect(rig.askedHosts).toHaveLength(1);
  });

  it('sends nothing once stopped', async () => {
    const { rig } = await fleetOf(2);
    await rig.watch(1000);
    await rig.engine.stop();
    rig.askedHosts.length = 0;
    rig.lan.goTo('home');
    await rig.clock.advance(MINUTE_MS);
    expect(rig.askedHosts).toEqual([]);
  });
});

describe('background rounds', () => {
  it('end within 25 s, and alert once on the miners that three of them missed', async () => {
    const { rig, miners } = await fleetOf(100);
    for (const { host } of miners.slice(0, 10)) rig.lan.unplug(host);
    const counts = [];
    for (let round = 0; round < 5; round += 1) {
      await rig.clock.advance(15 * MINUTE_MS);
      await rig.relaunch();
      const startMs = rig.clock.elapsedMs();
      await rig.round();
      expect(rig.clock.elapsedMs() - startMs).toBeLessThan(25_000);
      counts.push(rig.notifications.map((group) => group.length));
    }
    expect(counts).toEqual([[], [], [10], [10], [10]]);
  });

  it('end within 25 s away from home, and keep the last values and their time', async () => {
    const { rig } = await fleetOf(100);
    const { vitals } = rig.state();
    rig.lan.goTo('mobile-data');
    await rig.relaunch();
    await rig.round();
    expect(rig.clock.elapsedMs()).toBeLessThan(25_000);
    expect(rig.state()).toMatchObject({ away: true, vitals, events: [] });
  });
});

describe('storage', () => {
  it('that fails is flagged while readings and alerts go on, and catches up later', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    await sql`pragma query_only = on`.execute(rig.parts.db);
    a.machine.findBlock();
    await rig.watch(MINUTE_MS);
    expect(rig.state().storageFailed).toBe(true);
    expect(a.vitals().lastSeenAt).toBe(rig.clock.now());
    expect(await rig.engine.editMiner(a.id, { name: 'Z' })).toMatchObject({
      error: { reason: 'storage' },
    });
    expect(a.miner().name).toBe('A');

    await sql`pragma query_only = off`.execute(rig.parts.db);
    await rig.watch(10_000);
    expect(rig.state().storageFailed).toBe(false);
    await rig.relaunch();
    await rig.watch(MINUTE_MS);
    expect(rig.told()).toEqual(['block-found began A']);
    expect(rig.state().events).toContainEqual({ ...rig.notifications[0]![0], delivered: true });
  });

  it('is pruned daily, and at once when the user shortens the history', async () => {
    const rig = await createEngineRig({ policy: policyOf('free') });
    const { id } = await rig.add('A');
    async function daysKept() {
      const series = await rig.engine.readHistory({ minerId: id, metric: 'powerW', range: '30d' });
      return series.ok ? Math.floor((rig.clock.now() - series.value.points[0]!.at) / DAY_MS) : NaN;
    }
    for (let day = 0; day < 20; day += 1) {
      await rig.clock.advance(DAY_MS);
      await rig.round();
    }
    expect(await daysKept()).toBeOneOf([6, 7, 8]);
    rig.engine.setPolicy({ ...policyOf('free'), retentionCapDays: 2 });
    expect(await daysKept()).toBeOneOf([1, 2]);
  });
});
