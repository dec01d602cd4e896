/** One preset, list of pools or restart for several miners. */
import { canTake, type BulkRequest } from '@pitlamp/core/control/bulk';
import type { PoolsView } from '@pitlamp/core/control/poolDrafts';
import { GENERAL_POOL_RULES } from '@pitlamp/core/control/poolRules';
import type { PresetLabel } from '@pitlamp/core/control/presets';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { BulkReview } from '@/components/bulk/BulkReview';
import { MinerPicker } from '@/components/bulk/MinerPicker';
import { PresetPicker } from '@/components/bulk/PresetPicker';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choice';
import { ReachNotice } from '@/components/controls/Notices';
import { DiscardGuard } from '@/components/DiscardGuard';
import { EmptyState, LockedState } from '@/components/EmptyState';
import { PoolListEditor } from '@/components/pools/PoolListEditor';
import { ReorderScreen } from '@/components/ReorderList';
import { Screen } from '@/components/Screen';
import type { BulkOrder } from '@/hooks/useBulkRun';
import { useFleet } from '@/hooks/useFleet';
import { usePoolList } from '@/hooks/usePoolList';
import { useLimits } from '@/hooks/useTier';

const KINDS = ['preset', 'pools', 'restart'] as const;
const NO_POOLS: PoolsView = { pools: [], saved: [], rules: GENERAL_POOL_RULES };

function BulkChange({ miners }: { miners: Miner[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const away = useFleet((state) => state.away);
  const [kind, setKind] = useState<BulkRequest['kind']>('preset');
  const [label, setLabel] = useState<PresetLabel>({ grade: 'eco' });
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [order, setOrder] = useState<BulkOrder | null>(null);
  const pools = usePoolList(NO_POOLS);
  if (order) {
    return (
      <BulkReview
        key={order.request.kind}
        order={order}
        onOrder={setOrder}
        onDone={() => navigation.goBack()}
      />
    );
  }

  const able = miners.filter(({ capabilities }) => canTake(kind, capabilities));
  const chosen = able.filter(({ id }) => chosenIds.includes(id));
  const requests: Record<typeof kind, BulkRequest> = {
    preset: { kind: 'preset', label },
    pools: { kind: 'pools', pools: pools.drafts },
    restart: { kind: 'restart' },
  };
  const isEditingPool = pools.openIndex !== null;
  const footer = !isEditingPool && (
    <Button
      label={
        chosen.length ? t('controls.bulk.review', { count: chosen.length }) : t('controls.review')
      }
      disabled={away || !chosen.length || (kind === 'pools' && pools.obstacle !== null)}
      onPress={() => setOrder({ request: requests[kind], miners: chosen })}
    />
  );

  return (
    <ReorderScreen title={t('controls.bulk.title')} footer={footer}>
      <ReachNotice />
      <Section title={t('controls.bulk.what')} footnote={t(`controls.bulk.hint.${kind}`)}>
        <Segmented
          label={t('controls.bulk.what')}
          options={KINDS.map((value) => ({ value, label: t(`controls.bulk.kind.${value}`) }))}
          value={kind}
          disabled={isEditingPool}
          onChange={setKind}
        />
        {kind === 'preset' && <PresetPicker value={label} onChange={setLabel} />}
      </Section>
      {kind === 'pools' && <PoolListEditor list={pools} />}
      <MinerPicker miners={able} chosenIds={chosenIds} onChange={setChosenIds} />
      <DiscardGuard when={pools.isEdited || pools.hasTypedText} />
    </ReorderScreen>
  );
}

export function BulkChangeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnlocked = useLimits().features.includes('bulk-changes');
  const miners = useFleet(
    useShallow((state) =>
      state.miners.filter(
        ({ id, capabilities }) => capabilities.length && !state.vitals[id]?.locked
      )
    )
  );
  if (isUnlocked && miners.length) return <BulkChange miners={miners} />;

  return (
    <Screen title={t('controls.bulk.title')}>
      {isUnlocked ? (
        <EmptyState
          icon="options-outline"
          title={t('controls.bulk.emptyTitle')}
          body={t('controls.bulk.emptyBody')}
          action={{ label: t('controls.bulk.add'), onPress: () => navigation.navigate('AddMiner') }}
        />
      ) : (
        <LockedState title={t('controls.bulk.lockedTitle')} body={t('controls.bulk.lockedBody')} />
      )}
    </Screen>
  );
}
