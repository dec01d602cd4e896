/** Draws a miner's screen while that miner exists. A link or a hub can name one that is gone. */
import { useNavigation } from '@react-navigation/native';
import type { Miner, Vitals } from '@pitlamp/core/fleet/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useMiner, useVitals } from '@/hooks/useFleet';

interface Props {
  minerId: string;
  children: (miner: Miner, vitals: Vitals) => ReactNode;
}

export function MinerGate({ minerId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const miner = useMiner(minerId);
  const vitals = useVitals(minerId);
  if (miner && vitals) return children(miner, vitals);
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="help-outline"
        title={t('common.fleetFailure.not-found')}
        action={{
          label: t('common.toDashboard'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true }),
        }}
      />
    </Screen>
  );
}
