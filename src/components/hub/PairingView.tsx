/** The Hub screen before pairing. A scan only fills the form, so the user sees where logins will go. */
import { DEFAULT_HUB_PORT, spacedCode } from '@pitlamp/core/hub/address';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { QrScanner } from '@/components/hub/QrScanner';
import { TroubleBanner } from '@/components/hub/TroubleBanner';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePairingForm } from '@/hooks/usePairingForm';
import { useRemoteAlerts } from '@/hooks/useRemoteAlerts';

export function PairingView() {
  const { t } = useTranslation();
  const { control, failure, isDirty, isPairing, submit, fill } = usePairingForm();
  const recordedUrl = useRemoteAlerts().query.data?.hub?.url;

  const footer = (
    <>
      {failure === 'storage' && <Banner tone="danger" title={t('hub.pairing.notSaved')} />}
      {failure && failure !== 'storage' && <TroubleBanner trouble={failure} />}
      <Button label={t('hub.pairing.submit')} busy={isPairing} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('hub.title')} footer={footer}>
      <Card>
        <Text variant="strong">{t('hub.pitch.title')}</Text>
        <Text variant="caption" tone="muted">
          {t('hub.pitch.body')}
        </Text>
      </Card>
      <Section title={t('hub.pairing.section')}>
        <Text variant="caption" tone="muted">
          {t('hub.pairing.howTo')}
        </Text>
        <QrScanner
          onRead={({ url, code }) => {
            fill('url', url);
            fill('code', spacedCode(code));
          }}
        />
      </Section>
      {recordedUrl !== undefined && !isDirty && (
        <Banner
          title={t('hub.pairing.recorded', { url: recordedUrl })}
          action={{ label: t('hub.pairing.useRecorded'), onPress: () => fill('url', recordedUrl) }}
        />
      )}
      <FormField
        control={control}
        name="url"
        label={t('hub.pairing.url')}
        placeholder={`http://192.168.1.20:${DEFAULT_HUB_PORT}`}
        inputMode="url"
      />
      <FormField
        control={control}
        name="code"
        label={t('hub.pairing.code')}
        inputMode="numeric"
        onSubmitEditing={isPairing ? undefined : submit}
      />
      <Text variant="caption" tone="muted">
        {t('hub.pairing.handOver')}
      </Text>
      <DiscardGuard when={isDirty} />
    </Screen>
  );
}
