import { expect, it } from 'vitest';

import { createControlRig } from '../../../test/support/controlRig';
import { tookHold } from '../control/writePath';
import { HOUR_MS, MINUTE_MS } from '../time';

const ADMIN = { user: 'admin', password: 'admin' };
const NEW_POOL = { url: 'stratum+tcp://new.pool.example:4444', worker: 'mine.a' };

it.each([
  ['bitaxe-gamma'],
  ['bitaxe-supra'],
  ['bitaxe-ultra-2.1'],
  ['nerdqaxe-plusplus'],
  ['nmaxe-gamma'],
  ['nmaxe-gamma-2.9.21'],
  ['hammer-dc02'],
  ['avalon-nano-3s', ADMIN],
  ['antminer-s19'],
  ['braiins-mini-miner'],
  ['vnish-s21', ADMIN],
])(
  'a pool edit on a %s raises no alert, unless it is made elsewhere',
  async (model, login = undefined) => {
    const rig = await createControlRig();
    const { id, machine, editPools } = await rig.add(model, { rebootMs: 0 });
    await rig.engine.editMiner(id, { login });
    async function anHourOn() {
      await rig.clock.advance(HOUR_MS);
      await rig.run(rig.engine.refresh());
    }

    const written = await editPools((drafts) =>
      drafts.map((draft, place) => ({ ...draft, ...(place === 0 && NEW_POOL), password: 'x' }))
    );
    expect(tookHold(written)).toBe(true);
    await anHourOn();
    machine.reboot();
    await anHourOn();
    expect(rig.told()).toEqual([]);

    machine.pools[0].worker = 'thief.a';
    machine.reboot();
    await anHourOn();
    expect(rig.told()).toEqual([expect.stringContaining('pool-changed')]);
  }
);

it.each([
  ['blocked', (miner) => miner.set({ frequencyMhz: 2000 })],
  ['refused', (miner) => miner.set({ frequencyMhz: 625 })],
])('a write that was %s does not hold back the offline alert', async (_, write) => {
  const rig = await createControlRig();
  const [miner] = [await rig.add('bitaxe-strict'), await rig.add('bitaxe-gamma')];
  rig.engine.start();

  expect(tookHold(await write(miner))).toBe(false);
  await rig.lan.unplug(miner.host);
  await rig.pass(2 * MINUTE_MS);

  expect(rig.told()).toEqual([expect.stringContaining('offline')]);
});

it('a restart that cannot be sent leaves the one before it excused', async () => {
  const rig = await createControlRig();
  const [miner] = [await rig.add('bitaxe-gamma'), await rig.add('bitaxe-gamma')];
  rig.engine.start();
  await rig.engine.announceChange(miner.id, 'restart');
  await rig.lan.unplug(miner.host);

  expect((await miner.restart()).ok).toBe(false);
  await rig.pass(2 * MINUTE_MS);

  expect(rig.told()).toEqual([]);
  expect(rig.engine.state.getState().vitals[miner.id].restarting).toBe(true);
});
