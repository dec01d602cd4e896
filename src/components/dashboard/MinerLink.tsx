/** What a miner's card and its table row share: the tap that opens it, and its dot and name. */
import type { MinerHealth } from '@pitlamp/core/fleet/health';
import type { Miner, Vitals } from '@pitlamp/core/fleet/model';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusDot } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

export function MinerLink({
  miner,
  ...props
}: PropsWithChildren<{ miner: Miner; className: string }>) {
  const navigation = useNavigation();
  return (
    <Touchable
      testID="miner"
      onPress={() => navigation.navigate('MinerDetail', { minerId: miner.id })}
      {...props}
    />
  );
}

interface NameProps {
  miner: Miner;
  vitals: Vitals;
  health: MinerHealth;
  variant: 'strong' | 'caption';
}

export function MinerName({ miner, vitals, health, variant }: NameProps) {
  const { t } = useTranslation();
  return (
    <View className="shrink grow flex-row items-center gap-2">
      <View
        role="img"
        aria-label={
          vitals.locked ? t('dashboard.lockedHint') : t(`dashboard.status.${vitals.status}`)
        }
      >
        <StatusDot tone={health.tone} />
      </View>
      <Text variant={variant} numberOfLines={1} className="shrink">
        {miner.name}
      </Text>
    </View>
  );
}
