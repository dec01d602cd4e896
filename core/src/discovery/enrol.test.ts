import { expect, test } from 'vitest';

import { createEngineRig } from '../../../test/support/engineRig';
import { answering, startMinerLan, valueOf } from '../../../test/support/minerLan';
import { readLogin } from '../fleet/logins';
import { enrol, revise } from './enrol';

const at = (host) => ({ host, port: 80 });

async function setUp() {
  const network = startMinerLan();
  const { client } = network;
  const { engine: fleet, secrets, state } = await createEngineRig({ client }, network);
  const parts = { client, fleet, secrets, maxMiners: 3 };
  const add = (host, signal) => enrol(parts, { where: at(host), signal });
  return {
    ...network,
    secrets,
    add,
    refresh: () => fleet.refresh(),
    hosts: () => state().miners.map(({ host }) => host),
    edit: (miner, change) => revise(parts, miner, change),
    async install(model) {
      const standIn = await network.plug(model);
      return { ...standIn, miner: valueOf(await add(standIn.host)) };
    },
  };
}

test.each(['bitaxe-gamma', 'nmaxe-gamma', 'lucky-lv07'])(
  'a %s is not added twice, by its address, a second one or a name',
  async (model) => {
    const { install, add, lan, hosts } = await setUp();
    const { host, miner } = await install(model);
    await lan.plug(lan.at(host), 'miner.local');
    for (const again of [host, await lan.plug(lan.at(host)), 'miner.local']) {
      expect((await add(again)).error).toMatchObject({ reason: 'duplicate', name: miner.name });
    }
    expect(hosts()).toEqual([host]);
  }
);

test('a miner without a MAC that went missing is known after a reboot at another address', async () => {
  const { install, add, lan, refresh } = await setUp();
  const { host, machine, miner } = await install('nmaxe-gamma');
  machine.faults.reply = 'truncated';
  await refresh();
  machine.faults.reply = null;
  machine.reboot();
  expect((await add(lan.move(host))).error).toMatchObject({
    reason: 'duplicate',
    name: miner.name,
  });
});

test('miners without a MAC that booted together are still told apart', async () => {
  const { install, plug, add, hosts } = await setUp();
  await install('lucky-lv07');
  await install('lucky-lv07');
  (await plug('lucky-lv07', { host: 'third.local' })).machine.findShare(9e9);
  await add('third.local');
  expect(hosts()).toHaveLength(3);
});

test('a full fleet asks the miner nothing', async () => {
  const { install, plug, add, requests } = await setUp();
  for (let count = 0; count < 3; count += 1) await install('bitaxe-gamma');
  const { host } = await plug('elphapex-dg-home');
  expect((await add(host)).error.reason).toBe('limit-reached');
  expect(requests.filter((request) => request.host === host)).toEqual([]);
});

test('a miner whose probe is cancelled is not added', async () => {
  const { plug, add, hosts } = await setUp();
  const cancel = new AbortController();
  const adding = add((await plug('bitaxe-gamma')).host, cancel.signal);
  cancel.abort();
  expect([(await adding).error.reason, hosts()]).toEqual(['cancelled', []]);
});

test('a new address is saved only if the same machine answers there', async () => {
  const { install, plug, edit, lan, hosts } = await setUp();
  const { host, miner } = await install('bitaxe-gamma');
  const stranger = await plug('bitaxe-gamma');
  expect((await edit(miner, { address: at(stranger.host) })).error.reason).toBe('wrong-machine');
  expect(hosts()).toEqual([host]);

  const moved = lan.move(host);
  valueOf(await edit(miner, { address: at(moved) }));
  expect(hosts()).toEqual([moved]);
});

test("a mistyped address does not send a miner's login to other firmware", async () => {
  const { install, plug, edit, requests } = await setUp();
  const { miner } = await install('elphapex-dg-home');
  const { host } = await plug('braiins-mini-miner');
  requests.length = 0;
  expect((await edit(miner, { address: at(host) })).error.reason).toBe('wrong-machine');
  expect(requests.filter(({ headers, body }) => headers ?? body)).toEqual([]);
});

test('a new login is saved unless the miner refuses it', async () => {
  const { install, plug, edit, secrets } = await setUp();
  const { miner, login, host } = await install('elphapex-dg-home');
  const offer = async (password) => {
    await edit(miner, { login: { user: 'root', password } });
    return (await readLogin(secrets, miner.id)).password;
  };
  login.password = 'changed';
  expect([await offer('guess'), await offer('changed')]).toEqual(['root', 'changed']);

  await plug('bitaxe-gamma', { host, alter: answering('<html>A café’s printer</html>') });
  expect(await offer('untried')).toBe('untried');
});
