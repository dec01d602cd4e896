/** Settings → Remote alerts: what reaches the user with the app closed, and by which way. */
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState, LockedState } from '@/components/EmptyState';
import { Channels } from '@/components/hub/Channels';
import { HomeStatus } from '@/components/hub/HomeStatus';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useRemoteAlerts } from '@/hooks/useRemoteAlerts';
import { useRuntime } from '@/hooks/useRuntime';
import { useHubStanding } from '@/hooks/useWatch';
import { useAccount } from '@/store/account';
import { useHub } from '@/store/hub';

const STEPS = {
  signIn: { icon: 'person-outline', route: 'SignIn' },
  pair: { icon: 'server-outline', route: 'Hub' },
} as const;

function FirstStep({ step }: { step: keyof typeof STEPS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, route } = STEPS[step];
  return (
    <EmptyState
      icon={icon}
      title={t(`hub.remote.${step}Title`)}
      body={t('hub.remote.pitch')}
      action={{ label: t(`hub.remote.${step}`), onPress: () => navigation.navigate(route) }}
    />
  );
}

function SignedIn() {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const isPaired = useHub(({ link }) => link !== null);
  const { query, queryKey } = useRemoteAlerts();
  const status = query.data;
  const failure = {
    title: t('hub.remote.loadFailedTitle'),
    body: t('hub.remote.loadFailedBody'),
    action: { label: t('common.retry'), onPress: query.refetch },
  };

  if (query.isPending) return <Skeleton className="h-56" />;
  if (!status) return <EmptyState icon="cloud-offline-outline" {...failure} />;
  if (!isPaired && !status.hub) return <FirstStep step="pair" />;
  return (
    <>
      {query.isError && <Banner tone="caution" {...failure} />}
      <HomeStatus record={status.hub} />
      <Channels status={status} onSaved={(saved) => queries.setQueryData(queryKey, saved)} />
      <Text variant="caption" tone="muted">
        {t('hub.remote.privacy')}
      </Text>
    </>
  );
}

function Content() {
  const { t } = useTranslation();
  const hasBackend = useRuntime().services.backendUrl !== null;
  const isLocked = useHubStanding().standing === 'locked';
  const isSignedIn = useAccount(({ email }) => email !== null);

  if (!hasBackend) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('hub.remote.noBackendTitle')}
        body={t('hub.remote.noBackendBody')}
      />
    );
  }
  if (isLocked) return <LockedState title={t('hub.remote.hint')} body={t('hub.remote.pitch')} />;
  return isSignedIn ? <SignedIn /> : <FirstStep step="signIn" />;
}

export function RemoteAlertsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('hub.remote.title')}>
      <Content />
    </Screen>
  );
}
