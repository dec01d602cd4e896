/** The icon and the colour of each kind of alert. */
import type { AlertEvent, AlertType } from '@pitlamp/core/alerts/model';

import type { HealthTone } from '@/components/Badge';
import type { IconName } from '@/components/Icon';

export const ALERT_LOOKS: Record<AlertType, { icon: IconName; tone: HealthTone }> = {
  'block-found': { icon: 'cube-outline', tone: 'good' },
  'new-best-diff': { icon: 'trophy-outline', tone: 'good' },
  offline: { icon: 'cloud-offline-outline', tone: 'danger' },
  'over-temp': { icon: 'thermometer-outline', tone: 'danger' },
  'not-hashing': { icon: 'flash-off-outline', tone: 'danger' },
  'pool-changed': { icon: 'swap-horizontal-outline', tone: 'caution' },
};

export const lookOf = ({ ruleType, facts }: AlertEvent) =>
  facts.phase === 'over' ? ({ icon: 'checkmark', tone: 'muted' } as const) : ALERT_LOOKS[ruleType];
