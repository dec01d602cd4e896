/** The last coin data and exchange rates that the backend gave. */
import type { CoinInfo, Difficulties, FxRate } from '@pitlamp/core/coins/model';

import { createPersistedStore } from '@/store/persisted';

interface CoinsState {
  coins: CoinInfo[];
  rates: FxRate[];
}

export const useCoins = createPersistedStore<CoinsState>('coins', { coins: [], rates: [] });

export const selectDifficulties = ({ coins }: CoinsState): Difficulties =>
  Object.fromEntries(
    coins.flatMap(({ symbol, difficulty }) => (difficulty ? [[symbol, difficulty]] : []))
  );
