/** One miner's pools: edit the list, then apply it as one change. */
import type { Change } from '@pitlamp/core/control/control';
import { isSameList, savedDrafts, type PoolsView } from '@pitlamp/core/control/poolDrafts';
import { tookHold } from '@pitlamp/core/control/writePath';
import type { Miner, Vitals } from '@pitlamp/core/fleet/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card, RowGroup, Section } from '@/components/Card';
import { ChangeSheet } from '@/components/controls/ChangeSheet';
import { ReachNotice, RestartNotice } from '@/components/controls/Notices';
import { ReadGate, type Gated } from '@/components/controls/ReadGate';
import { ReviewBar } from '@/components/controls/ReviewBar';
import { DiscardGuard } from '@/components/DiscardGuard';
import { MinerGate } from '@/components/MinerGate';
import { PoolListEditor } from '@/components/pools/PoolListEditor';
import { PoolSummary } from '@/components/pools/PoolSummary';
import { ReorderScreen } from '@/components/ReorderList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { usePoolsRead } from '@/hooks/useControl';
import { useFleet } from '@/hooks/useFleet';
import { itemsOf, usePoolList } from '@/hooks/usePoolList';
import type { ScreenProps } from '@/types/navigation';

function Pools({ miner, view, read }: Gated<PoolsView>) {
  const { t } = useTranslation();
  const away = useFleet((state) => state.away);
  const list = usePoolList(view);
  const { drafts, basis, isEdited, obstacle } = list;
  const [change, setChange] = useState<Change | null>(null);
  const showsList = list.openIndex === null;
  const offersSaved = !isEdited && basis.saved.length > 0 && !isSameList(basis.saved, basis.pools);
  const footer = showsList && (
    <ReviewBar
      label={t('pools.review')}
      isEdited={isEdited}
      canReview={isEdited && !obstacle && !away}
      onReview={() => setChange({ kind: 'pools', drafts, basis })}
      onReset={() => {
        list.reset();
        if (!away) void read.reload();
      }}
    />
  );

  return (
    <ReorderScreen title={t('pools.title')} subtitle={miner.name} footer={footer}>
      <ReachNotice read={read} />
      <RestartNotice minerId={miner.id} onRestart={() => setChange({ kind: 'restart' })} />
      <PoolListEditor list={list} />
      {showsList && offersSaved && (
        <RowGroup>
          <Row
            label={t('pools.useSaved')}
            hint={t('pools.useSavedHint')}
            onPress={() => list.setItems(itemsOf(savedDrafts(basis)))}
          />
        </RowGroup>
      )}
      <ChangeSheet
        miner={miner}
        change={change}
        onChange={setChange}
        onWritten={(written) => change?.kind === 'pools' && tookHold(written) && list.reset()}
      />
      <DiscardGuard when={isEdited || list.hasTypedText} />
    </ReorderScreen>
  );
}

/** The pools of the last poll, for when they cannot be edited. */
function ReportedPools({ details }: Pick<Vitals, 'details'>) {
  const { t } = useTranslation();
  if (!details?.pools.length) return null;
  return (
    <Section title={t('pools.order')}>
      {details.pools.map((pool, index) => (
        <Card key={index}>
          <PoolSummary {...pool} />
        </Card>
      ))}
    </Section>
  );
}

function EditablePools({ miner, details }: { miner: Miner } & Pick<Vitals, 'details'>) {
  const { t } = useTranslation();
  const read = usePoolsRead(miner.id);
  const notice = !read.isReading && <ReportedPools details={details} />;
  return (
    <ReadGate title={t('pools.title')} miner={miner} read={read} notice={notice} content={Pools} />
  );
}

export function PoolsScreen({ route }: ScreenProps<'Pools'>) {
  const { t } = useTranslation();
  return (
    <MinerGate minerId={route.params.minerId}>
      {(miner, { details }) =>
        miner.capabilities.includes('pools') ? (
          <EditablePools miner={miner} details={details} />
        ) : (
          <Screen title={t('pools.title')} subtitle={miner.name}>
            <Banner
              icon="eye-outline"
              title={t('pools.unsupportedTitle')}
              body={t('pools.unsupportedBody')}
            />
            <ReportedPools details={details} />
          </Screen>
        )
      }
    </MinerGate>
  );
}
