import { randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@pitlamp/core/entitlement';
import { DAY_MS, HOUR_MS } from '@pitlamp/core/time';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createAppStoreSigner } from '../../../../test/support/appStore';
import { startTestBackend } from '../../../../test/support/backend';
import { openSigned } from './signedData';

const apple = await createAppStoreSigner();
const backend = await startTestBackend({ env: { APPLE_ROOT_SHA256: apple.rootSha256 } });
const { request, clock } = backend;
afterAll(backend.stop);

let user;
beforeEach(async () => void (user = await backend.signIn()));

const bought = (plan, fields) => ({
  originalTransactionId: randomUUID(),
  bundleId: 'test.pitlamp',
  productId: PRODUCT_IDS[plan],
  environment: 'Production',
  purchaseDate: clock.now(),
  signedDate: clock.now(),
  expiresDate: plan === 'lifetime' ? undefined : clock.now() + 30 * DAY_MS,
  ...fields,
});
const renewed = ({ originalTransactionId }) => bought('monthly', { originalTransactionId });
const resigned = (transaction) => ({ ...transaction, signedDate: clock.now() });
const refunded = (transaction) => ({ ...resigned(transaction), revocationDate: clock.now() });

const showSigned = (jws, { token }, restore) =>
  request('POST', '/receipts', {
    token,
    body: { store: 'apple', productId: 'any', token: jws, restore },
  });
const show = async (transaction, by = user, restore) =>
  showSigned(await apple.sign(transaction), by, restore);
const notifySigned = (signedPayload) =>
  request('POST', '/stores/apple/notifications', { body: { signedPayload } });
async function notify(...news) {
  expect((await notifySigned(await apple.signNotification(...news))).status).toBe(204);
}
const sourceOf = async ({ token } = user) =>
  (await request('GET', '/entitlement', { token })).body.source;

describe('signed data', () => {
  const payload = { signedDate: Date.UTC(2025, 0) };

  test.each([
    [{ leafOid: '1.2.3' }, 'Not a receipt signer'],
    [{ intermediateOid: '1.2.3' }, 'Not a receipt signer'],
    [{ intermediateIsCa: false }, 'Broken chain'],
    [{ leafNotAfter: new Date('2024-01-01') }, 'outside the life'],
  ])('is refused from a chain with %o', async (flaw, reason) => {
    const signer = await createAppStoreSigner(flaw);
    await expect(openSigned(await signer.sign(payload), signer.rootSha256)).rejects.toThrow(reason);
  });

  test('is refused from another chain, whatever it borrows from the true one', async () => {
    const other = await createAppStoreSigner();
    for (const [chain, reason] of [
      [other.chain, 'Foreign root'],
      [[other.chain[0], other.chain[1], apple.chain[2]], 'Broken chain'],
      [[other.chain[0], apple.chain[1], apple.chain[2]], 'Broken chain'],
      [apple.chain, 'signature verification failed'],
      [apple.chain.slice(1), 'Too small'],
    ]) {
      await expect(openSigned(await other.sign(payload, chain), apple.rootSha256)).rejects.toThrow(
        reason
      );
    }
  });

  test('stays good after its certificate has expired', async () => {
    const signer = await createAppStoreSigner({ leafNotAfter: new Date('2025-06-01') });
    expect(await openSigned(await signer.sign(payload), signer.rootSha256)).toEqual(payload);
  });
});

