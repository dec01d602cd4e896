import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { listen } from '../../../dev/listen';
import { createFeedReader } from './feeds';

async function serve(reply) {
  const requests = [];
  const { port, close } = await listen(
    createServer((request, response) => {
      requests.push(request.headers);
      response.end(JSON.stringify(reply));
    })
  );
  onTestFinished(close);
  return { url: `http://127.0.0.1:${port}`, requests };
}

it.each([
  [{ bitcoin: { usd: 64_000 } }, '/bitcoin/usd', false],
  [{ data: { amount: '64000.0' } }, '/data/amount', false],
  [{ result: { XXBTZUSD: { c: ['64000', '0.2'] } } }, '/result/XXBTZUSD/c/0', false],
  [{ data: { rates: { BTC: '0.000015625' } } }, '/data/rates/BTC', true],
  [64_000, '', false],
])('reads the price in %j', async (reply, pointer, invert) => {
  const { url } = await serve(reply);
  expect(await createFeedReader().priceUsd({ url, pointer, invert })).toBe(64_000);
});

it.each([0, -1, '', 'n/a', 'Infinity', null, true, [5], undefined])(
  'takes %j for no price',
  async (price) => {
    const { url } = await serve({ price });
    await expect(createFeedReader().priceUsd({ url, pointer: '/price' })).rejects.toThrow();
  }
);

it('keeps only the sound rates of real currencies', async () => {
  const { url } = await serve({ rates: { BTC: '0.000015', EUR: '0.9', GBP: 0, JPY: true } });
  expect(await createFeedReader().rates({ url, pointer: '/rates', base: 'USD' })).toEqual([
    { currency: 'USD', perUsd: 1 },
    { currency: 'EUR', perUsd: 0.9 },
  ]);
});

it('reads currency codes in either case', async () => {
  const { url } = await serve({ eur: { usd: 1.25, gbp: 1 } });
  const rates = await createFeedReader().rates({ url, pointer: '/eur', base: 'EUR' });
  expect(rates).toContainEqual({ currency: 'GBP', perUsd: 0.8 });
});

it('asks a feed once for all of its figures, with its headers', async () => {
  const { url, requests } = await serve({ a: 1, b: 2 });
  const feeds = createFeedReader();
  const price = (pointer) => feeds.priceUsd({ url, pointer, headers: { 'X-Key': 'k' } });
  expect(await Promise.all([price('/a'), price('/b')])).toEqual([1, 2]);
  expect(requests).toMatchObject([{ 'x-key': 'k' }]);
});

it('refuses a reply over 5 MB', async () => {
  const { url } = await serve({ price: 1, padding: 'x'.repeat(5_000_000) });
  await expect(createFeedReader().priceUsd({ url, pointer: '/price' })).rejects.toThrow(/size/);
});
