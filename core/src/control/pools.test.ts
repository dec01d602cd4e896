import { sql } from 'kysely';
import { expect, test } from 'vitest';

import {
  createControlRig,
  ended,
  stopped,
  stoppedByMiner,
  type ControlRig,
} from '../../../test/support/controlRig';
import { MINUTE_MS } from '../time';
import { draftsOf, savedDrafts, type PoolDraft } from './poolDrafts';
import { addPoolConfigs, listPoolConfigs } from './storedPools';
import { tookHold } from './writePath';

const AVALON = { login: { user: 'admin', password: 'admin' } };
const needsPassword = stopped('bad-pool', {
  index: 0,
  problem: { field: 'password', kind: 'required' },
});

const reversed = (drafts: PoolDraft[]) => drafts.toReversed();
const first =
  (edit: Partial<PoolDraft>) =>
  ([one, ...others]: PoolDraft[]) => [{ ...one!, ...edit }, ...others];
const retyped = (drafts: PoolDraft[]) =>
  drafts.map((draft, index) => ({ ...draft, password: `typed-${index}` }));

/** Restarts the miner, and gives the pools that it then runs on. */
async function running({ machine, restart, pools }: Awaited<ReturnType<ControlRig['add']>>) {
  await restart();
  await pools();
  return structuredClone(machine.pools);
}

test.each([
  'bitaxe-ultra-2.1',
  'bitaxe-supra',
  'bitaxe-strict',
  'bitaxe-gamma',
  'nerdqaxe-plusplus',
  'nmaxe-gamma',
  'avalon-nano-3s',
  'antminer-s19',
] as const)(
  'editing one field on %s leaves passwords, TLS and settings as they were',
  async (model) => {
    const miner = await (await createControlRig()).add(model);
    const credentials = model === 'avalon-nano-3s' ? AVALON : {};
    if ((await miner.pools()).rules.supportsTls) {
      await miner.editPools(first({ url: 'stratum+ssl://solo.pool.example:4443' }), credentials);
      expect((await running(miner))[0]).toMatchObject({
        url: 'stratum+ssl://solo.pool.example:4443',
        password: 'pool-secret-1',
      });
    }
    const [primary, ...others] = await running(miner);
    const settings = { ...miner.machine.settings };

    expect(await miner.editPools(first({ worker: 'bc1qnew.shed' }), credentials)).toSatisfy(
      tookHold
    );

    expect(await running(miner)).toEqual([{ ...primary, worker: 'bc1qnew.shed' }, ...others]);
    expect(miner.machine.settings).toEqual(settings);
  }
);

test.each(['bitaxe-gamma', 'nmaxe-gamma', 'avalon-nano-3s', 'antminer-s19'] as const)(
  'reordering on %s moves each password with its pool',
  async (model) => {
    const miner = await (await createControlRig()).add(model);
    const before = structuredClone(miner.machine.pools);
    expect(await miner.editPools(reversed, model === 'avalon-nano-3s' ? AVALON : {})).toSatisfy(
      tookHold
    );
    expect(await running(miner)).toEqual(before.toReversed());
  }
);

test.each(['bitaxe-supra', 'nerdqaxe-plusplus', 'braiins-mini-miner'] as const)(
  'reordering on %s asks for the passwords once, and then remembers them',
  async (model) => {
    const miner = await (await createControlRig()).add(model);
    const typed = miner.machine.pools.map((pool, index) => ({
      ...pool,
      password: `typed-${index}`,
    }));
    expect(await miner.editPools(reversed)).toEqual(needsPassword);
    expect(miner.machine.writes).toEqual([]);

    await miner.editPools((drafts) => reversed(retyped(drafts)));
    expect(await running(miner)).toEqual(typed.toReversed());

    await miner.editPools(reversed);
    expect(await running(miner)).toEqual(typed);
  }
);

test('two pools that differ only by password each keep their own', async () => {
  const pool = { url: 'stratum+tcp://multi.pool.example:3333', worker: 'me', password: 'x' };
  const supra = await (
    await createControlRig()
  ).add('bitaxe-supra', { pools: [{ ...pool }, { ...pool }] });
  await supra.editPools(retyped);
  await supra.editPools(reversed);
  expect((await running(supra)).map(({ password }) => password)).toEqual(['typed-1', 'typed-0']);
});

test('a saved password is no longer trusted once a new one may have landed', async () => {
  const rig = await createControlRig();
  const supra = await rig.add('bitaxe-supra');
  await supra.editPools(retyped);
  rig.carryWrite = (send) => send().then(() => new Promise(() => undefined));
  expect(await supra.editPools(first({ password: 'newer' }))).toEqual(ended('unknown'));

  expect(await supra.editPools(reversed)).toMatchObject(stopped('bad-pool', { index: 1 }));
});

test('a lost reply to a change of password alone is unknown, since nothing shows it', async () => {
  const rig = await createControlRig();
  const supra = await rig.add('bitaxe-supra');
  rig.carryWrite = () => new Promise(() => undefined);
  expect(await supra.editPools(first({ password: 'new' }))).toEqual(ended('unknown'));
});

