/** Reads the fleet. Select the least that you need: a poll round changes only some of the state. */
import type { FleetState } from '@pitlamp/core/fleet/model';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

export const useFleet = <T>(select: (state: FleetState) => T) => {
  const { state } = useRuntime().fleet;
  return useStore({ ...state, getInitialState: state.getState }, select);
};

export const useMiner = (minerId: string) =>
  useFleet(({ miners }) => miners.find(({ id }) => id === minerId));

export const useVitals = (minerId: string) => useFleet(({ vitals }) => vitals[minerId]);
