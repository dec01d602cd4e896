/** The made-up figures behind the stand-in nodes and feeds. Change a field and they follow. */
import type { CoinSymbol } from '@pitlamp/core/coins/model';

export type FeedCondition = 'up' | 'down' | 'nonsense';
export type NodeCondition = FeedCondition | 'syncing' | 'starting' | 'testnet';

export interface Chain {
  difficulty: number;
  /** In whole coins, before anyone takes a share. */
  subsidy: number;
  priceUsd: number;
  node: NodeCondition;
}

export interface Market {
  coins: Record<CoinSymbol, Chain>;
  perUsd: { EUR: number } & Record<string, number>;
  priceFeed: FeedCondition;
  fxFeed: FeedCondition;
}

export const createMarket = (): Market => ({
  coins: {
    BTC: { difficulty: 1e14, subsidy: 3.125, priceUsd: 65_000, node: 'up' },
    BCH: { difficulty: 6.5e11, subsidy: 3.125, priceUsd: 480, node: 'up' },
    DGB: { difficulty: 8e8, subsidy: 240.5, priceUsd: 0.008, node: 'up' },
    XEC: { difficulty: 9e9, subsidy: 3_125_000, priceUsd: 0.00002, node: 'up' },
    LTC: { difficulty: 9.5e7, subsidy: 6.25, priceUsd: 85, node: 'up' },
    DOGE: { difficulty: 4e7, subsidy: 10_000, priceUsd: 0.16, node: 'up' },
  },
  perUsd: { EUR: 0.9, GBP: 0.78, CHF: 0.86, CAD: 1.38, AUD: 1.52, BRL: 5.4, MXN: 18.5, JPY: 150 },
  priceFeed: 'up',
  fxFeed: 'up',
});
