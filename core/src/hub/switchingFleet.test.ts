import { createServer } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { listen } from '../../../dev/listen';
import { startHouse, startPairedHouse } from '../../../test/support/hub';
import { HUB_PROTOCOL } from '../contracts/hub';
import { fleetTotals } from '../fleet/totals';
import { runsOf } from '../history/series';
import { MINUTE_MS } from '../time';
import { PULL_INTERVAL_MS } from './arbiter';

const FLEET_HOUR = { minerId: null, metric: 'hashrateThs', range: '1h' };
const told = (phone) => phone.notified.map(({ ruleType, facts }) => `${ruleType} ${facts.phase}`);

async function openApp(phone) {
  phone.fleet.start();
  await phone.hub.consult();
}

describe('while the hub answers', () => {
  it('it alone polls, and the phone follows from anywhere', async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    house.lan.goTo('mobile-data');
    phone.minerCalls = 0;
    await openApp(phone);

    shed.machine.pinned.powerW = 33;
    await house.hub.engine.refresh();
    await clock.advance(PULL_INTERVAL_MS);

    await expect.poll(() => fleetTotals(phone.state()).powerW, { timeout: 10_000 }).toBe(33);
    expect(phone.state().away).toBe(false);
    expect(phone.minerCalls).toBe(0);
    expect(shed.machine.writes).toEqual([]);
  });

  it('a background round brings its alerts, once', async () => {
    const { phone, shed, clock } = await startPairedHouse();
    shed.machine.findBlock();
    await clock.advance(10_000);
    await phone.fleet.refresh();
    expect(told(phone)).toEqual(['block-found began']);
    await phone.fleet.refresh();
    expect(told(phone)).toHaveLength(1);
  });

  it('it follows a miner that moves', async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    const host = house.lan.move(shed.host);
    await clock.advance(10 * MINUTE_MS);
    await phone.fleet.refresh();
    expect(phone.state().miners).toMatchObject([{ id: shed.id, host }]);
  });

  it('it reports miners that stay dark after a power cut', async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    house.lan.unplug(shed.host);
    await house.restartHub();
    await clock.advance(2 * MINUTE_MS);
    await phone.fleet.refresh();
    expect(told(phone)).toEqual(['offline began']);
  });

  it("the phone's own restart and pool edit raise no alert", async () => {
    const { phone, shed, clock } = await startPairedHouse();
    const pools = shed.machine.pools.with(0, {
      ...shed.machine.pools[0],
      url: 'stratum+tcp://other.pool.example:3333',
    });
    await phone.fleet.announceChange(shed.id, 'pools', pools);
    await phone.fleet.announceChange(shed.id, 'restart');
    expect(phone.state().vitals[shed.id].restarting).toBe(true);

    shed.machine.pools = pools;
    shed.machine.rebootMs = MINUTE_MS;
    shed.machine.reboot();
    await clock.advance(3 * MINUTE_MS);
    await phone.fleet.refresh();

    expect(phone.state().vitals[shed.id]).toMatchObject({ status: 'online', restarting: false });
    expect(phone.state().events).toEqual([]);
  });

  it("a refused edit comes back with the engine's own reason", async () => {
    const { phone, shed } = await startPairedHouse();
    expect((await phone.add(shed, 'Twice')).error).toEqual({ reason: 'duplicate', name: 'Shed' });
    expect((await phone.fleet.removeMiner('gone')).error).toEqual({ reason: 'not-found' });
    expect((await phone.fleet.editMiner(shed.id, { name: '' })).error).toEqual({
      reason: 'invalid',
    });
  });

  it('a block that one phone dismisses is dismissed on the other', async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    const second = await house.newPhone();
    await house.pair(second);
    shed.machine.findBlock();
    await clock.advance(10_000);
    await Promise.all([phone.fleet.refresh(), second.fleet.refresh()]);

    const [{ id }] = phone.notified;
    await phone.fleet.dismissEvent(id);
    await second.fleet.refresh();
    expect(second.state().events.find((event) => event.id === id).dismissed).toBe(true);
  });
});

