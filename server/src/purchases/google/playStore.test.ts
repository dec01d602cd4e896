import { randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@pitlamp/core/entitlement';
import { DAY_MS, HOUR_MS } from '@pitlamp/core/time';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestBackend } from '../../../../test/support/backend';
import { createManualClock } from '../../../../test/support/clock';
import { startGooglePlay } from '../../../../test/support/googlePlay';

const clock = createManualClock();
const play = await startGooglePlay(clock);
const backend = await startTestBackend({ env: play.env, clock });
afterAll(() => backend.stop().then(play.close));

let user;
beforeEach(async () => {
  play.outage = null;
  user = await backend.signIn();
});

const subscription = (state, days, plan = 'monthly') => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [
    {
      productId: PRODUCT_IDS[plan],
      expiryTime: new Date(clock.now() + days * DAY_MS).toISOString(),
      autoRenewingPlan: state === 'CANCELED' ? {} : { autoRenewEnabled: true },
    },
  ],
});
const product = (purchaseState, productId = PRODUCT_IDS.lifetime) => ({
  purchaseStateContext: { purchaseState },
  productLineItem: [{ productId }],
});

function sell(reply) {
  const token = `${randomUUID()}.AO-J1O_x`;
  const [shelf, plan] = reply.lineItems
    ? [play.subscriptions, 'monthly']
    : [play.products, 'lifetime'];
  const sold = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING', ...reply };
  shelf.set(token, sold);
  return { sold, receipt: { store: 'google', productId: PRODUCT_IDS[plan], token } };
}

const show = (body) => backend.request('POST', '/receipts', { token: user.token, body });
const source = async () => (await backend.request('GET', '/entitlement', user)).body.source;
async function sourceAfter(ms) {
  await clock.advance(ms);
  await backend.runJob('recheck-play');
  return source();
}

describe('a subscription', () => {
  test.each([
    ['ACTIVE', 'premium'],
    ['IN_GRACE_PERIOD', 'premium'],
    ['CANCELED', 'premium'],
    ['PENDING', 'free'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
    ['UNSPECIFIED', 'free'],
  ])('that is %s is %s, and acknowledged only if paid for', async (state, tier) => {
    const { sold, receipt } = sell(subscription(state, 3));
    expect((await show(receipt)).body.tier).toBe(tier);
    expect(sold.acknowledgementState.endsWith('_ACKNOWLEDGED')).toBe(tier === 'premium');
  });

  test('is followed through renewal, hold, recovery and cancellation without the phone', async () => {
    const { sold, receipt } = sell(subscription('ACTIVE', 30));
    await show(receipt);
    for (const [state, daysLeft, daysLater, expected] of [
      ['ACTIVE', 60, 45, 'monthly'],
      ['ON_HOLD', 0, 1, 'none'],
      ['ACTIVE', 30, 1, 'monthly'],
      ['CANCELED', 2, 1, 'monthly'],
    ]) {
      Object.assign(sold, subscription(state, daysLeft));
      expect(await sourceAfter(daysLater * DAY_MS)).toBe(expected);
    }
    await clock.advance(DAY_MS);
    expect(await source()).toBe('none');
  });

  test.each([401, 403, 404, 429, 503])(
    'holds past its date while Google answers %i',
    async (status) => {
      const { sold, receipt } = sell(subscription('ACTIVE', 30));
      await show(receipt);
      Object.assign(sold, subscription('EXPIRED', 30));
      play.outage = status;
      expect(await sourceAfter(32 * DAY_MS)).toBe('monthly');
      play.outage = null;
      expect(await sourceAfter(HOUR_MS)).toBe('none');
    }
  );

  test('holds through an outage of any length, unless it was cancelled', async () => {
    await show(sell(subscription('CANCELED', 3, 'yearly')).receipt);
    await show(sell(subscription('ACTIVE', 2)).receipt);
    play.outage = 403;
    expect(await sourceAfter(40 * DAY_MS)).toBe('monthly');
  });

  test('holds at its date while Google is still charging for the renewal', async () => {
    const { sold, receipt } = sell(subscription('ACTIVE', 30));
    await show(receipt);
    expect(await sourceAfter(30 * DAY_MS + HOUR_MS)).toBe('monthly');
    sold.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
    expect(await sourceAfter(HOUR_MS)).toBe('none');
  });

  test('that is changed on a signed-out phone stays with its account', async () => {
    const old = sell(subscription('ACTIVE', 30)).receipt;
    await show(old);
    const yearly = { ...subscription('ACTIVE', 365, 'yearly'), linkedPurchaseToken: old.token };
    await backend.request('POST', '/receipts', { body: sell(yearly).receipt });
    expect(await source()).toBe('yearly');
  });

  test('ends when Google no longer knows it', async () => {
    const { receipt } = sell(subscription('ACTIVE', 30));
    await show(receipt);
    play.subscriptions.set(receipt.token, 410);
    expect(await sourceAfter(DAY_MS)).toBe('none');
  });

  test('that was replaced by another plan is worth nothing to anyone', async () => {
    const old = sell(subscription('ACTIVE', 30)).receipt;
    const changed = sell({
      ...subscription('ACTIVE', 365, 'yearly'),
      linkedPurchaseToken: old.token,
    });
    expect((await show(changed.receipt)).body.source).toBe('yearly');
    user = await backend.signIn();
    expect((await show(old)).body.tier).toBe('free');
  });
});

describe('lifetime', () => {
  test('begins when a pending payment arrives', async () => {
    const { sold, receipt } = sell(product('PENDING'));
    expect((await show(receipt)).body.tier).toBe('free');
    Object.assign(sold, product('PURCHASED'));
    expect(await sourceAfter(HOUR_MS)).toBe('lifetime');
    expect(sold.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('ends for good once it is on any page of the voided list', async () => {
    const { receipt } = sell(product('PURCHASED'));
    await show(receipt);
    await backend.runJob('read-play-refunds');
    expect(await source()).toBe('lifetime');
    play.voided.push('another', receipt.token);
    await backend.runJob('read-play-refunds');
    expect(await source()).toBe('none');
    expect((await show(receipt)).body.tier).toBe('free');
  });
});

test('only what Google really sold is granted', async () => {
  for (const receipt of [
    { store: 'google', productId: PRODUCT_IDS.yearly, token: 'made-up' },
    { ...sell(subscription('ACTIVE', 30)).receipt, productId: PRODUCT_IDS.lifetime },
    sell(product('PURCHASED', 'another.product')).receipt,
    sell({ ...product('PURCHASED'), testPurchaseContext: { fopType: 'TEST' } }).receipt,
  ]) {
    expect((await show(receipt)).body.code).toBe('invalid-receipt');
  }
  expect(await source()).toBe('none');
});

test('an outage is told apart from a bad receipt', async () => {
  play.outage = 503;
  const reply = await show(sell(product('PURCHASED')).receipt);
  expect(reply).toMatchObject({ status: 503, body: { code: 'store-unavailable' } });
});
