/** One miner's vitals and what they mean. Only that miner's poll redraws the caller. */
import { minerHealth } from '@pitlamp/core/fleet/health';
import { NO_VITALS, type Miner } from '@pitlamp/core/fleet/model';

import { useFleet, useVitals } from '@/hooks/useFleet';

export function useMinerHealth(miner: Miner) {
  const vitals = useVitals(miner.id) ?? NO_VITALS;
  const rules = useFleet((state) => state.rules);
  return { vitals, health: minerHealth(miner, vitals, rules) };
}
