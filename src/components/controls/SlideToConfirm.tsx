/** Confirms by a slide, which a stray tap cannot do, or by a button for those who cannot slide. */
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { buzz } from '@/utils/haptics';

/** The thumb with the track's padding and border around it. */
const THUMB_ROOM = 58;
const FAR_ENOUGH = 0.85;

export function SlideToConfirm({ onConfirm }: { onConfirm: () => unknown }) {
  const { t } = useTranslation();
  const [travel, setTravel] = useState(Infinity);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // From iOS 26 on, a swipe to the right anywhere on a screen goes back.
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  function confirm() {
    buzz('warning');
    onConfirm();
  }

  const slide = Gesture.Pan()
    .activeOffsetX(4)
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, travel)))
    .onEnd((_, wasReleased) => {
      if (wasReleased && offset.get() >= FAR_ENOUGH * travel) scheduleOnRN(confirm);
      else offset.set(withTiming(0));
    });

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <View
        aria-hidden
        className="mx-3 flex-row items-center rounded-full border border-border bg-card p-1"
        onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_ROOM)}
      >
        <GestureDetector gesture={slide}>
          <Animated.View testID="slide-thumb" style={[{ zIndex: 1 }, thumbStyle]}>
            <View className="h-[48px] w-[48px] items-center justify-center rounded-full bg-accent">
              <Icon name="arrow-forward" tone="onAccent" />
            </View>
          </Animated.View>
        </GestureDetector>
        <Text variant="strong" tone="muted" className="flex-1 pr-12 text-center">
          {t('controls.confirm.slide')}
        </Text>
      </View>
      <Touchable feedback="warning" className="items-center justify-center" onPress={onConfirm}>
        <Text variant="caption" tone="muted" className="underline">
          {t('controls.confirm.tap')}
        </Text>
      </Touchable>
    </GestureHandlerRootView>
  );
}
