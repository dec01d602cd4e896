import { describe, expect, it } from 'vitest';

import { homeAddress } from '../../../dev/miners/lan';
import { createEngineRig } from '../../../test/support/engineRig';
import { HOUR_MS, MINUTE_MS } from '../time';

describe('a miner is its hardware', () => {
  it('is followed to a new address without an alert', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    await rig.watch(1000);
    const host = rig.lan.move(a.host, homeAddress(240));
    await rig.watch(MINUTE_MS);
    await rig.relaunch();
    expect(a.miner().host).toBe(host);
    expect(a.vitals().status).toBe('online');
    expect(rig.state().events).toEqual([]);
  });

  it.each([
    ['of one firmware', {}, {}],
    ['of two firmwares', {}, { firmware: 'other', password: 'b' }],
    [
      'with two passwords',
      { firmware: 'other', password: 'a' },
      { firmware: 'other', password: 'b' },
    ],
  ] as const)('keeps its history when two miners %s swap addresses', async (_, first, second) => {
    const rig = await createEngineRig();
    const a = await rig.add('A', { hashrateThs: 1, ...first });
    const b = await rig.add('B', { hashrateThs: 5, ...second });
    await rig.watch(1000);
    rig.lan.swap(a.host, b.host);
    await rig.watch(3 * MINUTE_MS);

    expect([a.miner().host, b.miner().host]).toEqual([b.host, a.host]);
    expect(rig.state().events).toEqual([]);
    for (const [{ id, vitals }, rate] of [
      [a, 1],
      [b, 5],
    ] as const) {
      expect(vitals()).toMatchObject({ status: 'online', failure: null });
      const series = await rig.engine.readHistory({
        minerId: id,
        metric: 'hashrateThs',
        range: '1h',
      });
      const extremes = series.ok && series.value.points.flatMap(({ min, max }) => [min, max]);
      expect(new Set(extremes || [])).toEqual(new Set([rate]));
    }
  });

  it('is found, with the rest, by adding it again after every address changed', async () => {
    const rig = await createEngineRig();
    const [a, b] = [await rig.add('A'), await rig.add('B')];
    const hosts = [rig.lan.move(a.host), rig.lan.move(b.host)];
    await rig.watch(MINUTE_MS);
    const again = await rig.engine.addMiner({ ...a.candidate, host: hosts[0]! });
    expect(again).toMatchObject({ error: { reason: 'duplicate' } });
    await rig.watch(MINUTE_MS);
    expect(rig.state()).toMatchObject({ miners: hosts.map((host) => ({ host })), events: [] });
  });

  it('takes nothing from a stranger at its address', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    const stranger = await rig.plug({ hashrateThs: 9 });
    stranger.machine.findBlock();
    await rig.watch(1000);
    rig.lan.move(stranger.host, a.host);
    await rig.watch(MINUTE_MS);
    expect(a.vitals()).toMatchObject({
      status: 'offline',
      failure: { reason: 'wrong-machine' },
      reading: { hashrateThs: 1.2 },
    });
    expect(rig.told()).toEqual(['offline began A']);
  });

  it('is not mixed up with another when neither has a hardware id', async () => {
    const rig = await createEngineRig();
    const identity = { hardwareId: null };
    const a = await rig.add('A', { identity, hashrateThs: 1 });
    const b = await rig.add('B', { identity, hashrateThs: 5 });
    rig.lan.swap(a.host, b.host);
    await rig.watch(MINUTE_MS);
    expect(a.vitals()).toMatchObject({ status: 'online', reading: { hashrateThs: 1 } });
    expect(a.miner().host).toBe(b.host);
  });

  it('gains a hardware id from an update, and keeps it through a reply that lacks it', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A', { identity: { hardwareId: null } });
    a.traits.identity = { firmwareVersion: '2' };
    await rig.round();
    a.traits.identity = { firmwareVersion: '2', hardwareId: null };
    await rig.round();
    expect(a.miner()).toMatchObject({ hardwareId: a.machine.mac, firmwareVersion: '2' });
    expect(a.vitals().failure).toBeNull();
  });

  it('is recognised again under other firmware', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    a.traits.firmware = 'other';
    await rig.watch(20_000);
    expect(a.miner()).toMatchObject({ driverId: 'other', firmware: 'other' });
    expect(a.vitals()).toMatchObject({ status: 'online', failure: null });
  });

  it('is looked for rarely, and only in its own /24', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    await rig.watch(1000);
    rig.lan.unplug(a.host);
    await rig.watch(2 * HOUR_MS);
    // One quick search, then four that ask a silent host twice.
    expect(rig.askedHosts.filter((host) => host === homeAddress(200))).toHaveLength(9);
    expect(rig.askedHosts.filter((host) => !host.startsWith('127.0.10.'))).toEqual([]);
  });
});

describe('a login', () => {
  const guarded = { firmware: 'other', password: 'old' } as const;

  it('that is refused shows as that, and is not sent again until it is changed', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A', guarded);
    await rig.add('B');
    a.traits.password = 'new';
    a.reads.length = 0;
    await rig.watch(5 * MINUTE_MS);
    await rig.relaunch();
    await rig.watch(5 * MINUTE_MS);
    expect(a.vitals()).toMatchObject({ status: 'unknown', failure: { reason: 'login-refused' } });
    expect(a.reads.filter(({ password }) => password)).toHaveLength(1);
    expect(rig.state().events).toEqual([]);

    await rig.engine.editMiner(a.id, { login: { user: 'root', password: 'new' } });
    await rig.watch(1000);
    expect(a.vitals()).toMatchObject({ status: 'online', failure: null });
  });

  it('is never sent to other firmware', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A', guarded);
    const stranger = await rig.plug();
    await rig.watch(1000);
    rig.lan.move(stranger.host, a.host);
    await rig.watch(3 * MINUTE_MS);
    expect(stranger.reads.length).toBeGreaterThan(1);
    expect(stranger.reads.filter(({ password }) => password)).toEqual([]);
  });
});
