/** Coin data and exchange rates: two open lists, and the job that fills them. */
import { coinsApi } from '@pitlamp/core/contracts/coins';
import { SECOND_MS } from '@pitlamp/core/time';

import type { Context, Feature } from '../context';
import { refreshCoins } from './refresh';
import { listCoins, listRates } from './store';

const HEADERS = { 'Content-Type': 'application/json', 'Cache-Control': 'public, max-age=60' };
/** How soon a copy of the backend sees what another copy's job has stored. */
const REMEMBER_MS = 10 * SECOND_MS;

/** Shares one query among all the requests of a while. A failed query is not remembered. */
function remember<T>(clock: Context['clock'], query: () => Promise<T>) {
  let known: { at: number; rows: Promise<T> } | null = null;
  const forget = () => void (known = null);
  return {
    forget,
    get() {
      if (!known || Math.abs(clock.now() - known.at) >= REMEMBER_MS) {
        known = { at: clock.now(), rows: query() };
        known.rows.catch(forget);
      }
      return known.rows;
    },
  };
}

export const coins: Feature = (api, context) => {
  const { db, clock } = context;
  const lists = remember(clock, async () => ({
    listCoins: JSON.stringify(await listCoins(db)),
    listRates: JSON.stringify(await listRates(db)),
  }));

  for (const name of ['listCoins', 'listRates'] as const) {
    api.open(coinsApi[name], async () => {
      const json = (await lists.get())[name];
      return new Response(json, { headers: HEADERS });
    });
  }

  const run = () => refreshCoins(context).then(lists.forget);
  return { jobs: [{ name: 'refresh-coins', schedule: '*/5 * * * *', atStart: true, run }] };
};
