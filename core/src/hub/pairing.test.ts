import { createServer } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { listen } from '../../../dev/listen';
import { startHouse, startPairedHouse } from '../../../test/support/hub';
import { heatThresholdC } from '../alerts/rules';
import { HUB_PROTOCOL, hubAccessApi } from '../contracts/hub';
import { readLogin } from '../fleet/logins';
import { MINUTE_MS } from '../time';
import { HUB_TOKEN_KEY } from './link';

const heatRule = (minerId, thresholdC) => ({
  type: 'over-temp',
  enabled: true,
  thresholdC,
  minerId,
});
const lastHour = (minerId) => ({ minerId, metric: 'powerW', range: '1h' });
const phoneNames = async (phone) =>
  (await phone.hub.call(hubAccessApi.listPhones, {})).value.map(({ name }) => name);

describe('pairing', () => {
  it('hands over the miners, their logins and the rules', async () => {
    const house = await startHouse();
    const phone = await house.newPhone();
    const { id } = (await phone.add(await house.plug('antminer-s19'), 'Garage')).value;
    await phone.fleet.saveRule(heatRule(id, 91));

    expect((await house.pair(phone)).ok).toBe(true);
    await house.clock.advance(10_000);

    const { vitals, rules } = house.hub.engine.state.getState();
    expect(await readLogin(phone.secrets, id)).not.toBeNull();
    expect(vitals[id]).toMatchObject({ status: 'online', failure: null });
    expect(heatThresholdC(rules, id)).toBe(91);
  });

  it('gives a new phone the fleet, but no login and no old news', async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    await phone.add(await house.plug('antminer-s19'), 'Garage');
    shed.machine.findShare(9e9);
    await clock.advance(10_000);

    const second = await house.newPhone();
    await house.pair(second);

    expect(second.names()).toEqual(['Shed', 'Garage']);
    expect(second.state().events).toMatchObject([{ ruleType: 'new-best-diff' }]);
    expect(second.notified).toEqual([]);
    expect([...second.secrets.entries.keys()]).toEqual([HUB_TOKEN_KEY]);
  });

  it("keeps the phone's own id for a miner that the hub already had", async () => {
    const { house, phone, shed, clock } = await startPairedHouse();
    const second = await house.newPhone();
    const attic = (await second.add(await house.plug(), 'Attic')).value;
    const { id } = (await second.add(shed, 'Same machine')).value;
    const lists = [];
    second.fleet.state.subscribe(({ miners }) =>
      lists.push(miners.map((miner) => miner.id).sort())
    );

    await house.pair(second);
    await second.fleet.editMiner(id, { name: 'Barn' });
    await second.fleet.saveRule(heatRule(id, 80));
    await second.fleet.reorderMiners([attic.id, id]);
    shed.machine.findShare(9e9);
    await clock.advance(MINUTE_MS);
    await Promise.all([phone.fleet.refresh(), second.fleet.refresh()]);

    expect(new Set(lists.map(String))).toEqual(new Set([String([attic.id, id].sort())]));
    expect(second.state().vitals[id].reading.minerId).toBe(id);
    expect(second.notified).toMatchObject([{ minerId: id }]);
    expect((await second.fleet.readHistory(lastHour(id))).value.points.length).toBeGreaterThan(2);
    expect(phone.names()).toEqual(['Attic', 'Barn']);
    expect(heatThresholdC(phone.state().rules, shed.id)).toBe(80);

    await second.fleet.removeRule(second.state().rules.find((rule) => rule.minerId === id).id);
    expect(heatThresholdC(second.state().rules, id)).toBe(70);
  });

  it('restores a backup onto the hub, under the ids that the phone had', async () => {
    const { house, shed } = await startPairedHouse();
    const second = await house.newPhone();
    const { id } = (await second.add(shed, 'Shed')).value;
    await house.pair(second);
    const backup = second.engine.exportRoster();
    await second.fleet.removeMiner(id);

    const restored = await second.fleet.mergeRoster(backup, { source: 'backup' });

    expect(restored.value).toMatchObject({ ids: { [id]: id }, added: [id] });
    expect((await second.fleet.editMiner(id, { name: 'Back' })).ok).toBe(true);
    expect(second.state().miners).toMatchObject([{ id, name: 'Back' }]);
  });

  it('leaves the phone watching when it fails', async () => {
    const house = await startHouse();
    const phone = await house.newPhone();
    await phone.add(await house.plug(), 'Shed');
    phone.fleet.start();
    const request = { url: house.hub.url, code: 'abcdefgh', phoneName: 'A phone' };

    expect((await phone.hub.pair(request)).error).toBe('no-code');
    await house.hub.issueCode();
    expect((await phone.hub.pair(request)).error).toBe('wrong-code');
    await house.hub.stop();
    expect((await phone.hub.pair(request)).error).toBe('unreachable');

    phone.minerCalls = 0;
    await house.clock.advance(10_000);
    expect(phone.minerCalls).toBeGreaterThan(0);
    expect(phone.link).toBeNull();
  });

  it('is taken back when the phone cannot keep its token', async () => {
    const { house, phone } = await startPairedHouse();
    const second = await house.newPhone();
    second.secrets.set = () => Promise.reject(new Error('The keychain is locked.'));
    expect((await house.pair(second, 'Second')).error).toBe('storage');
    expect(await phoneNames(phone)).toEqual(['A phone']);
  });

  it('keeps the earlier pairing when a new one fails midway', async () => {
    const { phone } = await startPairedHouse();
    const { link } = phone;
    const other = await startHouse();
    other.hub.engine.mergeRoster = async () => ({ ok: false, error: { reason: 'storage' } });

    expect((await other.pair(phone)).ok).toBe(false);

    expect(phone.link).toBe(link);
    expect(phone.watch()).toMatchObject({ watcher: 'hub', trouble: null });
  });

  it.each([
    ['hub-outdated', 200, { service: 'pitlamp-hub', hubId: 'a', protocol: HUB_PROTOCOL - 1 }],
    ['app-outdated', 200, { service: 'pitlamp-hub', hubId: 'a', protocol: HUB_PROTOCOL + 1 }],
    ['not-a-hub', 200, { status: 'ok' }],
    ['not-a-hub', 404, 'Not found'],
    ['unreachable', 502, 'Bad gateway'],
  ])('says %s after a %i, and sends no code', async (error, status, health) => {
    const paths = [];
    const server = await listen(
      createServer((request, response) => {
        paths.push(request.url);
        response.writeHead(status).end(JSON.stringify(health));
      })
    );
    onTestFinished(server.close);
    const phone = await (await startHouse()).newPhone();
    const url = `http://127.0.0.1:${server.port}`;

    expect((await phone.hub.pair({ url, code: '01234567', phoneName: 'A' })).error).toBe(error);
    expect(paths).toEqual(['/health']);
  });
});

