import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { NumberOffer, SettingsSheet } from '../firmware/control';
import { fail, ok } from '../result';
import { isAllowed, rangeOf } from './limits';
import { GENERAL_POOL_RULES, poolFormSchema } from './poolRules';
import { builtInPresets } from './presets';
import { readSetting, settingsFormSchema, UNTOUCHED_FIELDS } from './settingsForm';

const GAMMA: SettingsSheet = {
  current: { frequencyMhz: 525, coreVoltageMv: 1150, fanMode: 'auto', fanPct: 0 },
  offers: {
    frequencyMhz: { options: [400, 490, 525, 550, 600, 625], stock: 525 },
    coreVoltageMv: { options: [1000, 1060, 1100, 1150, 1200, 1250], stock: 1150 },
    fanPct: {},
  },
};

describe('limits', () => {
  test.each<[NumberOffer, number, number]>([
    [{ options: [600, 500] }, 500, 600],
    [{ options: [500, 600], absoluteMax: 800 }, 500, 800],
    [{ options: [495, 1000], absoluteMax: 900 }, 495, 900],
    [{ options: [500, 600], absoluteMax: 0 }, 500, 600],
    [{}, 100, 1000],
  ])('a frequency offered as %j runs from %d to %d', (frequencyMhz, min, max) => {
    expect(rangeOf('frequencyMhz', { current: {}, offers: { frequencyMhz } })).toEqual({
      min,
      max,
    });
  });

  test('a power target with no range is not offered', () => {
    expect(rangeOf('powerTargetW', { current: {}, offers: { powerTargetW: {} } })).toBeNull();
  });

  test('a low speed that an automatic fan has stored does not lower the floor', () => {
    expect(isAllowed('fanPct', 10, GAMMA)).toBe(false);
  });
});

describe('typed settings', () => {
  test.each(['525 MHz', ' 525 ', '525mhz', '525,0', '0.525 GHz'])('%j is 525 MHz', (text) => {
    expect(readSetting('frequencyMhz', text, GAMMA)).toEqual(ok(525));
  });

  test.each([
    ['1,150', ok(1150)],
    ['1.150', ok(1150)],
    ['1,15 V', ok(1150)],
    ['1.15', fail('out-of-range')],
    ['1150 V', fail('out-of-range')],
    ['1150 MHz', fail('unknown-unit')],
    ['1150.5', fail('not-whole')],
    ['1,900', fail('ambiguous')],
  ])('%j in a millivolt field gives %j', (text, result) => {
    expect(readSetting('coreVoltageMv', text, GAMMA)).toEqual(result);
  });

  test('a voltage that is accepted is in range and has the digits that were typed', () => {
    const typed = fc.stringMatching(/^[01]?[., ]?[0-3][., ]?\d{0,3}( ?m?V)?$/);
    const digitsOf = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(typed, (text) => {
        const read = readSetting('coreVoltageMv', text, GAMMA);
        fc.pre(read.ok);
        expect(read.value).toSatisfy((mv) => mv >= 1000 && mv <= 1250);
        expect(digitsOf(String(read.value))).toBe(digitsOf(text));
      })
    );
  });

  test('a fan speed is needed to turn manual, and ignored while automatic', () => {
    const schema = settingsFormSchema(GAMMA, (problem) => problem);
    expect(
      schema.safeParse({ ...UNTOUCHED_FIELDS, fanMode: 'manual' }).error?.issues
    ).toMatchObject([{ path: ['fanPct'], message: 'empty' }]);
    expect(schema.parse({ ...UNTOUCHED_FIELDS, fanPct: 'junk' })).toEqual({});
  });
});

describe('typed pools', () => {
  const schema = poolFormSchema(
    { rules: GENERAL_POOL_RULES, origin: undefined, needsPassword: false },
    ({ kind }) => kind
  );
  const CLEAN = { url: 'stratum+tcp://pool.example:3333', worker: 'Wallet.Shed', password: '' };

  test.each([
    '  stratum+tcp://pool.example:3333\n',
    'Stratum+TCP://Pool.Example:3333/',
    'stratum + tcp :// pool.example : 3333',
    '\u200bstratum+tcp://pool.example:3333\u00a0',
  ])('%j is read as meant', (url) => {
    expect(schema.parse({ ...CLEAN, url, worker: ' Wallet.Shed ' })).toEqual(CLEAN);
  });

  test.each([
    [{ url: '' }, 'required'],
    [{ url: 'pool.example:3333' }, 'scheme'],
    [{ url: 'http://pool.example:3333' }, 'scheme'],
    [{ url: 'stratum+tcp://pool.example' }, 'no-port'],
    [{ url: 'stratum+tcp://pool.example:33 33' }, 'port'],
    [{ url: 'stratum+tcp://pool.example:65536' }, 'port'],
    [{ url: 'stratum+tcp://pool.example:3333/btc' }, 'port'],
    [{ url: 'stratum+tcp://me@pool.example:3333' }, 'host'],
    [{ url: 'stratum+tcp://127.0.0.256:3333' }, 'host'],
    [{ url: `stratum+tcp://${'a'.repeat(10_000)}:1` }, 'too-long'],
    [{ worker: ' ' }, 'required'],
    [{ worker: 'bc1q abc' }, 'spaces'],
    [{ password: 'a\nb' }, 'unprintable'],
  ])('case %# is refused', (fields, message) => {
    expect(schema.safeParse({ ...CLEAN, ...fields }).error?.issues).toMatchObject([
      { path: Object.keys(fields), message },
    ]);
  });
});

describe('presets', () => {
  test("are drawn from the miner's own options", () => {
    expect(builtInPresets(GAMMA).map(({ tuning }) => Object.values(tuning))).toEqual([
      [400, 1100],
      [525, 1150],
      [600, 1200],
    ]);
  });

  test('use its own eco values, and never raise the voltage alone', () => {
    const frequencyMhz = { ...GAMMA.offers.frequencyMhz, eco: 490, absoluteMax: 525 };
    expect(builtInPresets({ ...GAMMA, offers: { ...GAMMA.offers, frequencyMhz } })).toMatchObject([
      { label: { grade: 'eco' }, tuning: { frequencyMhz: 490 } },
      { label: { grade: 'stock' } },
    ]);
  });
});
