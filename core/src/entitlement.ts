/** Who is premium, and by which purchase. */
import { z } from 'zod';

export const planIdSchema = z.enum(['monthly', 'yearly', 'lifetime']);
export type PlanId = z.infer<typeof planIdSchema>;

/** Both stores sell the plans under these ids. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'pitlamp.premium.monthly',
  yearly: 'pitlamp.premium.yearly',
  lifetime: 'pitlamp.premium.lifetime',
};

export const planOf = (productId: string) =>
  planIdSchema.options.find((plan) => PRODUCT_IDS[plan] === productId);

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'premium']),
  source: z.enum(['none', ...planIdSchema.options]),
  /** It can lie in the past while the store has not said whether the plan renewed. */
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** A purchase that gives access now. */
export interface Grant {
  plan: PlanId;
  expiresAt: number | null;
}

const reach = ({ plan, expiresAt }: Grant) => (plan === 'lifetime' ? Infinity : (expiresAt ?? 0));

/** Lifetime wins, and otherwise the plan that ends last. */
export function entitlementFrom(grants: readonly Grant[], checkedAt: number): Entitlement {
  if (grants.length === 0) return { tier: 'free', source: 'none', expiresAt: null, checkedAt };
  const best = grants.reduce((a, b) => (reach(b) > reach(a) ? b : a));
  return { tier: 'premium', source: best.plan, expiresAt: best.expiresAt, checkedAt };
}

/** Joins the last word of the store and of the account: premium holds if either grants it. */
export function joinEntitlements(...words: (Entitlement | null)[]): Entitlement | null {
  const known = words.filter((word) => word !== null);
  if (known.length === 0) return null;
  const grants = known.flatMap(({ source, ...word }) =>
    source === 'none' ? [] : [{ plan: source, ...word }]
  );
  // A fresh "no" from one side says nothing of how old the other side's "yes" is.
  const checks = (grants.length > 0 ? grants : known).map((word) => word.checkedAt);
  return entitlementFrom(grants, Math.max(...checks));
}

/** A store can swap only its own subscription. Beside another store's, a second would bill twice. */
export function isWorthBuying(
  plan: PlanId,
  held: Entitlement['source'],
  billedHere: PlanId | null
) {
  if (held === 'lifetime' || plan === held || plan === billedHere) return false;
  return plan === 'lifetime' || held === 'none' || billedHere !== null;
}
