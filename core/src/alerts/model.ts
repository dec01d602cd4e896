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

export const HEAT_THRESHOLD_C = { min: 40, default: 70, max: 100 };

export const alertRuleSchema = z.object({
  id: z.string(),
  type: alertTypeSchema,
  enabled: z.boolean(),
  thresholdC: z.number().min(HEAT_THRESHOLD_C.min).max(HEAT_THRESHOLD_C.max).nullable(),
  /** `null` applies to every miner that has no rule of its own. */
  minerId: z.string().nullable(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

/** All that a message needs. It may leave the house, so it holds no address, wallet or login. */
const alertFactsSchema = z.object({
  minerName: z.string().max(200),
  /** Only offline, over-temp and not-hashing are ever `over`. */
  phase: z.enum(['began', 'over']),
  difficulty: z.number().optional(),
  previousDifficulty: z.number().optional(),
  temperatureC: z.number().optional(),
  thresholdC: z.number().optional(),
  idleCause: z.enum(['overheated', 'fault', 'no-pool']).optional(),
  poolChange: z.enum(['fallback', 'pool', 'payout']).optional(),
});
export type AlertFacts = z.infer<typeof alertFactsSchema>;

/** The part of an event from which it is worded, here or on the backend. */
export const alertNoticeSchema = z.object({
  /** Made from what happened, so a phone and a hub that saw the same thing agree on it. */
  id: z.string().min(1).max(64),
  ruleType: alertTypeSchema,
  minerId: z.string().max(64),
  occurredAt: z.number(),
  facts: alertFactsSchema,
});
export type AlertNotice = z.infer<typeof alertNoticeSchema>;

export const alertEventSchema = alertNoticeSchema.extend({
  /** In English, for logs. What people read is worded from `facts`. */
  message: z.string(),
  /** Listed but not meant to notify: its miner was muted, or it repeats a recent event. */
  silent: z.boolean(),
  delivered: z.boolean(),
  dismissed: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;
