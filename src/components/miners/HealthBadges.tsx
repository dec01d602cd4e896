/** What is wrong with a miner, or unusual, in a word each. */
import type { MinerHealth } from '@pitlamp/core/fleet/health';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';

interface Props {
  badges: MinerHealth['badges'];
  /** The rest are shown as a count. */
  max?: number;
}

export function HealthBadges({ badges, max = badges.length }: Props) {
  const { t } = useTranslation();
  if (badges.length === 0) return null;
  return (
    <View className="shrink flex-row flex-wrap gap-1">
      {badges.slice(0, max).map(({ kind, tone }) => (
        <Badge
          key={kind}
          tone={tone}
          icon={kind === 'locked' ? 'lock-closed' : undefined}
          label={t(`dashboard.badge.${kind}`)}
        />
      ))}
      {badges.length > max && <Badge label={`+${badges.length - max}`} />}
    </View>
  );
}
