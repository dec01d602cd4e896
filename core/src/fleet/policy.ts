/** What the host decides for the engine, which knows no tier. */
import { z } from 'zod';

import { alertTypeSchema } from '../alerts/model';
import { difficultiesSchema } from '../coins/model';

export const policySchema = z.object({
  maxMiners: z.int().min(0),
  alertTypes: z.array(alertTypeSchema).readonly(),
  /** How long a reading taken now is kept. */
  retentionDays: z.int().positive(),
  /** The user's own, shorter, limit on all readings. */
  retentionCapDays: z.int().positive().nullable(),
  difficulties: difficultiesSchema,
});
export type Policy = z.infer<typeof policySchema>;
