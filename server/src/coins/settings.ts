/** Where coin data comes from. No source has a default. */
import { coinSymbolSchema, type CoinSymbol } from '@pitlamp/core/coins/model';
import { z } from 'zod';

import { httpUrl, readBy } from '../settingKinds';

const feedSchema = z.strictObject({
  url: httpUrl,
  pointer: z.string().regex(/^$|^\//, 'must be a JSON Pointer such as /data/amount'),
  headers: z.record(z.string(), z.string()).optional(),
});
const priceFeedSchema = feedSchema.extend({ invert: z.boolean().default(false) });
const fxFeedSchema = feedSchema.extend({
  base: z.string().trim().toUpperCase().length(3).default('USD'),
});

export type Feed = z.infer<typeof feedSchema>;
export type PriceFeed = z.infer<typeof priceFeedSchema>;
export type FxFeed = z.infer<typeof fxFeedSchema>;

const jsonText = readBy<unknown>(
  JSON.parse,
  'must be JSON such as {"url": "https://…", "pointer": "/price"}'
);

const perCoin = <Suffix extends string, Schema extends z.ZodType>(suffix: Suffix, schema: Schema) =>
  Object.fromEntries(
    coinSymbolSchema.options.map((symbol) => [`${symbol}_${suffix}`, schema])
  ) as Record<`${CoinSymbol}_${Suffix}`, Schema>;

export const coinSettings = {
  ...perCoin('NODE_URL', httpUrl.optional()),
  ...perCoin('PRICE_FEED', jsonText.pipe(priceFeedSchema).optional()),
  FX_FEED: jsonText.pipe(fxFeedSchema).optional(),
};
