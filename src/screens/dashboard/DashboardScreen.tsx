/** The first screen: the fleet's totals and its miners. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Button';
import { FleetList } from '@/components/dashboard/FleetList';
import { FleetMenu } from '@/components/dashboard/FleetMenu';
import { Notices } from '@/components/dashboard/Notices';
import { EmptyState } from '@/components/EmptyState';
import { WhenRunning } from '@/components/RuntimeProvider';
import { Screen } from '@/components/Screen';
import { useFleet } from '@/hooks/useFleet';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useFleet(({ miners }) => miners.length === 0);
  const title = t('common.tabs.Dashboard');
  const add = { label: t('dashboard.addMiner'), onPress: () => navigation.navigate('AddMiner') };

  if (isEmpty) {
    return (
      <Screen tab title={title}>
        <WhenRunning>
          <Notices />
          <EmptyState
            icon="hardware-chip-outline"
            title={t('dashboard.empty.title')}
            body={t('dashboard.empty.body')}
            action={add}
          />
        </WhenRunning>
      </Screen>
    );
  }
  return (
    <Screen
      tab
      wide
      scroll={false}
      title={title}
      actions={
        <>
          <IconButton icon="add" {...add} />
          <FleetMenu />
        </>
      }
    >
      <FleetList />
    </Screen>
  );
}
