/** Previews one change for each chosen miner, asks once, and lists a result for each. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BulkRowCard } from '@/components/bulk/BulkRowCard';
import { Button } from '@/components/Button';
import { KeepOpenNote } from '@/components/controls/Cautions';
import { SlideToConfirm } from '@/components/controls/SlideToConfirm';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBulkRun, type BulkOrder } from '@/hooks/useBulkRun';
import { presetName } from '@/i18n/controlText';

interface Props {
  order: BulkOrder;
  /** Moves on to another order, or back to the form. */
  onOrder: (next: BulkOrder | null) => void;
  onDone: () => void;
}

export function BulkReview({ order, onOrder, onDone }: Props) {
  const { t } = useTranslation();
  const { rows, isSent, send, record } = useBulkRun(order);
  const { request } = order;
  const checked = rows.filter(({ prepared }) => prepared).length;
  const ready = rows.filter(({ prepared }) => prepared?.ok).length;
  const finished = rows.filter(({ written }) => written).length;
  const waiting = rows.filter(
    ({ written }) => written?.ok && written.value.status === 'needs-restart'
  );
  const isChecking = checked < rows.length;

  const beforeSending = isChecking
    ? t('controls.bulk.checking')
    : t('controls.bulk.ready', { count: ready, total: rows.length });
  const status = isSent ? t('controls.bulk.progress', { finished, total: ready }) : beforeSending;
  const footer = isSent ? (
    <>
      {finished === ready && waiting.length > 0 && (
        <Button
          label={t('controls.bulk.restartWaiting', { count: waiting.length })}
          onPress={() =>
            onOrder({ request: { kind: 'restart' }, miners: waiting.map(({ miner }) => miner) })
          }
        />
      )}
      <Button label={t('common.done')} variant="secondary" onPress={onDone} />
    </>
  ) : (
    <>
      {!isChecking && ready > 0 && <SlideToConfirm onConfirm={send} />}
      <Button label={t('common.edit')} variant="secondary" onPress={() => onOrder(null)} />
    </>
  );

  return (
    <Screen
      title={t('controls.bulk.title')}
      subtitle={
        request.kind === 'preset'
          ? presetName(request.label)
          : t(`controls.bulk.kind.${request.kind}`)
      }
      footer={footer}
    >
      <View role="status" aria-live="polite" className="gap-2">
        <Text variant="heading">{status}</Text>
        {(isChecking || isSent) && (
          <ProgressBar label={status} value={isSent ? finished / ready : checked / rows.length} />
        )}
      </View>
      {request.kind === 'preset' && <KeepOpenNote />}
      <View className="gap-3">
        {rows.map((row) => (
          <BulkRowCard key={row.miner.id} {...row} isSent={isSent} onWritten={record} />
        ))}
      </View>
      <DiscardGuard when={request.kind === 'pools' && !isSent} />
    </Screen>
  );
}
