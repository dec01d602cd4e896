/** What can be asked of the recorded history, and what comes back. */
import { z } from 'zod';

import { algorithmSchema } from '../coins/model';

export const historyRangeSchema = z.enum(['1h', '24h', '7d', '30d', '1y']);
export type HistoryRange = z.infer<typeof historyRangeSchema>;

export const metricSchema = z.enum([
  'hashrateThs',
  'chipTempC',
  'vrTempC',
  'powerW',
  'efficiencyJth',
]);
export type Metric = z.infer<typeof metricSchema>;

export const historyQuerySchema = z.object({
  /** `null` asks for the whole fleet. */
  minerId: z.string().nullable(),
  metric: metricSchema,
  range: historyRangeSchema,
  /** Whose hashrate or efficiency the fleet's line shows. Left out, it is SHA-256. */
  algorithm: algorithmSchema.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const seriesSchema = z.object({
  from: z.number(),
  to: z.number(),
  stepMs: z.number(),
  /** Oldest first. Time that nobody watched has no point. */
  points: z.array(z.object({ at: z.number(), mean: z.number(), min: z.number(), max: z.number() })),
});
export type Series = z.infer<typeof seriesSchema>;
export type Point = Series['points'][number];
