/** Shows the share card, and hands it to the system's share sheet as a picture. */
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FleetPoster } from '@/components/dashboard/FleetPoster';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';

export function ShareCardScreen() {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const poster = useRef<View>(null);
  const sharing = useMutation({
    mutationFn: (view: View) => files.sharePicture({ name: 'pitlamp.png', view, sizePx: 1080 }),
  });
  const share = () => poster.current && sharing.mutate(poster.current);

  return (
    <Screen
      title={t('dashboard.share.title')}
      footer={
        <Button
          icon="share-outline"
          label={t('dashboard.share.action')}
          busy={sharing.isPending}
          onPress={share}
        />
      }
    >
      <View className="w-full max-w-sm self-center overflow-hidden rounded-xl border border-border">
        <FleetPoster ref={poster} />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {t('dashboard.share.privacy')}
      </Text>
      {sharing.isError && <Banner tone="danger" title={t('common.shareFailed')} />}
    </Screen>
  );
}
