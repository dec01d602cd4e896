/** The coins that Pitlamp knows, and what the backend says of them. */
import { z } from 'zod';

export const algorithmSchema = z.enum(['sha256d', 'scrypt', 'unknown']);
export type Algorithm = z.infer<typeof algorithmSchema>;

export const coinSymbolSchema = z.enum(['BTC', 'BCH', 'DGB', 'XEC', 'LTC', 'DOGE']);
export type CoinSymbol = z.infer<typeof coinSymbolSchema>;

/** The last known network difficulty of each coin, on its node's scale. */
export const difficultiesSchema = z.partialRecord(coinSymbolSchema, z.number().positive());
export type Difficulties = z.infer<typeof difficultiesSchema>;

export interface Coin {
  name: string;
  algorithm: Algorithm;
  /** The usual time between blocks of this algorithm. */
  blockTimeS: number;
}

export const COINS: Record<CoinSymbol, Coin> = {
  BTC: { name: 'Bitcoin', algorithm: 'sha256d', blockTimeS: 600 },
  BCH: { name: 'Bitcoin Cash', algorithm: 'sha256d', blockTimeS: 600 },
  // A block comes every 15 s, from five algorithms in turn.
  DGB: { name: 'DigiByte', algorithm: 'sha256d', blockTimeS: 75 },
  XEC: { name: 'eCash', algorithm: 'sha256d', blockTimeS: 600 },
  LTC: { name: 'Litecoin', algorithm: 'scrypt', blockTimeS: 150 },
  DOGE: { name: 'Dogecoin', algorithm: 'scrypt', blockTimeS: 60 },
};

/** What a miner is taken to mine until the user says otherwise. */
export const DEFAULT_COIN: Record<Algorithm, CoinSymbol | null> = {
  sha256d: 'BTC',
  scrypt: 'LTC',
  unknown: null,
};

/** The coins that a miner can be set to: any, when its algorithm is not known. */
export const coinsFor = (algorithm: Algorithm) =>
  coinSymbolSchema.options.filter(
    (symbol) => algorithm === 'unknown' || COINS[symbol].algorithm === algorithm
  );

const figure = z.number().positive().nullable();

/** A figure that no source has given is `null`. */
export const coinInfoSchema = z.object({
  symbol: coinSymbolSchema,
  name: z.string(),
  algorithm: algorithmSchema,
  blockTimeS: z.number().positive(),
  priceUsd: figure,
  difficulty: figure,
  /** The miner's share of the subsidy in whole coins, without fees. */
  blockReward: figure,
  /** When the difficulty and reward were read; for a coin with only a price, when that was. */
  fetchedAt: z.iso.datetime(),
  priceFetchedAt: z.iso.datetime().nullable(),
});
export type CoinInfo = z.infer<typeof coinInfoSchema>;

export const fxRateSchema = z.object({
  /** An ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  perUsd: z.number().positive(),
  fetchedAt: z.iso.datetime(),
});
export type FxRate = z.infer<typeof fxRateSchema>;
