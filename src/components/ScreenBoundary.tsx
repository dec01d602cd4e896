/** Keeps a screen's error from blanking the rest of the app. */
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { WhenRunning } from '@/components/RuntimeProvider';
import { Screen } from '@/components/Screen';

interface Props extends PropsWithChildren {
  tab?: boolean;
  /** The screen is drawn before the runtime is open, and holds back its own parts that need it. */
  early?: boolean;
}

export function ScreenBoundary({ tab, early, children }: Props) {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      onReset={useQueryErrorResetBoundary().reset}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen tab={tab} title={t('common.appName')}>
          <EmptyState
            icon="alert-circle-outline"
            title={t('common.crash.title')}
            body={t('common.crash.body')}
            action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
          />
        </Screen>
      )}
    >
      {early ? children : <WhenRunning>{children}</WhenRunning>}
    </ErrorBoundary>
  );
}
