/** The tier, when it was last checked, and the account. */
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IdentitySection } from '@/components/account/IdentitySection';
import { LegalLinks } from '@/components/account/LegalLinks';
import { PlanSection } from '@/components/account/PlanSection';
import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useRuntime } from '@/hooks/useRuntime';
import { useUpgrade } from '@/hooks/useTier';
import { useAccount } from '@/store/account';

export function AccountScreen() {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const upgrade = useUpgrade();
  const ownedElsewhere = useAccount((state) => state.ownedElsewhere);
  const check = useMutation({ mutationFn: account.refresh });

  return (
    <Screen
      title={t('account.title')}
      onRefresh={check.mutateAsync}
      actions={
        <IconButton
          icon="refresh"
          label={t('account.checkNow')}
          disabled={check.isPending}
          onPress={check.mutate}
        />
      }
    >
      <SignInBanner />
      {check.data && (
        <Banner
          tone="caution"
          title={t(`account.silent.${check.data}`)}
          body={t('account.silent.body')}
        />
      )}
      {ownedElsewhere && (
        <Banner
          tone="caution"
          title={t('account.ownedElsewhere.title')}
          body={t('account.ownedElsewhere.body')}
          action={{ label: t('account.managePlan'), onPress: upgrade }}
        />
      )}
      <PlanSection />
      {services.backendUrl ? <IdentitySection /> : <Banner title={t('account.noBackend')} />}
      <LegalLinks />
    </Screen>
  );
}
