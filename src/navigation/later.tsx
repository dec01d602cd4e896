/** Keeps the other screens' code out of what the first screen waits for. */
import type { ComponentType } from 'react';

import { useLoaded } from '@/hooks/useLoaded';

export const loadLaterScreens = () => import('@/navigation/laterScreens');

export const later = (name: keyof Awaited<ReturnType<typeof loadLaterScreens>>) =>
  function LaterScreen(props: object) {
    const Screen = useLoaded('screens', loadLaterScreens).data?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : null;
  };
