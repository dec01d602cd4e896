import { expect, it } from 'vitest';

import { judging } from '../../../../test/support/judging';
import { DAY_MS } from '../../time';

/** Each pool as "host worker"; a star marks the one in use. */
const pools = (...lines: string[]) => ({
  pools: lines.map((line) => {
    const [host, worker = ''] = line.replace('*', '').split(' ');
    return { url: `stratum+tcp://${host}:3333`, worker, isActive: line.includes('*') };
  }),
});
const USUAL = pools('*one wallet.a', 'two wallet.a');

it.each([
  ['fallback', pools('one wallet.a', '*two wallet.a')],
  ['pool', pools('*evil wallet.a', 'two wallet.a')],
  ['payout', pools('*one thief.a', 'two wallet.a')],
  ['payout', pools('*one wallet.a', 'evil thief.a')],
])('tells once of a changed %s, and names neither pool nor wallet', (change, now) => {
  const miner = judging(USUAL);
  expect(miner.readFor(60, now)).toEqual([change]);
  expect(JSON.stringify(miner.events)).not.toMatch(/wallet|thief|stratum|evil/);
});

it('says nothing of a new label, unread pools, a return to the first pool or an update’s slot', () => {
  const miner = judging({ ...pools('one wallet.a', '*two wallet.a'), firmwareVersion: '1' });
  miner.read(pools());
  miner.read(pools('one wallet.a', 'two wallet.a'));
  miner.read(pools('one wallet.b', '*two wallet.a'));
  miner.read(USUAL);
  miner.read({ ...pools('*one wallet.a', 'two wallet.a', 'maker maker'), firmwareVersion: '2' });
  expect(miner.events).toEqual([]);
});

it('excuses the user’s own edit, also when it shows days later, and only that one', () => {
  const miner = judging(USUAL);
  miner.announce('pools', pools('three mine.a').pools);
  miner.scene.now += 2 * DAY_MS;
  miner.readFor(1);
  expect(miner.readFor(1, pools('*three mine.a'))).toEqual([]);
  expect(miner.read(pools('*three thief.a'))).toEqual(['payout']);
});

it.each([1, 120])('does not take another’s edit for the user’s, %i minutes on', (minutes) => {
  const miner = judging(USUAL);
  miner.announce('pools', pools('three mine.a').pools);
  miner.readFor(minutes);
  expect(miner.read(pools('*three thief.a'))).toEqual(['payout']);
});

it('excuses nothing by an edit that was refused, or one that a later edit replaced', () => {
  const miner = judging(USUAL);
  miner.announce('pools', pools('one wallet.a', 'three wallet.a').pools);
  miner.readFor(10);
  expect(miner.readFor(20, pools('*two wallet.a', 'one wallet.a'))).toEqual(['pool']);
  for (const now of [pools('*four wallet.a'), pools('*five wallet.a')]) {
    miner.announce('pools', now.pools);
    expect(miner.readFor(20, now)).toEqual([]);
  }
  expect(miner.read(pools('*four wallet.a'))).toEqual(['pool']);
});

it('excuses a list that is half written, and an edit that shows after a later one was refused', () => {
  const miner = judging(USUAL);
  miner.announce('pools', pools('three mine.a').pools);
  miner.read(pools('*one wallet.a', 'two wallet.a', 'three mine.a'));
  miner.announce('pools', pools('four mine.a').pools);
  miner.readFor(60);
  miner.read(pools('*three mine.a'));
  expect(miner.events).toEqual([]);
});

it('does not let another kind of change excuse a new payout address', () => {
  const miner = judging(USUAL);
  miner.announce('settings');
  expect(miner.read(pools('*one thief.a'))).toEqual(['payout']);
});
