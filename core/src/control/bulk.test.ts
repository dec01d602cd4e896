import { expect, test } from 'vitest';

import {
  createControlRig,
  ended,
  stopped,
  stoppedByMiner,
  type ControlRig,
} from '../../../test/support/controlRig';
import { prepareFor, type BulkRequest } from './bulk';
import { addSavedPresets } from './savedPresets';

const applyToAll = ({ control, run }: ControlRig, miners: { id: string }[], request: BulkRequest) =>
  run(
    Promise.all(
      miners.map(async ({ id }) => {
        const prepared = await prepareFor(control, id, request);
        return prepared.ok ? control.apply(id, prepared.value.change) : prepared;
      })
    )
  );

const pool = (host: string, worker: string) => ({
  fromSlot: null,
  url: `stratum+tcp://${host}`,
  worker,
  password: '',
});

test('a restart of several gives a result for each', async () => {
  const rig = await createControlRig();
  const miners = [
    await rig.add('bitaxe-gamma'),
    await rig.add('antminer-s19'),
    await rig.add('lucky-lv07'),
    await rig.add('nerdaxe'),
  ];
  rig.lan.unplug(miners[3]!.host);

  expect(await applyToAll(rig, miners, { kind: 'restart' })).toEqual([
    ended('applied'),
    ended('applied'),
    stopped('unsupported'),
    stoppedByMiner('timeout'),
  ]);
  expect(miners.map(({ machine }) => machine.rebootCount)).toEqual([1, 1, 0, 0]);
});

test("a preset takes each model's own values, and a saved one only fits its model", async () => {
  const rig = await createControlRig();
  const miners = [
    await rig.add('bitaxe-gamma'),
    await rig.add('bitaxe-supra'),
    await rig.add('nerdqaxe-plusplus'),
  ];
  await addSavedPresets(rig.db, [
    { id: '1', name: 'Night', model: 'NerdQAxe++', tuning: { frequencyMhz: 500 } },
  ]);

  await applyToAll(rig, miners, { kind: 'preset', label: { grade: 'performance' } });
  expect(miners.map(({ machine }) => machine.running.frequencyMhz)).toEqual([600, 525, 600]);

  expect(await applyToAll(rig, miners, { kind: 'preset', label: { name: 'night' } })).toEqual([
    stopped('unsupported'),
    stopped('unsupported'),
    ended('applied'),
  ]);
});

test('pools are fitted to the slots of each miner, and one that it has keeps its password', async () => {
  const rig = await createControlRig();
  const [nerd, s19] = [
    await rig.add('nerdqaxe-plusplus', { hostname: 'desk' }),
    await rig.add('antminer-s19', { hostname: 'garage' }),
  ];
  const pools = ['new.example:1', 'backup.pool.example:4334', 'third.example:3'].map((host) =>
    pool(host, 'wallet')
  );

  await applyToAll(rig, [nerd, s19], { kind: 'pools', pools });

  expect(nerd.machine.pools).toEqual([
    { url: pools[0]!.url, worker: 'wallet.desk', password: 'x' },
    { url: pools[1]!.url, worker: 'wallet.desk', password: 'pool-secret-2' },
  ]);
  expect(s19.machine.pools.map(({ worker }) => worker)).toEqual(Array(3).fill('wallet.garage'));
});

test.each([
  ['old.shed', 'wallet.desk', 'wallet.shed'],
  ['old', 'wallet.home', 'wallet.home'],
  ['old.shed.2', 'wallet', 'wallet.shed.2'],
  ['jo.doe@mail.example.shed', 'wallet', 'wallet.shed'],
  ['old.shed', 'jo.doe@mail.example', 'jo.doe@mail.example.shed'],
])('a miner that was %s, given %s, becomes %s', async (own, typed, worker) => {
  const rig = await createControlRig();
  const s19 = await rig.add('antminer-s19', { pools: [pool('old.example:1', own)] });
  await applyToAll(rig, [s19], { kind: 'pools', pools: [pool('new.example:1', typed)] });
  expect(s19.machine.pools).toMatchObject([{ worker }]);
});
