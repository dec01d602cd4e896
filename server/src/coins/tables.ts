/** A table for each kind of source, since each fails and ages by itself. */
import type { CoinSymbol } from '@pitlamp/core/coins/model';

export interface CoinTables {
  coinChains: { symbol: CoinSymbol; difficulty: number; blockReward: number; fetchedAt: number };
  coinPrices: { symbol: CoinSymbol; priceUsd: number; fetchedAt: number };
  fxRates: { currency: string; perUsd: number; fetchedAt: number };
}
