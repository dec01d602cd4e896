/** Puts off loading a screen's code until it is needed. */
import { lazy, type ComponentType } from 'react';

export const loadLaterScreens = () => import('@/navigation/laterScreens');

export type LaterScreen = keyof Awaited<ReturnType<typeof loadLaterScreens>>;

export const later = (name: LaterScreen) =>
  lazy(async () => ({ default: (await loadLaterScreens())[name] as ComponentType }));
