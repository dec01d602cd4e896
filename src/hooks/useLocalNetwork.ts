/** The phone's own /24, and whether the app may reach it. `undefined` until that is known. */
import { subnetOf } from '@pitlamp/core/discovery/subnet';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';

export interface LocalNetwork {
  isDenied: boolean;
  subnet: string | null;
}

export function useLocalNetwork(): LocalNetwork | undefined {
  const { network } = useRuntime().services;
  const { data, refetch } = useQuery({
    queryKey: ['local-network'],
    gcTime: 0,
    async queryFn() {
      const access = await network.requestLocalAccess().catch(() => 'unknown');
      const [address] = await network.localAddresses().catch(() => []);
      return { isDenied: access === 'denied', subnet: address ? subnetOf(address) : null };
    },
  });

  useEffect(() => network.onChange(() => void refetch()), [network, refetch]);
  useEffect(() => {
    // The user may be back from the system's settings.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => returns.remove();
  }, [refetch]);

  return data;
}

/** What to tell a user who has refused that access. */
export function useAccessAdvice() {
  const { t } = useTranslation();
  const { device } = useRuntime().services;
  return {
    title: t('addMiner.denied.title'),
    body: t('addMiner.denied.body'),
    action: { label: t('common.openSettings'), onPress: device.openSettings },
  };
}
