import { hubAccessApi } from '@pitlamp/core/contracts/hub';
import { remoteAlertsApi } from '@pitlamp/core/contracts/relay';
import { callerAt } from '@pitlamp/core/hub/line';
import { claimEvents, createRemoteAlerts } from '@pitlamp/core/hub/remoteAlerts';
import { HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startTestBackend } from '../../../test/support/backend';
import { startPairedHouse } from '../../../test/support/hub';

const soon = (read) => expect.poll(read, { timeout: 15_000 });

function signedIn(phone, backend, { email, token }) {
  const call = (contract, request) => callerAt(backend.url)(contract, { ...request, token });
  const parts = { hub: phone.hub, clock: backend.clock, backend: call };
  phone.findPushed = (eventIds) => claimEvents(eventIds, parts);
  const session = () => ({ email, backendUrl: backend.url });
  const record = async () => (await call(remoteAlertsApi.status, {})).value.hub;
  return { ...createRemoteAlerts({ ...parts, session }), call, record };
}

/** A paired house whose hub sends its alerts to a real backend. */
async function startAway() {
  const backend = await startTestBackend();
  onTestFinished(backend.stop);
  const scene = await startPairedHouse({ clock: backend.clock });
  const user = await backend.signInPremium();
  const remote = signedIn(scene.phone, backend, user);
  await remote.connectIfFree();
  await soon(remote.record).toMatchObject({ lastHeardAt: expect.any(String) });
  backend.mailbox.mails.length = 0;

  const relay = () => scene.phone.hub.consult().then(() => scene.phone.watch().heard.status.relay);
  const subjects = () => backend.mailbox.mails.map(({ subject }) => subject);
  return { ...scene, backend, user, remote, relay, subjects };
}

describe("the hub's alerts", () => {
  it('outlast an hour without the backend, and a restart of the hub', async () => {
    const { house, shed, clock, backend, relay, subjects } = await startAway();
    await backend.halt();
    shed.machine.findBlock();
    await clock.advance(HOUR_MS);
    await house.restartHub();
    expect(await relay()).toMatchObject({ queuedCount: 1 });

    await backend.resume();
    await soon(() => clock.advance(15_000).then(relay)).toMatchObject({ queuedCount: 0 });
    await backend.runJob('watch-silence');
    await soon(subjects).toEqual([expect.stringMatching(/block/i)]);
  });

  it('wait on the hub when they are over the limit, and let a block pass', async () => {
    const { shed, clock, backend, relay, subjects } = await startAway();
    const { accountId } = await backend.db.selectFrom('hubs').selectAll().executeTakeFirst();
    const spent = { accountId, receivedAt: clock.now(), allowance: 'others' };
    const rows = Array.from({ length: 60 }, (_, index) => ({ ...spent, eventId: `e${index}` }));
    await backend.db.insertInto('hubEvents').values(rows).execute();

    shed.machine.findShare(9e9);
    await clock.advance(10_000);
    shed.machine.findBlock();
    await clock.advance(10_000);
    await soon(subjects).toEqual([expect.stringMatching(/block/i)]);
    await soon(relay).toMatchObject({ queuedCount: 1 });

    await clock.advance(HOUR_MS);
    await soon(() => clock.advance(MINUTE_MS).then(subjects)).toHaveLength(2);
  });

  it.each(['127.0.10.11', 'rig 192-168-1-7', 'bc1qexampleexampleexampleexampleexample0000.shed'])(
    'call a miner named %j by its model',
    async (name) => {
      const { phone, shed, clock, backend } = await startAway();
      await phone.fleet.editMiner(shed.id, { name });
      shed.machine.findBlock();
      await clock.advance(10_000);

      await soon(() => backend.mailbox.mails).toHaveLength(1);
      const mail = JSON.stringify(backend.mailbox.mails);
      expect(mail).toContain(`${phone.state().miners[0].model} #1`);
      expect(mail).not.toContain(name);
    }
  );

  it('do not notify a phone that got the push', async () => {
    const { phone, shed, clock, backend, remote } = await startAway();
    await remote.call(remoteAlertsApi.registerDevice, { body: { platform: 'ios', token: 'abc' } });
    shed.machine.findBlock();
    await clock.advance(10_000);
    await soon(() => backend.gateway.pushes).toHaveLength(1);

    await phone.fleet.refresh();
    expect(phone.state().events.map(({ ruleType }) => ruleType)).toContain('block-found');
    expect(phone.notified).toEqual([]);
  });

  it('are not pushed late to a phone that has notified', async () => {
    const { phone, shed, clock, backend, remote, subjects } = await startAway();
    await remote.call(remoteAlertsApi.registerDevice, { body: { platform: 'ios', token: 'abc' } });
    backend.gateway.condition = 'down';
    shed.machine.findBlock();
    await clock.advance(10_000);
    await soon(subjects).toHaveLength(1);

    await phone.fleet.refresh();
    backend.gateway.condition = 'up';
    clock.shiftWallTime(HOUR_MS);
    await backend.runJob('deliver-alerts');
    expect([phone.notified.length, backend.gateway.pushes.length]).toEqual([1, 0]);
  });

  it('reach the phone at home while the backend is down', async () => {
    const { phone, shed, clock, backend } = await startAway();
    await backend.halt();
    shed.machine.findBlock();
    await clock.advance(10_000);
    await phone.fleet.refresh();
    expect(phone.notified).toHaveLength(1);
  });
});

