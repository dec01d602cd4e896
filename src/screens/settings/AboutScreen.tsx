/** The version, and what happens to the user's data. */
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { RowGroup, Section } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

const PROMISES = ['local', 'account', 'alerts', 'tracking'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <View className="items-center gap-1 py-4">
        <Logo size={72} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="mono" tone="muted">
          {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
        <Text tone="muted" className="mt-2 max-w-sm text-center">
          {t('settings.about.tagline')}
        </Text>
      </View>
      <Section title={t('settings.about.privacy')}>
        <RowGroup>
          {PROMISES.map((promise) => (
            <Row
              key={promise}
              label={t(`settings.about.promises.${promise}.title`)}
              hint={t(`settings.about.promises.${promise}.body`)}
            />
          ))}
        </RowGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
