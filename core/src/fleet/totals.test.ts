import { describe, expect, it } from 'vitest';

import { canDetectBlock } from '../alerts/blockDetection';
import { DEFAULT_RULES, identifyRule } from '../alerts/rules';
import type { Algorithm } from '../coins/model';
import { buildReport, type Details, type Measures } from '../firmware/report';
import { minerHealth } from './health';
import { NO_VITALS, type Miner, type Vitals } from './model';
import { fleetTotals } from './totals';

type Sketch = Partial<Measures & Details & Vitals> & { algorithm?: Algorithm };

function vitalsOf(sketch: Sketch): Vitals {
  const { measures, details } = buildReport({ model: 'M', algorithm: 'sha256d' }, sketch, sketch);
  const reading = { ...measures, minerId: 'm', takenAt: 0 };
  return { ...NO_VITALS, status: 'online', reading, details, ...sketch };
}

const totalsOf = (...sketches: Sketch[]) =>
  fleetTotals({
    miners: sketches.map(({ algorithm = 'sha256d' }, id) => ({ id: `${id}`, algorithm }) as Miner),
    vitals: Object.fromEntries(sketches.map(vitalsOf).entries()),
  });

describe('totals', () => {
  const axe = { hashrateThs: 1, powerW: 15 };
  const scrypt = { algorithm: 'scrypt', hashrateThs: 0.002, powerW: 600 } as const;

  it('count only online miners, but keep every all-time best', () => {
    expect(
      totalsOf(axe, { ...axe, status: 'offline', bestDiff: 9 }, { ...axe, locked: true })
    ).toMatchObject({
      headline: { hashrateThs: 1, bestDiff: 9 },
      powerW: 15,
      onlineCount: 1,
      minerCount: 3,
    });
  });

  it('take efficiency only over miners that report power, and say how many do', () => {
    expect(totalsOf(axe, { hashrateThs: 100 })).toMatchObject({
      headline: { hashrateThs: 101, efficiencyJth: 15 },
      powerReportedBy: 1,
    });
  });

  it('never take a missing figure for zero', () => {
    expect(totalsOf({})).toMatchObject({
      headline: { hashrateThs: null, efficiencyJth: null },
      powerW: null,
    });
  });

  it('take the watts of a miner that is not mining, but not its hashrate', () => {
    expect(
      totalsOf(axe, { ...axe, idleCause: 'no-pool' }, { ...axe, stalled: true })
    ).toMatchObject({
      headline: { hashrateThs: 1, efficiencyJth: 45 },
      onlineCount: 3,
    });
  });

  it('keep algorithms apart, and lead with SHA-256 unless there is none', () => {
    expect(totalsOf(scrypt, axe)).toMatchObject({
      algorithms: [
        { algorithm: 'sha256d', hashrateThs: 1, efficiencyJth: 15 },
        { hashrateThs: 0.002 },
      ],
      powerW: 615,
    });
    expect(totalsOf(scrypt).headline.algorithm).toBe('scrypt');
  });
});

describe('health', () => {
  const healthOf = (sketch: Sketch, rules = DEFAULT_RULES) =>
    minerHealth({ id: 'm' }, vitalsOf(sketch), rules);

  it.each<[Sketch, string[]]>([
    [{ hashrateThs: 1, chipTempC: 60, vrTempC: 80 }, []],
    [{ hashrateThs: 5, idleCause: 'no-pool' }, ['no-pool']],
    [{ hashrateThs: 0, chipTempC: 70 }, ['not-hashing', 'hot']],
    [{ sharesAccepted: 90, sharesRejected: 10 }, ['rejected-shares']],
    [{ chipTempC: 90, status: 'offline' }, ['offline']],
    [{ status: 'unknown', failure: { reason: 'login-refused' } }, ['login-refused']],
  ])('of %j has the badges %j', (sketch, kinds) => {
    expect(healthOf(sketch).badges.map(({ kind }) => kind)).toEqual(kinds);
  });

  it('colours heat by the miner’s own threshold', () => {
    const own = identifyRule({ type: 'over-temp', enabled: true, thresholdC: 100, minerId: 'm' });
    const tones = [92, 98, 100].map(
      (chipTempC) => healthOf({ chipTempC }, [...DEFAULT_RULES, own]).heatTone
    );
    expect(tones).toEqual(['text', 'caution', 'danger']);
  });
});

it.each<[Sketch, object, boolean]>([
  [{ blockCount: 0 }, {}, true],
  [{ sessionBestDiff: 1 }, { BTC: 1e14 }, true],
  [{ sessionBestDiff: 1 }, {}, false],
  [{ bestDiff: 1 }, { BTC: 1e14 }, true],
  [{ bestDiff: 2e14 }, { BTC: 1e14 }, false],
  [{}, { BTC: 1e14 }, false],
  [{ sessionBestDiff: 1, networkDifficulty: 9, algorithm: 'scrypt' }, {}, false],
])('a block on %j with the difficulties %j can be detected: %s', (sketch, difficulties, can) => {
  const miner = { algorithm: sketch.algorithm ?? 'sha256d', coin: 'BTC' } as const;
  expect(canDetectBlock(miner, vitalsOf(sketch), difficulties)).toBe(can);
});
