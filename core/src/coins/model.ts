/** The coins that Pitlamp knows, and what the backend says of them. */
import { z } from 'zod';

export const algorithmSchema = z.enum(['sha256d', 'scrypt', 'unknown']);
export type Algorithm = z.infer<typeof algorithmSchema>;

export const coinSymbolSchema = z.enum(['BTC', 'BCH', 'DGB', 'XEC', 'LTC', 'DOGE']);
export type CoinSymbol = z.infer<typeof coinSymbolSchema>;

/** The last known network difficulty of each coin, on its node's scale. */
export const difficultiesSchema = z.partialRecord(coinSymbolSchema, z.number().positive());
export type Difficulties = z.infer<typeof difficultiesSchema>;
