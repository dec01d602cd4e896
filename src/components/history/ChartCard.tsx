/** The chart of the History screen with its figures, and the way to the full-screen view. */
import type { HistoryRange } from '@pitlamp/core/history/model';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { FullScreenChart } from '@/components/history/FullScreenChart';
import { SeriesFigures } from '@/components/history/SeriesFigures';
import { Text } from '@/components/Text';
import type { SeriesState } from '@/hooks/useSeries';

interface Props {
  state: SeriesState;
  subjectName: string;
  onRangeChange: (range: HistoryRange) => void;
}

export function ChartCard({ state, subjectName, onRangeChange }: Props) {
  const { t } = useTranslation();
  const [isFullScreen, setFullScreen] = useState(false);
  // A locked range leads to Upgrade, which the full-screen view would cover.
  const screenIsInFront = useIsFocused();
  const { minerId, metric } = state.query;
  const title = t(`history.${minerId ? 'metrics' : 'fleetMetrics'}.${metric}`);

  return (
    <Card>
      <View className="-my-3 -mr-3 flex-row items-center justify-between">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        <IconButton
          icon="expand-outline"
          tone="muted"
          label={t('history.fullScreen')}
          onPress={() => setFullScreen(true)}
        />
      </View>
      <SeriesChart state={state} className="h-52" />
      <SeriesFigures state={state} />
      {isFullScreen && screenIsInFront && (
        <FullScreenChart
          title={`${title} · ${subjectName}`}
          state={state}
          onRangeChange={onRangeChange}
          onClose={() => setFullScreen(false)}
        />
      )}
    </Card>
  );
}
