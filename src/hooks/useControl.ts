/** What the control screens read from a miner, and how they send it a change. */
import { listChanges } from '@pitlamp/core/control/changeLog';
import type { Change } from '@pitlamp/core/control/control';
import type { Obstacle } from '@pitlamp/core/control/model';
import { awaitsRestart } from '@pitlamp/core/control/pending';
import type { Credentials } from '@pitlamp/core/control/visits';
import type { Result } from '@pitlamp/core/result';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useFleet } from '@/hooks/useFleet';
import { useRuntime } from '@/hooks/useRuntime';

const keyOf = (minerId: string, ...subject: string[]) => ['control', minerId, ...subject];

export interface MinerRead<View> {
  /** The last good read. It stays through a failed one, so that an open form does too. */
  view: View | null;
  obstacle: Obstacle | null;
  isReading: boolean;
  reload: () => Promise<unknown>;
}

function useMinerRead<View>(
  minerId: string,
  subject: string,
  read: (minerId: string) => Promise<Result<View, Obstacle>>
): MinerRead<View> {
  type Read = Pick<MinerRead<View>, 'view' | 'obstacle'>;
  const canRead = useFleet(({ away, vitals }) => !away && !vitals[minerId]?.locked);
  const { data, isFetching, refetch } = useQuery({
    queryKey: keyOf(minerId, subject),
    async queryFn({ client, queryKey }): Promise<Read> {
      const result = await read(minerId);
      if (result.ok) return { view: result.value, obstacle: null };
      return { view: client.getQueryData<Read>(queryKey)?.view ?? null, obstacle: result.error };
    },
    enabled: canRead,
    gcTime: 0,
  });
  return { view: null, obstacle: null, ...data, isReading: isFetching, reload: refetch };
}

export function useSettingsRead(minerId: string) {
  const { readSettings, trials } = useRuntime().controls;
  const read = useMinerRead(minerId, 'settings', readSettings);
  const { reload } = read;
  // A trial's way back changes the settings without any screen asking for it.
  useEffect(
    () =>
      trials.state.subscribe((now, before) => {
        if (before[minerId]?.stage === 'reverting' && now[minerId]?.stage !== 'reverting')
          void reload();
      }),
    [trials, minerId, reload]
  );
  return read;
}

export const usePoolsRead = (minerId: string) =>
  useMinerRead(minerId, 'pools', useRuntime().controls.readPools);

export function useChangeLog(minerId: string) {
  const { db } = useRuntime();
  return useQuery({ queryKey: keyOf(minerId, 'log'), queryFn: () => listChanges(db, minerId) });
}

export function useAwaitsRestart(minerId: string) {
  const { data: changes = [] } = useChangeLog(minerId);
  return useFleet(({ vitals }) => {
    const reading = vitals[minerId]?.reading;
    return !!reading && awaitsRestart(changes, reading);
  });
}

/** Applies a change, then has every open screen read that miner again. */
export function useApply() {
  const { controls } = useRuntime();
  const queries = useQueryClient();
  return async (minerId: string, change: Change, credentials?: Credentials) => {
    const written = await controls.apply(minerId, change, credentials);
    void queries.invalidateQueries({ queryKey: keyOf(minerId) });
    return written;
  };
}
