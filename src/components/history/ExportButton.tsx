/** Hands the shown range to the share sheet as a CSV file. */
import { csvFileName, toCsv } from '@pitlamp/core/history/csv';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Button';
import { useRuntime } from '@/hooks/useRuntime';
import type { SeriesState } from '@/hooks/useSeries';
import { showToast } from '@/utils/toast';

export function ExportButton({ state, subjectName }: { state: SeriesState; subjectName: string }) {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const { query, series } = state;

  async function share() {
    if (!series) return;
    const text = toCsv(series, query.metric, subjectName);
    await files
      .shareText({ name: csvFileName(query, series.to), mimeType: 'text/csv', text })
      .catch(() => showToast({ tone: 'danger', title: t('common.shareFailed') }));
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('history.export')}
      disabled={!series?.points.length}
      onPress={share}
    />
  );
}
