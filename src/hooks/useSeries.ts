/** Reads recorded history, and keeps it fresh for as long as its screen is in front. */
import { fleetTotals } from '@pitlamp/core/fleet/totals';
import type { HistoryQuery } from '@pitlamp/core/history/model';
import { SECOND_MS } from '@pitlamp/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useFleet } from '@/hooks/useFleet';
import { useRuntime } from '@/hooks/useRuntime';

/** An empty chart is waiting for a first reading, which should not take a minute to show. */
const WHILE_EMPTY_MS = 5 * SECOND_MS;

export function useSeries(query: HistoryQuery, { everyMs = 10 * SECOND_MS, enabled = true } = {}) {
  const { fleet } = useRuntime();
  const minerCount = useFleet(({ miners }) => miners.length);
  const { data, refetch } = useQuery({
    queryKey: ['history', query, minerCount],
    queryFn: () => fleet.readHistory(query),
    enabled: useIsFocused() && enabled,
    refetchInterval: ({ state }) =>
      state.data?.ok && state.data.value.points.length === 0 ? WHILE_EMPTY_MS : everyMs,
  });
  return {
    query,
    series: data?.ok ? data.value : null,
    failure: data && !data.ok ? data.error : null,
    retry: () => refetch(),
  };
}

export type SeriesState = ReturnType<typeof useSeries>;

/** The algorithms of one miner or of the fleet, the headline one first. */
export function useAlgorithms(minerId: string | null) {
  const miners = useFleet((state) => state.miners).filter(({ id }) => id === (minerId ?? id));
  return fleetTotals({ miners, vitals: {} }).algorithms.map(({ algorithm }) => algorithm);
}
