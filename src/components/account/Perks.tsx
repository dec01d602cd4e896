/** What premium adds. */
import { TIERS } from '@pitlamp/core/tiers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Section } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const PERKS = [
  ['miners', 'hardware-chip-outline'],
  ['history', 'analytics-outline'],
  ['alerts', 'notifications-outline'],
  ['tuning', 'options-outline'],
  ['hub', 'home-outline'],
] as const;

const MINERS = { free: TIERS.free.maxMiners, premium: TIERS.premium.maxMiners };

export function Perks() {
  const { t } = useTranslation();
  return (
    <Section title={t('upgrade.adds')}>
      <Card>
        {PERKS.map(([perk, icon]) => (
          <View key={perk} className="flex-row items-center gap-3">
            <Icon name={icon} />
            <View className="flex-1">
              <Text variant="caption" className="font-semibold">
                {t(`upgrade.perks.${perk}.title`, MINERS)}
              </Text>
              <Text variant="small" tone="muted">
                {t(`upgrade.perks.${perk}.body`, MINERS)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}
