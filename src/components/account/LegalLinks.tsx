/** Links to the privacy policy and the terms, which the backend serves. */
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/hooks/useRuntime';

const PAGES = ['privacy', 'terms'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const site = useRuntime().services.backendUrl?.replace(/\/$/, '');
  if (!site) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          className="justify-center"
          onPress={() => Linking.openURL(`${site}/${page}`)}
        >
          <Text variant="caption" tone="muted" className="underline">
            {t(`account.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
