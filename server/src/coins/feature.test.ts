import { coinsApi } from '@pitlamp/core/contracts/coins';
import { MINUTE_MS } from '@pitlamp/core/time';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { createMarket } from '../../../dev/coins/market';
import { startCoinSources } from '../../../dev/coins/sources';
import { requestAt, startTestBackend } from '../../../test/support/backend';
import { readSettings } from '../settings';
import { readChain } from './node';

const { market, environment, close } = await startCoinSources();
const backend = await startTestBackend({ env: environment });

const list = async (path) => (await backend.request('GET', path)).body;
const nowIso = () => new Date(backend.clock.now()).toISOString();

async function nextTurn() {
  await backend.clock.advance(5 * MINUTE_MS);
  await backend.runJob('refresh-coins');
}

beforeEach(async () => {
  // The turn that the backend takes by itself at its start.
  await expect.poll(() => list('/fx'), { timeout: 30_000 }).not.toEqual([]);
  Object.assign(market, createMarket());
  await nextTurn();
});
afterAll(() => backend.stop().then(close));

it("lists each coin with its own node's units, to anyone, for caching", async () => {
  const { body, headers } = await backend.request('GET', '/coins');
  expect(headers.get('cache-control')).toBe('public, max-age=60');
  expect(coinsApi.listCoins.reply.parse(body)[0]).toEqual({
    symbol: 'BTC',
    name: 'Bitcoin',
    algorithm: 'sha256d',
    blockTimeS: 600,
    priceUsd: 65_000,
    difficulty: 1e14,
    blockReward: 3.125,
    fetchedAt: nowIso(),
    priceFetchedAt: nowIso(),
  });
  expect(body.map((coin) => [coin.symbol, coin.difficulty, coin.blockReward])).toEqual([
    ['BTC', 1e14, 3.125],
    ['BCH', 6.5e11, 3.125],
    ['DGB', 8e8, 240.5],
    ['XEC', 9e9, 1_812_500],
    ['LTC', 9.5e7, 6.25],
    ['DOGE', 4e7, 10_000],
  ]);
});

it('lists rates against the dollar, from a feed that is based on the euro', async () => {
  const rates = await list('/fx');
  for (const [currency, perUsd] of Object.entries({ USD: 1, EUR: 0.9, JPY: 150 })) {
    expect(rates).toContainEqual({
      currency,
      perUsd: expect.closeTo(perUsd, 9),
      fetchedAt: nowIso(),
    });
  }
});

it.each([
  ['down', 'HTTP 503'],
  ['starting', 'Loading block index'],
  ['syncing', 'still syncing'],
  ['testnet', 'not on the main chain'],
  ['nonsense', 'at difficulty'],
])('keeps the last figures and their time when a node is %s', async (condition, reason) => {
  const fetchedAt = nowIso();
  Object.assign(market.coins.BTC, { node: condition, difficulty: 5, priceUsd: 70_000 });
  await nextTurn();
  const [btc, bch] = await list('/coins');
  expect(btc).toMatchObject({
    difficulty: 1e14,
    fetchedAt,
    priceUsd: 70_000,
    priceFetchedAt: nowIso(),
  });
  expect(bch.fetchedAt).toBe(nowIso());
  expect(backend.logLines.findLast((line) => line.includes('BTC_NODE_URL'))).toContain(reason);
  expect(backend.logLines.join()).not.toContain('stand-in');
});

it.each(['down', 'nonsense'])(
  'keeps prices and rates when their feeds are %s',
  async (condition) => {
    const [priceFetchedAt, rates] = [nowIso(), await list('/fx')];
    Object.assign(market, { priceFeed: condition, fxFeed: condition });
    await nextTurn();
    expect((await list('/coins'))[0]).toMatchObject({
      priceUsd: 65_000,
      priceFetchedAt,
      fetchedAt: nowIso(),
    });
    expect(await list('/fx')).toEqual(rates);
  }
);

it('serves from another copy what this one has read', async () => {
  const copy = await backend.startCopy();
  onTestFinished(copy.stop);
  await requestAt(copy.url, 'GET', '/coins');
  market.coins.BTC.difficulty = 2e14;
  await expect
    .poll(() => nextTurn().then(() => requestAt(copy.url, 'GET', '/coins')), { timeout: 30_000 })
    .toHaveProperty('body.0.difficulty', 2e14);
});

async function listsWith(env) {
  const other = await startTestBackend({ env });
  onTestFinished(other.stop);
  await other.runJob('refresh-coins');
  return [(await other.request('GET', '/coins')).body, (await other.request('GET', '/fx')).body];
}

it('lists nothing when no source is set', async () => {
  expect(await listsWith({})).toEqual([[], []]);
});

it('lists what it has of a coin, and nothing from a node of another coin', async () => {
  const { BTC_NODE_URL, LTC_PRICE_FEED } = environment;
  const [coins] = await listsWith({ BTC_NODE_URL, BCH_NODE_URL: BTC_NODE_URL, LTC_PRICE_FEED });
  expect(coins).toMatchObject([
    { symbol: 'BTC', difficulty: 1e14, priceUsd: null, priceFetchedAt: null },
    { symbol: 'LTC', difficulty: null, blockReward: null, priceUsd: 85 },
  ]);
});

it.each(['BTC', 'BCH', 'XEC'])('takes no other node on its port for a %s node', async (symbol) => {
  for (const other of ['BTC', 'BCH', 'XEC'].filter((one) => one !== symbol)) {
    await expect(readChain(symbol, environment[`${other}_NODE_URL`])).rejects.toThrow(
      `not a ${symbol} node`
    );
  }
});

it('names each wrong setting without repeating it', () => {
  const { error } = readSettings({
    ...backend.environment,
    BTC_NODE_URL: 'user:secret@node:8332',
    BTC_PRICE_FEED: '{"url": "https://feed.test", "pointer": "data.amount"}',
    FX_FEED: 'https://feed.test?key=secret',
  });
  expect(error).toEqual([
    'BTC_NODE_URL: must be an http or https URL',
    'BTC_PRICE_FEED.pointer: must be a JSON Pointer such as /data/amount',
    'FX_FEED: must be JSON such as {"url": "https://…", "pointer": "/price"}',
  ]);
});
