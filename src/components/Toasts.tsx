/** Draws what `showToast` raises. */
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { HEALTH_COLORS } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

function ToastCard({
  edge,
  isVisible,
  text1,
  text2,
  onPress,
}: ToastConfigParams<unknown> & { edge: string }) {
  if (!isVisible) return null;
  return (
    <View role="status" aria-live="polite" className="w-full max-w-md px-4">
      <Touchable
        className="flex-row overflow-hidden rounded-lg border border-border bg-selected"
        onPress={onPress}
      >
        <View className={`w-1 ${edge}`} />
        <View className="flex-1 justify-center px-3 py-2.5">
          <Text variant="strong">{text1}</Text>
          {!!text2 && (
            <Text variant="caption" tone="muted">
              {text2}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const CARDS: ToastConfig = Object.fromEntries(
  Object.entries(HEALTH_COLORS).map(([tone, { solid }]) => [
    tone,
    (toast: ToastConfigParams<unknown>) => <ToastCard edge={solid} {...toast} />,
  ])
);

/** Below the header, whose buttons stay within reach. */
const TOP_OFFSET = 60;

export function Toasts() {
  return <Toast config={CARDS} type="muted" topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}
