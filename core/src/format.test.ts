import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFormat } from './format';

const english = createFormat('en');

test.each([
  [1.234, '1.23 TH/s'],
  [0.7, '700 GH/s'],
  [0.9997, '1.00 TH/s'],
  [52_000, '52.0 PH/s'],
  [5e-8, '50.0 kH/s'],
  [0, '0 TH/s'],
])('a hashrate of %d TH/s reads %s', (hashrateThs, text) => {
  expect(english.hashrate(hashrateThs)).toBe(text);
});

test.each([
  [0, '0'],
  [512, '512'],
  [4_294_967_296, '4.29G'],
  [999_600_000, '1.00G'],
])('a difficulty of %d reads %s', (difficulty, text) => {
  expect(english.difficulty(difficulty)).toBe(text);
});

test('a scaled figure always has three digits and a prefix that fits', () => {
  fc.assert(
    fc.property(fc.double({ min: 1e-12, max: 1e12, noNaN: true }), (hashrateThs) => {
      expect(english.hashrate(hashrateThs)).toMatch(/^[1-9](\d\d|\d\.\d|\.\d\d) [kMGTPEZY]?H\/s$/);
    })
  );
});

test('figures follow the language and the temperature unit', () => {
  const german = createFormat('de', 'F');
  expect([
    german.hashrate(1.5),
    german.power(18.84),
    german.power(3250),
    german.temperature(70),
  ]).toEqual(['1,50 TH/s', '18,8 W', '3.250 W', '158°F']);
});

test('a Scrypt miner is rated per MH', () => {
  expect(english.efficiency(15.04)).toBe('15.0 J/TH');
  expect(english.efficiency(630 / 0.0021, 'scrypt')).toBe('0.300 J/MH');
});

test('an uptime drops the units that it does not reach', () => {
  expect([45, 754, 3600, 274_320].map(english.uptime)).toEqual([
    '45s',
    '12m',
    '1h 0m',
    '3d 4h 12m',
  ]);
});

test('an uptime shortens days as the language does', () => {
  expect(createFormat('de-AT').uptime(274_320)).toBe('3T 4h 12m');
  expect(createFormat('fr').uptime(274_320)).toBe('3j 4h 12m');
});
