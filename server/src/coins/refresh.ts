/** Reads every source that is set. One that fails leaves its last good figure, and stops no other. */
import { coinSymbolSchema } from '@pitlamp/core/coins/model';
import { z } from 'zod';

import type { Context } from '../context';
import type { Settings } from '../settings';
import { createFeedReader } from './feeds';
import { readChain } from './node';
import { saveChain, savePrice, saveRates } from './store';

export async function refreshCoins({ settings, db, clock, log }: Context) {
  const feeds = createFeedReader();

  async function fromSource<Name extends keyof Settings>(
    setting: Name,
    refresh: (source: NonNullable<Settings[Name]>) => Promise<unknown>
  ) {
    const source = settings[setting];
    if (!source) return;
    await refresh(source).catch((error: unknown) => {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      log.warn({ setting, reason }, 'coin source failed');
    });
  }

  await Promise.all([
    ...coinSymbolSchema.options.flatMap((symbol) => [
      fromSource(`${symbol}_NODE_URL`, async (url) =>
        saveChain(db, { symbol, ...(await readChain(symbol, url)), fetchedAt: clock.now() })
      ),
      fromSource(`${symbol}_PRICE_FEED`, async (feed) =>
        savePrice(db, { symbol, priceUsd: await feeds.priceUsd(feed), fetchedAt: clock.now() })
      ),
    ]),
    fromSource('FX_FEED', async (feed) => saveRates(db, await feeds.rates(feed), clock.now())),
  ]);
}
