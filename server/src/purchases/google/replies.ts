/** Google Play's descriptions of a subscription and of a one-time product, read into one shape. */
import { planOf } from '@pitlamp/core/entitlement';
import { z } from 'zod';

export interface PlayPurchase {
  productId: string;
  /** A `suspended` subscription is paused or on hold, and may come back. */
  state: 'live' | 'pending' | 'suspended' | 'over';
  expiresAt: number | null;
  renews: boolean;
  isTest: boolean;
  isAcknowledged: boolean;
  replacesToken?: string;
}

const STATES: Record<string, PlayPurchase['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'live',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'live',
  // Only renewal is cancelled: what was paid for runs to its end.
  SUBSCRIPTION_STATE_CANCELED: 'live',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  PURCHASED: 'live',
  PENDING: 'pending',
};

const stateSchema = z.string().transform((state) => STATES[state] ?? 'over');
const acknowledgedSchema = z
  .string()
  .optional()
  .transform((state) => state === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

export const subscriptionSchema = z
  .object({
    subscriptionState: stateSchema,
    acknowledgementState: acknowledgedSchema,
    lineItems: z.array(lineItemSchema),
    linkedPurchaseToken: z.string().optional(),
    testPurchase: z.object({}).optional(),
  })
  .transform((reply): PlayPurchase => {
    // A deferred change of plan lists both plans.
    const [item] = reply.lineItems
      .filter(({ productId }) => planOf(productId))
      .toSorted((a, b) => b.expiryTime - a.expiryTime);
    return {
      productId: item?.productId ?? '',
      state: reply.subscriptionState,
      expiresAt: item?.expiryTime ?? 0,
      renews: item?.autoRenewingPlan?.autoRenewEnabled ?? false,
      isTest: reply.testPurchase !== undefined,
      isAcknowledged: reply.acknowledgementState,
      // The old plan stays until the new one is paid for.
      replacesToken: reply.subscriptionState === 'live' ? reply.linkedPurchaseToken : undefined,
    };
  });

export const productSchema = z
  .object({
    purchaseStateContext: z.object({ purchaseState: stateSchema }),
    acknowledgementState: acknowledgedSchema,
    productLineItem: z.array(z.object({ productId: z.string() })),
    testPurchaseContext: z.object({}).optional(),
  })
  .transform((reply): PlayPurchase => {
    const item = reply.productLineItem.find(({ productId }) => planOf(productId) === 'lifetime');
    return {
      productId: item?.productId ?? '',
      state: reply.purchaseStateContext.purchaseState,
      expiresAt: null,
      renews: false,
      isTest: reply.testPurchaseContext !== undefined,
      isAcknowledged: reply.acknowledgementState,
    };
  });

export const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).default({}),
});
