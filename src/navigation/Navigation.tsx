/** The app's stack: the tabs at the bottom, and every other screen pushed over them. */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { ScreenBoundary } from '@/components/ScreenBoundary';
import { Toasts } from '@/components/Toasts';
import { usePalette, useThemeName } from '@/hooks/useTheme';
import { AlertLinks } from '@/navigation/AlertLinks';
import { later, loadLaterScreens } from '@/navigation/later';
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
      onReady={() => void loadLaterScreens()}
    >
      <Stack.Navigator
        initialRouteName={usePreferences.getState().onboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {PUSHED_SCREENS}
      </Stack.Navigator>
      <AlertLinks />
      <Toasts />
      <StatusBar style={dark ? 'light' : 'dark'} />
    </NavigationContainer>
  );
}
