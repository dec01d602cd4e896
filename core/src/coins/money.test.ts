import { expect, it } from 'vitest';

import { blockValueUsd, createMoney, currencyChoices } from './money';

const fetchedAt = '2027-01-04T12:00:00.000Z';
const rates = [
  { currency: 'EUR', perUsd: 0.9, fetchedAt },
  { currency: 'JPY', perUsd: 150, fetchedAt },
  { currency: 'SEK', perUsd: 10, fetchedAt },
];

it.each([
  ['en', 'USD', 65_000, '$65,000'],
  ['en', 'USD', 480.5, '$480.50'],
  ['en', 'USD', 85, '$85.00'],
  ['en', 'USD', 0.00002134, '$0.00002134'],
  ['en', 'JPY', 0.008, '¥1.20'],
  ['de', 'EUR', 65_000, '58.500\u00a0€'],
])('writes in %s and %s %d dollars as %s', (locale, currency, usd, text) => {
  expect(createMoney(locale, currency, rates).fromUsd(usd)).toBe(text);
});

it('stays with dollars when the wanted currency has no rate', () => {
  const money = createMoney('en', 'GBP', rates);
  expect([money.currency, money.fromUsd(2000)]).toEqual(['USD', '$2,000']);
});

it('values a block only with both a price and a reward', () => {
  expect(blockValueUsd({ priceUsd: 65_000, blockReward: 3.125 })).toBe(203_125);
  expect(blockValueUsd({ priceUsd: null, blockReward: 3.125 })).toBeNull();
});

it('offers every currency that has a rate, once and by name', () => {
  const choices = currencyChoices('en', 'EUR', rates);
  expect(choices.filter(({ code }) => code === 'EUR')).toEqual([{ code: 'EUR', name: 'euros' }]);
  expect(choices.at(-1)).toEqual({ code: 'SEK', name: 'Swedish kronor' });
});
