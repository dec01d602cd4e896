import { expect, it } from 'vitest';

import { fillGaps, runsOf, summarize } from './series';

const series = (stepS, timesS, mean = 1) => ({
  from: 0,
  to: 3_600_000,
  stepMs: stepS * 1000,
  points: timesS.map((atS) => ({ at: atS * 1000, mean, min: mean, max: mean })),
});
const seconds = (points) => points.map(({ at }) => at / 1000);

it('bridges two lost polls, but not a miner that went offline or a missing bucket', () => {
  expect(runsOf(series(10, [0, 10, 41, 81])).map(seconds)).toEqual([[0, 10, 41], [81]]);
  expect(runsOf(series(300, [0, 300, 900])).map(seconds)).toEqual([[0, 300], [900]]);
});

it('has no figures for an empty series', () => {
  expect(summarize(series(10, []))).toBeNull();
});

it('fills only the gaps, and only inside its own range', () => {
  const { points } = fillGaps(series(300, [0, 900], 1), series(300, [0, 300, 600, 900, 3900], 2));
  expect(seconds(points)).toEqual([0, 300, 600, 900]);
  expect(points.map(({ mean }) => mean)).toEqual([1, 2, 2, 1]);
});

it('does not weave in the readings of a second poller', () => {
  const { points } = fillGaps(series(10, [0, 10, 20, 100]), series(10, [4, 14, 24, 34, 44, 104]));
  expect(seconds(points)).toEqual([0, 10, 20, 34, 44, 100]);
});
