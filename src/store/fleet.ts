/** The fleet as screens see it: at launch as it was last shown, and then as the runtime has it. */
import type { FleetState } from '@pitlamp/core/fleet/model';
import { create } from 'zustand';

import { createPersistedStore } from '@/store/persisted';

/** Select the least that you need: a poll round changes only some of the state. */
export const useFleet = create<FleetState>(() => ({
  miners: [],
  vitals: {},
  rules: [],
  events: [],
  away: false,
  storageFailed: false,
}));

interface LaunchView {
  /** Another release may shape the fleet differently, so only the one that saved it reads it. */
  release?: string;
  fleet?: Pick<FleetState, 'miners' | 'vitals' | 'rules' | 'away'>;
}

/** A cache, so that the Dashboard need not wait for the database. */
export const useLaunchView = createPersistedStore<LaunchView>('launchView', {});
