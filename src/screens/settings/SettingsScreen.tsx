/** The user's choices, and the way to everything that is set up once. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/Card';
import { StorageBanner } from '@/components/dashboard/Notices';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { LookSections } from '@/components/settings/LookSections';
import { RetentionRow } from '@/components/settings/RetentionRow';
import { selectTier, useAccount } from '@/store/account';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPremium = useAccount(selectTier) === 'premium';
  const email = useAccount((account) => account.email);

  return (
    <Screen tab title={t('common.tabs.Settings')}>
      <StorageBanner />
      <Section title={t('settings.plan.title')}>
        <RowGroup>
          <Row
            icon="diamond-outline"
            label={isPremium ? t('settings.plan.manage') : t('settings.plan.upgrade')}
            value={isPremium ? t('common.premium') : t('settings.plan.free')}
            onPress={() => navigate('Upgrade')}
          />
          <Row
            icon="person-outline"
            label={t('settings.plan.account')}
            hint={email ?? t('settings.plan.signedOut')}
            onPress={() => navigate('Account')}
          />
        </RowGroup>
      </Section>
      <LookSections />
      <Section title={t('settings.away.title')}>
        <RowGroup>
          <Row icon="home-outline" label={t('settings.away.hub')} onPress={() => navigate('Hub')} />
          <Row
            icon="mail-outline"
            label={t('settings.away.remoteAlerts')}
            onPress={() => navigate('RemoteAlerts')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.data.title')}>
        <RowGroup>
          <RetentionRow />
          <Row
            icon="archive-outline"
            label={t('settings.data.backup')}
            onPress={() => navigate('Backup')}
          />
          <Row
            icon="information-circle-outline"
            label={t('settings.about.title')}
            onPress={() => navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
