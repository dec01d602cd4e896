/** Draws a control screen once its miner has been read, and until then says what is in the way. */
import type { Obstacle } from '@pitlamp/core/control/model';
import type { Login } from '@pitlamp/core/firmware/driver';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useMutation } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LoginForm, wantsLogin } from '@/components/controls/LoginForm';
import { EmptyState, LockedState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { MinerRead } from '@/hooks/useControl';
import { useFleet } from '@/hooks/useFleet';
import { useRuntime } from '@/hooks/useRuntime';
import { obstacleText } from '@/i18n/controlText';

interface ObstructedProps {
  miner: Miner;
  obstacle: Obstacle;
  reload: () => Promise<unknown>;
}

function Obstructed({ miner, obstacle, reload }: ObstructedProps) {
  const { t } = useTranslation();
  const { controls } = useRuntime();
  const {
    mutate: logIn,
    data: tried,
    isPending,
  } = useMutation({
    mutationFn: (login: Login) => controls.logIn(miner.id, login),
    onSuccess: ({ ok }) => (ok ? reload() : undefined),
    gcTime: 0,
  });

  if (!wantsLogin(obstacle)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={obstacleText(obstacle)}
        body={t('controls.gate.direct')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  return (
    <>
      <Banner
        tone="caution"
        icon="key-outline"
        title={obstacleText(tried?.ok === false ? tried.error : obstacle)}
      />
      <LoginForm miner={miner} busy={isPending} onSubmit={logIn} />
    </>
  );
}

export interface Gated<View> {
  miner: Miner;
  read: MinerRead<View>;
  view: View;
}

interface Props<View> extends Omit<Gated<View>, 'view'> {
  title: string;
  /** Shown above whatever is in the way. */
  notice?: ReactNode;
  content: ComponentType<Gated<View>>;
}

export function ReadGate<View>({ title, miner, read, notice, content: Content }: Props<View>) {
  const { t } = useTranslation();
  const away = useFleet((state) => state.away);
  const locked = useFleet(({ vitals }) => vitals[miner.id]?.locked);
  const isWatchOnly = !miner.capabilities.length;
  if (read.view && !locked && !isWatchOnly)
    return <Content miner={miner} read={read} view={read.view} />;

  function reason() {
    if (locked)
      return (
        <LockedState title={t('controls.gate.lockedTitle')} body={t('controls.gate.lockedBody')} />
      );
    if (isWatchOnly) {
      return (
        <EmptyState
          icon="eye-outline"
          title={t('controls.gate.watchOnlyTitle')}
          body={t('controls.gate.watchOnlyBody')}
        />
      );
    }
    if (away) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('controls.gate.awayTitle')}
          body={t('controls.gate.awayBody')}
        />
      );
    }
    if (!read.obstacle || read.isReading) {
      return (
        <>
          <Text variant="caption" tone="muted">
            {t('addMiner.manual.checking')}
          </Text>
          <Skeleton className="h-64" />
        </>
      );
    }
    return <Obstructed miner={miner} obstacle={read.obstacle} reload={read.reload} />;
  }

  return (
    <Screen title={title} subtitle={miner.name}>
      {notice}
      {reason()}
    </Screen>
  );
}
