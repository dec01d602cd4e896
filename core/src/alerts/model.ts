/** Alert rules and the events that they raise. */
import { z } from 'zod';

export const alertTypeSchema = z.enum([
  'block-found',
  'new-best-diff',
  'offline',
  'over-temp',
  'not-hashing',
  'pool-changed',
]);
export type AlertType = z.infer<typeof alertTypeSchema>;

export const alertRuleSchema = z.object({
  id: z.string(),
  type: alertTypeSchema,
  enabled: z.boolean(),
  thresholdC: z.number().nullable(),
  /** `null` applies to every miner that has no rule of its own. */
  minerId: z.string().nullable(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

export const alertEventSchema = z.object({
  id: z.string(),
  ruleType: alertTypeSchema,
  minerId: z.string(),
  occurredAt: z.number(),
  message: z.string(),
  delivered: z.boolean(),
  dismissed: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;
