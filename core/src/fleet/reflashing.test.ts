import { expect, it } from 'vitest';

import { inMemory } from '../../../dev/miners/inMemory';
import { STAND_INS } from '../../../dev/miners/standIns';
import { createEngineRig, runOut } from '../../../test/support/engineRig';
import { startMinerLan, valueOf } from '../../../test/support/minerLan';
import { enrol, revise } from '../discovery/enrol';
import { MINUTE_MS } from '../time';

const LOGIN = { user: 'root', password: 'root' };

/** A watched miner at whose address stock firmware, which needs a login, now answers. */
async function replaced({ isSameHardware }) {
  const network = startMinerLan({ wire: inMemory });
  const { client, lan, clock } = network;
  const rig = await createEngineRig({ client }, network);
  const parts = { client, fleet: rig.engine, secrets: rig.secrets, maxMiners: 3 };
  const { host, machine } = await network.plug('luxos-s19');
  const miner = valueOf(await enrol(parts, { where: { host, port: 80 } }));
  const serial = isSameHardware ? machine.serial : undefined;
  await lan.plug(STAND_INS['antminer-s19']({ clock, serial }), host);
  await rig.watch(MINUTE_MS);
  return { rig, miner, logIn: (login) => runOut(clock, revise(parts, miner, { login })) };
}

it('a miner reflashed to firmware with a login goes on, with its history, once given that', async () => {
  const { rig, miner, logIn } = await replaced({ isSameHardware: true });
  expect((await logIn({ ...LOGIN, password: 'wrong' })).error?.reason).toBe('login-refused');
  valueOf(await logIn(LOGIN));
  await rig.watch(1000);

  expect(rig.state().miners).toMatchObject([{ id: miner.id, driverId: 'antminer' }]);
  expect(rig.state().vitals[miner.id]).toMatchObject({ status: 'online', failure: null });
  const query = { minerId: miner.id, metric: 'hashrateThs', range: '1h' };
  expect(valueOf(await rig.engine.readHistory(query)).points[0].at).toBe(miner.addedAt);
});

it('another machine that takes the login does not take the miner’s place', async () => {
  const { rig, miner, logIn } = await replaced({ isSameHardware: false });
  await logIn(LOGIN);
  await rig.watch(MINUTE_MS);
  expect(rig.state().miners).toEqual([miner]);
  expect(rig.state().vitals[miner.id].status).toBe('offline');
});
