/** An app store that charges nothing and, like a real one, remembers purchases over a reinstall. */
import { randomUUID } from 'node:crypto';

import { entitlementFrom, planIdSchema, PRODUCT_IDS, type PlanId } from '@pitlamp/core/entitlement';
import type { Clock } from '@pitlamp/core/ports/clock';
import { fail, ok } from '@pitlamp/core/result';
import { DAY_MS } from '@pitlamp/core/time';
import type { Purchase, ReceiptVerifier } from '@pitlamp/server/purchases/purchase';
import { z } from 'zod';

import type { BillingFailure, Holdings, Plan } from '@/services/billing';

const STORE = 'local';

const PLANS: Plan[] = [
  { id: 'monthly', price: '$2.99', trial: null },
  { id: 'yearly', price: '$19.99', trial: { unit: 'day', count: 7 } },
  { id: 'lifetime', price: '$49.99', trial: null },
];

const PERIODS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS, lifetime: null };

export const salesSchema = z.array(
  z.object({
    token: z.string(),
    plan: planIdSchema,
    soldAt: z.number(),
    state: z.enum(['pending', 'paid', 'refunded']),
  })
);
type Sale = z.infer<typeof salesSchema>[number];

export function createLocalStore(clock: Pick<Clock, 'now'>, sales: Sale[] = []) {
  /** How purchases end. An `unavailable` store answers nothing else either. */
  const switches = { failure: null as BillingFailure | null };
  const answer = <T>(value: T) =>
    switches.failure === 'unavailable' ? fail('unavailable') : ok(value);

  /** A subscription renews until it is refunded. */
  function expiryOf({ plan, soldAt }: Sale) {
    const periodMs = PERIODS_MS[plan];
    return periodMs && soldAt + periodMs * (1 + Math.floor((clock.now() - soldAt) / periodMs));
  }

  function holdings(): Holdings {
    const paid = sales.filter(({ state }) => state === 'paid');
    const grants = paid.map((sale) => ({ plan: sale.plan, expiresAt: expiryOf(sale) }));
    return {
      entitlement: entitlementFrom(grants, clock.now()),
      subscription: paid.find(({ plan }) => plan !== 'lifetime')?.plan ?? null,
      receipts: paid.map(({ plan, token }) => ({
        store: STORE,
        productId: PRODUCT_IDS[plan],
        token,
      })),
    };
  }

  const describe = (sale: Sale): Purchase => ({
    store: STORE,
    environment: 'test',
    key: sale.token,
    term: {
      plan: sale.plan,
      startedAt: sale.soldAt,
      expiresAt: expiryOf(sale),
      withdrawn: sale.state !== 'paid',
      asOf: clock.now(),
    },
    renewal: null,
  });

  function sell(plan: PlanId, state: Sale['state'] = 'paid') {
    const terms = { plan, soldAt: clock.now(), state };
    const running = sales.find((sale) => sale.state === state && sale.plan !== 'lifetime');
    if (running && plan !== 'lifetime') Object.assign(running, terms);
    else sales.push({ token: randomUUID(), ...terms });
  }

  const mark = (from: Sale['state'], to: Sale['state']) => () => {
    for (const sale of sales) if (sale.state === from) sale.state = to;
  };

  const verifier: ReceiptVerifier = {
    store: STORE,
    async verify(receipt) {
      const sale = sales.find(({ token }) => token === receipt.token);
      return sale ? answer(describe(sale)) : fail('invalid');
    },
  };

  return Object.assign(switches, {
    sales,
    verifier,
    holdings,
    sell,
    approvePending: mark('pending', 'paid'),
    refundAll: mark('paid', 'refunded'),
    /** What a real store would send to the backend. */
    news: () => sales.filter(({ state }) => state !== 'pending').map(describe),
    getPlans: () => answer(PLANS),
    getEntitlement: () => answer(holdings()),
    purchase(plan: PlanId) {
      if (switches.failure === 'pending') sell(plan, 'pending');
      if (switches.failure) return fail(switches.failure);
      sell(plan);
      return ok(holdings());
    },
  });
}
