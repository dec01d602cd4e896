import { PRODUCT_IDS } from '@pitlamp/core/entitlement';
import { HOUR_MS } from '@pitlamp/core/time';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { billing } from './billing';

const { iap, updates, errors } = vi.hoisted(() => {
  const [updates, errors] = [new Set(), new Set()];
  const listenerOf = (set) => (listener) =>
    set.add(listener) && { remove: () => set.delete(listener) };
  const iap = {
    initConnection: vi.fn(async () => true),
    fetchProducts: vi.fn(async () => []),
    getAvailablePurchases: vi.fn(async () => []),
    isEligibleForIntroOfferIOS: vi.fn(),
    requestPurchase: vi.fn(),
    finishTransaction: vi.fn(async () => undefined),
    purchaseUpdatedListener: listenerOf(updates),
    purchaseErrorListener: listenerOf(errors),
  };
  return { iap, updates, errors };
});
vi.mock('expo-iap', () => iap);

const passAnHour = () => vi.setSystemTime(Date.now() + HOUR_MS);
beforeEach(() => {
  vi.resetAllMocks();
  passAnHour();
});

const emit = (listeners, news) => listeners.forEach((listener) => listener(news));
const answerWith = (listeners, news) =>
  iap.requestPurchase.mockImplementation(async () => emit(listeners, news));
const bought = (plan, fields) => ({
  store: 'google',
  productId: PRODUCT_IDS[plan],
  purchaseState: 'purchased',
  purchaseToken: `${plan}-token`,
  ...fields,
});

const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const paidYear = { billingPeriod: 'P1Y', priceAmountMicros: '19990000', formattedPrice: '19,99 €' };
const freeDays = { billingPeriod: 'P1W3D', priceAmountMicros: '0', formattedPrice: 'Free' };
const googleYearly = {
  id: PRODUCT_IDS.yearly,
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [offer('base', paidYear), offer('trial', freeDays, paidYear)],
};

describe('plans', () => {
  test('Google’s show the price after the trial, in the app’s order', async () => {
    const lifetime = { id: PRODUCT_IDS.lifetime, platform: 'android', displayPrice: '49,99 €' };
    iap.fetchProducts.mockResolvedValue([lifetime, googleYearly]);
    expect((await billing.getPlans()).value).toEqual([
      { id: 'yearly', price: '19,99 €', trial: { unit: 'day', count: 10 } },
      { id: 'lifetime', price: '49,99 €', trial: null },
    ]);
  });

  test.each([
    [true, { unit: 'week', count: 1 }],
    [false, null],
  ])('Apple’s show a trial only to someone who can take it (%s)', async (isEligible, trial) => {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
    iap.fetchProducts.mockResolvedValue([
      {
        id: PRODUCT_IDS.monthly,
        platform: 'ios',
        type: 'subs',
        displayPrice: '$2.99',
        subscriptionGroupIdIOS: '1',
        subscriptionOffers: [
          { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
        ],
      },
    ]);
    expect((await billing.getPlans()).value).toEqual([{ id: 'monthly', price: '$2.99', trial }]);
  });
});

describe('a purchase', () => {
  test('is granted and finished, never consumed, before the store lists it', async () => {
    const purchase = bought('lifetime');
    answerWith(updates, purchase);
    expect((await billing.purchase('lifetime')).value).toMatchObject({
      entitlement: { tier: 'premium', source: 'lifetime' },
      receipts: [{ store: 'google', productId: PRODUCT_IDS.lifetime, token: 'lifetime-token' }],
    });
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
    expect(updates.size + errors.size).toBe(0);
  });

  test('is not taken back by the next read while the list still lags', async () => {
    answerWith(updates, bought('lifetime'));
    await billing.purchase('lifetime');
    expect((await billing.getEntitlement()).value.entitlement.tier).toBe('premium');
    passAnHour();
    expect((await billing.getEntitlement()).value.entitlement.tier).toBe('free');
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'unavailable'],
    ['item-unavailable', 'failed'],
  ])('that ends in %s is %s', async (code, error) => {
    answerWith(errors, { code });
    expect(await billing.purchase('lifetime')).toEqual({ ok: false, error });
  });

  test('that waits for payment is neither granted nor finished', async () => {
    const waiting = bought('lifetime', { purchaseState: 'pending' });
    answerWith(updates, waiting);
    iap.getAvailablePurchases.mockResolvedValue([waiting]);
    expect((await billing.purchase('lifetime')).error).toBe('pending');
    expect((await billing.getEntitlement()).value.entitlement.tier).toBe('free');
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('of what is already owned restores it', async () => {
    answerWith(errors, { code: 'already-owned' });
    iap.getAvailablePurchases.mockResolvedValue([bought('lifetime')]);
    expect((await billing.purchase('lifetime')).value.entitlement.tier).toBe('premium');
  });

  test('of another plan replaces the running subscription', async () => {
    iap.fetchProducts.mockResolvedValue([googleYearly]);
    iap.getAvailablePurchases.mockResolvedValue([bought('monthly')]);
    answerWith(updates, bought('yearly'));
    expect((await billing.purchase('yearly')).value.subscription).toBe('yearly');
    expect(iap.requestPurchase.mock.calls[0][0].request.google).toMatchObject({
      purchaseToken: 'monthly-token',
      subscriptionOffers: [{ sku: PRODUCT_IDS.yearly, offerToken: 'trial' }],
    });
  });
});

test('a store that fails never reads as owning nothing', async () => {
  iap.getAvailablePurchases.mockRejectedValue({ code: 'service-timeout' });
  expect(await billing.getEntitlement()).toEqual({ ok: false, error: 'unavailable' });
  iap.initConnection.mockRejectedValue(new Error('No store'));
  expect(await billing.getPlans()).toEqual({ ok: false, error: 'unavailable' });
});

test('a renewal that arrives by itself is finished and announced', async () => {
  const purchase = bought('monthly');
  await new Promise((resolve) => {
    const stop = billing.onChange(resolve);
    emit(updates, purchase);
    stop();
  });
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});
