import { describe, expect, it } from 'vitest';

import { createEngineRig } from '../../../test/support/engineRig';
import { HOUR_MS, MINUTE_MS } from '../time';
import { fleetTotals } from './totals';

async function twoMiners() {
  const rig = await createEngineRig();
  const [a, b] = [await rig.add('A'), await rig.add('B')];
  return { rig, a, b };
}

describe('a silent miner', () => {
  it('goes offline after three polls, leaves the totals, and says when it is back', async () => {
    const { rig, a } = await twoMiners();
    await rig.watch(9000);
    rig.lan.unplug(a.host);
    await rig.watch(20_000);
    expect(a.vitals()).toMatchObject({ status: 'online', failure: { reason: 'timeout' } });
    await rig.watch(10_000);
    expect(a.vitals()).toMatchObject({ status: 'offline', reading: { hashrateThs: 1.2 } });
    expect(fleetTotals(rig.state())).toMatchObject({ onlineCount: 1, powerW: 18 });

    await rig.watch(20 * MINUTE_MS);
    expect(rig.told()).toEqual(['offline began A']);
    await rig.lan.plug(a.standIn, a.host);
    await rig.watch(20_000);
    expect(rig.told()).toEqual(['offline began A', 'offline over A']);
  });

  it('is offline 30 s after its last reply, but alerts only if the third poll fails', async () => {
    const { rig, a } = await twoMiners();
    await rig.watch(1);
    rig.lan.unplug(a.host);
    await rig.watch(29_000);
    expect(a.vitals().status).toBe('online');
    a.machine.faults.latencyMs = 5000;
    await rig.lan.plug(a.standIn, a.host);
    await rig.watch(3000);
    expect(a.vitals().status).toBe('offline');
    await rig.watch(MINUTE_MS);
    expect(a.vitals().status).toBe('online');
    expect(rig.state().events).toEqual([]);
  });

  it('never shows as offline for two lost polls', async () => {
    const { rig, a } = await twoMiners();
    const statuses = new Set();
    rig.engine.state.subscribe(() => statuses.add(a.vitals().status));
    await rig.watch(1);
    a.machine.faults.reply = 'silent';
    await rig.watch(29_000);
    Object.assign(a.machine.faults, { reply: null, latencyMs: 400 });
    await rig.watch(MINUTE_MS);
    expect([...statuses]).toEqual(['online']);
  });

  it('alerts even as the only miner, while the connection stays up', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A');
    await rig.watch(1000);
    rig.lan.unplug(a.host);
    await rig.watch(45_000);
    expect(rig.state().away).toBe(false);
    expect(rig.told()).toEqual(['offline began A']);
  });

  it('is not made offline by pulling to refresh', async () => {
    const { rig, a } = await twoMiners();
    await rig.watch(1000);
    a.machine.faults.reply = 'html';
    for (let pull = 0; pull < 5; pull += 1) await rig.round();
    expect(a.vitals()).toMatchObject({ status: 'online', failure: { reason: 'garbled' } });
  });

  it('starts with a clean slate when the app wakes after an hour', async () => {
    const { rig, a } = await twoMiners();
    await rig.watch(9000);
    a.machine.faults.reply = 'silent';
    await rig.watch(20_000);
    await rig.engine.stop();
    await rig.clock.advance(HOUR_MS);
    await rig.watch(9000);
    expect(a.vitals().status).toBe('unknown');
    a.machine.faults.reply = null;
    await rig.watch(MINUTE_MS);
    expect(a.vitals().status).toBe('online');
    expect(rig.state().events).toEqual([]);
  });

  it('starts with a clean slate when the app was frozen without being stopped', async () => {
    const { rig, a } = await twoMiners();
    await rig.watch(9000);
    a.machine.faults.reply = 'silent';
    await rig.watch(24_000);
    rig.clock.shiftWallTime(HOUR_MS);
    a.machine.faults.reply = null;
    await rig.watch(6000);
    expect(a.vitals().status).not.toBe('offline');
    await rig.watch(MINUTE_MS);
    expect(rig.state().events).toEqual([]);
  });

  it('shows as restarting and raises nothing after a restart that was announced', async () => {
    const rig = await createEngineRig();
    const a = await rig.add('A', { rebootMs: 3 * MINUTE_MS });
    await rig.watch(1000);
    await rig.engine.announceChange(a.id, 'restart');
    await rig.watch(10_000);
    a.machine.reboot();
    await rig.watch(2 * MINUTE_MS);
    expect(a.vitals()).toMatchObject({ status: 'unknown', restarting: true });
    await rig.watch(2 * MINUTE_MS);
    expect(a.vitals()).toMatchObject({ status: 'online', restarting: false });
    expect(rig.state().events).toEqual([]);
  });

  it('alerts if it never comes back from that restart', async () => {
    const { rig, a } = await twoMiners();
    await rig.engine.announceChange(a.id, 'restart');
    rig.lan.unplug(a.host);
    await rig.watch(6 * MINUTE_MS);
    expect(a.vitals()).toMatchObject({ status: 'offline', restarting: false });
    expect(rig.told()).toEqual(['offline began A']);
  });
});

describe('leaving home', () => {
  it.each(['mobile-data', 'other-wifi'] as const)('on %s keeps the last values', async (place) => {
    const { rig, a } = await twoMiners();
    await rig.watch(1000);
    const lastKnown = a.vitals();
    rig.lan.goTo(place);
    await rig.watch(10 * MINUTE_MS);
    await rig.relaunch();
    await rig.watch(MINUTE_MS);
    expect(rig.state().away).toBe(true);
    expect(a.vitals()).toEqual(lastKnown);

    rig.lan.goTo('home');
    await rig.watch(1000);
    expect(rig.state()).toMatchObject({ away: false, events: [] });
  });

  it('for a café with the same subnet neither alerts nor searches', async () => {
    const { rig, a, b } = await twoMiners();
    await rig.watch(1000);
    rig.lan.goTo('same-subnet');
    await rig.watch(10 * MINUTE_MS);
    expect(a.vitals().status).toBe('offline');
    expect(new Set(rig.askedHosts)).toEqual(new Set([a.host, b.host]));

    b.machine.faults.reply = 'silent';
    rig.lan.goTo('home');
    await rig.watch(12_000);
    b.machine.faults.reply = null;
    await rig.watch(MINUTE_MS);
    expect(rig.state().events).toEqual([]);
  });

  it('is not away on a VPN while any miner answers', async () => {
    const network = { localAddresses: async () => [], onChange: () => () => undefined };
    const rig = await createEngineRig({ network });
    const [a, b] = [await rig.add('A'), await rig.add('B')];
    rig.lan.unplug(a.host);
    await rig.watch(MINUTE_MS);
    expect(rig.state().away).toBe(false);
    rig.lan.unplug(b.host);
    await rig.watch(MINUTE_MS);
    expect(rig.state().away).toBe(true);
    expect(rig.told()).toEqual(['offline began A']);
  });

  it('never happens to a hub, which alerts even if nothing answers after a power cut', async () => {
    const rig = await createEngineRig({ network: null });
    rig.lan.unplug((await rig.add('A')).host);
    await rig.relaunch();
    await rig.watch(MINUTE_MS);
    expect(rig.told()).toEqual(['offline began A']);
  });
});
