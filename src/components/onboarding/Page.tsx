/** One page of Onboarding, and the dots that tell which it is. */
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';

export const TOPICS = ['welcome', 'network', 'alerts'] as const;
type Topic = (typeof TOPICS)[number];

const EMBLEMS = {
  welcome: <Logo size={64} />,
  network: <Icon name="wifi" size={44} />,
  alerts: <Icon name="notifications" size={44} />,
};

export function Page({ topic, isShown }: { topic: Topic; isShown: boolean }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      aria-hidden={!isShown}
      tabIndex={isShown ? 0 : -1}
      className="w-full"
      contentContainerClassName="grow items-center justify-center gap-3 px-6 py-4"
    >
      <View className="mb-5 rounded-full border border-rule p-5">
        <View className="rounded-full border border-border p-5">
          <View className="h-28 w-28 items-center justify-center rounded-full bg-card">
            {EMBLEMS[topic]}
          </View>
        </View>
      </View>
      <Text variant="title" role="heading" className="text-center">
        {t(`onboarding.${topic}.title`)}
      </Text>
      <Text tone="muted" className="min-h-24 max-w-sm text-center">
        {t(`onboarding.${topic}.body`)}
      </Text>
    </ScrollView>
  );
}

export function PageDots({ topic }: { topic: Topic }) {
  const { t } = useTranslation();
  const label = t('onboarding.step', { step: TOPICS.indexOf(topic) + 1, total: TOPICS.length });
  return (
    <View accessible role="img" aria-label={label} className="mb-3 flex-row justify-center gap-2">
      {TOPICS.map((each) => (
        <View
          key={each}
          className={`h-2 rounded-full ${each === topic ? 'w-6 bg-accent' : 'w-2 bg-border'}`}
        />
      ))}
    </View>
  );
}
