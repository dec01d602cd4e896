import { describe, expect, it } from 'vitest';

import { createEngineRig, createHome, policyOf } from '../../../test/support/engineRig';
import { heatThresholdC } from '../alerts/rules';
import { MINUTE_MS } from '../time';
import { replicaSchema, rosterSchema } from './transfer';

const overTheWire = (value: unknown) => JSON.parse(JSON.stringify(value));
const heatRule = (minerId: string | null, thresholdC: number) =>
  ({ type: 'over-temp', enabled: true, minerId, thresholdC }) as const;

async function twoHosts() {
  const home = createHome();
  const phone = await createEngineRig({}, home);
  const hub = await createEngineRig({ network: null }, home);
  const roster = () => rosterSchema.parse(overTheWire(phone.engine.exportRoster()));
  const sync = () =>
    phone.engine.adoptReplica(
      replicaSchema.parse(overTheWire(hub.engine.exportReplica())),
      () => true
    );
  return { phone, hub, roster, sync };
}

async function paired() {
  const hosts = await twoHosts();
  const a = await hosts.phone.add('A');
  await hosts.hub.engine.mergeRoster(hosts.roster(), { source: 'pairing' });
  return { ...hosts, a };
}

describe('merging a roster', () => {
  it('only adds: miners by hardware, rules where there are none, logins where they lack', async () => {
    const { phone, hub, roster } = await twoHosts();
    const known = await phone.add('Known');
    const fresh = await phone.add('Fresh', { firmware: 'other', password: 'p' });
    await phone.engine.saveRule(heatRule(known.id, 80));
    await phone.engine.saveRule(heatRule(null, 60));
    await hub.engine.addMiner({ ...known.candidate, name: 'On hub', host: 'known.local' });
    await hub.engine.saveRule(heatRule(null, 75));
    const hubId = hub.state().miners[0]!.id;

    const options = { source: 'pairing', logins: { [fresh.id]: fresh.candidate.login! } } as const;
    const preview = await hub.engine.mergeRoster(roster(), { ...options, preview: true });
    expect(hub.state().miners).toHaveLength(1);
    expect(await hub.engine.mergeRoster(roster(), options)).toEqual(preview);
    expect(preview).toMatchObject({
      value: { ids: { [known.id]: hubId, [fresh.id]: fresh.id }, added: [fresh.id], rulesAdded: 1 },
    });
    await hub.round();
    const { miners, rules, vitals } = hub.state();
    expect(miners.map(({ name }) => name)).toEqual(['On hub', 'Fresh']);
    expect([heatThresholdC(rules, hubId), heatThresholdC(rules, null)]).toEqual([80, 75]);
    expect(vitals[fresh.id]!.status).toBe('online');
  });

  it('from a backup keeps to the limit, keeps all-time bests and alerts on nothing old', async () => {
    const { phone, hub: newPhone, roster } = await twoHosts();
    const miners = [];
    for (const name of 'ABCD') miners.push(await phone.add(name, { keepsBest: false }));
    miners[0]!.machine.reboot();
    miners[1]!.machine.findBlock();
    newPhone.engine.setPolicy(policyOf('free'));
    const merged = await newPhone.engine.mergeRoster(roster(), { source: 'backup' });
    await newPhone.watch(MINUTE_MS);
    expect(merged).toMatchObject({ value: { leftOut: [miners[3]!.id] } });
    expect(newPhone.state().vitals[miners[0]!.id]!.reading).toMatchObject({
      bestDiff: 1.25e8,
      sessionBestDiff: 0,
    });
    expect(newPhone.state().events).toEqual([]);
  });
});

