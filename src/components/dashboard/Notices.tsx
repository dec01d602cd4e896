/** Whatever the user should know before reading the totals. */
import { useTranslation } from 'react-i18next';

import { SignInBanner } from '@/components/account/SignInBanner';
import { BlockBanner } from '@/components/alerts/BlockBanner';
import { Banner } from '@/components/Banner';
import { TrialBanner } from '@/components/controls/TrialBanner';
import { AwayBanner } from '@/components/miners/AwayBanner';
import { useFleet } from '@/hooks/useFleet';
import { useSaveFailed } from '@/store/persisted';

export function StorageBanner() {
  const { t } = useTranslation();
  const historyFailed = useFleet(({ storageFailed }) => storageFailed);
  const settingsFailed = useSaveFailed();
  if (!historyFailed && !settingsFailed) return null;
  return (
    <Banner
      tone="danger"
      title={t('dashboard.storageFailed.title')}
      body={t('dashboard.storageFailed.body')}
    />
  );
}

export function Notices() {
  return (
    <>
      <BlockBanner />
      <AwayBanner />
      <StorageBanner />
      <TrialBanner />
      <SignInBanner />
    </>
  );
}
