/** What each tier allows. The engine is handed the limits and knows no tier. */
import { alertTypeSchema, type AlertType } from './alerts/model';
import type { HistoryRange } from './history/model';

export type Tier = 'free' | 'premium';
export type PremiumFeature = 'tuning' | 'bulk-changes' | 'hub';

export interface TierLimits {
  maxMiners: number;
  historyRanges: readonly HistoryRange[];
  retentionDays: number;
  alertTypes: readonly AlertType[];
  features: readonly PremiumFeature[];
}

export const TIERS: Record<Tier, TierLimits> = {
  free: {
    maxMiners: 3,
    historyRanges: ['1h', '24h'],
    retentionDays: 7,
    alertTypes: ['block-found', 'new-best-diff'],
    features: [],
  },
  premium: {
    maxMiners: 100,
    historyRanges: ['1h', '24h', '7d', '30d', '1y'],
    retentionDays: 365,
    alertTypes: alertTypeSchema.options,
    features: ['tuning', 'bulk-changes', 'hub'],
  },
};
