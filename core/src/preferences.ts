/** The user's choices, as the app keeps them and a backup carries them. */
import { z } from 'zod';

import { LANGUAGES } from './format';

export const MAX_WIDGET_MINERS = 3;

export const preferencesSchema = z.object({
  theme: z.enum(['dark', 'light', 'amber', 'system']),
  layout: z.enum(['cards', 'table']),
  language: z.enum(['system', ...LANGUAGES]),
  temperatureUnit: z.enum(['C', 'F']),
  /** An ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  widgetMinerIds: z.array(z.string()).max(MAX_WIDGET_MINERS),
  widgetFields: z.array(z.enum(['address', 'power', 'temperatures', 'efficiency'])),
  /** `null` keeps history for as long as the tier allows. */
  historyRetentionDays: z.int().min(1).max(365).nullable(),
  minerSort: z.enum(['own', 'attention', 'name', 'hashrate', 'temperature', 'bestDiff']),
  minerFilter: z.enum(['all', 'online', 'offline', 'warnings']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'dark',
  layout: 'cards',
  language: 'system',
  temperatureUnit: 'C',
  currency: 'USD',
  widgetMinerIds: [],
  widgetFields: ['power', 'temperatures'],
  historyRetentionDays: null,
  minerSort: 'own',
  minerFilter: 'all',
};
