import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LANGUAGES, toCelsius } from './format';
import { fail, ok } from './result';
import { readTypedNumber } from './typedNumber';

const units = { mv: 1, v: 1000, '°f': toCelsius, 'eh/s': 1e6 };

test.each([
  [' 525 ', 525],
  ['1,5', 1.5],
  ['1.5', 1.5],
  [',5', 0.5],
  ['5.', 5],
  ['0,150', 0.15],
  ['1234,567', 1234.567],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1_234_567],
  ['1\u202f150', 1150],
  ['1’150', 1150],
  ['５２５', 525],
  ['−4', -4],
  ['1,5e3', 1500],
  ['1150mV', 1150],
  ['1.0050 V', 1005],
  ['158 ℉', 70],
  ['2 EH / s', 2e6],
])('reads %j as %d', (text, value) => {
  expect(readTypedNumber(text, { units })).toEqual(ok(value));
});

test.each([
  ['  ', 'empty'],
  ['fast', 'not-a-number'],
  ['5 25', 'not-a-number'],
  ['1.2.3', 'not-a-number'],
  ['1,23,456', 'not-a-number'],
  ['0x10', 'not-a-number'],
  ['500-600', 'not-a-number'],
  ['1e999', 'not-a-number'],
  ['9'.repeat(65), 'not-a-number'],
  ['525 MHz', 'unknown-unit'],
  ['5 constructor', 'unknown-unit'],
  ['1,150', 'ambiguous'],
  ['1.150', 'ambiguous'],
])('refuses %j as %s', (text, problem) => {
  expect(readTypedNumber(text, { units })).toEqual(fail(problem));
});

test('settles three digits after a mark by what is plausible', () => {
  const isPlausible = (mv: number) => mv >= 1000 && mv <= 1400;
  for (const text of ['1,150', '1.150', '1,150 V', '1.150 v']) {
    expect(readTypedNumber(text, { units, isPlausible })).toEqual(ok(1150));
  }
  expect(readTypedNumber('1,900', { isPlausible, locale: 'de' })).toEqual(fail('ambiguous'));
});

test("trusts a language's decimal mark, and never guesses that the other one groups", () => {
  expect(readTypedNumber('1,234', { locale: 'de' })).toEqual(ok(1.234));
  expect(readTypedNumber('1.234', { locale: 'en' })).toEqual(ok(1.234));
  expect(readTypedNumber('1.234', { locale: 'de' })).toEqual(fail('ambiguous'));
});

test('reads back a figure with two decimals as any of the languages prints it', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...LANGUAGES), (hundredths, language) => {
      const printed = (hundredths / 100).toLocaleString(language, { minimumFractionDigits: 2 });
      expect(readTypedNumber(printed)).toEqual(ok(hundredths / 100));
    })
  );
});
