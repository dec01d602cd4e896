/** Coin data and exchange rates in PostgreSQL. */
import { COINS, coinSymbolSchema, type CoinInfo, type FxRate } from '@pitlamp/core/coins/model';

import type { Database } from '../database/database';
import { isoTime } from '../isoTime';
import type { CoinTables } from './tables';

export const saveChain = (db: Database, chain: CoinTables['coinChains']) =>
  db
    .insertInto('coinChains')
    .values(chain)
    .onConflict((conflict) => conflict.column('symbol').doUpdateSet(chain))
    .execute();

export const savePrice = (db: Database, price: CoinTables['coinPrices']) =>
  db
    .insertInto('coinPrices')
    .values(price)
    .onConflict((conflict) => conflict.column('symbol').doUpdateSet(price))
    .execute();

export const saveRates = (db: Database, rates: Omit<FxRate, 'fetchedAt'>[], fetchedAt: number) =>
  db
    .insertInto('fxRates')
    .values(rates.map((rate) => ({ ...rate, fetchedAt })))
    .onConflict((conflict) =>
      conflict
        .column('currency')
        .doUpdateSet((row) => ({ perUsd: row.ref('excluded.perUsd'), fetchedAt }))
    )
    .execute();

export async function listCoins(db: Database): Promise<CoinInfo[]> {
  const chains = await db.selectFrom('coinChains').selectAll().execute();
  const prices = await db.selectFrom('coinPrices').selectAll().execute();
  return coinSymbolSchema.options.flatMap((symbol) => {
    const chain = chains.find((row) => row.symbol === symbol);
    const price = prices.find((row) => row.symbol === symbol);
    const known = chain ?? price;
    if (!known) return [];
    return {
      symbol,
      ...COINS[symbol],
      priceUsd: price?.priceUsd ?? null,
      difficulty: chain?.difficulty ?? null,
      blockReward: chain?.blockReward ?? null,
      fetchedAt: isoTime(known.fetchedAt),
      priceFetchedAt: isoTime(price?.fetchedAt ?? null),
    };
  });
}

export async function listRates(db: Database): Promise<FxRate[]> {
  const rates = await db.selectFrom('fxRates').selectAll().orderBy('currency').execute();
  return rates.map((rate) => ({ ...rate, fetchedAt: isoTime(rate.fetchedAt) }));
}
