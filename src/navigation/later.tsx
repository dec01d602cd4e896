/** Keeps the other screens' code out of what the first screen waits for. */
import type { ComponentType } from 'react';

import { useLoaded } from '@/hooks/useLoaded';

const loadLaterScreens = () => import('@/navigation/laterScreens');

const useLaterScreens = () => useLoaded('screens', loadLaterScreens).data;

/** Fetches the screens once the first one is up, so that none of them keeps the user waiting. */
export function PreloadScreens() {
  useLaterScreens();
  return null;
}

export const later = (name: keyof Awaited<ReturnType<typeof loadLaterScreens>>) =>
  function LaterScreen(props: object) {
    const Screen = useLaterScreens()?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : null;
  };
