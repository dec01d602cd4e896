/** A button that opens the camera in place, and reads a hub's QR code. */
import { readInvitation, type Invitation } from '@pitlamp/core/hub/address';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { buzz } from '@/utils/haptics';

export function QrScanner({ onRead }: { onRead: (invitation: Invitation) => void }) {
  const { t } = useTranslation();
  const { scanner, device } = useRuntime().services;
  const [stage, setStage] = useState<'closed' | 'denied' | 'aim' | 'foreign'>('closed');

  function open() {
    Keyboard.dismiss();
    setStage('aim');
  }

  function read(text: string) {
    const invitation = readInvitation(text);
    setStage(invitation ? 'closed' : 'foreign');
    if (!invitation) return;
    buzz('success');
    onRead(invitation);
  }

  if (stage === 'closed' || stage === 'denied') {
    return (
      <>
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={t('hub.scanner.open')}
          onPress={open}
        />
        {stage === 'denied' && (
          <Banner
            tone="caution"
            title={t('hub.scanner.deniedTitle')}
            body={t('hub.scanner.deniedBody')}
            action={{ label: t('common.openSettings'), onPress: device.openSettings }}
          />
        )}
      </>
    );
  }
  return (
    <>
      <View className="aspect-square w-full max-w-xs self-center overflow-hidden rounded-xl bg-card">
        <scanner.Viewfinder onScan={read} onRefused={() => setStage('denied')} />
        <View className="pointer-events-none absolute inset-8 rounded-xl border-2 border-accent" />
      </View>
      <Text
        variant="caption"
        aria-live="polite"
        tone={stage === 'foreign' ? 'danger' : 'muted'}
        className="text-center"
      >
        {t(`hub.scanner.${stage}`)}
      </Text>
      <Button
        variant="secondary"
        label={t('hub.scanner.close')}
        onPress={() => setStage('closed')}
      />
    </>
  );
}
