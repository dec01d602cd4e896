/** Everything that is known of one miner. */
import { canDetectBlock } from '@pitlamp/core/alerts/blockDetection';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { HashrateChart } from '@/components/charts/HashrateChart';
import { TrialBanner } from '@/components/controls/TrialBanner';
import { MinerGate } from '@/components/MinerGate';
import { DeleteMiner, MinerLinks } from '@/components/miners/MinerActions';
import { Boards, DeviceFacts, PoolInUse } from '@/components/miners/MinerFacts';
import { MinerStatus } from '@/components/miners/MinerStatus';
import { Readings } from '@/components/miners/Readings';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useRuntime } from '@/hooks/useRuntime';
import { selectDifficulties, useCoins } from '@/store/coins';
import type { ScreenProps } from '@/types/navigation';

export function MinerDetailScreen({ navigation, route }: ScreenProps<'MinerDetail'>) {
  const { t } = useTranslation();
  const { fleet } = useRuntime();
  const { minerId } = route.params;
  const difficulties = selectDifficulties(useCoins());

  return (
    <MinerGate minerId={minerId}>
      {(miner, vitals) => (
        <Screen
          title={miner.name}
          subtitle={miner.model}
          actions={
            <IconButton
              icon="create-outline"
              label={t('detail.edit')}
              onPress={() => navigation.navigate('EditMiner', { minerId })}
            />
          }
          onRefresh={fleet.refresh}
        >
          <MinerStatus miner={miner} />
          <TrialBanner minerId={minerId} />
          <MinerLinks minerId={minerId} />
          <Readings miner={miner} />
          {canDetectBlock(miner, vitals, difficulties) === false && (
            <Banner title={t('detail.blind.title')} body={t('detail.blind.body')} />
          )}
          <HashrateChart minerId={minerId} />
          <Boards boards={vitals.details?.boards ?? []} />
          <PoolInUse pools={vitals.details?.pools ?? []} />
          <DeviceFacts miner={miner} details={vitals.details} />
          <RowGroup>
            <Row
              icon="notifications-outline"
              label={t('detail.alerts')}
              onPress={() => navigation.navigate('MinerAlerts', { minerId })}
            />
          </RowGroup>
          <DeleteMiner miner={miner} />
        </Screen>
      )}
    </MinerGate>
  );
}
