/** Reads the App Store's signed transactions and server notifications as purchases. */
import type { Receipt } from '@pitlamp/core/contracts/account';
import { planOf } from '@pitlamp/core/entitlement';
import { fail, ok } from '@pitlamp/core/result';
import { z } from 'zod';

import type { Context } from '../../context';
import type { Purchase, Renewal, Verdict } from '../purchase';
import { openSigned } from './signedData';

const STORE = 'apple';

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().default(false),
});

const renewalSchema = z
  .object({
    autoRenewStatus: z.number(),
    isInBillingRetryPeriod: z.boolean().default(false),
    gracePeriodExpiresDate: z.number().optional(),
    signedDate: z.number(),
  })
  .transform((info): Renewal => ({
    renews: info.autoRenewStatus === 1 && !info.isInBillingRetryPeriod,
    graceEndsAt: info.gracePeriodExpiresDate ?? null,
    asOf: info.signedDate,
  }));

const notificationSchema = z.object({
  data: z
    .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string() })
    .partial()
    .default({}),
});

function toPurchase(transaction: z.infer<typeof transactionSchema>): Purchase | null {
  const plan = planOf(transaction.productId);
  if (!plan) return null;
  const period =
    plan === 'lifetime'
      ? { startedAt: 0, expiresAt: null }
      : { startedAt: transaction.purchaseDate, expiresAt: transaction.expiresDate ?? 0 };
  const withdrawn = transaction.revocationDate !== undefined || transaction.isUpgraded;
  return {
    store: STORE,
    environment: transaction.environment === 'Production' ? 'production' : 'test',
    key: transaction.originalTransactionId,
    term: { plan, ...period, withdrawn, asOf: transaction.signedDate },
    renewal: null,
  };
}

/** `null` unless the settings name the app's bundle. */
export function createAppStore({ settings, log }: Context) {
  if (!settings.APPLE_BUNDLE_ID) return null;
  const open = (jws: string) => openSigned(jws, settings.APPLE_ROOT_SHA256);

  /** `null` for a true transaction of another app or product. */
  async function readTransaction(jws: string) {
    const transaction = transactionSchema.parse(await open(jws));
    return transaction.bundleId === settings.APPLE_BUNDLE_ID ? toPurchase(transaction) : null;
  }

  // Access follows from the signed data alone, so a notification's type is never read.
  async function readNotification(jws: string) {
    const { data } = notificationSchema.parse(await open(jws));
    if (!data.signedTransactionInfo) return null;
    const purchase = await readTransaction(data.signedTransactionInfo);
    if (!purchase || !data.signedRenewalInfo) return purchase;
    return { ...purchase, renewal: renewalSchema.parse(await open(data.signedRenewalInfo)) };
  }

  function refuse(error: unknown) {
    log.info({ reason: String(error) }, 'App Store data refused');
    return fail('invalid');
  }

  return {
    store: STORE,
    verify: ({ token }: Receipt): Promise<Verdict> =>
      readTransaction(token).then(
        (purchase) => (purchase ? ok(purchase) : fail('invalid')),
        refuse
      ),
    /** The value is `null` for news that touches no purchase of ours. */
    verifyNotification: (jws: string) => readNotification(jws).then(ok, refuse),
  };
}

export type AppStore = NonNullable<ReturnType<typeof createAppStore>>;
