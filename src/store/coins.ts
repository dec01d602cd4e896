import type { Difficulties } from '@pitlamp/core/coins/model';
import { create } from 'zustand';

export const useCoins = create(() => ({}));

export const selectDifficulties = (_: ReturnType<typeof useCoins.getState>): Difficulties => ({});
