import { afterAll, expect, test } from 'vitest';

import { startTestBackend } from '../../../test/support/backend';
import { linkHome } from '../../../test/support/relay';

const backend = await startTestBackend({ env: { PUSH_GATEWAY_URL: '' } });
const { request } = backend;
afterAll(backend.stop);

test('the account keeps the pairing record, and when the hub was last heard', async () => {
  const home = await linkHome(backend);
  const now = new Date(backend.clock.now()).toISOString();
  const record = { ...home.pairing, pairedAt: now, lastHeardAt: null, unreachable: false };
  expect((await home.ask('GET', '/me')).body.hub).toEqual(record);
  await home.beat();
  expect((await home.ask('GET', '/me/alerts')).body.hub).toEqual({ ...record, lastHeardAt: now });
});

test('pairing needs premium, and a lapsed account is sent nothing', async () => {
  const home = await linkHome(backend);
  await backend.db.deleteFrom('purchases').execute();
  expect((await home.ask('PUT', '/me/hub', home.pairing)).body.code).toBe('premium-required');
  expect((await home.send(home.event('offline'))).body).toEqual({ deferred: [] });
  expect(await home.mails()).toEqual([]);
});

test('pairing again ends the earlier credential', async () => {
  const home = await linkHome(backend);
  const { credential } = (await home.ask('PUT', '/me/hub', home.pairing)).body;
  expect((await home.beat()).status).toBe(401);
  expect((await request('POST', '/hub/heartbeat', { token: credential })).status).toBe(204);
  expect(await backend.dump()).not.toContain(credential);
});

test('a credential is no session, and a session is no credential', async () => {
  const { token, credential } = await linkHome(backend);
  expect((await request('GET', '/me', { token: credential })).status).toBe(401);
  expect((await request('POST', '/hub/heartbeat', { token })).status).toBe(401);
});

test('two users share nothing, even with the same hub id and event id', async () => {
  const [ann, bob] = [await linkHome(backend), await linkHome(backend)];
  const event = ann.event('block-found');
  await bob.send({ ...event, facts: { ...event.facts, minerName: 'Loft' } });
  expect(await bob.subjects()).toEqual(['Loft found a block!']);
  await bob.ask('DELETE', '/me/hub');

  expect((await ann.ask('GET', '/me')).body.hub.lastHeardAt).toBeNull();
  await ann.send(event);
  expect(await ann.subjects()).toEqual(['Shed found a block!']);
  expect((await bob.ask('GET', '/me')).body.hub).toBeNull();
});

test.each([
  ['the user unpairs', (home) => home.ask('DELETE', '/me/hub'), true],
  ['the hub unlinks itself', (home) => home.asHub('DELETE', '/hub'), true],
  ['the account is deleted', (home) => home.ask('DELETE', '/me'), false],
])('when %s, the credential ends and what was held is gone', async (_, end, accountStays) => {
  const home = await linkHome(backend);
  const { pushToken } = await home.addPhone();
  const event = home.event('offline', { minerName: 'Unsent' });
  backend.mailbox.condition = 'down';
  await home.send(event);
  await home.ask('POST', '/me/device/claims', { eventIds: [event.id] });
  expect(await backend.dump()).toContain('Unsent');

  expect((await end(home)).status).toBe(204);
  backend.mailbox.condition = 'up';
  expect((await home.beat()).status).toBe(401);
  const held = await backend.dump();
  expect(held).not.toMatch(new RegExp(`Unsent|${event.id}`));
  expect([held.includes(home.email), held.includes(pushToken)]).toEqual([
    accountStays,
    accountStays,
  ]);
});

test('calls that cross the deletion of their account never get a 500', async () => {
  for (let round = 0; round < 5; round += 1) {
    const home = await linkHome(backend);
    const replies = await Promise.all([
      home.send(home.event('block-found')),
      home.ask('POST', '/me/alerts/test'),
      home.ask('DELETE', '/me'),
      home.ask('GET', '/me'),
      home.ask('POST', '/me/device/claims', { eventIds: ['a'] }),
    ]);
    for (const { status } of replies) expect(status).toBeLessThan(500);
  }
});

test('without a gateway, alerts come by e-mail and the app is told so', async () => {
  const home = await linkHome(backend);
  await home.addPhone();
  const { body } = await home.ask('PATCH', '/me/alerts', { byEmail: false });
  expect(body).toMatchObject({ pushAvailable: false, channels: ['email'] });
  expect((await home.ask('POST', '/me/alerts/test')).body).toEqual({ channels: ['email'] });
  expect(await home.subjects()).toEqual(['Pitlamp test alert']);
});
