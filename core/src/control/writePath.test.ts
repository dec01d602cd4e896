import { expect, test } from 'vitest';

import { NERD_CODE } from '../../../dev/miners/open/nerdGate';
import { createControlRig, ended, stopped, stoppedByMiner } from '../../../test/support/controlRig';
import { readLogin } from '../fleet/logins';
import { sleep } from '../ports/clock';
import { MINUTE_MS } from '../time';
import { undoOf } from './changeLog';
import { awaitsRestart } from './pending';

const never = () => new Promise<never>(() => undefined);

test('sends only what changed, once, and logs it with a way to undo it', async () => {
  const gamma = await (await createControlRig()).add('bitaxe-gamma');

  expect(await gamma.set({ frequencyMhz: 550, coreVoltageMv: 1150, fanMode: 'auto' })).toEqual(
    ended('applied')
  );
  expect(gamma.machine.writes.map(({ payload }) => payload)).toEqual([{ frequency: 550 }]);

  const [entry] = await gamma.log();
  expect(await gamma.set(undoOf(entry!)!)).toEqual(ended('applied'));
  expect(gamma.machine.running.frequencyMhz).toBe(525);
  expect(await gamma.set({ frequencyMhz: 525 })).toEqual(stopped('unchanged'));
});

test.each([
  'bitaxe-gamma',
  'nerdqaxe-plusplus',
  'avalon-nano-3s',
  'bitaxe-ultra-2.1',
  'nmaxe-gamma',
] as const)(
  'writes nothing when two of %s swap addresses between confirm and send',
  async (model) => {
    const rig = await createControlRig();
    const [one, other] = [await rig.add(model), await rig.add(model)];
    const fan = { fanMode: 'manual', fanPct: 80 } as const;
    expect(await one.preview(fan)).toMatchObject({ ok: true });

    rig.lan.swap(one.host, other.host);

    expect(await one.set(fan)).toEqual(stoppedByMiner('wrong-machine'));
    expect(await one.restart()).toEqual(stoppedByMiner('wrong-machine'));
    expect([...one.machine.writes, ...other.machine.writes]).toEqual([]);
    expect(await one.log()).toEqual([]);
  }
);

test('tells twins with no hardware id and the same workers apart by their uptime', async () => {
  const rig = await createControlRig();
  const one = await rig.add('nerdaxe', { hostname: 'nerdaxe' });
  await rig.pass(5 * MINUTE_MS);
  const other = await rig.add('nerdaxe', { hostname: 'nerdaxe' });
  await one.preview({ frequencyMhz: 500 });

  rig.lan.swap(one.host, other.host);

  expect(await one.set({ frequencyMhz: 500 })).toEqual(stoppedByMiner('wrong-machine'));
  expect(other.machine.writes).toEqual([]);
});

test('blocks harmful values that the firmware would store', async () => {
  const gamma = await (await createControlRig()).add('bitaxe-gamma');
  for (const wanted of [
    { frequencyMhz: 2000 },
    { coreVoltageMv: 1400 },
    { fanPct: 0 },
    { frequencyMhz: NaN },
  ]) {
    expect(await gamma.set(wanted)).toMatchObject(stopped('out-of-range'));
  }
  expect(await gamma.set({ workMode: 'super' })).toEqual(stopped('unsupported'));
  expect(gamma.machine.writes).toEqual([]);
});

test.each(['lucky-lv07', 'whatsminer-m60s', 'avalon-nano-3'] as const)(
  'sends nothing to a watch-only %s',
  async (model) => {
    const miner = await (await createControlRig()).add(model);
    expect(await miner.restart()).toEqual(stopped('unsupported'));
    expect(await miner.set({ fanMode: 'auto' })).toEqual(stopped('unsupported'));
    expect(miner.machine.writes).toEqual([]);
  }
);

test('a miner tuned outside its list can change its fan and go back down, but not further up', async () => {
  const gamma = await (await createControlRig()).add('bitaxe-gamma');
  gamma.machine.configure({ frequencyMhz: 800, coreVoltageMv: 1280 });

  expect(await gamma.set({ frequencyMhz: 800, fanMode: 'manual', fanPct: 100 })).toEqual(
    ended('applied')
  );
  expect(await gamma.set({ frequencyMhz: 810 })).toMatchObject(stopped('out-of-range'));
  expect(await gamma.preview({ frequencyMhz: 700 })).toMatchObject({
    value: { cautions: [{ kind: 'outside-maker-list', key: 'frequencyMhz' }] },
  });
  expect(await gamma.set({ frequencyMhz: 700, coreVoltageMv: 1250 })).toEqual(ended('applied'));
});

