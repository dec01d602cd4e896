/** The bottom bar: page-coloured under a thin line, the open tab filled and bright. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabRoutes } from '@/types/navigation';

const ICONS = {
  Dashboard: 'hardware-chip',
  Odds: 'dice',
  Alerts: 'notifications',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View className="border-t border-rule bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-3xl flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isOpen = index === state.index;
          const tone = isOpen ? 'text' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isOpen}
              feedback="choice"
              className="flex-1 items-center gap-0.5 py-2"
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={isOpen ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
              <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