describe('a receipt', () => {
  test('gives its Entitlement signed out, and joins the account signed in', async () => {
    const monthly = bought('monthly');
    expect((await show(monthly, {})).body).toEqual({
      tier: 'premium',
      source: 'monthly',
      expiresAt: new Date(monthly.expiresDate).toISOString(),
      checkedAt: new Date(clock.now()).toISOString(),
    });
    expect(await sourceOf()).toBe('none');
    expect((await show(monthly, { token: 'stale' })).status).toBe(401);
    await show(monthly);
    expect(await sourceOf()).toBe('monthly');
  });

  test.each([
    { bundleId: 'another.app' },
    { productId: 'another.product' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
  ])('is refused with %o', async (fields) => {
    expect((await show(bought('lifetime', fields))).body.code).toBe('invalid-receipt');
    expect(await sourceOf()).toBe('none');
  });

  test('is refused once edited', async () => {
    const [header, , signature] = (await apple.sign(bought('monthly'))).split('.');
    const payload = Buffer.from(JSON.stringify(bought('lifetime'))).toString('base64url');
    expect((await showSigned([header, payload, signature].join('.'), user)).status).toBe(422);
  });
});

describe('a subscription', () => {
  let first;
  beforeEach(async () => void (await show((first = bought('monthly')))));

  test('renews, and neither old news nor a refund of an old period ends it', async () => {
    await clock.advance(30 * DAY_MS);
    await notify('DID_RENEW', renewed(first), { autoRenewStatus: 1 });
    await clock.advance(20 * DAY_MS);
    await show(first);
    await notify('REFUND', refunded(first));
    expect(await sourceOf()).toBe('monthly');
  });

  test('that is cancelled runs to its end and no further', async () => {
    await notify('DID_CHANGE_RENEWAL_STATUS', first, { autoRenewStatus: 0 });
    await clock.advance(30 * DAY_MS - 1);
    expect(await sourceOf()).toBe('monthly');
    await clock.advance(1);
    expect(await sourceOf()).toBe('none');
  });

  test('lasts through its grace period, of which the phone’s receipt knows nothing', async () => {
    await clock.advance(30 * DAY_MS);
    await notify('DID_FAIL_TO_RENEW', resigned(first), {
      autoRenewStatus: 1,
      isInBillingRetryPeriod: true,
      gracePeriodExpiresDate: clock.now() + 16 * DAY_MS,
    });
    await clock.advance(15 * DAY_MS);
    expect((await show(resigned(first))).body.source).toBe('monthly');
    await clock.advance(DAY_MS);
    expect(await sourceOf()).toBe('none');
  });

  test('holds while the store is silent, until it says that it expired', async () => {
    await clock.advance(33 * DAY_MS);
    expect(await sourceOf()).toBe('monthly');
    await notify('EXPIRED', resigned(first));
    expect(await sourceOf()).toBe('none');
  });

  test('does not hold for ever on an old receipt', async () => {
    await clock.advance(37 * DAY_MS);
    expect((await show(first)).body.tier).toBe('free');
  });

  test('gives way to lifetime, and is still there when lifetime is refunded', async () => {
    const lifetime = bought('lifetime');
    expect((await show(lifetime)).body).toMatchObject({ source: 'lifetime', expiresAt: null });
    await clock.advance(HOUR_MS);
    await notify('REFUND', refunded(lifetime));
    expect(await sourceOf()).toBe('monthly');
    await clock.advance(HOUR_MS);
    await notify('REFUND_REVERSED', resigned(lifetime));
    expect(await sourceOf()).toBe('lifetime');
  });
});

test('a refund outlasts the account, so the old receipt stays worthless', async () => {
  const lifetime = bought('lifetime');
  await show(lifetime);
  await clock.advance(HOUR_MS);
  await notify('REFUND', refunded(lifetime));
  await request('DELETE', '/me', user);
  expect((await show(lifetime, await backend.signIn(user.email))).body.tier).toBe('free');
});

test('only the App Store can send notifications', async () => {
  const lifetime = bought('lifetime');
  await show(lifetime);
  await clock.advance(HOUR_MS);
  const other = await createAppStoreSigner();
  expect(
    (await notifySigned(await other.signNotification('REFUND', refunded(lifetime)))).status
  ).toBe(422);
  expect(await sourceOf()).toBe('lifetime');
  const ping = { notificationType: 'TEST', signedDate: clock.now(), data: {} };
  expect((await notifySigned(await apple.sign(ping))).status).toBe(204);
});

test('a purchase has one owner, and only a restore moves it, a few times', async () => {
  const lifetime = bought('lifetime');
  const users = [user, await backend.signIn()];
  const replies = await Promise.all(users.map((one) => show(lifetime, one)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

  let [owner, other] = replies[0].status === 200 ? users : users.toReversed();
  for (let move = 0; move < 3; move += 1) {
    await show(lifetime, other, true);
    [owner, other] = [other, owner];
    expect([await sourceOf(owner), await sourceOf(other)]).toEqual(['lifetime', 'none']);
  }
  expect((await show(lifetime, other, true)).status).toBe(429);
  expect((await show(lifetime, owner, true)).status).toBe(200);
});
