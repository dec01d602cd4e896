/** The history's tables. */
import type { Generated } from 'kysely';

import type { HistoryRange, Metric } from './model';
import type { Sample } from './sample';

/** One subject's samples over one bucket of time. A metric that none of them had is `null`. */
interface RollUp extends Record<`${Metric}${'Sum' | 'Count' | 'Min' | 'Max'}`, number | null> {
  /** The range that is drawn from this row. */
  level: HistoryRange;
  at: number;
  subject: string;
  expiresAt: number;
}

export interface HistoryTables {
  samples: Sample & { rolledUp: Generated<0 | 1> };
  rollUps: RollUp;
  /** `claims` is a JSON list of what the wall clock said on the latest days of use, oldest first. */
  pruning: { id: 1; trustedAt: number; claims: string };
}
