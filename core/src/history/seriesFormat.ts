/** How the values and times of one query are written. */
import type { Format } from '../format';
import { DAY_MS, MINUTE_MS } from '../time';
import type { HistoryQuery, Point } from './model';

export const FIGURES = ['min', 'mean', 'max'] as const;

export function seriesFormat(format: Format, query: Omit<HistoryQuery, 'minerId'>) {
  const value = {
    hashrateThs: format.hashrate,
    chipTempC: format.temperature,
    vrTempC: format.temperature,
    powerW: format.power,
    efficiencyJth: (efficiencyJth: number) => format.efficiency(efficiencyJth, query.algorithm),
  }[query.metric];
  const byClock = { tick: format.time, tickStepMs: MINUTE_MS };
  const byDay = { tick: format.day, tickStepMs: DAY_MS };
  const times = {
    '1h': { ...byClock, time: format.timeWithSeconds },
    '24h': { ...byClock, time: format.dateTime },
    '7d': { ...byDay, time: format.dateTime },
    '30d': { ...byDay, time: format.dateTime },
    // A day may have been recorded in another time zone; its middle is the same date in both.
    '1y': { ...byDay, time: (at: number) => format.date(at + DAY_MS / 2) },
  }[query.range];

  return {
    ...times,
    value,
    figures: ({ min, mean, max }: Omit<Point, 'at'>) => ({
      min: value(min),
      mean: value(mean),
      max: value(max),
    }),
  };
}
