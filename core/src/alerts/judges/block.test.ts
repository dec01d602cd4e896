import { describe, expect, it } from 'vitest';

import { judging } from '../../../../test/support/judging';

const BLOCK = ['block-found'];
const found = (blockCount: number, more = {}) => ({ blockCount, blockFound: true, ...more });

describe('by the counter', () => {
  it('old blocks on a new miner raise nothing', () => {
    const miner = judging(found(3417, { sessionBestDiff: 2e14, networkDifficulty: 1e14 }));
    miner.readFor(1);
    expect(miner.events).toEqual([]);
  });

  it('a counter that stays at 1 for a day alerts once', () => {
    expect(judging({ blockCount: 0 }).readFor(24 * 60, found(1))).toEqual(BLOCK);
  });

  it('a flag with no counter alerts once', () => {
    expect(judging({}).readFor(30, { blockFound: true })).toEqual(BLOCK);
  });

  it('a counter that appears, lapses or survives a reboot raises nothing', () => {
    const miner = judging({});
    miner.read({ blockCount: 7 });
    miner.read({ blockCount: null });
    miner.read({ blockCount: 7 });
    miner.read({ uptimeS: 5 });
    expect(miner.events).toEqual([]);
  });

  it.each([1, 3])(
    'a reboot between two polls does not hide a block behind %i old ones',
    (count) => {
      const miner = judging(found(count), { algorithm: 'scrypt' });
      expect(miner.read(found(1, { uptimeS: 600 }))).toEqual(BLOCK);
    }
  );

  it('nor does a reboot so long ago that only the best share shows it', () => {
    const miner = judging(found(1, { sessionBestDiff: 9e12 }), { algorithm: 'scrypt' });
    expect(miner.read({ sessionBestDiff: 7e12, uptimeS: 900_000 })).toEqual(BLOCK);
  });
});

describe('by the best share', () => {
  it('the cached difficulty of the miner’s own coin serves where it reports none', () => {
    const miner = judging({ bestDiff: 1e13, sessionBestDiff: 1e6 }, { coin: 'BCH' });
    miner.scene.policy.difficulties = { BTC: 1e14, BCH: 7e11, DGB: 1e9 };
    expect(miner.read({ sessionBestDiff: 6.9e11 })).toEqual([]);
    expect(miner.readFor(30, { sessionBestDiff: 7e11 })).toEqual(BLOCK);
    expect(miner.read({ sessionBestDiff: 7.1e11, uptimeS: 50 })).toEqual(BLOCK);
  });

  it('an all-time best from another coin is no block', () => {
    const miner = judging({ bestDiff: 2.1e13, sessionBestDiff: 1e6, networkDifficulty: 6.1e9 });
    expect(miner.read({ sessionBestDiff: 2e6 })).toEqual([]);
  });

  it('a new all-time best shows a block that a reboot wiped from counter and session', () => {
    const miner = judging({ bestDiff: 1e10, sessionBestDiff: 1e9, blockCount: 0 });
    expect(miner.readFor(30, { bestDiff: 2e14, sessionBestDiff: 1e6, uptimeS: 900 })).toEqual(
      BLOCK
    );
    expect(miner.events[0].facts.difficulty).toBe(2e14);
  });

  it('a share that shows one reading after its counter is the same block', () => {
    const miner = judging({ bestDiff: 1e10, sessionBestDiff: 1e9, blockCount: 0 });
    miner.read(found(1));
    miner.read({ bestDiff: 2e14, sessionBestDiff: 2e14 });
    expect(miner.events.filter(({ ruleType }) => ruleType === 'block-found')).toHaveLength(1);
  });

  it('a share from before the difficulty fell is no block', () => {
    const miner = judging({
      bestDiff: 1e13,
      sessionBestDiff: 1e9,
      networkDifficulty: 1e14,
      blockCount: 0,
    });
    expect(miner.readFor(1, { sessionBestDiff: 5e9, networkDifficulty: 2e9 })).toEqual([]);
  });

  it('a counter at zero outweighs the cached difficulty of a coin that retargets quickly', () => {
    const miner = judging({ bestDiff: 1e13, sessionBestDiff: 1, blockCount: 0 }, { coin: 'DGB' });
    miner.scene.policy.difficulties = { DGB: 1e9 };
    expect(miner.read({ sessionBestDiff: 1.1e9 })).toEqual([]);
  });

  it('a Scrypt share is never a block', () => {
    const miner = judging(
      { sessionBestDiff: 1, networkDifficulty: 9e7 },
      { algorithm: 'scrypt', coin: 'LTC' }
    );
    miner.scene.policy.difficulties = { LTC: 9e7 };
    expect(miner.read({ sessionBestDiff: 4e9 })).toEqual(['new-best-diff']);
  });

  it('a counter that catches up with the share is the same block', () => {
    const miner = judging({ bestDiff: 9e14, sessionBestDiff: 1, blockCount: 0 });
    miner.read({ sessionBestDiff: 2e14 });
    miner.read(found(1));
    expect(miner.events).toMatchObject([{ ruleType: 'block-found', facts: { difficulty: 2e14 } }]);
    expect(miner.readFor(20).concat(miner.read(found(2)))).toEqual(BLOCK);
  });
});

it('a block notifies just after a record, as a record itself, and on a muted miner', () => {
  const miner = judging({ bestDiff: 1e9, blockCount: 0 });
  expect(miner.read({ bestDiff: 2e9 })).toEqual(['new-best-diff']);
  miner.scene.miner.mutedUntil = Infinity;
  expect(miner.read(found(1, { bestDiff: 2e14 }))).toEqual(BLOCK);
  expect(miner.record()).toBe(2e14);
});
