/** Who is signed in, and the last word on the tier from the store and from the account. */
import { joinEntitlements, type Entitlement, type PlanId } from '@pitlamp/core/entitlement';
import { TIERS } from '@pitlamp/core/tiers';

import { createPersistedStore } from '@/store/persisted';

interface AccountState {
  /** `null` unless signed in. The session token is in secure storage. */
  email: string | null;
  /** Whose session the backend ended, until they sign in again or sign out. */
  expiredEmail: string | null;
  fromStore: Entitlement | null;
  fromAccount: Entitlement | null;
  /** The subscription that this phone's store bills. */
  subscription: PlanId | null;
  /** A purchase on this phone belongs to another account. */
  ownedElsewhere: boolean;
}

export const SIGNED_OUT = {
  email: null,
  expiredEmail: null,
  fromAccount: null,
  ownedElsewhere: false,
};

export const useAccount = createPersistedStore<AccountState>('account', {
  ...SIGNED_OUT,
  fromStore: null,
  subscription: null,
});

/** `null` until either side has answered. It is a new object each time. */
export const selectEntitlement = ({ fromStore, fromAccount }: AccountState) =>
  joinEntitlements(fromStore, fromAccount);

export const selectTier = (account: AccountState) => selectEntitlement(account)?.tier ?? 'free';

/** What the tier in force allows. */
export const selectLimits = (account: AccountState) => TIERS[selectTier(account)];
