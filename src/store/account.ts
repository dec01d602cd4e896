import { TIERS, type Tier } from '@pitlamp/core/tiers';
import { create } from 'zustand';

export const useAccount = create(() => ({ tier: 'free' as Tier }));

/** What the tier in force allows. */
export const selectLimits = (account: ReturnType<typeof useAccount.getState>) =>
  TIERS[account.tier];
