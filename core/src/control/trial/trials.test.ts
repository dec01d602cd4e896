import { expect, test } from 'vitest';

import { NERD_CODE } from '../../../../dev/miners/open/nerdGate';
import { createControlRig, ended, stopped } from '../../../../test/support/controlRig';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { undoOf } from '../changeLog';
import { READING_INTERVAL_MS } from './watch';

const STOCK = { frequencyMhz: 525, coreVoltageMv: 1150 };
const PERFORMANCE = { frequencyMhz: 600, coreVoltageMv: 1200 };
const ONE_READING_MS = READING_INTERVAL_MS + 1000;

async function onTrial(options = {}) {
  const rig = await createControlRig();
  const gamma = await rig.add('bitaxe-gamma', options);
  expect(await gamma.tryPreset('performance')).toEqual(ended('applied'));
  return { rig, ...gamma };
}

test('a preset that holds up is kept, with its figures before and after', async () => {
  const { rig, machine, trial } = await onTrial({ wobble: 0.1 });
  await rig.pass(5 * MINUTE_MS);
  expect(trial()).toMatchObject({ stage: 'running' });
  await rig.pass(6 * MINUTE_MS);

  const { stage, before, after } = trial()!;
  expect(stage).toBe('kept');
  expect(after!.hashrateThs).toBeGreaterThan(before.hashrateThs!);
  expect(after!.efficiencyJth).toBeGreaterThan(before.efficiencyJth!);
  expect(machine.running).toMatchObject(PERFORMANCE);
  expect(machine.writes).toHaveLength(1);
});

test('reverts at the first hot reading', async () => {
  const rig = await createControlRig();
  const gamma = await rig.add('bitaxe-gamma');
  gamma.machine.configure({ fanMode: 'manual', fanPct: 40 });
  await gamma.tryPreset('performance');
  await rig.pass(ONE_READING_MS);

  expect(gamma.trial()).toMatchObject({ stage: 'reverted', cause: 'heat' });
  expect(undoOf((await gamma.log())[0]!)).toBeNull();
  expect(gamma.machine.running).toMatchObject(STOCK);
});

test.each([
  [{ vrTempC: 96 }, 'heat'],
  [{ errorPct: 8 }, 'errors'],
  [{ hashrateThs: 0.8 }, 'lost-hashrate'],
  [{ hashrateThs: 0 }, 'lost-hashrate'],
])('reverts on %o', async (pinned, cause) => {
  const { rig, machine, trial } = await onTrial();
  machine.pinned = pinned;
  await rig.pass(3 * MINUTE_MS);
  expect(trial()).toMatchObject({ stage: 'reverted', cause });
  expect(machine.running).toMatchObject(STOCK);
});

test('reverts when the pool rejects its shares', async () => {
  const { rig, machine, trial } = await onTrial();
  await rig.pass(2 * MINUTE_MS);
  machine.pinned.sharesRejected = machine.read().sharesRejected + 6;
  await rig.pass(ONE_READING_MS);
  expect(trial()).toMatchObject({ stage: 'reverted', cause: 'errors' });
});

test.each(['bitaxe-gamma', 'avalon-nano-3s', 'braiins-mini-miner', 'luxos-s19'] as const)(
  'the lower hashrate of Eco is no failure on %s',
  async (model) => {
    const rig = await createControlRig();
    const miner = await rig.add(model);
    expect(await miner.tryPreset('eco')).toEqual(ended('applied'));
    await rig.pass(16 * MINUTE_MS);
    expect(miner.trial()).toMatchObject({ stage: 'kept' });
    expect(miner.machine.read().powerW).toBeLessThan(miner.machine.rating.powerW);
  }
);

test('a hot miner may try a cooler preset, which is not undone if it gets hotter still', async () => {
  const rig = await createControlRig();
  const gamma = await rig.add('bitaxe-gamma');
  gamma.machine.pinned.chipTempC = 71;
  expect(await gamma.tryPreset('performance')).toEqual(stopped('too-hot'));
  await gamma.tryPreset('eco');
  await rig.pass(MINUTE_MS);
  expect(gamma.trial()).toMatchObject({ stage: 'running' });

  gamma.machine.pinned.chipTempC = 74;
  await rig.pass(ONE_READING_MS);
  expect(gamma.trial()).toMatchObject({ stage: 'left-lower', cause: 'heat' });
  expect(gamma.machine.running.frequencyMhz).toBe(400);
});

test('a trial cut short by closing the app is undone at the next start', async () => {
  const { rig, machine, trial } = await onTrial();
  await rig.relaunch();
  expect(trial()).toMatchObject({ stage: 'reverted', cause: 'interrupted' });
  expect(machine.running).toMatchObject(STOCK);
});

test('the way back is on disk before the preset is sent, or the preset is not sent', async () => {
  const rig = await createControlRig();
  const [gamma, other] = [await rig.add('bitaxe-gamma'), await rig.add('bitaxe-gamma')];
  const stored: unknown[] = [];
  rig.carryWrite = async (send) => {
    const rows = await rig.db.selectFrom('trials').select('document').execute();
    stored.push(...rows.map(({ document }) => JSON.parse(document)));
    return send();
  };
  await gamma.tryPreset('performance');
  expect(stored).toMatchObject([{ wayBack: STOCK }]);

  await rig.db.schema.dropTable('trials').execute();
  expect(await other.tryPreset('performance')).toEqual(stopped('storage'));
  expect(other.machine.writes).toEqual([]);
  expect(other.trial()).toBeUndefined();
});

