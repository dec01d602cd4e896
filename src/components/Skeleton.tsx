/** A slowly pulsing block in the shape of content that is on its way. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

export function Skeleton({ className = 'h-24' }: { className?: string }) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={{ opacity }}>
      <View className={`rounded-xl bg-rule ${className}`} />
    </Animated.View>
  );
}
