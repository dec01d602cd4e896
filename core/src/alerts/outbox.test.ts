import { describe, expect, it, vi } from 'vitest';

import { createEngineRig } from '../../../test/support/engineRig';
import { createEngine } from '../fleet/engine';
import { DAY_MS, MINUTE_MS } from '../time';
import type { AlertEvent } from './model';

describe('a block', () => {
  it('that was found while the app was closed alerts once, at the next start', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    a.machine.findBlock();
    for (let day = 0; day < 3; day += 1) {
      await rig.relaunch();
      await rig.clock.advance(DAY_MS);
      await rig.watch(MINUTE_MS);
      expect(rig.told()).toEqual(['block-found began A']);
    }
  });

  it('is neither lost nor repeated by a kill between storing and notifying', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    const dies = vi.fn((_: AlertEvent[]) => new Promise<boolean>(() => undefined));
    await rig.relaunch({ notify: dies });
    a.machine.findBlock();
    void rig.engine.refresh();
    await rig.clock.advance(MINUTE_MS);

    rig.lan.goTo('mobile-data');
    rig.engine = await createEngine(rig.parts);
    await rig.round();
    rig.lan.goTo('home');
    await rig.relaunch();
    await rig.round();
    expect(rig.told()).toEqual(['block-found began A']);
    expect(rig.notifications).toEqual(dies.mock.calls[0]);
  });

  it('does not wait for a slow miner', async () => {
    const rig = await createEngineRig();
    const [a, b] = [await rig.add('A'), await rig.add('B')];
    b.machine.faults.latencyMs = 5000;
    a.machine.findBlock();
    await rig.watch(1);
    expect(rig.told()).toEqual(['block-found began A']);
  });

  it('is tried again after an error, but not after a refusal', async () => {
    const notify = vi.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue(false);
    const rig = await createEngineRig({ notify });
    (await rig.add('A')).machine.findBlock();
    await rig.watch(MINUTE_MS);
    expect(notify).toHaveBeenCalledTimes(2);
    const block = rig.state().events.find(({ ruleType }) => ruleType === 'block-found');
    expect(block).toMatchObject({ silent: false, delivered: false });
  });
});

describe('many miners', () => {
  async function fleetOf(count: number) {
    const rig = await createEngineRig();
    const miners = [];
    for (let index = 0; index < count; index += 1) miners.push(await rig.add(`M${index}`));
    await rig.watch(5000);
    return { rig, halves: [miners.slice(0, count / 2), miners.slice(count / 2)] };
  }

  it.each([4, 100])('lost over two rounds make one notification, for %i miners', async (count) => {
    const { rig, halves } = await fleetOf(count);
    for (const reply of ['silent', null] as const) {
      for (const half of halves) {
        for (const { machine } of half) machine.faults.reply = reply;
        await rig.watch(10_000);
      }
      await rig.watch(2 * MINUTE_MS);
    }
    expect(rig.notifications.map((group) => [group[0]!.facts.phase, group.length])).toEqual([
      ['began', count],
      ['over', count],
    ]);
  });

  it('that lose their pool make one notification', async () => {
    const { rig, halves } = await fleetOf(4);
    for (const half of halves) {
      for (const { machine } of half) machine.activePool = null;
      await rig.watch(20_000);
    }
    await rig.watch(6 * MINUTE_MS);
    expect(rig.told()).toEqual(['not-hashing began M0 M1 M2 M3']);
  });
});
