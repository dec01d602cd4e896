/** Pure work on a series: its figures, its unbroken runs, and filling its gaps from another. */
import { REACH_MS, SLOT_MS } from './fleetLine';
import type { Point, Series } from './model';
import { figuresOf, joinTallies } from './tally';

/** Each point weighs the same, so an hour with the app open counts no more than any other. */
export const summarize = ({ points }: Series) =>
  points.length === 0
    ? null
    : figuresOf(
        points.map(({ mean, min, max }) => ({ sum: mean, count: 1, min, max })).reduce(joinTallies)
      );

/** The stretches that were watched without a break. Two lost polls are no break. */
export function runsOf({ points, stepMs }: Series): Point[][] {
  const widestMs = Math.max(1.5 * stepMs, REACH_MS + SLOT_MS / 2);
  const runs: Point[][] = [];
  let lastAt = -Infinity;
  for (const point of points) {
    if (point.at - lastAt > widestMs) runs.push([]);
    runs.at(-1)?.push(point);
    lastAt = point.at;
  }
  return runs;
}

/** `series`, plus those points of `other` (the same query) that fall where it has none. */
export function fillGaps(series: Series, other: Series): Series {
  const marginMs = series.stepMs / 2;
  const watched = runsOf(series).map((run) => {
    const times = run.map(({ at }) => at);
    return { from: Math.min(...times) - marginMs, to: Math.max(...times) + marginMs };
  });
  const within = (at: number) => (span: { from: number; to: number }) =>
    at >= span.from && at <= span.to;
  const fillers = other.points.filter(({ at }) => within(at)(series) && !watched.some(within(at)));
  return { ...series, points: [...series.points, ...fillers].sort((a, b) => a.at - b.at) };
}
