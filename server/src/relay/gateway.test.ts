import { MINUTE_MS } from '@pitlamp/core/time';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startTestBackend } from '../../../test/support/backend';
import { linkHome } from '../../../test/support/relay';

const backend = await startTestBackend();
const { gateway, clock } = backend;
afterAll(backend.stop);

let home;
beforeEach(async () => {
  home = await linkHome(backend);
  await home.ask('PATCH', '/me/alerts', { byEmail: false });
});

const claim = async (...events) =>
  (await home.ask('POST', '/me/device/claims', { eventIds: events.map(({ id }) => id) })).body
    .pushed;

test.each([
  ['ios', 1, 'test.pitlamp'],
  ['android', 2, undefined],
])(
  'a push to %s carries its event, and a topic only where that is no broadcast',
  async (name, platform, topic) => {
    const phone = await home.addPhone(name);
    const block = home.event('block-found');
    await home.send(block);
    const [push] = await phone.pushes();
    const data = { body: { eventId: block.id, minerId: block.minerId } };
    expect(push).toMatchObject({ platform, title: 'Shed found a block!', data });
    expect(push.topic).toBe(topic);
    expect(await home.mails()).toEqual([]);
  }
);

test('with both channels off, nothing is sent', async () => {
  const phone = await home.addPhone();
  await home.ask('PATCH', '/me/alerts', { byPush: false });
  await home.send(home.event('offline'));
  expect([await home.mails(), await phone.pushes()]).toEqual([[], []]);
});

test.each(['Unregistered', 'Requested entity was not found.'])(
  'a token that fails with "%s" is dropped, and its alert is mailed instead',
  async (error) => {
    gateway.tokenErrors.set((await home.addPhone()).pushToken, error);
    await home.send(home.event('block-found'));
    await expect.poll(() => home.subjects(), { timeout: 30_000 }).toEqual(['Shed found a block!']);
    const { body } = await home.ask('GET', '/me/alerts');
    expect(body).toMatchObject({ deviceRegistered: false, channels: ['email'] });
  }
);

test('a passing failure keeps the token and is tried again', async () => {
  const phone = await home.addPhone();
  gateway.tokenErrors.set(phone.pushToken, 'TooManyRequests');
  await home.send(home.event('offline'));
  expect(await phone.pushes()).toEqual([]);
  gateway.tokenErrors.clear();
  await clock.advance(MINUTE_MS);
  expect(await phone.pushes()).toHaveLength(1);
});

test('a login in the gateway’s address works, and stays out of the log', async ({
  onTestFinished,
}) => {
  const PUSH_GATEWAY_URL = gateway.url.replace('//', '//ann:hunter2@');
  const other = await startTestBackend({ env: { PUSH_GATEWAY_URL } });
  onTestFinished(other.stop);
  const away = await linkHome(other);
  const { pushToken } = await away.addPhone();
  gateway.condition = 'down';
  await away.send(away.event('offline'));
  await other.runJob('deliver-alerts');
  gateway.condition = 'up';
  await other.clock.advance(MINUTE_MS);
  await other.runJob('deliver-alerts');
  expect(gateway.pushes.at(-1).tokens).toEqual([pushToken]);
  expect(other.logLines.join()).not.toContain('hunter2');
});

test('a phone hears of each event once, from the push or from itself', async () => {
  const phone = await home.addPhone();
  const [pushed, stuck, early] = ['offline', 'block-found', 'not-hashing'].map((type) =>
    home.event(type)
  );
  await home.send(pushed);
  await phone.pushes();
  gateway.condition = 'down';
  await home.send(stuck);
  await phone.pushes();

  expect(await claim(pushed, stuck, early)).toEqual([pushed.id]);
  gateway.condition = 'up';
  await home.send(early);
  expect(await phone.pushes()).toHaveLength(1);
  expect(await claim(pushed, stuck, early)).toEqual([pushed.id]);
});

test.each([
  ['signs out', () => home.ask('DELETE', '/auth/session')],
  [
    'is signed in to by someone else',
    async (token) =>
      (await linkHome(backend)).ask('PUT', '/me/device', { platform: 'android', token }),
  ],
])('a phone that %s gets no more of the account’s alerts', async (_, leave) => {
  const phone = await home.addPhone();
  await leave(phone.pushToken);
  await home.send(home.event('offline'));
  expect(await phone.pushes()).toEqual([]);
});
