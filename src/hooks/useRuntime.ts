/** Gives screens the running app's parts. */
import { createContext, useContext } from 'react';

import type { Runtime } from '@/runtime/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime() {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it.');
  return runtime;
}
