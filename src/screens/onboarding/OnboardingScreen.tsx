/** The first run: says why each permission is needed, asks for it, and leads to Add Miner. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swiper from 'react-native-onboarding-swiper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Page, PageDots, TOPICS } from '@/components/onboarding/Page';
import { useRuntime } from '@/hooks/useRuntime';
import { usePreferences } from '@/store/preferences';
import type { ScreenProps } from '@/types/navigation';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { network, notifications } = useRuntime().services;
  const { top, bottom } = useSafeAreaInsets();
  const swiper = useRef<Swiper>(null);
  const [place, setPlace] = useState(0);
  const [height, setHeight] = useState<number>();
  const [isAsking, setAsking] = useState(false);
  const topic = TOPICS[place] ?? 'welcome';
  const isLast = place === TOPICS.length - 1;

  function leave() {
    usePreferences.setState({ onboarded: true });
    const names = isLast ? (['Tabs', 'AddMiner'] as const) : (['Tabs'] as const);
    navigation.reset({ index: names.length - 1, routes: names.map((name) => ({ name })) });
  }

  async function proceed() {
    setAsking(true);
    // Whatever the answer: the screens that need a permission say so again while it is missing.
    if (topic === 'network') await network.requestLocalAccess().catch(() => null);
    if (topic === 'alerts') await notifications.requestPermission().catch(() => null);
    setAsking(false);
    if (isLast) leave();
    else swiper.current?.goToPage(place + 1);
  }

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <Swiper
          ref={swiper}
          showPagination={false}
          controlStatusBar={false}
          // The swiper makes each page as tall as the window.
          containerStyles={{ maxHeight: height }}
          imageContainerStyles={{ display: 'none' }}
          flatlistProps={{ initialNumToRender: TOPICS.length }}
          // It calls back while it renders, when no other state may change.
          pageIndexCallback={(shown) => queueMicrotask(() => setPlace(shown))}
          pages={TOPICS.map((each) => ({
            image: <></>,
            title: <Page topic={each} isShown={each === topic} />,
            subtitle: <></>,
          }))}
        />
      </View>
      <View className="w-full max-w-sm gap-2 self-center p-4">
        <PageDots topic={topic} />
        <Button label={t(`onboarding.${topic}.action`)} busy={isAsking} onPress={proceed} />
        <Button
          variant="bare"
          label={isLast ? t('onboarding.notNow') : t('onboarding.skip')}
          onPress={leave}
        />
      </View>
    </View>
  );
}
