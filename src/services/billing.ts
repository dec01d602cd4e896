/** The phone's app store. */
import type { Receipt } from '@pitlamp/core/contracts/account';
import type { Entitlement, PlanId } from '@pitlamp/core/entitlement';
import type { Result } from '@pitlamp/core/result';

export interface Trial {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Plan {
  id: PlanId;
  /** As the store writes it, with its currency. */
  price: string;
  /** A free trial that this user can still take. */
  trial: Trial | null;
}

/** What the store says that its user owns now. */
export interface Holdings {
  entitlement: Entitlement;
  /** A running subscription, which goes on billing even beside a lifetime purchase. */
  subscription: PlanId | null;
  receipts: Receipt[];
}

/** `pending` waits for a parent's approval or a cash payment, and ends in `onChange`. */
export type BillingFailure = 'cancelled' | 'pending' | 'failed' | 'unavailable';

type Outcome<T> = Promise<Result<T, BillingFailure>>;

export interface BillingService {
  getPlans(): Outcome<Plan[]>;
  /** Also finishes the purchase with the store, which needs no backend. */
  purchase(planId: PlanId): Outcome<Holdings>;
  /** May ask the user to sign in to the store. */
  restore(): Outcome<Holdings>;
  getEntitlement(): Outcome<Holdings>;
  /** Opens the store's page for changing or cancelling a subscription. */
  manage(planId: PlanId): Outcome<void>;
  /** Calls back when the holdings may have changed. Returns a function that stops it. */
  onChange(listener: () => void): () => void;
}
