/** The readings, newest first. It is the screen's one scroller, so the rest goes in its header. */
import { FIGURES, seriesFormat } from '@pitlamp/core/history/seriesFormat';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SeriesState } from '@/hooks/useSeries';

const ROW = 'mx-4 flex-row items-center gap-1 border-b border-rule py-2';
const CELL = 'flex-1 text-right';

export function ReadingTable({ state, children }: PropsWithChildren<{ state: SeriesState }>) {
  const { t } = useTranslation();
  const { query, series } = state;
  const words = seriesFormat(useFormat(), query);
  const points = useMemo(() => [...(series?.points ?? [])].reverse(), [series]);
  // The last hour is single readings, which have no spread.
  const columns =
    query.range === '1h'
      ? [{ figure: 'mean' as const, title: t(`history.metrics.${query.metric}`) }]
      : FIGURES.map((figure) => ({ figure, title: t(`history.figures.${figure}`) }));

  const titles = (
    <View className={ROW}>
      <Text variant="small" tone="muted" className="flex-[1.5]">
        {t(`history.steps.${query.range}`)}
      </Text>
      {columns.map(({ figure, title }) => (
        <Text key={figure} variant="small" tone="muted" className={CELL}>
          {title}
        </Text>
      ))}
    </View>
  );

  return (
    <FlatList
      data={points}
      keyExtractor={({ at }) => `${query.range} ${at}`}
      ListHeaderComponent={
        <>
          <View className="gap-3 p-4">{children}</View>
          {points.length > 0 && titles}
        </>
      }
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item: point }) => (
        <View role="group" aria-label={words.time(point.at)} className={ROW}>
          <Text variant="small" tone="muted" className="flex-[1.5]">
            {words.time(point.at)}
          </Text>
          {columns.map(({ figure }) => (
            <Text key={figure} variant="small" className={`font-mono ${CELL}`}>
              {words.value(point[figure])}
            </Text>
          ))}
        </View>
      )}
    />
  );
}
