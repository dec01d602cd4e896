/** Each range has a level of detail of its own, so that none is more than 365 rows to read. */
import { startOfDay } from 'date-fns/startOfDay';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { HistoryRange } from './model';

interface Level {
  spanMs: number;
  stepMs: number;
  /** The start of the bucket that a moment falls in. */
  bucketOf: (at: number) => number;
}

const every = (stepMs: number) => ({ stepMs, bucketOf: (at: number) => at - (at % stepMs) });

export const LEVELS: Record<HistoryRange, Level> = {
  '1h': { spanMs: HOUR_MS, stepMs: 10 * SECOND_MS, bucketOf: (at) => at },
  '24h': { spanMs: DAY_MS, ...every(5 * MINUTE_MS) },
  '7d': { spanMs: 7 * DAY_MS, ...every(30 * MINUTE_MS) },
  '30d': { spanMs: 30 * DAY_MS, ...every(2 * HOUR_MS) },
  '1y': { spanMs: 365 * DAY_MS, stepMs: DAY_MS, bucketOf: (at) => startOfDay(at).getTime() },
};

/** The last hour is drawn from the samples themselves. */
export const ROLLED_UP_LEVELS = ['24h', '7d', '30d', '1y'] as const;
