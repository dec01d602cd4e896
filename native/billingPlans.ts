/** Reads the stores' products and purchases as plans and holdings. */
import { entitlementFrom, planOf, type PlanId } from '@pitlamp/core/entitlement';
import type { Product, ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';

import type { Holdings, Plan, Trial } from '@/services/billing';

export type StoreProduct = Product | ProductSubscription;

const UNITS: Record<string, Trial['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const phasesOf = (offer?: SubscriptionOffer) => offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];

/** Google lists only offers that the user can take: a plain free trial, or else the base plan. */
export function googleOffer({ subscriptionOffers: offers }: StoreProduct) {
  const withPhases = (count: number) => offers?.filter((offer) => phasesOf(offer).length === count);
  const trial = withPhases(2)?.find((offer) => phasesOf(offer)[0]?.priceAmountMicros === '0');
  return trial ?? withPhases(1)?.[0];
}

/** An ISO 8601 period, which for ten days Google writes as `P1W3D`. */
function googleTrial(period: string): Trial | null {
  const [, weeks, count, letter = ''] = /^P(?:(\d+)W)?(\d+)([DWMY])$/.exec(period) ?? [];
  const unit = UNITS[letter];
  return unit ? { unit, count: 7 * Number(weeks ?? 0) + Number(count) } : null;
}

export function googlePlan(id: PlanId, product: StoreProduct): Plan {
  const [first, second] = phasesOf(googleOffer(product));
  return {
    id,
    price: (second ?? first)?.formattedPrice ?? product.displayPrice,
    trial: first && second ? googleTrial(first.billingPeriod) : null,
  };
}

/** Apple lists the trial whether or not the user has had it. */
export function appleTrial({ subscriptionOffers }: StoreProduct): Trial | null {
  const { period, periodCount } =
    subscriptionOffers?.find(
      ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial'
    ) ?? {};
  if (!period || period.unit === 'unknown') return null;
  return { unit: period.unit, count: period.value * (periodCount ?? 1) };
}

/** The stores list only what gives access, grace periods included, so no date is judged here. */
export function holdingsOf(purchases: Purchase[], now: number): Holdings {
  const paid = purchases.flatMap((purchase) => {
    const { store, productId, purchaseState, purchaseToken: token } = purchase;
    const plan = planOf(productId);
    // Google tells only the backend when a subscription ends.
    const expiresAt = ('expirationDateIOS' in purchase && purchase.expirationDateIOS) || null;
    return plan && purchaseState === 'purchased'
      ? { plan, expiresAt, store, productId, token }
      : [];
  });
  return {
    entitlement: entitlementFrom(paid, now),
    subscription: paid.find(({ plan }) => plan !== 'lifetime')?.plan ?? null,
    receipts: paid.flatMap(({ store, productId, token }) =>
      token ? { store, productId, token } : []
    ),
  };
}