describe('without the hub', () => {
  it('the phone takes a new address only where its own hub answers', async () => {
    const { house, phone } = await startPairedHouse();
    const neighbours = await startHouse();
    await house.restartHub({ port: 0 });
    await phone.fleet.refresh();

    expect(await phone.hub.moveTo(neighbours.hub.url)).toBe(false);
    expect(await phone.hub.moveTo(house.hub.url)).toBe(true);
    expect([phone.link.url, phone.watch().watcher]).toEqual([house.hub.url, 'hub']);
  });

  it("the phone polls from the hub's baselines, and an event notifies once", async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    shed.machine.findShare(9e9);
    await clock.advance(11 * MINUTE_MS);
    await openApp(phone);

    await house.hub.stop();
    shed.machine.findBlock();
    await phone.hub.consult();
    await clock.advance(10_000);
    expect(phone.watch()).toMatchObject({ watcher: 'phone', trouble: 'unreachable' });
    expect(told(phone)).toEqual(['new-best-diff began', 'block-found began']);

    await house.restartHub();
    await clock.advance(10_000);
    await phone.hub.consult();
    expect(house.hub.engine.state.getState().events.map(({ ruleType }) => ruleType)).toContain(
      'block-found'
    );
    expect(told(phone)).toHaveLength(2);

    phone.minerCalls = 0;
    await clock.advance(MINUTE_MS);
    expect([phone.watch().watcher, phone.minerCalls]).toEqual(['hub', 0]);
  });

  it('an outage that the phone saw through does not hide the next one', async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    await house.hub.stop();
    await openApp(phone);
    await clock.advance(10_000);
    house.lan.unplug(shed.host);
    await clock.advance(MINUTE_MS);
    await house.lan.plug(shed.standIn, shed.host);
    await clock.advance(11 * MINUTE_MS);

    await house.restartHub();
    await phone.hub.consult();
    await clock.advance(10_000);
    house.lan.unplug(shed.host);
    await clock.advance(MINUTE_MS);
    await phone.hub.consult();

    expect(told(phone)).toEqual(['offline began', 'offline over', 'offline began']);
  });

  it('a background round polls the miners itself', async () => {
    const { house, phone, shed } = await startPairedHouse();
    await house.hub.stop();
    shed.machine.findBlock();
    await phone.fleet.refresh();
    expect(told(phone)).toEqual(['block-found began']);
  });

  it('an edit is refused, and not made later', async () => {
    const { house, phone, shed } = await startPairedHouse();
    await house.hub.stop();
    const edited = await phone.fleet.editMiner(shed.id, { name: 'Barn' });
    expect(edited.error).toEqual({ reason: 'hub-unreachable' });
    expect((await phone.fleet.announceChange(shed.id, 'restart')).ok).toBe(true);

    await house.restartHub();
    await phone.fleet.refresh();
    expect([phone.watch().watcher, phone.names()]).toEqual(['hub', ['Shed']]);
  });

  it("the phone's history fills the gap on screen, and is never copied", async () => {
    const { house, phone, clock } = await startPairedHouse();
    await clock.advance(5 * MINUTE_MS);
    await house.hub.stop();
    await openApp(phone);
    await clock.advance(5 * MINUTE_MS);
    await house.restartHub();
    await phone.hub.consult();
    await clock.advance(5 * MINUTE_MS);

    expect(runsOf((await house.hub.engine.readHistory(FLEET_HOUR)).value)).toHaveLength(2);
    expect(runsOf((await phone.fleet.readHistory(FLEET_HOUR)).value)).toHaveLength(1);
  });

  it("a stranger at the hub's address gets no token, and takes no miner away", async () => {
    const { house, phone } = await startPairedHouse();
    await house.hub.stop();
    const tokens = [];
    const stranger = createServer((request, response) => {
      tokens.push(request.headers.authorization);
      response.end(JSON.stringify({ service: 'pitlamp-hub', hubId: 'b', protocol: HUB_PROTOCOL }));
    });
    onTestFinished((await listen(stranger, house.hub.port)).close);

    await expect
      .poll(() => phone.fleet.refresh().then(() => phone.watch().trouble))
      .toBe('other-hub');
    expect(tokens).toEqual([undefined]);
    expect(phone.names()).toEqual(['Shed']);
  });
});

describe('after a lapse', () => {
  it("a housemate's miners stay watched", async () => {
    const { house, phone } = await startPairedHouse();
    for (const name of ['Two', 'Three', 'Four']) await phone.add(await house.plug(), name);
    const lapsed = await house.newPhone();
    await house.pair(lapsed);
    await lapsed.setTier('free');

    const { vitals } = house.hub.engine.state.getState();
    expect(Object.values(vitals).filter(({ locked }) => !locked)).toHaveLength(4);
  });

  it('the hub locks what the phone says, and the phone watches until renewal', async () => {
    const { house, phone, clock } = await startPairedHouse();
    for (const name of ['Two', 'Three']) await phone.add(await house.plug(), name);
    const fourth = (await phone.add(await house.plug(), 'Four')).value;
    const isLockedOnHub = () => house.hub.engine.state.getState().vitals[fourth.id].locked;
    await openApp(phone);

    await phone.setTier('free');
    await house.restartHub();
    phone.minerCalls = 0;
    await clock.advance(10_000);
    expect(phone.minerCalls).toBeGreaterThan(0);
    expect(isLockedOnHub()).toBe(true);

    await phone.fleet.reorderMiners([fourth.id]);
    expect([phone.names()[0], isLockedOnHub(), phone.watch().watcher]).toEqual([
      'Four',
      false,
      'phone',
    ]);

    await phone.setTier('premium');
    expect(phone.watch().watcher).toBe('hub');
    expect(Object.values(phone.state().vitals).some(({ locked }) => locked)).toBe(false);
  });
});
