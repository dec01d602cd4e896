/** One miner in the Dashboard's card layout. */
import { isOnline } from '@pitlamp/core/fleet/health';
import type { Miner, Vitals } from '@pitlamp/core/fleet/model';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MinerLink, MinerName } from '@/components/dashboard/MinerLink';
import { Icon } from '@/components/Icon';
import { HealthBadges } from '@/components/miners/HealthBadges';
import { WhenRunning } from '@/components/RuntimeProvider';
import { Text } from '@/components/Text';
import { useAge } from '@/hooks/useFormat';
import { useMinerFigures } from '@/hooks/useMinerFigures';
import { factLine } from '@/utils/ifReported';

function Silence({ vitals: { locked, lastSeenAt } }: { vitals: Vitals }) {
  const { t } = useTranslation();
  const age = useAge();
  const seen =
    lastSeenAt === null
      ? t('dashboard.neverSeen')
      : t('dashboard.lastSeen', { age: age(lastSeenAt) });
  return (
    <Text variant="caption" tone="muted">
      {locked ? t('dashboard.lockedHint') : seen}
    </Text>
  );
}

interface Props {
  miner: Miner;
  /** How many cards share a line. */
  columns: number;
}

export const MinerTile = memo(function MinerTile({ miner, columns }: Props) {
  const { t } = useTranslation();
  const { vitals, health, best, ...figures } = useMinerFigures(miner);
  return (
    <View className="p-1.5" style={{ width: `${100 / columns}%` }}>
      <MinerLink
        miner={miner}
        className="grow gap-2 rounded-xl border border-rule bg-card px-4 py-3"
      >
        <View>
          <View className="flex-row items-center gap-2">
            <MinerName miner={miner} vitals={vitals} health={health} variant="strong" />
            <Icon name="chevron-forward" size={16} tone="muted" />
          </View>
          <Text variant="small" tone="muted" numberOfLines={1} className="pl-4">
            {factLine(miner.model, miner.host)}
          </Text>
        </View>
        {isOnline(vitals) ? (
          <View>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text
                variant={figures.hashrate ? 'figure' : 'body'}
                tone={figures.hashrate ? 'text' : 'muted'}
              >
                {figures.hashrate ?? t('common.notReported')}
              </Text>
              <Text variant="figure" tone={health.heatTone}>
                {figures.temperature}
              </Text>
            </View>
            <Text variant="small" tone="muted" className="font-mono">
              {factLine(
                figures.power,
                figures.efficiency,
                best && t('dashboard.best', { difficulty: best })
              )}
            </Text>
          </View>
        ) : (
          <WhenRunning>
            <Silence vitals={vitals} />
          </WhenRunning>
        )}
        <HealthBadges badges={health.badges} max={2} />
      </MinerLink>
    </View>
  );
});
