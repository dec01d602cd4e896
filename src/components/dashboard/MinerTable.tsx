/** The Dashboard's table layout. A wider screen gets more columns. */
import type { Miner } from '@pitlamp/core/fleet/model';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MinerLink, MinerName } from '@/components/dashboard/MinerLink';
import { HealthBadges } from '@/components/miners/HealthBadges';
import { Text } from '@/components/Text';
import { useMinerFigures } from '@/hooks/useMinerFigures';

const COLUMNS = [
  { figure: 'hashrate', title: 'table.hashrate', width: 84, fromScreenWidth: 0 },
  { figure: 'power', title: 'totals.power', width: 66, fromScreenWidth: 380 },
  { figure: 'efficiency', title: 'totals.efficiency', width: 104, fromScreenWidth: 640 },
  { figure: 'best', title: 'table.best', width: 72, fromScreenWidth: 540 },
  { figure: 'temperature', title: 'table.temperature', width: 46, fromScreenWidth: 0 },
] as const;

const LINE = 'mx-1.5 flex-row items-center gap-2 border-b border-rule py-2';

function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  return COLUMNS.filter((column) => width / fontScale >= column.fromScreenWidth).map((column) => ({
    ...column,
    style: { width: column.width * fontScale },
  }));
}

export function TableHead() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className={LINE}>
      <Text variant="small" tone="muted" className="flex-1">
        {t('dashboard.table.miner')}
      </Text>
      {useColumns().map(({ figure, title, style }) => (
        <Text
          key={figure}
          variant="small"
          tone="muted"
          numberOfLines={1}
          className="text-right"
          style={style}
        >
          {t(`dashboard.${title}`)}
        </Text>
      ))}
    </View>
  );
}

export const TableLine = memo(function TableLine({ miner }: { miner: Miner }) {
  const { vitals, health, ...figures } = useMinerFigures(miner);
  return (
    <MinerLink miner={miner} className={LINE}>
      <View className="flex-1 gap-1">
        <MinerName miner={miner} vitals={vitals} health={health} variant="caption" />
        <HealthBadges badges={health.badges} max={1} />
      </View>
      {useColumns().map(({ figure, style }) => (
        <Text
          key={figure}
          variant="mono"
          tone={figure === 'temperature' ? health.heatTone : 'text'}
          className="text-right"
          style={style}
        >
          {figures[figure] ?? '—'}
        </Text>
      ))}
    </MinerLink>
  );
});
