/** Add Miner: scan the network, or type an address. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualPane } from '@/components/addMiner/ManualPane';
import { ScanPane } from '@/components/addMiner/ScanPane';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { useRoom } from '@/hooks/useEnrol';
import { useFleet } from '@/hooks/useFleet';
import { useLocalNetwork } from '@/hooks/useLocalNetwork';
import { useManualForm } from '@/hooks/useManualForm';
import { usePalette } from '@/hooks/useTheme';
import type { AddMinerRoutes, ScreenProps } from '@/types/navigation';

const Tab = createBottomTabNavigator<AddMinerRoutes>();

/** The screen's frame already keeps clear of the system's bars. */
const NO_INSETS = { bottom: 0, left: 0, right: 0 };

const tabOptions = (title: string, icon: 'radio' | 'create') => ({
  title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={22} tone={focused ? 'text' : 'muted'} />
  ),
});

function useRoomLine() {
  const { t } = useTranslation();
  const { room, canGrow } = useRoom();
  if (room === 0) return t('common.fleetFailure.limit-reached');
  return canGrow ? t('addMiner.room', { count: room }) : undefined;
}

export function AddMinerScreen({ navigation }: ScreenProps<'AddMiner'>) {
  const { t } = useTranslation();
  const { text, muted } = usePalette();
  const network = useLocalNetwork();
  const manual = useManualForm();
  const minerCount = useFleet(({ miners }) => miners.length);
  const [countAtStart] = useState(minerCount);

  return (
    <Screen
      scroll={false}
      title={t('addMiner.title')}
      subtitle={useRoomLine()}
      actions={
        minerCount > countAtStart && (
          <Button className="mx-2.5" label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <Tab.Navigator
        backBehavior="none"
        safeAreaInsets={NO_INSETS}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: text,
          tabBarInactiveTintColor: muted,
          tabBarLabelPosition: 'beside-icon',
          tabBarLabelStyle: { fontFamily: 'System', fontSize: 16 },
        }}
      >
        <Tab.Screen name="Scan" options={tabOptions(t('addMiner.scan.tab'), 'radio')}>
          {() => <ScanPane network={network} />}
        </Tab.Screen>
        <Tab.Screen name="Manual" options={tabOptions(t('addMiner.manual.tab'), 'create')}>
          {() => <ManualPane {...manual} isDenied={network?.isDenied === true} />}
        </Tab.Screen>
      </Tab.Navigator>
      <DiscardGuard when={manual.isUnsaved} />
    </Screen>
  );
}
