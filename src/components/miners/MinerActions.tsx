/** The ways on from Miner Detail, and deleting the miner. */
import type { Miner } from '@pitlamp/core/fleet/model';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ConfirmSheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/hooks/useRuntime';
import { fleetFailureText } from '@/i18n/failures';

const LINKS = [
  { route: 'Controls', icon: 'options-outline', label: 'detail.controls' },
  { route: 'Pools', icon: 'server-outline', label: 'detail.pools' },
  { route: 'History', icon: 'analytics-outline', label: 'detail.history' },
] as const;

export function MinerLinks({ minerId }: { minerId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {LINKS.map(({ route, icon, label }) => (
        <Touchable
          key={route}
          className="min-w-[30%] grow items-center gap-1 rounded-lg border border-border bg-card p-2.5"
          onPress={() => navigate(route, { minerId })}
        >
          <Icon name={icon} />
          <Text variant="caption" className="font-semibold">
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function DeleteMiner({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const { fleet } = useRuntime();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const removal = useMutation({
    mutationFn: () => fleet.removeMiner(miner.id),
    onSuccess: ({ ok }) => ok && navigation.goBack(),
  });
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('detail.remove.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        open={asking}
        title={t('detail.remove.title', { name: miner.name })}
        body={t('detail.remove.body')}
        confirmLabel={t('common.delete')}
        busy={removal.isPending}
        onConfirm={() => removal.mutate()}
        onClose={() => setAsking(false)}
      >
        {removal.data?.ok === false && (
          <Banner tone="danger" title={fleetFailureText(removal.data.error)} />
        )}
      </ConfirmSheet>
    </>
  );
}
