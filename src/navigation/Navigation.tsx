/** The app's stack: the tabs at the bottom, and every other screen pushed over them. */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { WhenRunning } from '@/components/RuntimeProvider';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { Toasts } from '@/components/Toasts';
import { usePalette, useThemeName } from '@/hooks/useTheme';
import { AlertLinks } from '@/navigation/AlertLinks';
import { later, PreloadScreens } from '@/navigation/later';
import { LINKS, PUSHED_PATHS } from '@/navigation/links';
import { Tabs } from '@/navigation/Tabs';
import { usePreferences } from '@/store/preferences';
import type { StackRoutes } from '@/types/navigation';

const Stack = createNativeStackNavigator<StackRoutes>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

const PUSHED_SCREENS = (Object.keys(PUSHED_PATHS) as (keyof typeof PUSHED_PATHS)[]).map((name) => (
  <Stack.Screen key={name} name={name} component={later(name)} />
));

export function Navigation() {
  const { t } = useTranslation();
  const { page, text, rule, accent, danger } = usePalette();
  const dark = useThemeName() !== 'light';
  const colors = {
    primary: accent,
    background: page,
    card: page,
    text,
    border: rule,
    notification: danger,
  };

  return (
    <NavigationContainer
      linking={LINKS}
      theme={{ ...DefaultTheme, dark, colors }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        initialRouteName={usePreferences.getState().onboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}>
          {PUSHED_SCREENS}
        </Stack.Group>
      </Stack.Navigator>
      <WhenRunning>
        <AlertLinks />
        <PreloadScreens />
      </WhenRunning>
      <Toasts />
      <StatusBar style={dark ? 'light' : 'dark'} />
    </NavigationContainer>
  );
}
