/** The card with the recent hashrate of a miner or of the fleet. It leads to History. */
import { HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAlgorithms, useSeries } from '@/hooks/useSeries';

export const HashrateChart = memo(function HashrateChart({ minerId }: { minerId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [algorithm] = useAlgorithms(minerId ?? null);
  const subject = { minerId: minerId ?? null, metric: 'hashrateThs', algorithm } as const;

  // A day's buckets are too coarse for a history that is only minutes old.
  const day = useSeries({ ...subject, range: '24h' }, { everyMs: MINUTE_MS });
  const hourAgo = (day.series?.to ?? 0) - HOUR_MS;
  const isYoung = day.series?.points.every(({ at }) => at >= hourAgo) ?? false;
  const hour = useSeries({ ...subject, range: '1h' }, { everyMs: MINUTE_MS / 2, enabled: isYoung });
  const shown = isYoung ? hour : day;

  return (
    <Card className="grow">
      <Touchable
        className="-my-3 flex-row items-center gap-2"
        onPress={() => navigation.navigate('History', minerId ? { minerId } : undefined)}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{t('history.metrics.hashrateThs')}</Text>
          <Text variant="caption" tone="muted">
            {t(`history.spans.${shown.query.range}`)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Touchable>
      <SeriesChart fitted state={shown} className="min-h-32 grow" />
    </Card>
  );
});