describe('unpairing', () => {
  it('leaves the phone its miners, logins, history and baselines', async () => {
    const house = await startHouse();
    const phone = await house.newPhone();
    const shed = await house.plug();
    const { id } = (await phone.add(shed, 'Shed')).value;
    phone.fleet.start();
    await house.clock.advance(2 * MINUTE_MS);
    const { points } = (await phone.fleet.readHistory(lastHour(id))).value;
    await house.pair(phone);
    const garage = (await phone.add(await house.plug('antminer-s19'), 'Garage')).value;

    expect(await phone.hub.unpair()).toBe(true);
    shed.machine.findShare(9e9);
    await house.clock.advance(10_000);

    expect(phone.names()).toEqual(['Shed', 'Garage']);
    expect(phone.state().vitals[garage.id]).toMatchObject({ status: 'online', failure: null });
    const after = (await phone.fleet.readHistory(lastHour(id))).value;
    expect(after.points).toEqual(expect.arrayContaining(points.slice(0, -1)));
    expect(phone.notified).toMatchObject([{ ruleType: 'new-best-diff' }]);
    expect([phone.link, await phone.secrets.get(HUB_TOKEN_KEY)]).toEqual([null, null]);
  });

  it('works without the hub', async () => {
    const { house, phone, shed } = await startPairedHouse();
    await house.hub.stop();
    expect(await phone.hub.unpair()).toBe(false);
    expect((await phone.fleet.editMiner(shed.id, { name: 'Barn' })).ok).toBe(true);
  });

  it('can be done to another phone, which is told so', async () => {
    const { house, phone } = await startPairedHouse();
    const lost = await house.newPhone();
    await house.pair(lost, 'Lost phone');
    expect(await phoneNames(phone)).toEqual(['A phone', 'Lost phone']);

    await phone.hub.call(hubAccessApi.revokePhone, { params: { id: lost.link.phoneId } });
    await lost.fleet.refresh();

    expect(await phoneNames(phone)).toEqual(['A phone']);
    expect(lost.watch()).toMatchObject({ watcher: 'phone', trouble: 'unauthorized' });
  });
});
