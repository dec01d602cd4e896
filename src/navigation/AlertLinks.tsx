/** Shows alerts as toasts while the app is open, and leads from a tapped one to its miner. */
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';

import { lookOf } from '@/components/alerts/look';
import { useOpenAlert } from '@/hooks/useAlerts';
import { useRuntime } from '@/hooks/useRuntime';
import { buzz } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

function useIsNavigationReady() {
  const root = useContext(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onReady) => root?.addListener('ready', onReady) ?? (() => undefined),
    () => root?.isReady() ?? false
  );
}

export function AlertLinks() {
  const { notifier, services } = useRuntime();
  const open = useOpenAlert();
  // The tap that launched the app is reported at once, before there may be a screen to leave.
  const isReady = useIsNavigationReady();

  useEffect(
    () => (isReady ? services.notifications.onTap(open) : undefined),
    [isReady, services, open]
  );
  useEffect(
    () =>
      notifier.presentWith(({ title, body, minerId }, event) => {
        const { tone } = lookOf(event);
        buzz(tone === 'danger' || tone === 'caution' ? 'warning' : 'success');
        showToast({ title, body, tone, onPress: () => open(minerId) });
      }),
    [notifier, open]
  );
  return null;
}