test('checks the limits against the miner as it is at the moment of sending', async () => {
  const gamma = await (await createControlRig()).add('bitaxe-gamma');
  gamma.machine.configure({ frequencyMhz: 800 });
  expect(await gamma.preview({ frequencyMhz: 750 })).toMatchObject({ ok: true });

  gamma.machine.configure({ frequencyMhz: 700 });

  expect(await gamma.set({ frequencyMhz: 750 })).toMatchObject(stopped('out-of-range'));
});

test.each([
  'bitaxe-ultra-2.1',
  'bitaxe-ultra',
  'bitaxe-gamma-2.10',
  'bitaxe-gamma',
  'nerdaxe',
  'nerdqaxe-plusplus',
  'nmaxe-gamma',
] as const)('manual speed and automatic fan work on %s', async (model) => {
  const miner = await (await createControlRig()).add(model);
  expect(await miner.set({ fanMode: 'manual', fanPct: 80 })).toEqual(ended('applied'));
  expect(await miner.set({ fanPct: 65 })).toEqual(ended('applied'));
  expect(miner.machine.read().fanPct).toBe(65);
  expect(await miner.set({ fanMode: 'auto' })).toEqual(ended('applied'));
  expect(miner.machine.running.fanMode).toBe('auto');
});

test.each([
  ['bitaxe-gamma', { paused: true }],
  ['avalon-q', { paused: true }],
  ['antminer-s19', { paused: true }],
  ['avalon-nano-3s', { workMode: 'low' }],
  ['braiins-mini-miner', { powerTargetW: 25 }],
] as const)('%s works less after %o', async (model, wanted) => {
  const miner = await (await createControlRig()).add(model);
  expect(await miner.set(wanted)).toEqual(ended('applied'));
  expect(miner.machine.read().hashrateThs).toBeLessThan(miner.machine.rating.hashrateThs);
});

test('a setting that the miner cannot show ends as unknown', async () => {
  const nano = await (await createControlRig()).add('avalon-nano-3s');
  expect(await nano.set({ fanMode: 'manual', fanPct: 15 })).toEqual(
    ended('unknown', { unreadable: true })
  );
});

test('a 200 for an ignored setting or restart is "not applied"', async () => {
  const gamma = await (await createControlRig()).add('bitaxe-gamma');
  gamma.machine.faults.ignoreWrites = true;

  expect(await gamma.set({ frequencyMhz: 550 })).toEqual(ended('not-applied'));
  expect(undoOf((await gamma.log())[0]!)).toBeNull();
  expect(await gamma.restart()).toEqual(ended('not-applied'));
  expect(gamma.machine.writes).toHaveLength(2);
});

test('waits for a write that the miner has queued, and says so when only part of one holds', async () => {
  const rig = await createControlRig();
  const { machine, set } = await rig.add('bitaxe-gamma');
  machine.faults.ignoreWrites = true;

  rig.clock.after(1500, () => machine.configure({ frequencyMhz: 550 }));
  expect(await set({ frequencyMhz: 550 })).toEqual(ended('applied'));

  rig.clock.after(1500, () => machine.configure({ frequencyMhz: 600 }));
  expect(await set({ frequencyMhz: 600, coreVoltageMv: 1200 })).toEqual(
    ended('not-applied', { found: { frequencyMhz: 600, coreVoltageMv: 1150 } })
  );
});

test("a refusal carries the miner's words and keeps the old value", async () => {
  const strict = await (await createControlRig()).add('bitaxe-strict');
  expect(await strict.set({ frequencyMhz: 625 })).toEqual(
    ended('refused', { words: 'Frequency out of range (400-600 MHz)' })
  );
  expect((await strict.settings()).current.frequencyMhz).toBe(525);
  expect(strict.machine.writes).toHaveLength(1);
});

test('a write that times out is sent once, and judged by reading back', async () => {
  const rig = await createControlRig();
  const gamma = await rig.add('bitaxe-gamma');

  rig.carryWrite = (send) => send().then(never);
  expect(await gamma.set({ frequencyMhz: 550 })).toEqual(ended('applied', { replyLost: true }));
  expect(gamma.machine.writes).toHaveLength(1);

  gamma.machine.faults.ignoreWrites = true;
  expect(await gamma.set({ frequencyMhz: 600 })).toEqual(ended('unknown'));
  expect(gamma.machine.writes).toHaveLength(2);

  rig.carryWrite = (send) =>
    send()
      .then(() => rig.lan.unplug(gamma.host))
      .then(never);
  expect(await gamma.set({ frequencyMhz: 490 })).toEqual(ended('unknown'));
  expect(gamma.machine.writes).toHaveLength(3);
});

