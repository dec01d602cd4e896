/** Shows what a change would do to the miner as it is right now, and asks for confirmation. */
import type { Change } from '@pitlamp/core/control/control';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Cautions, KeepOpenNote } from '@/components/controls/Cautions';
import { ChangeSummary } from '@/components/controls/ChangeSummary';
import { newsOf } from '@/components/controls/Outcome';
import { SlideToConfirm } from '@/components/controls/SlideToConfirm';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';

interface Props {
  minerId: string;
  change: Change;
  onConfirm: () => unknown;
}

export function ChangePreview({ minerId, change, onConfirm }: Props) {
  const { t } = useTranslation();
  const { controls } = useRuntime();
  const {
    data: preview,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['change-preview', useId()],
    queryFn: () => controls.preview(minerId, change),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!preview || isFetching) return <Skeleton className="h-40" />;
  if (!preview.ok) {
    const retry = { label: t('common.retry'), onPress: refetch };
    return (
      <Banner {...newsOf(preview)} action={preview.error.reason === 'miner' ? retry : undefined} />
    );
  }
  const { summary, cautions } = preview.value;
  return (
    <>
      {summary.kind === 'restart' || summary.kind === 'identify' ? (
        <Text tone="muted">{t(`controls.confirm.${summary.kind}`)}</Text>
      ) : (
        <Card>
          <ChangeSummary summary={summary} />
        </Card>
      )}
      <Cautions cautions={cautions} />
      {change.kind === 'trial' && <KeepOpenNote />}
      <SlideToConfirm onConfirm={onConfirm} />
    </>
  );
}
