/** Signs in with a mailed code. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressForm } from '@/components/account/AddressForm';
import { CodeForm } from '@/components/account/CodeForm';
import { LegalLinks } from '@/components/account/LegalLinks';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useRuntime } from '@/hooks/useRuntime';
import { useAccount } from '@/store/account';
import type { ScreenProps } from '@/types/navigation';
import { showToast } from '@/utils/toast';

function Steps({ onSignedIn }: { onSignedIn: () => void }) {
  const [{ email, isSent }, setStep] = useState(() => ({
    email: useAccount.getState().expiredEmail ?? '',
    isSent: false,
  }));
  return isSent ? (
    <CodeForm
      email={email}
      onSignedIn={onSignedIn}
      onChangeEmail={() => setStep({ email, isSent: false })}
    />
  ) : (
    <AddressForm email={email} onSent={(to) => setStep({ email: to, isSent: true })} />
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { backendUrl } = useRuntime().services;

  function finish() {
    showToast({ title: t('account.signIn.done') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('account.signIn.title')}>
      {backendUrl ? (
        <Steps onSignedIn={finish} />
      ) : (
        <EmptyState icon="cloud-offline-outline" title={t('account.noBackend')} />
      )}
      <LegalLinks />
    </Screen>
  );
}
