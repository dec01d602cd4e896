/** What this phone has sent to one miner, newest first, with undo for settings. */
import { undoOf, type LoggedChange } from '@pitlamp/core/control/changeLog';
import type { Change } from '@pitlamp/core/control/control';
import type { Miner } from '@pitlamp/core/fleet/model';
import { ok } from '@pitlamp/core/result';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChangeSheet } from '@/components/controls/ChangeSheet';
import { ChangeSummary } from '@/components/controls/ChangeSummary';
import { ReachNotice } from '@/components/controls/Notices';
import { OutcomeBadge, OutcomeNote } from '@/components/controls/Outcome';
import { EmptyState } from '@/components/EmptyState';
import { MinerGate } from '@/components/MinerGate';
import { RowLabel } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useChangeLog } from '@/hooks/useControl';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/types/navigation';

function Entry({ entry, onUndo }: { entry: LoggedChange; onUndo: (change: Change) => void }) {
  const { t } = useTranslation();
  const away = useFleet((state) => state.away);
  const time = useFormat().dateTime(entry.at);
  const settings = undoOf(entry);
  const kind = (entry.summary.kind === 'settings' && entry.summary.step) || entry.summary.kind;
  return (
    <Card className="mt-3">
      <View className="flex-row items-start gap-2">
        <RowLabel label={t(`controls.log.kind.${kind}`)} hint={time} />
        <OutcomeBadge written={ok(entry.outcome)} />
      </View>
      <ChangeSummary summary={entry.summary} />
      <OutcomeNote written={ok(entry.outcome)} />
      {settings && (
        <Button
          label={t('controls.log.undo')}
          aria-label={t('controls.log.undoOf', { time })}
          icon="arrow-undo-outline"
          variant="secondary"
          disabled={away}
          onPress={() => onUndo({ kind: 'settings', settings })}
        />
      )}
    </Card>
  );
}

function ChangeLog({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const { data: entries, isError, refetch } = useChangeLog(miner.id);
  const [change, setChange] = useState<Change | null>(null);

  function content() {
    if (isError) {
      const action = { label: t('common.retry'), onPress: refetch };
      return (
        <EmptyState icon="alert-circle-outline" title={t('controls.log.failed')} action={action} />
      );
    }
    if (!entries) return <Skeleton />;
    if (!entries.length) {
      return (
        <EmptyState
          icon="time-outline"
          title={t('controls.log.emptyTitle')}
          body={t('controls.log.emptyBody')}
        />
      );
    }
    return (
      <FlatList
        tabIndex={0}
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <Entry entry={item} onUndo={setChange} />}
        ListHeaderComponent={<ReachNotice />}
        contentContainerStyle={{ padding: 16, paddingTop: 8 }}
      />
    );
  }

  return (
    <Screen title={t('controls.log.title')} subtitle={miner.name} scroll={!entries?.length}>
      {content()}
      <ChangeSheet miner={miner} change={change} onChange={setChange} />
    </Screen>
  );
}

export function ChangeLogScreen({ route }: ScreenProps<'ChangeLog'>) {
  return (
    <MinerGate minerId={route.params.minerId}>{(miner) => <ChangeLog miner={miner} />}</MinerGate>
  );
}
