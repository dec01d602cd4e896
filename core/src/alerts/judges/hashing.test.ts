import { expect, it } from 'vitest';

import { judging } from '../../../../test/support/judging';
import { DAY_MS, MINUTE_MS } from '../../time';

it.each([
  ['no hashrate', { hashrateThs: 0 }],
  ['a hashrate but no pool', { idleCause: 'no-pool' }],
  ['a frozen hashrate', { sharesAccepted: 1 }],
] as const)('alerts after 5 minutes of %s, and says when it is over', (_, idle) => {
  const miner = judging({});
  expect(miner.readFor(5, idle)).toEqual([]);
  expect(miner.readFor(60, idle)).toEqual(['not-hashing']);
  expect(miner.read({ hashrateThs: 1, idleCause: null })).toEqual(['not-hashing over']);
});

it.each([
  ['is paused', () => ({ hashrateThs: 0, idleCause: 'paused' as const })],
  ['reports no hashrate', () => ({ hashrateThs: null })],
  ['works long for each share', (step: number) => ({ hashrateThs: 1 + step, sharesAccepted: 1 })],
])('says nothing of a miner that %s', (_, figures) => {
  expect(judging({}).readFor(60, figures)).toEqual([]);
});

it('gives a miner that has just booted ten minutes to tune', () => {
  const miner = judging({ uptimeS: 0, hashrateThs: 0 });
  expect(miner.readFor(9)).toEqual([]);
  expect(miner.readFor(2)).toEqual(['not-hashing']);
});

it('does not take two idle readings a day apart for an idle day', () => {
  const miner = judging({ hashrateThs: 0 });
  miner.scene.now += DAY_MS;
  expect(miner.read()).toEqual([]);
});

it('does not take a jump of the clock for time with a frozen hashrate', () => {
  const miner = judging({ sharesAccepted: 1 });
  miner.read({ sharesAccepted: 1 });
  miner.scene.now += 15 * MINUTE_MS;
  expect(miner.read({ sharesAccepted: 1 })).toEqual([]);
});
