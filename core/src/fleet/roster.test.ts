import { describe, expect, it } from 'vitest';

import { createEngineRig, policyOf } from '../../../test/support/engineRig';
import { heatThresholdC } from '../alerts/rules';
import { MINUTE_MS } from '../time';

const refusal = (reason: string, more = {}) => ({ ok: false, error: { reason, ...more } });

describe('adding a miner', () => {
  it('shows it online at once, with its last values after a relaunch', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    expect(a.vitals()).toMatchObject({ status: 'online', reading: { hashrateThs: 1.2 } });
    const before = rig.state();
    await rig.relaunch();
    expect(rig.state()).toEqual(before);
  });

  it('names it after its hostname, and tells equal names apart', async () => {
    const rig = await createEngineRig();
    for (const hostname of ['axe', 'axe', 'x'.repeat(200)]) {
      await rig.engine.addMiner((await rig.plug({ hostname })).candidate);
    }
    expect(rig.state().miners.map(({ name }) => name)).toEqual(['axe', 'axe 2', 'x'.repeat(55)]);
  });

  it('gives it the coin of its algorithm and the threshold of its model', async () => {
    const rig = await createEngineRig();
    const plain = await rig.add('A');
    const hot = await rig.add('B', { identity: { algorithm: 'scrypt', heatThresholdC: 98 } });
    expect([plain.miner().coin, hot.miner().coin]).toEqual(['BTC', 'LTC']);
    expect([plain, hot].map(({ id }) => heatThresholdC(rig.state().rules, id))).toEqual([70, 98]);
  });

  it('refuses the same hardware at another address, and the same address', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    const other = await rig.plug();
    for (const twin of [
      { ...a.candidate, host: 'a.local' },
      { ...other.candidate, host: a.host },
    ]) {
      expect(await rig.engine.addMiner(twin)).toEqual(refusal('duplicate', { name: 'A' }));
    }
  });

  it('keeps to the limit when many are added at once, and keeps no login of the rest', async () => {
    const rig = await createEngineRig({ policy: policyOf('free') });
    const plugged = [];
    for (const password of 'abcde') plugged.push(await rig.plug({ firmware: 'other', password }));
    const outcomes = await Promise.all(plugged.map((one) => rig.engine.addMiner(one.candidate)));
    expect(outcomes.slice(3)).toEqual([refusal('limit-reached'), refusal('limit-reached')]);
    expect(rig.state().miners).toHaveLength(3);
    expect(rig.secrets.entries.size).toBe(3);
  });
});

describe('editing and removing', () => {
  it('refuses what is wrong and changes nothing', async () => {
    const rig = await createEngineRig();
    const [a, b] = [await rig.add('A'), await rig.add('B')];
    const { engine } = rig;
    const before = rig.state();
    const heat = { type: 'over-temp', enabled: true, minerId: null } as const;
    expect(await engine.editMiner(a.id, { name: '  ' })).toEqual(refusal('invalid'));
    expect(await engine.editMiner(a.id, { coin: 'LTC' })).toEqual(refusal('invalid'));
    expect(await engine.editMiner(a.id, { endpoint: b.miner() })).toEqual(
      refusal('duplicate', { name: 'B' })
    );
    expect(await engine.editMiner('nobody', { name: 'Z' })).toEqual(refusal('not-found'));
    expect(await engine.saveRule({ ...heat, thresholdC: 39 })).toEqual(refusal('invalid'));
    expect(await engine.saveRule({ ...heat, thresholdC: 101 })).toEqual(refusal('invalid'));
    expect(rig.state()).toBe(before);
  });

  it('takes a removed miner’s login, rule and history with it', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A', {
      firmware: 'other',
      password: 'p',
      identity: { heatThresholdC: 90 },
    });
    await rig.watch(3 * MINUTE_MS);
    await rig.engine.removeMiner(a.id);
    await rig.relaunch();
    expect(rig.secrets.entries.size).toBe(0);
    expect(JSON.stringify(rig.engine.exportReplica())).not.toContain(a.id);
    const series = await rig.engine.readHistory({ minerId: a.id, metric: 'powerW', range: '1h' });
    expect(series).toMatchObject({ value: { points: [] } });
  });
});

it('after a lapse polls the first three in the user’s order, and deletes nothing', async () => {
  const rig = await createEngineRig();
  const miners = [];
  for (const name of 'ABCDE') miners.push(await rig.add(name));
  async function polled() {
    rig.askedHosts.length = 0;
    await rig.watch(MINUTE_MS);
    const { miners: all, vitals } = rig.state();
    const asked = all.filter(({ host }) => rig.askedHosts.includes(host));
    expect(asked).toEqual(all.filter(({ id }) => !vitals[id]!.locked));
    return asked.map(({ name }) => name).join('');
  }
  rig.engine.setPolicy(policyOf('free'));
  expect(await polled()).toBe('ABC');
  await rig.engine.reorderMiners([miners[4]!.id]);
  await rig.relaunch({ policy: policyOf('free') });
  expect(await polled()).toBe('EAB');
  rig.engine.setPolicy(policyOf('premium'));
  expect(await polled()).toBe('EABCD');
  expect(rig.state().events).toEqual([]);
});

it('a name is one line of text, whether it was typed or is the miner’s own', async () => {
  const rig = await createEngineRig();
  const { id } = await rig.add('Shed\r\nleft\u0000');
  for (const hostname of ['axe\u001b\u202eone', '\u0007']) {
    await rig.engine.addMiner((await rig.plug({ hostname })).candidate);
  }
  expect(await rig.engine.editMiner(id, { name: '\u0008' })).toEqual(refusal('invalid'));
  const names = () => rig.state().miners.map(({ name }) => name);
  expect(names()).toEqual(['Shed left', 'axe one', 'plain']);
  await rig.relaunch();
  expect(names()).toEqual(['Shed left', 'axe one', 'plain']);
});
