import { expect, it } from 'vitest';

import { startPairedHouse } from '../../../test/support/hub';
import { MINUTE_MS } from '../time';

const hubEvents = (house) => house.hub.engine.state.getState().events;

async function editWhileDown() {
  const home = await startPairedHouse();
  const { house, phone, shed } = home;
  await house.hub.stop();
  const pools = shed.machine.pools.with(0, { ...shed.machine.pools[0], worker: 'mine.a' });
  await phone.fleet.announceChange(shed.id, 'pools', pools);
  shed.machine.pools = pools;
  shed.machine.reboot();
  await house.clock.advance(10 * MINUTE_MS);
  await phone.fleet.refresh();
  await house.restartHub();
  await house.clock.advance(10_000);
  return home;
}

it('a pool edit made while the hub was down raises no alert on its return', async () => {
  const { house, phone, clock } = await editWhileDown();
  await phone.fleet.refresh();
  await clock.advance(2 * MINUTE_MS);
  await phone.fleet.refresh();
  expect([hubEvents(house), phone.notified]).toEqual([[], []]);
});

it('a phone that tells the hub too late dismisses the alert, and does not notify', async () => {
  const { house, phone, clock } = await editWhileDown();
  await clock.advance(2 * MINUTE_MS);
  expect(hubEvents(house)).toMatchObject([{ ruleType: 'pool-changed' }]);
  await phone.fleet.refresh();
  await phone.fleet.refresh();
  expect(hubEvents(house)).toMatchObject([{ dismissed: true }]);
  expect(phone.notified).toEqual([]);
});

it.each([0, 2])("a stranger's edit still alerts, with the app opened after %i min", async (min) => {
  const { phone, shed, clock } = await editWhileDown();
  shed.machine.pools[0].worker = 'thief.a';
  await clock.advance(min * MINUTE_MS);
  await phone.fleet.refresh();
  await clock.advance(2 * MINUTE_MS);
  await phone.fleet.refresh();
  expect(phone.notified).toMatchObject([{ facts: { poolChange: 'payout' } }]);
});

it('a change that is withdrawn excuses nothing on the hub', async () => {
  const { house, phone, shed } = await startPairedHouse();
  await phone.fleet.announceChange(shed.id, 'restart');
  await phone.fleet.withdrawChange(shed.id, 'restart');
  const { baselines, vitals } = house.hub.engine.exportReplica();
  expect([baselines[shed.id].announcedAt, vitals[shed.id].restarting]).toEqual([{}, false]);
});
