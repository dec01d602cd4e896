import fc from 'fast-check';
import { expect, it } from 'vitest';

import { judging } from '../../../../test/support/judging';

const rounded = (bestDiff: number) => ({ bestDiff, bestDiffRounding: 5000 });
const exact = (bestDiff: number) => ({ bestDiff, bestDiffRounding: 0 });

it('takes "572.14 M" and 572141152 for one share, in either order', () => {
  expect(judging(rounded(572_140_000)).read(exact(572_141_152))).toEqual([]);
  expect(judging(exact(572_138_000)).read(rounded(572_140_000))).toEqual([]);
  expect(judging(rounded(572_140_000)).read(rounded(572_150_000))).toEqual(['new-best-diff']);
});

it('keeps the record when a reboot resets the session best', () => {
  const miner = judging({ sessionBestDiff: 9e8 });
  miner.read({ sessionBestDiff: 0, uptimeS: 3 });
  miner.read({ sessionBestDiff: 8e8 });
  expect([miner.events, miner.record()]).toEqual([[], 9e8]);
});

it('takes an all-time best that the first reply lacked for an old one', () => {
  const miner = judging({ sessionBestDiff: 1e6 });
  expect(miner.read({ bestDiff: 4e9 })).toEqual([]);
  expect(miner.read({ bestDiff: 5e9 })).toEqual(['new-best-diff']);
});

it('lists a repeat within 10 minutes without notifying', () => {
  const miner = judging({ bestDiff: 1 });
  expect(miner.readFor(10, (step) => ({ bestDiff: 2 + step }))).toEqual(['new-best-diff']);
  expect([miner.events.length, miner.record()]).toEqual([60, 61]);
  expect(miner.read()).toEqual([]);
  expect(miner.read({ bestDiff: 62 })).toEqual(['new-best-diff']);
});

it('lists exactly the shares that beat all before them', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (shares) => {
      const miner = judging({ sessionBestDiff: 0 });
      for (const sessionBestDiff of shares) miner.read({ sessionBestDiff });
      const records = shares.filter((share, at) => share > Math.max(0, ...shares.slice(0, at)));
      expect(miner.events.map(({ facts }) => facts.difficulty)).toEqual(records);
    })
  );
});