test('a phone that slept has not watched, so the trial is undone', async () => {
  const { rig, trial } = await onTrial();
  rig.clock.shiftWallTime(HOUR_MS);
  await rig.pass(ONE_READING_MS);
  expect(trial()).toMatchObject({ stage: 'reverted', cause: 'interrupted' });
});

test.each([
  ['cleared its flag', null, { frequencyMhz: 500, coreVoltageMv: 1100 }],
  ['stayed down', 'overheated', { frequencyMhz: 50, coreVoltageMv: 1000 }],
] as const)(
  'never raises tuning that an overheat rewrote, where the firmware %s',
  async (_, halted, rewritten) => {
    const { rig, machine, trial } = await onTrial();
    machine.configure(rewritten);
    machine.halted = halted;
    await rig.relaunch();
    expect(trial()).toMatchObject({ stage: 'left-lower' });
    expect(machine.writes).toHaveLength(1);
  }
);

test('a silent miner is reported offline, and put back as soon as it answers', async () => {
  const { rig, machine, trial, host, standIn } = await onTrial();
  rig.engine.start();
  await rig.pass(ONE_READING_MS);
  rig.lan.unplug(host);
  await rig.pass(7 * MINUTE_MS);
  expect(trial()).toMatchObject({ stage: 'reverting', cause: 'silence' });
  expect(rig.told()).toEqual([expect.stringMatching(/^offline began/)]);

  await rig.lan.plug(standIn, host);
  await rig.pass(MINUTE_MS);
  expect(trial()).toMatchObject({ stage: 'reverted' });
  expect(machine.running).toMatchObject(STOCK);
});

test('a way back that does not hold is not repeated until the user asks', async () => {
  const { rig, id, machine, trial } = await onTrial();
  machine.faults.ignoreWrites = true;
  machine.pinned.chipTempC = 72;
  await rig.pass(MINUTE_MS);
  expect(trial()).toMatchObject({ stage: 'stuck', cause: 'heat' });
  expect(machine.writes).toHaveLength(2);

  machine.faults.ignoreWrites = false;
  await rig.run(rig.control.trials.goBack(id));
  expect(machine.running).toMatchObject(STOCK);
});

test.each(['bitaxe-ultra', 'bitaxe-ultra-2.1', 'nmaxe-gamma-2.9.21'] as const)(
  '%s is restarted into its trial and out of it',
  async (model) => {
    const rig = await createControlRig();
    const { machine, tryPreset, trial } = await rig.add(model);
    const before = { ...machine.running };
    await tryPreset('performance');
    await rig.pass(2 * MINUTE_MS);
    expect(trial()).toMatchObject({ stage: 'running' });
    expect(machine.running.frequencyMhz).toBeGreaterThan(before.frequencyMhz);

    machine.pinned.chipTempC = 72;
    await rig.pass(2 * MINUTE_MS);
    expect(trial()).toMatchObject({ stage: 'reverted' });
    expect(machine).toMatchObject({ running: before, rebootCount: 2 });
  }
);

test('goes back to tuning outside the list, if that is where the miner ran', async () => {
  const rig = await createControlRig();
  const gamma = await rig.add('bitaxe-gamma');
  gamma.machine.configure({ frequencyMhz: 700, coreVoltageMv: 1260 });
  await gamma.tryPreset('stock');
  await rig.run(rig.control.trials.goBack(gamma.id));
  expect(gamma.machine.running).toMatchObject({ frequencyMhz: 700, coreVoltageMv: 1260 });
});

test('during a trial the fan can be changed, and the tuning only once it is kept', async () => {
  const { rig, id, set, tryPreset } = await onTrial();
  expect(await set({ fanPct: 100 })).toEqual(ended('applied'));
  expect(await set({ frequencyMhz: 550 })).toEqual(stopped('trial-running'));
  expect(await tryPreset('eco')).toEqual(stopped('trial-running'));
  await rig.control.trials.keep(id);
  expect(await set({ frequencyMhz: 550 })).toEqual(ended('applied'));
});

test('a miner that is deleted during its trial is put back first', async () => {
  const { rig, id, machine, trial } = await onTrial();
  await rig.engine.removeMiner(id);
  await rig.pass(ONE_READING_MS);
  expect(machine.running).toMatchObject(STOCK);
  expect(trial()).toBeUndefined();
});

test('starts no trial that it could not judge or undo', async () => {
  const rig = await createControlRig();
  const [nerd, gamma] = [await rig.add('nerdqaxe-otp'), await rig.add('bitaxe-gamma')];
  await nerd.set({ fanPct: 90 }, { oneTimeCode: NERD_CODE });
  expect(await nerd.tryPreset('eco')).toEqual(stopped('no-way-back'));
  expect(nerd.trial()).toBeUndefined();

  gamma.machine.paused = true;
  expect(await gamma.tryPreset('eco')).toEqual(stopped('not-mining'));
});
