/** Who is signed in, with signing in, signing out and deleting the account. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { RowGroup, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { ConfirmSheet } from '@/components/Sheet';
import { useRuntime } from '@/hooks/useRuntime';
import { backendFailureText } from '@/i18n/backendFailures';
import { useAccount } from '@/store/account';
import { showToast } from '@/utils/toast';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useMutation({ mutationFn: useRuntime().account.signOut, onSuccess: onClose });
  return (
    <ConfirmSheet
      open
      title={t('account.signOut.title')}
      body={t('account.signOut.body')}
      confirmLabel={t('account.signOut.action')}
      busy={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {signOut.isError && <Banner tone="danger" title={t('account.failure.storage')} />}
    </ConfirmSheet>
  );
}

function DeleteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const removal = useMutation({
    mutationFn: useRuntime().account.deleteAccount,
    onSuccess(reply) {
      if (!reply.ok) return;
      showToast({ title: t('account.remove.done') });
      onClose();
    },
  });
  return (
    <ConfirmSheet
      open
      destructive
      title={t('account.remove.title')}
      body={t('account.remove.body')}
      confirmLabel={t('account.remove.confirm')}
      busy={removal.isPending}
      onConfirm={removal.mutate}
      onClose={onClose}
    >
      {removal.data?.ok === false && (
        <Banner tone="danger" title={backendFailureText(removal.data.error)} />
      )}
    </ConfirmSheet>
  );
}

export function IdentitySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, expiredEmail } = useAccount();
  const [asking, setAsking] = useState<'sign-out' | 'delete' | null>(null);
  const close = () => setAsking(null);

  return (
    <Section title={t('account.identity')} footnote={email ? undefined : t('account.optional')}>
      <RowGroup>
        {email ? (
          <Row icon="person-outline" label={t('account.signedInAs')} hint={email} />
        ) : (
          <Row
            icon="log-in-outline"
            label={t('account.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {!!(email ?? expiredEmail) && (
          <Row
            icon="log-out-outline"
            label={t('account.signOut.action')}
            onPress={() => setAsking('sign-out')}
          />
        )}
        {!!email && (
          <Row
            icon="trash-outline"
            tone="danger"
            label={t('account.remove.action')}
            onPress={() => setAsking('delete')}
          />
        )}
      </RowGroup>
      {asking === 'sign-out' && <SignOutSheet onClose={close} />}
      {asking === 'delete' && <DeleteSheet onClose={close} />}
    </Section>
  );
}
