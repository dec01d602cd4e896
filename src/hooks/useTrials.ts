/** Reads the trials of presets, by miner id. */
import type { Trial } from '@pitlamp/core/control/trial/model';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

export const useTrials = <T>(select: (trials: Record<string, Trial>) => T) =>
  useStore(useRuntime().controls.trials.state, select);
