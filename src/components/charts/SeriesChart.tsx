/** A recorded series as a chart, or why there is none to show. */
import type { HistoryQuery, Series } from '@pitlamp/core/history/model';
import { runsOf, summarize } from '@pitlamp/core/history/series';
import { seriesFormat } from '@pitlamp/core/history/seriesFormat';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chart } from '@/components/charts/Chart';
import type { Plot } from '@/components/charts/plot';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SeriesState } from '@/hooks/useSeries';

interface Look {
  className: string;
  /** Begins the time axis at the first reading and not at the start of the range. */
  fitted?: boolean;
}

function Drawn({
  query,
  series,
  fitted,
  className,
}: Look & { query: HistoryQuery; series: Series }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { metric, range, algorithm } = query;

  const { plot, label } = useMemo(() => {
    const words = seriesFormat(format, { metric, range, algorithm });
    const firstAt = Math.min(series.points[0]?.at ?? 0, series.to - 3 * words.tickStepMs);
    const from = fitted ? firstAt : series.from;
    const plot: Plot = {
      runs: runsOf(series),
      x: { type: 'time', from, to: series.to, finestStep: words.tickStepMs, label: words.tick },
      y: { label: words.value },
      describe(point) {
        const figures = words.figures(point);
        const spread = figures.min === figures.max ? [] : [t('history.spread', figures)];
        return [words.time(point.at), figures.mean, ...spread];
      },
    };
    const summary = summarize(series);
    const subject = { metric: t(`history.metrics.${metric}`), range: t(`history.spans.${range}`) };
    return {
      plot,
      label: summary && t('history.chart', { ...subject, ...words.figures(summary) }),
    };
  }, [series, fitted, metric, range, algorithm, format, t]);

  if (label) return <Chart plot={plot} label={label} className={className} />;
  return (
    <View className={`items-center justify-center gap-1 px-2 ${className}`}>
      <Text variant="strong" className="text-center">
        {t('history.emptyTitle')}
      </Text>
      <Text variant="caption" tone="muted" className="max-w-sm text-center">
        {t('history.emptyBody')}
      </Text>
    </View>
  );
}

export function SeriesChart({ state, ...look }: Look & { state: SeriesState }) {
  const { t } = useTranslation();
  if (state.series) return <Drawn query={state.query} series={state.series} {...look} />;
  return (
    <View className={`justify-center gap-3 ${look.className}`}>
      {state.failure ? (
        <>
          <Text role="alert" variant="caption" tone="muted" className="text-center">
            {t(`history.failed.${state.failure.reason === 'hub-unreachable' ? 'hub' : 'storage'}`)}
          </Text>
          <Button
            label={t('common.retry')}
            variant="secondary"
            className="self-center"
            onPress={state.retry}
          />
        </>
      ) : (
        <Skeleton />
      )}
    </View>
  );
}