describe("the hub's heartbeat", () => {
  it('comes each minute; without it there is one alarm, and one message on its return', async () => {
    const { house, clock, backend, remote, subjects } = await startAway();
    const silenceMs = async () => clock.now() - Date.parse((await remote.record()).lastHeardAt);
    for (let minute = 0; minute < 7; minute += 1) {
      await clock.advance(MINUTE_MS);
      await soon(silenceMs).toBe(0);
      await backend.runJob('watch-silence');
    }
    expect(subjects()).toEqual([]);

    await house.hub.stop();
    for (let minute = 0; minute < 8; minute += 1) {
      await clock.advance(MINUTE_MS);
      await backend.runJob('watch-silence');
    }
    await soon(subjects).toEqual([expect.stringMatching(/unreachable/i)]);
    await house.restartHub();
    await soon(subjects).toHaveLength(2);
  });
});

describe("the hub's credential", () => {
  it('ends with the pairing, even if the backend is down just then', async () => {
    const { house, clock, backend, remote } = await startAway();
    expect(await remote.record()).toMatchObject({ url: house.hub.url });
    await backend.halt();
    await remote.unpair();
    await house.restartHub();
    await backend.resume();
    await soon(() => clock.advance(MINUTE_MS).then(remote.record)).toBeNull();
  });

  it('ends with the pairing, even if the hub is gone', async () => {
    const { house, remote } = await startAway();
    await house.hub.stop();
    await remote.unpair();
    expect(await remote.record()).toBeNull();
  });

  it('ends with the account', async () => {
    const { clock, backend, user, relay } = await startAway();
    await backend.request('DELETE', '/me', user);
    await soon(() => clock.advance(MINUTE_MS).then(relay)).toBeNull();
  });

  it("is left alone by a housemate's phone, until they ask for it", async () => {
    const { house, backend, user, remote, relay } = await startAway();
    const [phone, mate] = [await house.newPhone(), await backend.signInPremium()];
    const theirs = signedIn(phone, backend, mate);
    await house.pair(phone);
    await Promise.all([theirs.connectNewHub(), theirs.connectIfFree(), theirs.unpair()]);
    expect(await relay()).toMatchObject({ email: user.email });

    await house.pair(phone);
    expect(await theirs.connect()).toBe(true);
    expect(await relay()).toMatchObject({ email: mate.email });
    await soon(remote.record).toBeNull();
  });

  it('passes to the new phone when the old one is removed', async () => {
    const { house, phone, shed, clock, backend, user, subjects } = await startAway();
    const next = await house.newPhone();
    const remote = signedIn(next, backend, user);
    await house.pair(next);
    await next.hub.call(hubAccessApi.revokePhone, { params: { id: phone.link.phoneId } });
    await next.hub.consult();
    await remote.connectIfFree();

    shed.machine.findBlock();
    await clock.advance(10_000);
    await soon(subjects).toEqual([expect.stringMatching(/block/i)]);
  });
});
