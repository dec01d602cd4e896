/** The plans on offer, and the dealings with the store: one at a time, each with its outcome. */
import type { PlanId } from '@pitlamp/core/entitlement';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';
import type { BillingFailure } from '@/services/billing';
import { buzz } from '@/utils/haptics';

export type ShopOutcome = BillingFailure | 'bought' | 'restored' | 'nothing';

type Dealing = { kind: 'buy' | 'manage'; planId: PlanId } | { kind: 'restore'; planId?: never };

export function useShop() {
  const { account, services } = useRuntime();

  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: services.billing.getPlans,
    // A price or a trial from an earlier visit may no longer be on offer.
    gcTime: 0,
  });

  async function deal(dealing: Dealing): Promise<ShopOutcome | null> {
    if (dealing.kind === 'manage') {
      const opened = await services.billing.manage(dealing.planId);
      return opened.ok ? null : opened.error;
    }
    const isRestore = dealing.kind === 'restore';
    const answer = await (isRestore ? account.restore() : account.purchase(dealing.planId));
    if (!answer.ok) return answer.error;
    if (answer.value.entitlement.tier === 'free') return isRestore ? 'nothing' : 'pending';
    buzz('success');
    return isRestore ? 'restored' : 'bought';
  }

  return { plans, dealing: useMutation({ mutationFn: deal }) };
}
