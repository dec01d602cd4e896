/** The square picture that the user shares. It holds totals only: no name, address or wallet. */
import { fleetTotals } from '@pitlamp/core/fleet/totals';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { FixedTextSize, Text } from '@/components/Text';
import { Figure } from '@/components/Tile';
import { useFleet } from '@/hooks/useFleet';
import { useFormat, useNow } from '@/hooks/useFormat';
import { factLine, ifReported } from '@/utils/ifReported';

export function FleetPoster({ ref }: { ref: Ref<View> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = format.date(useNow());
  const { headline, minerCount } = fleetTotals(useFleet((state) => state));
  return (
    // Android can capture a view only if it has not been flattened away.
    <View ref={ref} collapsable={false} className="aspect-square justify-between bg-page p-6">
      <FixedTextSize value>
        <View className="flex-row items-center gap-2">
          <Logo size={36} />
          <View className="shrink">
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="small" tone="muted">
              {t('dashboard.share.heading')}
            </Text>
          </View>
        </View>
        <Figure
          headline
          label={t('dashboard.totals.hashrate')}
          value={ifReported(headline.hashrateThs, format.hashrate)}
        />
        <Figure
          headline
          label={t('detail.readings.bestDiff')}
          value={ifReported(headline.bestDiff, format.difficulty)}
        />
        <Text variant="small" tone="muted">
          {factLine(t('dashboard.minerCount', { count: minerCount }), today)}
        </Text>
      </FixedTextSize>
    </View>
  );
}
