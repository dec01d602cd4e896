/** Billing by the local store, which lives in the dev process so that it outlasts a reinstall. */
import { done } from '@pitlamp/core/result';

import type { BillingService } from '@/services/billing';

import { askWorld, onWorldEvent } from './world';

const ask = <Answer>(name: string, input?: unknown) =>
  askWorld<Answer>(`store.${name}`, input).catch(
    () => ({ ok: false, error: 'unavailable' }) as const
  );

export const billing: BillingService = {
  getPlans: () => ask('plans'),
  purchase: (planId) => ask('purchase', planId),
  restore: () => ask('entitlement'),
  getEntitlement: () => ask('entitlement'),
  async manage() {
    window.open('/workbench');
    return done;
  },
  onChange: (listener) => onWorldEvent('store.changed', listener),
};
