/** Keeps a screen's error from blanking the rest of the app. */
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function ScreenBoundary({ tab, children }: PropsWithChildren<{ tab?: boolean }>) {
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
      {children}
    </ErrorBoundary>
  );
}
