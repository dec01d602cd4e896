/** The chance of finding a block alone. Finds are a Poisson process: no try brings one nearer. */
import { DAY_MS, SECOND_MS } from '../time';

const HASHES_PER_DIFFICULTY = 2 ** 32;
const DAY_S = DAY_MS / SECOND_MS;

export const SECONDS_IN = { year: 365 * DAY_S, day: DAY_S, hour: 3600, minute: 60, second: 1 };
export type TimeUnit = keyof typeof SECONDS_IN;

/** 1 − exp(−t/T). Written out, it would round to 0 for a small miner. */
const chanceWithin = (windowS: number, expectedS: number) => -Math.expm1(-windowS / expectedS);

/** `null` unless both the hashrate and the difficulty are above zero. */
export function soloOdds(
  hashrateThs: number | null,
  difficulty: number | null,
  blockTimeS: number
) {
  const expectedS = ((difficulty ?? 0) * HASHES_PER_DIFFICULTY) / ((hashrateThs ?? 0) * 1e12);
  if (!Number.isFinite(expectedS) || expectedS <= 0) return null;
  const chances = {
    block: chanceWithin(blockTimeS, expectedS),
    day: chanceWithin(SECONDS_IN.day, expectedS),
    year: chanceWithin(SECONDS_IN.year, expectedS),
  };
  return { expectedS, chances };
}

export type Odds = NonNullable<ReturnType<typeof soloOdds>>;

/** The largest unit of which the time holds at least two. */
export const unitFor = (timeS: number) =>
  (Object.keys(SECONDS_IN) as TimeUnit[]).find((unit) => timeS >= 2 * SECONDS_IN[unit]) ?? 'second';

const CURVE = { steps: 100, maxYears: 20, maxExpectedTimes: 4 };

/** The chance of a block by each time, over the years or until it is all but certain. */
export function chanceCurve(expectedS: number) {
  const spanS = Math.min(CURVE.maxYears * SECONDS_IN.year, CURVE.maxExpectedTimes * expectedS);
  const unit = unitFor(spanS);
  const span = Math.ceil(spanS / SECONDS_IN[unit]);
  const points = Array.from({ length: CURVE.steps + 1 }, (_, step) => {
    const after = (span * step) / CURVE.steps;
    return { after, chance: chanceWithin(after * SECONDS_IN[unit], expectedS) };
  });
  return { unit, span, points };
}
