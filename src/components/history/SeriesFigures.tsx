/** The minimum, average and maximum of the shown range. */
import { summarize } from '@pitlamp/core/history/series';
import { FIGURES, seriesFormat } from '@pitlamp/core/history/seriesFormat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SeriesState } from '@/hooks/useSeries';

export function SeriesFigures({ state }: { state: SeriesState }) {
  const { t } = useTranslation();
  const words = seriesFormat(useFormat(), state.query);
  const summary = state.series && summarize(state.series);
  if (!summary) return null;
  return (
    <View className="flex-row flex-wrap justify-between gap-2 border-t border-rule pt-3">
      {FIGURES.map((figure) => (
        <View key={figure} role="group" aria-label={t(`history.figures.${figure}`)}>
          <Text variant="small" tone="muted">
            {t(`history.figures.${figure}`)}
          </Text>
          <Text variant="mono" className="font-bold">
            {words.value(summary[figure])}
          </Text>
        </View>
      ))}
    </View>
  );
}
