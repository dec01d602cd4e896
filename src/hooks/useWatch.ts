/** Who is watching the miners. */
import type { WatchState } from '@pitlamp/core/hub/arbiter';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useLimits } from '@/hooks/useTier';

const TONES = {
  watching: 'good',
  contacting: 'muted',
  unavailable: 'caution',
  locked: 'caution',
} as const;

export const useWatch = <T>(select: (watch: WatchState) => T) =>
  useStore(useRuntime().hub.watch, select);

function standingOf({ trouble, heard }: WatchState) {
  if (trouble) return 'unavailable';
  return heard ? 'watching' : 'contacting';
}

export function useHubStanding() {
  const byWatch = useWatch(standingOf);
  const standing = useLimits().features.includes('hub') ? byWatch : 'locked';
  return { standing, tone: TONES[standing] } as const;
}
