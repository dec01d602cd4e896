/** Opens the runtime for the screens, and runs it whenever the app is in the foreground. */
import {
  useContext,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useLoaded } from '@/hooks/useLoaded';
import { RuntimeContext } from '@/hooks/useRuntime';
import { loadStores, runtimeFor } from '@/runtime/runtime';
import { DatabaseInUseError, type Services } from '@/services/services';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// "Inactive" is a system dialog over the app, which is no reason to stop.
const isInForeground = () => AppState.currentState !== 'background';

export function RuntimeProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { t } = useTranslation();
  const inForeground = useSyncExternalStore(onAppStateChange, isInForeground);
  const storesAreLoaded = useLoaded('stores', loadStores).isSuccess;
  const {
    data: runtime,
    error,
    refetch,
  } = useLoaded('runtime', () => runtimeFor(services), { throwOnError: false });
  useEffect(() => (inForeground ? runtime?.start() : undefined), [runtime, inForeground]);

  if (!error)
    return <RuntimeContext value={runtime ?? null}>{storesAreLoaded && children}</RuntimeContext>;
  if (error instanceof DatabaseInUseError) {
    return (
      <EmptyState
        icon="copy-outline"
        title={t('common.start.inUseTitle')}
        body={t('common.start.inUseBody')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.start.failedTitle')}
      body={t('common.start.failedBody')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

/** Holds back what calls `useRuntime` until the runtime is open. */
export const WhenRunning = ({
  children,
  meanwhile,
}: PropsWithChildren<{ meanwhile?: ReactNode }>) =>
  useContext(RuntimeContext) ? children : meanwhile;