test('a new pool never inherits the password of the slot that it takes', async () => {
  const supra = await (await createControlRig()).add('bitaxe-supra');
  const added = {
    fromSlot: null,
    url: ' Stratum+TCP:// New.Example : 3333/ ',
    worker: ' me ',
    password: '',
  };
  await supra.editPools(([primary]) => [primary!, added]);
  expect((await running(supra))[1]).toEqual({
    url: 'stratum+tcp://new.example:3333',
    worker: 'me',
    password: 'x',
  });
});

test.each([
  [
    'bitaxe-supra',
    first({ url: 'stratum+ssl://a.example:1' }),
    stopped('bad-pool', { problem: { kind: 'no-tls' } }),
  ],
  [
    'bitaxe-gamma',
    first({ url: 'stratum+tcp://a.example' }),
    stopped('bad-pool', { problem: { kind: 'no-port' } }),
  ],
  [
    'bitaxe-gamma',
    (drafts: PoolDraft[]) => [...drafts, drafts[0]!],
    stopped('too-many-pools', { maxPools: 2 }),
  ],
  ['bitaxe-gamma', () => [], stopped('no-pools')],
  [
    'avalon-nano-3s',
    first({ password: 'c=BTC,d=1000' }),
    stopped('bad-pool', { problem: { character: ',' } }),
  ],
  [
    'avalon-nano-3s',
    first({ worker: 'é'.repeat(65) }),
    stopped('bad-pool', { problem: { maxBytes: 128 } }),
  ],
  ['avalon-nano-3s', (drafts: PoolDraft[]) => drafts.slice(1), stopped('cannot-remove')],
] as const)('refuses what %s would misread (%#)', async (model, edit, refusal) => {
  const miner = await (await createControlRig()).add(model);
  expect(await miner.editPools(edit)).toMatchObject(refusal);
  expect(miner.machine.writes).toEqual([]);
});

test('refuses edits that were made from pools which the miner no longer has', async () => {
  const s19 = await (await createControlRig()).add('antminer-s19');
  const basis = await s19.pools();
  s19.machine.pools.reverse();
  const drafts = first({ worker: 'me' })(draftsOf(basis.pools));
  expect(await s19.apply({ kind: 'pools', drafts, basis })).toEqual(stopped('pools-changed'));
});

test("asks for an Avalon's login, and raises no alert when its pools change at the restart", async () => {
  const rig = await createControlRig();
  const nano = await rig.add('avalon-nano-3s');
  rig.engine.start();
  expect(await nano.editPools(first({ worker: 'new.shed' }))).toEqual(
    stoppedByMiner('login-needed')
  );
  expect(await nano.editPools(first({ worker: 'new.shed' }), AVALON)).toEqual(
    ended('needs-restart')
  );
  expect(await nano.editPools(first({ worker: 'newer.shed' }))).toEqual(ended('needs-restart'));

  expect((await running(nano))[0]?.worker).toBe('newer.shed');
  await rig.pass(MINUTE_MS);
  expect(rig.told()).toEqual([]);
});

test('puts the saved pools back on a miner that was reset', async () => {
  const mini = await (await createControlRig()).add('braiins-mini-miner');
  await mini.editPools(retyped);
  const mine = structuredClone(mini.machine.pools);
  mini.machine.pools = [
    { url: 'stratum+tcp://factory.example:3333', worker: 'maker', password: 'x' },
  ];

  const basis = await mini.pools();
  await mini.apply({ kind: 'pools', drafts: savedDrafts(basis), basis });

  expect(mini.machine.pools).toEqual(mine);
});

test.each(['open', 'closed'])(
  'passwords are in no table, and go with a miner deleted while the app is %s',
  async (app) => {
    const rig = await createControlRig();
    const [deleted, other] = [await rig.add('bitaxe-supra'), await rig.add('bitaxe-supra')];
    await deleted.editPools(retyped);
    await other.editPools(first({ password: 'typed-other' }));
    for (const { name } of await rig.db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(rig.db);
      expect(JSON.stringify(rows)).not.toMatch(/typed-|pool-secret/);
    }

    if (app === 'closed') rig.control.close();
    await rig.engine.removeMiner(deleted.id);
    if (app === 'closed') await rig.relaunch();
    await rig.pass(1000);

    expect([...rig.secrets.entries.values()]).toEqual(['typed-other']);
    expect(await listPoolConfigs(rig.db, deleted.id)).toEqual([]);
    expect(await deleted.log()).toEqual([]);
    expect(await deleted.restart()).toEqual(stopped('gone'));
  }
);

test('stores the pool in use, and a restore leaves stored pools alone', async () => {
  const rig = await createControlRig();
  const supra = await rig.add('bitaxe-supra');
  supra.machine.activePool = 1;
  await supra.pools();
  const stored = await listPoolConfigs(rig.db);
  expect(stored).toMatchObject([
    { priority: 1, isActive: false },
    { priority: 2, isActive: true },
  ]);

  await addPoolConfigs(rig.db, [{ ...stored[0]!, id: 'restored', priority: 3 }]);
  expect(await listPoolConfigs(rig.db)).toEqual(stored);
});