describe('a phone with a hub', () => {
  it('is told once of what the hub saw, and carries on from its baselines', async () => {
    const { phone, hub, sync, a } = await paired();
    a.machine.findBlock();
    await hub.round();
    await sync();
    await sync();
    await phone.relaunch();
    await phone.watch(20 * MINUTE_MS);
    expect(phone.told()).toEqual(['block-found began A']);
  });

  it('is told once of what both saw', async () => {
    const { phone, hub, sync, a } = await paired();
    a.machine.findBlock();
    a.machine.pinned.chipTempC = 80;
    a.machine.activePool = 1;
    await phone.watch(20 * MINUTE_MS);
    await phone.engine.stop();
    await hub.watch(MINUTE_MS);
    await sync();
    expect(phone.told()).toHaveLength(3);
    expect(hub.told()).toEqual(phone.told());
  });

  it('is told of a new incident after one that the hub missed', async () => {
    const { phone, hub, sync, a } = await paired();
    for (const watcher of [phone, hub]) {
      a.machine.pinned.chipTempC = 80;
      await watcher.watch(MINUTE_MS);
      a.machine.pinned.chipTempC = 50;
      await watcher.watch(20 * MINUTE_MS);
      await watcher.engine.stop();
    }
    await sync();
    await sync();
    expect(phone.told()).toEqual([...hub.told(), ...hub.told()]);
    expect(phone.state().events).toHaveLength(4);
  });

  it('takes the hub’s edits and keeps its own history', async () => {
    const { phone, hub, sync, a } = await paired();
    await hub.engine.editMiner(a.id, { name: 'Shed' });
    await hub.add('B');
    await sync();
    expect(phone.state().miners).toEqual(hub.state().miners);
    const series = await phone.engine.readHistory({ minerId: a.id, metric: 'powerW', range: '1h' });
    expect(series).toMatchObject({ value: { points: [{ mean: 18 }] } });

    await hub.engine.removeMiner(a.id);
    await sync();
    expect(phone.state().miners.map(({ name }) => name)).toEqual(['B']);
  });
});

it('a phone that was closed through several outages is told how things stand now', async () => {
  const { phone, hub, a, sync } = await paired();
  const b = await hub.add('B');
  for (const reply of ['silent', null, 'silent', null, 'silent'] as const) {
    a.machine.faults.reply = reply;
    hub.clock.shiftWallTime(15 * MINUTE_MS);
    await hub.watch(MINUTE_MS);
  }
  for (const reply of ['silent', null] as const) {
    b.machine.faults.reply = reply;
    hub.clock.shiftWallTime(15 * MINUTE_MS);
    await hub.watch(MINUTE_MS);
  }
  await sync();
  await sync();
  expect(phone.told()).toEqual(['offline began A B', 'offline over B']);
  expect(phone.state().events).toHaveLength(7);
});

describe('pairing a miner that has no hardware id', () => {
  const nameless = { identity: { hardwareId: null } };
  const namesOn = (host) => host.state().miners.map(({ name }) => name);

  it('keeps it apart from another that was given its address', async () => {
    const { phone, hub, roster } = await twoHosts();
    const [a, b] = [await phone.add('A', nameless), await phone.add('B')];
    await phone.watch(1000);
    phone.lan.move(b.host, a.host);
    await phone.watch(30_000);
    expect(b.miner().host).toBe(a.miner().host);

    for (let pairing = 0; pairing < 2; pairing += 1) {
      const merged = await hub.engine.mergeRoster(roster(), { source: 'pairing' });
      expect(merged.value.ids).toEqual({ [a.id]: a.id, [b.id]: b.id });
    }
    expect(namesOn(hub)).toEqual(['A', 'B']);
  });

  it('knows it again though its address was edited while the phone was unpaired', async () => {
    const { phone, hub, roster } = await twoHosts();
    const a = await phone.add('A', nameless);
    await hub.engine.mergeRoster(roster(), { source: 'pairing' });
    await phone.engine.editMiner(a.id, {
      endpoint: { ...a.miner(), host: phone.lan.move(a.host) },
    });
    await hub.engine.mergeRoster(roster(), { source: 'pairing' });
    expect(namesOn(hub)).toEqual(['A']);
  });
});
