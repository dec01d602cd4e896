/** A miner's figures, worded for a list. A miner that is not online has none but its record. */
import { isOnline } from '@pitlamp/core/fleet/health';
import type { Miner } from '@pitlamp/core/fleet/model';

import { useFormat } from '@/hooks/useFormat';
import { useMinerHealth } from '@/hooks/useMinerHealth';
import { ifReported } from '@/utils/ifReported';

export function useMinerFigures(miner: Miner) {
  const format = useFormat();
  const { vitals, health } = useMinerHealth(miner);
  const live = isOnline(vitals) ? vitals.reading : null;
  return {
    vitals,
    health,
    hashrate: ifReported(health.hashrateThs, format.hashrate),
    temperature: ifReported(live && health.hottestC, format.temperature),
    power: ifReported(live?.powerW, format.power),
    efficiency: ifReported(health.hashrateThs ? live?.efficiencyJth : null, (figure) =>
      format.efficiency(figure, miner.algorithm)
    ),
    best: ifReported(vitals.reading?.bestDiff, format.difficulty),
  };
}
