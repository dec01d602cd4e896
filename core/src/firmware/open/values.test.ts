import fc from 'fast-check';
import { expect, test } from 'vitest';

import { suffixed, threeDigits } from '../../../../dev/miners/open/info';
import { difficulty, isAtLeast } from './values';

test.each([
  [572_141_152, 572_141_152, 0],
  ['572.14 M', 572_140_000, 5000],
  ['483k', 483_000, 500],
  ['13M', 13e6, 50_000],
  ['1.234K', 1234, 0.5],
  ['1e+03M', 1e9, 500_000],
  ['2E', 2e18, 5e15],
  ['0 ', 0, 0],
  ['-1', null, 0],
  ['many', null, 0],
  [null, null, 0],
])('the difficulty %j is %d', (field, value, rounding) => {
  expect(difficulty(field)).toEqual({ value, rounding });
});

test('a printed difficulty is never further below the true one than its rounding', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1 }), fc.nat(9), (digits, zeros) => {
      const exact = digits * 10 ** zeros;
      for (const printed of [threeDigits(exact), suffixed(exact, (n) => `${n.toFixed(2)} `)]) {
        const { value, rounding } = difficulty(printed);
        expect(value + rounding).toBeGreaterThanOrEqual(exact * (1 - 1e-12));
        expect(rounding).toBeLessThan(exact / 100);
      }
    })
  );
});

test.each([
  ['v1.0.31', true],
  ['V1.0.37.2-LTS', true],
  ['v1.1.0-beta1', true],
  ['v1.0.9', false],
  ['dirty', false],
])('%s is at least 1.0.31: %s', (version, expected) => {
  expect(isAtLeast(version, [1, 0, 31])).toBe(expected);
});
