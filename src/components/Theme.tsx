/** Puts the chosen theme's colours behind the class names. */
import { vars } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { ThemeContext, usePalette } from '@/hooks/useTheme';
import { usePreferences } from '@/store/preferences';
import { channels } from '@/utils/color';

const SYSTEM_LOOKS = {
  dark: 'dark',
  amber: 'dark',
  light: 'light',
  system: 'unspecified',
} as const;

/** A modal is drawn outside the app's root view, so it needs a scope of its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  const colors = Object.entries(usePalette()).map(
    ([token, hex]) => [`--${token}`, channels(hex).join(' ')] as const
  );
  return (
    <View className="flex-1" style={vars(Object.fromEntries(colors))}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const choice = usePreferences((preferences) => preferences.theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  // The system draws scroll bars, text menus and the share sheet itself.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(SYSTEM_LOOKS[choice]);
  }, [choice]);

  return (
    <ThemeContext value={choice === 'system' ? systemTheme : choice}>
      <ThemeScope>
        <View className="flex-1 bg-page">{children}</View>
      </ThemeScope>
    </ThemeContext>
  );
}
