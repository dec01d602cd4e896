/** The four tabs. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenBoundary } from '@/components/ScreenBoundary';
import { later } from '@/navigation/later';
import { TabBar } from '@/navigation/TabBar';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import type { TabRoutes } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabRoutes>();
const OddsScreen = later('Odds');
const AlertsScreen = later('Alerts');
const SettingsScreen = later('Settings');

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenBoundary tab early={route.name === 'Dashboard'}>
          {children}
        </ScreenBoundary>
      )}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Odds" component={OddsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
