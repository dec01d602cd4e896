/** Six nodes, a price feed and a rate feed on one loopback port, for the backend's real job. */
import { createAdaptorServer } from '@hono/node-server';
import { coinSymbolSchema } from '@pitlamp/core/coins/model';
import { Hono, type Context } from 'hono';

import { listen, LOOPBACK } from '../listen';
import { createMarket, type FeedCondition, type Market } from './market';
import { createNode, NODE_LOGIN } from './node';

const SYMBOLS = coinSymbolSchema.options;

/** Numbers as strings, as exchanges send them. */
const prices = ({ coins }: Market) =>
  Object.fromEntries(SYMBOLS.map((symbol) => [symbol, { usd: String(coins[symbol].priceUsd) }]));

/** Against the euro, which is itself left out, as central banks send them. */
function rates({ perUsd: { EUR, ...others } }: Market) {
  const perEur = Object.entries({ USD: 1, ...others }).map(
    ([currency, perUsd]) => [currency, perUsd / EUR] as const
  );
  return { base: 'EUR', rates: Object.fromEntries(perEur) };
}

function feedReply(http: Context, condition: FeedCondition, figures: object) {
  if (condition === 'down') return http.text('Too many requests', 429);
  return condition === 'up' ? http.json(figures) : http.html('<h1>Down for maintenance</h1>');
}

function settingsFor(address: string): Record<string, string> {
  const login = `${NODE_LOGIN.username}:${encodeURIComponent(NODE_LOGIN.password)}`;
  const perCoin = SYMBOLS.flatMap((symbol): [string, string][] => [
    [`${symbol}_NODE_URL`, `http://${login}@${address}/${symbol}`],
    [
      `${symbol}_PRICE_FEED`,
      JSON.stringify({ url: `http://${address}/prices`, pointer: `/${symbol}/usd` }),
    ],
  ]);
  return {
    ...Object.fromEntries(perCoin),
    FX_FEED: JSON.stringify({ url: `http://${address}/rates`, pointer: '/rates', base: 'EUR' }),
  };
}

export async function startCoinSources() {
  const market = createMarket();
  const app = new Hono()
    .get('/prices', (http) => feedReply(http, market.priceFeed, prices(market)))
    .get('/rates', (http) => feedReply(http, market.fxFeed, rates(market)));
  for (const symbol of SYMBOLS) {
    const node = createNode(symbol, () => market.coins[symbol]);
    app.route(`/${symbol}`, node);
  }
  const { port, close } = await listen(createAdaptorServer(app));

  return {
    market,
    /** The backend's settings that name these sources. */
    environment: settingsFor(`${LOOPBACK}:${port}`),
    close,
  };
}
