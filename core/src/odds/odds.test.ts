import { describe, expect, it } from 'vitest';

import { NO_VITALS } from '../fleet/model';
import { fleetStake } from './fleetStake';
import { chanceCurve, SECONDS_IN, soloOdds } from './odds';
import { createOddsFormat } from './oddsFormat';
import { asTyped, readHashrate, unitInForce, withUnit } from './typedHashrate';

const format = createOddsFormat('en');

function worded(value) {
  const { amount, scale = '' } = format.large(value);
  return `${amount} ${scale}`.trim();
}

describe('odds', () => {
  it('gives 1 TH/s at difficulty 1e14 a block in about 13,600 years', () => {
    const { expectedS, chances } = soloOdds(1, 1e14, 600);
    expect(expectedS).toBeCloseTo(429_496_729_600, 0);
    expect(worded(expectedS / SECONDS_IN.year)).toBe('13,600');
    expect(worded(1 / chances.block)).toBe('716 million');
    expect(worded(1 / chances.day)).toBe('4.97 million');
    expect(format.chance(chances.year)).toBe('0.00734%');
  });

  it('stays accurate at 50 kH/s', () => {
    const { expectedS, chances } = soloOdds(50e-9, 1e14, 600);
    expect((chances.block * expectedS) / 600).toBeCloseTo(1, 12);
    expect(worded(1 / chances.block)).toBe('14.3 quadrillion');
    expect(format.chance(chances.block)).toBe('6.98×10⁻¹⁵%');
    expect(worded(expectedS / SECONDS_IN.year)).toBe('272 billion');
  });

  it('is 63.2% within the expected time, and never certain', () => {
    const { chances } = soloOdds(2 ** 32 / SECONDS_IN.day, 1e12, 600);
    expect([chances.day, chances.year].map(format.chance)).toEqual(['63.2%', '>99.9%']);
  });

  it.each([
    [0, 1e14],
    [null, 1e14],
    [1, 0],
    [1, null],
    [0, 0],
  ])('has none for %j TH/s at difficulty %j', (hashrateThs, difficulty) =>
    expect(soloOdds(hashrateThs, difficulty, 600)).toBeNull()
  );

  it.each([
    [999_700, '1 million'],
    [1e15, '1 quadrillion'],
    [2.5e21, '2.5×10²¹'],
    [0.5, '0.5'],
    [0, '0'],
  ])('writes %d as %s', (value, text) => expect(worded(value)).toBe(text));

  it('draws twenty years, or less once a block is all but certain', () => {
    expect(chanceCurve(4.3e11)).toMatchObject({ unit: 'year', span: 20 });
    const { unit, span, points } = chanceCurve(5 * SECONDS_IN.day);
    expect([span, unit]).toEqual([20, 'day']);
    expect(points[25]).toEqual({ after: 5, chance: expect.closeTo(0.632, 3) });
  });
});

describe('a typed hashrate', () => {
  it.each([
    ['1,5', 'de', 1.5],
    ['1,500', 'de', 1.5],
    ['1.500', 'en', 1.5],
    [' 500 gh/s ', 'en', 0.5],
    ['50KH', 'en', 50e-9],
    ['2 EH/s', 'en', 2e6],
  ])('reads %j in %s as %d TH/s', (text, locale, value) => {
    expect(readHashrate({ text, unit: 'TH/s' }, locale)).toEqual({ ok: true, value });
  });

  it.each([
    ['', 'empty'],
    ['-1', 'negative'],
    ['1,500', 'ambiguous'],
    ['5 W', 'unknown-unit'],
  ])('refuses %j as %s', (text, error) =>
    expect(readHashrate({ text, unit: 'TH/s' }, 'en')).toEqual({ ok: false, error })
  );

  it('follows a typed unit until another is picked', () => {
    const typed = { text: '500 GH', unit: 'TH/s' };
    expect(unitInForce(typed)).toBe('GH/s');
    expect(readHashrate(withUnit(typed, 'MH/s'), 'en').value).toBe(0.0005);
  });

  it('starts in the unit that fits', () => {
    expect(asTyped(0.002, String)).toEqual({ text: '2', unit: 'GH/s' });
  });
});

it("takes hashrate from the coin's algorithm, and shares and difficulty from the coin's miners", () => {
  const fleet = [
    ['old', 'sha256d', 'BTC', 1, 5e9, 9e13],
    ['new', 'sha256d', 'BTC', 2, 1e9, 1e14],
    ['cash', 'sha256d', 'BCH', 4, 8e12, 6e11],
    ['doge', 'scrypt', 'DOGE', 0.002, 7e5, null],
  ];
  const state = {
    miners: fleet.map(([id, algorithm, coin]) => ({ id, name: id, algorithm, coin })),
    vitals: Object.fromEntries(
      fleet.map(([id, , , hashrateThs, bestDiff, networkDifficulty], lastSeenAt) => [
        id,
        {
          ...NO_VITALS,
          status: 'online',
          lastSeenAt,
          reading: { hashrateThs, bestDiff },
          details: { networkDifficulty },
        },
      ])
    ),
  };
  expect(fleetStake(state, 'BTC')).toEqual({
    hashrateThs: 7,
    bestDiff: 5e9,
    networkDifficulty: 1e14,
    reportedBy: 'new',
  });
  expect(fleetStake(state, 'LTC')).toEqual({
    hashrateThs: 0.002,
    bestDiff: null,
    networkDifficulty: null,
    reportedBy: null,
  });
});
