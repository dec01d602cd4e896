/** The App Store's and Google Play's own billing. */
import { planIdSchema, planOf, PRODUCT_IDS, type PlanId } from '@pitlamp/core/entitlement';
import { fail, ok } from '@pitlamp/core/result';
import { MINUTE_MS } from '@pitlamp/core/time';
import * as iap from 'expo-iap';

import type { BillingFailure, BillingService, Plan } from '@/services/billing';

import { appleTrial, googleOffer, googlePlan, holdingsOf, type StoreProduct } from './billingPlans';

const FAILURES: Record<string, BillingFailure> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'billing-unavailable': 'unavailable',
  'iap-not-available': 'unavailable',
  'init-connection': 'unavailable',
  'network-error': 'unavailable',
  'not-prepared': 'unavailable',
  'service-disconnected': 'unavailable',
  'service-error': 'unavailable',
  'service-timeout': 'unavailable',
};

const storeError = (code: string) => Object.assign(new Error(code), { code });
const codeOf = (error: unknown) =>
  error instanceof Object && 'code' in error ? String(error.code) : '';

/** Connects each time, since Android drops the connection and connecting twice is harmless. */
async function attempt<T>(work: () => Promise<T>) {
  const isConnected = await iap.initConnection().catch(() => false);
  if (!isConnected) return fail('unavailable');
  return work().then(ok, (error: unknown) => fail(FAILURES[codeOf(error)] ?? 'failed'));
}

/** Google refunds what is not finished in three days. A failure is tried again at the next read. */
async function finish(purchase: iap.Purchase) {
  const isFinished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (isFinished || purchase.purchaseState !== 'purchased') return;
  await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

/** The store's list can lag behind the purchase that it has just confirmed. */
const LIST_LAG_MS = 10 * MINUTE_MS;
let lastSale: { purchase: iap.Purchase; at: number } | null = null;

async function readHoldings() {
  const purchases = await iap.getAvailablePurchases();
  const justBought = lastSale && Date.now() - lastSale.at < LIST_LAG_MS ? lastSale.purchase : null;
  const isListed = purchases.some(({ productId }) => productId === justBought?.productId);
  const all = justBought && !isListed ? [justBought, ...purchases] : purchases;
  await Promise.all(all.map(finish));
  return holdingsOf(all, Date.now());
}

const fetchProducts = async (): Promise<StoreProduct[]> =>
  (await iap.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' })) ?? [];

async function toPlan(id: PlanId, product: StoreProduct): Promise<Plan> {
  if (product.platform === 'android') return googlePlan(id, product);
  const group = product.type === 'subs' && product.subscriptionGroupIdIOS;
  const isEligible = group && (await iap.isEligibleForIntroOfferIOS(group));
  return { id, price: product.displayPrice, trial: isEligible ? appleTrial(product) : null };
}

async function readPlans() {
  const products = await fetchProducts();
  if (products.length === 0) throw storeError('service-error');
  return Promise.all(
    planIdSchema.options.flatMap((id) =>
      products.filter((product) => planOf(product.id) === id).map((product) => toPlan(id, product))
    )
  );
}

/** The request for a plan, and the subscription that it takes the place of. */
async function orderFor(planId: PlanId) {
  const sku = PRODUCT_IDS[planId];
  const apple = { sku };
  if (planId === 'lifetime') {
    return { order: { type: 'in-app' as const, request: { apple, google: { skus: [sku] } } } };
  }

  const product = (await fetchProducts()).find(({ id }) => id === sku);
  const offerToken = product && googleOffer(product)?.offerTokenAndroid;
  const google: iap.RequestSubscriptionAndroidProps = {
    skus: [sku],
    subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
  };
  // Apple swaps plans within their group by itself. Google would bill for both.
  const replaced = (await readHoldings()).receipts.find(
    ({ productId }) => productId !== sku && productId !== PRODUCT_IDS.lifetime
  );
  if (replaced) {
    google.purchaseToken = replaced.token;
    google.subscriptionProductReplacementParams = {
      oldProductId: replaced.productId,
      replacementMode: 'with-time-proration',
    };
  }
  return { order: { type: 'subs' as const, request: { apple, google } }, replaced };
}

async function buy(planId: PlanId) {
  const { order, replaced } = await orderFor(planId);
  // Apple answers a change that waits for the next renewal with the plan that still runs.
  const expected = [PRODUCT_IDS[planId], replaced?.productId];
  const listeners: { remove(): void }[] = [];
  try {
    // The outcome comes through the listeners, though the request can fail as well.
    const bought = await new Promise<iap.Purchase>((resolve, reject) => {
      listeners.push(
        iap.purchaseUpdatedListener((purchase) => {
          if (expected.includes(purchase.productId)) resolve(purchase);
        }),
        iap.purchaseErrorListener(reject)
      );
      iap.requestPurchase(order).catch(reject);
    });
    if (bought.purchaseState !== 'purchased') throw storeError(bought.purchaseState);
    lastSale = { purchase: bought, at: Date.now() };
    return await readHoldings().catch(() => holdingsOf([bought], Date.now()));
  } catch (error) {
    if (codeOf(error) === 'already-owned') return await readHoldings();
    throw error;
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

export const billing: BillingService = {
  getPlans: () => attempt(readPlans),
  purchase: (planId) => attempt(() => buy(planId)),
  restore: () => attempt(() => iap.restorePurchases().then(() => readHoldings())),
  getEntitlement: () => attempt(readHoldings),
  manage: (planId) =>
    attempt(async () => {
      const skuAndroid = PRODUCT_IDS[planId];
      const owned = (await iap.getAvailablePurchases()).find(
        ({ productId }) => productId === skuAndroid
      );
      const packageNameAndroid =
        owned && 'packageNameAndroid' in owned ? owned.packageNameAndroid : null;
      await iap.deepLinkToSubscriptions({ skuAndroid, packageNameAndroid });
    }),
  onChange(listener) {
    const updates = iap.purchaseUpdatedListener((purchase) => void finish(purchase).then(listener));
    return () => updates.remove();
  },
};
