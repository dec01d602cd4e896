/** The backend's coin data and exchange rates. Neither needs an account. */
import { z } from 'zod';

import { coinInfoSchema, fxRateSchema } from '../coins/model';
import type { Contract } from '../http/contract';

export const coinsApi = {
  listCoins: {
    method: 'get',
    path: '/coins',
    summary: 'List the coins for which a node or a price feed has given a figure.',
    reply: z.array(coinInfoSchema),
  },
  listRates: {
    method: 'get',
    path: '/fx',
    summary: 'List how much of each currency one US dollar buys.',
    reply: z.array(fxRateSchema),
  },
} as const satisfies Record<string, Contract>;
