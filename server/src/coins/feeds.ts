/** Reads prices and exchange rates from JSON feeds of any shape. */
import jsonpointer from 'jsonpointer';
import { z } from 'zod';

import { callOut } from '../outbound';
import type { Feed, FxFeed, PriceFeed } from './settings';

/** Feeds list coins and tokens among their rates. */
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const amountSchema = z
  .union([z.number(), z.string()])
  .transform(Number)
  .pipe(z.number().positive());

/** Make one for each turn: it asks a feed once, however many figures come from it. */
export function createFeedReader() {
  const replies = new Map<string, Promise<{ data: unknown }>>();

  async function valueOf({ url, headers, pointer }: Feed): Promise<unknown> {
    const key = JSON.stringify([url, headers]);
    const reply = replies.get(key) ?? callOut({ url, headers });
    replies.set(key, reply);
    const value: unknown = jsonpointer.get(await reply, `/data${pointer}`);
    if (value === undefined) throw new Error(`The reply has nothing at ${pointer}.`);
    return value;
  }

  return {
    async priceUsd(feed: PriceFeed) {
      const amount = amountSchema.parse(await valueOf(feed));
      return amountSchema.parse(feed.invert ? 1 / amount : amount);
    },
    async rates(feed: FxFeed) {
      const listed = z.record(z.string().toUpperCase(), z.unknown()).parse(await valueOf(feed));
      const perBase = { [feed.base]: 1, ...listed };
      const usdPerBase = amountSchema.parse(perBase.USD);
      const rates = Object.entries(perBase).flatMap(([currency, rate]) => {
        const amount = amountSchema.safeParse(rate).data ?? NaN;
        const perUsd = amountSchema.safeParse(amount / usdPerBase).data;
        return perUsd && CURRENCIES.has(currency) ? { currency, perUsd } : [];
      });
      if (rates.length < 2) throw new Error(`The reply has no rates at ${feed.pointer}.`);
      return rates;
    },
  };
}