test('a silent miner is given up on well before the deadline of a write', async () => {
  const rig = await createControlRig();
  const gamma = await rig.add('bitaxe-gamma');
  rig.lan.goTo('mobile-data');
  expect(await gamma.set({ frequencyMhz: 550 })).toEqual(stoppedByMiner('timeout'));
  expect(rig.clock.elapsedMs()).toBeLessThan(15_000);
});

test('waits for an Antminer that takes over 20 s to answer a write', async () => {
  const rig = await createControlRig();
  const s19 = await rig.add('antminer-s19');
  rig.carryWrite = async (send) => {
    const reply = await send();
    if (reply.status === 200) await sleep(rig.clock, 25_000);
    return reply;
  };
  expect(await s19.set({ paused: true })).toEqual(ended('applied'));
});

test('a change that needs a restart waits for one, which shows as restarting and raises no alert', async () => {
  const rig = await createControlRig();
  const ultra = await rig.add('bitaxe-ultra-2.1', { rebootMs: 2 * MINUTE_MS });
  const vitals = () => rig.engine.state.getState().vitals[ultra.id]!;
  rig.engine.start();

  expect(await ultra.set({ frequencyMhz: 500 })).toEqual(ended('needs-restart'));
  expect(awaitsRestart(await ultra.log(), vitals().reading!)).toBe(true);

  const restart = rig.control.apply(ultra.id, { kind: 'restart' });
  await rig.pass(MINUTE_MS);
  expect(vitals().restarting).toBe(true);
  expect(await rig.run(restart)).toEqual(ended('applied'));
  await rig.pass(MINUTE_MS);

  expect(ultra.machine).toMatchObject({ rebootCount: 1, running: { frequencyMhz: 500 } });
  expect(vitals()).toMatchObject({ status: 'online', restarting: false });
  expect(awaitsRestart(await ultra.log(), vitals().reading!)).toBe(false);
  expect(rig.told()).toEqual([]);
});

test('undoes a change that the miner hides until it restarts', async () => {
  const nmAxe = await (await createControlRig()).add('nmaxe-gamma-2.9.21');
  expect(await nmAxe.set({ frequencyMhz: 650 })).toEqual(ended('needs-restart'));
  expect(await nmAxe.set({ frequencyMhz: 600 })).toEqual(ended('needs-restart'));
  await nmAxe.restart();
  expect(nmAxe.machine.running.frequencyMhz).toBe(600);
});

test("asks for a Nerd's one-time code, and logs only the write that got through", async () => {
  const nerd = await (await createControlRig()).add('nerdqaxe-otp');
  const wanted = { frequencyMhz: 575 };
  expect(await nerd.set(wanted)).toMatchObject(stoppedByMiner('code-needed'));
  expect(await nerd.set(wanted, { oneTimeCode: '000000' })).toMatchObject(
    stoppedByMiner('code-needed')
  );
  expect(await nerd.set(wanted, { oneTimeCode: NERD_CODE })).toEqual(ended('applied'));
  expect(await nerd.log()).toHaveLength(1);
});

test('keeps a login only once the miner has taken it', async () => {
  const rig = await createControlRig();
  const { id } = await rig.add('vnish-s21');
  const login = { user: 'admin', password: 'admin' };
  expect(await rig.control.readSettings(id)).toEqual(stoppedByMiner('login-needed'));

  expect(await rig.control.logIn(id, { ...login, password: 'wrong' })).toEqual(
    stoppedByMiner('login-refused')
  );
  expect(await readLogin(rig.secrets, id)).toBeNull();

  await rig.control.logIn(id, login);
  expect(await rig.control.readSettings(id)).toMatchObject({ ok: true });
});

test('a hub that does not answer, and a log that cannot be written, hold up no change', async () => {
  const rig = await createControlRig();
  const gamma = await rig.add('bitaxe-gamma');
  await rig.relaunch({ ...rig.engine, announceChange: never });
  await rig.db.schema.dropTable('changes').execute();
  expect(await gamma.set({ fanPct: 100 })).toEqual(ended('applied'));
});
