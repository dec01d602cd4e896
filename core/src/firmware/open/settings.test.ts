import { describe, expect, test } from 'vitest';

import { NERD_CODE } from '../../../../dev/miners/open/nerdGate';
import { adding, startMinerLan } from '../../../../test/support/minerLan';
import { DAY_MS, HOUR_MS } from '../../time';

const connect = (model, options) => startMinerLan().connect(model, options);

describe.each([
  ['bitaxe-gamma', 'live'],
  ['bitaxe-gamma-2.10', 'live'],
  ['bitaxe-supra', 'live'],
  ['bitaxe-ultra', 'after-restart'],
  ['bitaxe-ultra-2.1', 'after-restart'],
  ['nerdqaxe-plusplus', 'live'],
  ['nerdaxe', 'live'],
  ['nmaxe-gamma', 'live'],
  ['nmaxe-gamma-2.9.31', 'after-restart'],
  ['nmaxe-gamma-2.9.21', 'hidden-until-restart'],
])('a %s', (model, effect) => {
  test(`is retuned: ${effect}`, async () => {
    const { machine, set, settings, restart } = await connect(model);
    const change = { frequencyMhz: 550, coreVoltageMv: 1180 };
    expect((await set(change)).value).toBe(effect);
    expect(machine.running.frequencyMhz === 550).toBe(effect === 'live');
    expect((await settings()).current.frequencyMhz === 550).toBe(effect !== 'hidden-until-restart');

    await restart();
    expect(machine.running).toMatchObject({ ...change, fanMode: 'auto' });
    expect((await settings()).current).toMatchObject(change);
    expect(machine.writes).toHaveLength(2);
  });

  test('takes a manual fan speed, and goes back to automatic', async () => {
    const { machine, set, settings } = await connect(model);
    for (const change of [{ fanMode: 'manual', fanPct: 80 }, { fanMode: 'auto' }]) {
      expect((await set(change)).value).toBe('live');
      expect(machine.running).toMatchObject(change);
      expect((await settings()).current).toMatchObject(change);
    }
  });
});

test('only what changed is sent', async () => {
  const { machine, set } = await connect('bitaxe-gamma');
  await set({ frequencyMhz: 490 });
  expect(machine.writes).toEqual([{ command: 'PATCH /api/system', payload: { frequency: 490 } }]);
});

test("the offers are the miner's own lists and ceiling, or else its board's", async () => {
  const offerOf = async (model) => (await (await connect(model)).settings()).offers.frequencyMhz;
  expect(await offerOf('nerdqaxe-plusplus')).toEqual({
    options: [500, 515, 525, 550, 575, 590, 600],
    makerRange: { min: 500, max: 600 },
    stock: 600,
    absoluteMax: 800,
  });
  expect(await offerOf('bitaxe-ultra')).toMatchObject({ makerRange: { max: 575 }, stock: 485 });
  expect(await offerOf('nmaxe-gamma')).toMatchObject({ makerRange: { max: 700 }, stock: 600 });
});

test("a refusal carries the miner's words, and the old value stays", async () => {
  const { machine, set } = await connect('bitaxe-strict');
  const { error } = await set({ frequencyMhz: 625 });
  expect(error).toEqual({ reason: 'rejected', detail: 'Frequency out of range (400-600 MHz)' });
  expect(machine.settings.frequencyMhz).toBe(525);
});

test('a Bitaxe pauses, resumes and identifies itself', async () => {
  const { machine, set, settings, control } = await connect('bitaxe-gamma');
  for (const paused of [true, false]) {
    await set({ paused });
    expect([machine.paused, (await settings()).current.paused]).toEqual([paused, paused]);
  }
  await control(({ identify }, link) => identify(link));
  expect(machine.writes.at(-1).command).toBe('POST /api/system/identify');
});

test('an overheated old Bitaxe is revived by retuning, and not by a change of fan', async () => {
  const { machine, set } = await connect('bitaxe-gamma-2.10');
  machine.halted = 'overheated';
  await set({ fanMode: 'auto' });
  expect(machine.halted).toBe('overheated');
  expect((await set({ frequencyMhz: 490 })).value).toBe('after-restart');
  expect(machine.halted).toBeNull();
});

test("a newer Nerd's fan mode 1 reads as full speed", async () => {
  const { settings } = await connect('nerdqaxe-plusplus', { alter: adding({ autofanspeed: 1 }) });
  expect((await settings()).current).toMatchObject({ fanMode: 'manual', fanPct: 100 });
});

describe('a Nerd with one-time codes', () => {
  const CHANGE = { frequencyMhz: 550 };

  test('is not locked by tries without a code, and says when one is wrong', async () => {
    const { machine, set } = await connect('nerdqaxe-otp');
    for (let tries = 0; tries < 6; tries += 1) {
      expect((await set(CHANGE)).error).toEqual({ reason: 'code-needed' });
    }
    const wrong = await set(CHANGE, { oneTimeCode: '000000' });
    expect(wrong.error).toEqual({ reason: 'code-needed', detail: 'Invalid TOTP' });
    await set(CHANGE, { oneTimeCode: NERD_CODE.replace(/.../, '$& ') });
    expect(machine.settings).toMatchObject(CHANGE);
  });

  test('needs one code a day', async () => {
    const network = startMinerLan();
    const { set } = await network.connect('nerdqaxe-otp');
    await set(CHANGE, { oneTimeCode: NERD_CODE });
    await network.clock.advance(HOUR_MS);
    expect((await set(CHANGE)).ok).toBe(true);
    await network.clock.advance(DAY_MS);
    expect((await set(CHANGE)).error).toEqual({ reason: 'code-needed' });
  });

  test('keeps its session over a lost poll, so that a trial can still be reverted', async () => {
    const { machine, set, poll } = await connect('nerdqaxe-otp');
    await set(CHANGE, { oneTimeCode: NERD_CODE });
    machine.faults.reply = 'truncated';
    await poll();
    machine.faults.reply = null;
    expect((await set({ frequencyMhz: 600 })).ok).toBe(true);
  });

  test('says so once it is locked', async () => {
    const { set } = await connect('nerdqaxe-otp');
    for (let tries = 0; tries < 5; tries += 1) await set(CHANGE, { oneTimeCode: '000000' });
    const { error } = await set(CHANGE, { oneTimeCode: NERD_CODE });
    expect(error).toEqual({ reason: 'rejected', detail: 'blocked for 5 minutes' });
  });
});
