/** The user's own order of miners, which also decides the ones that a free plan watches. */
import type { Miner } from '@pitlamp/core/fleet/model';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { ReorderList, ReorderScreen } from '@/components/ReorderList';
import { Text } from '@/components/Text';
import { useFleet } from '@/hooks/useFleet';
import { useRuntime } from '@/hooks/useRuntime';
import { useLimits } from '@/hooks/useTier';
import { fleetFailureText } from '@/i18n/failures';
import { usePreferences } from '@/store/preferences';
import { factLine } from '@/utils/ifReported';

export function ArrangeScreen() {
  const { t } = useTranslation();
  const { fleet } = useRuntime();
  const { maxMiners } = useLimits();
  const stored = useFleet((state) => state.miners);
  const order = useMutation({
    mutationFn: (miners: Miner[]) => fleet.reorderMiners(miners.map(({ id }) => id)),
    onSuccess: () => usePreferences.setState({ minerSort: 'own' }),
  });
  const miners = order.isPending ? order.variables : stored;

  const renderMiner = (miner: Miner, index: number) => (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text numberOfLines={2}>{miner.name}</Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {factLine(index >= maxMiners && t('dashboard.badge.locked'), miner.model)}
        </Text>
      </View>
      {index > 1 && (
        <IconButton
          icon="arrow-up-circle-outline"
          label={t('dashboard.arrange.toTop', { name: miner.name })}
          onPress={() => order.mutate([miner, ...miners.filter(({ id }) => id !== miner.id)])}
        />
      )}
    </View>
  );

  return (
    <ReorderScreen title={t('dashboard.arrange.title')}>
      <Text variant="caption" tone="muted">
        {t('dashboard.arrange.hint')}
      </Text>
      {miners.length > maxMiners && (
        <Banner
          icon="lock-closed-outline"
          title={t('dashboard.arrange.limit', { max: maxMiners })}
        />
      )}
      {order.data?.ok === false && (
        <Banner tone="danger" title={fleetFailureText(order.data.error)} />
      )}
      <ReorderList
        items={miners}
        keyOf={({ id }) => id}
        nameOf={({ name }) => name}
        renderItem={renderMiner}
        onReorder={(next) => order.mutate(next)}
      />
    </ReorderScreen>
  );
}
