/** What the engine may do, from the tier, the user's choices and the cached coins. */
import type { Policy } from '@pitlamp/core/fleet/engine';

import { selectLimits, useAccount } from '@/store/account';
import { selectDifficulties, useCoins } from '@/store/coins';
import { usePreferences } from '@/store/preferences';

export function currentPolicy(): Policy {
  const { maxMiners, alertTypes, retentionDays } = selectLimits(useAccount.getState());
  return {
    maxMiners,
    alertTypes,
    retentionDays,
    retentionCapDays: usePreferences.getState().historyRetentionDays,
    difficulties: selectDifficulties(useCoins.getState()),
  };
}

/** Calls back, for the life of the app, each time the policy becomes a different one. */
export function followPolicy(listener: (policy: Policy) => void) {
  let known = JSON.stringify(currentPolicy());
  const compare = () => {
    const policy = currentPolicy();
    if (JSON.stringify(policy) === known) return;
    known = JSON.stringify(policy);
    listener(policy);
  };
  for (const store of [useAccount, usePreferences, useCoins]) store.subscribe(compare);
}
