/** Touch feedback. A device without it stays silent. */
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android the usual calls run the motor, even for a user who has turned touch feedback off. */
const touch = (onAndroid: Haptics.AndroidHaptics, elsewhere: () => Promise<void>) => () =>
  Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(onAndroid) : elsewhere();

const FEEDBACK = {
  tap: touch(Haptics.AndroidHaptics.Virtual_Key, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
  ),
  choice: touch(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Feedback = keyof typeof FEEDBACK;

export function buzz(feedback: Feedback) {
  FEEDBACK[feedback]().catch(() => undefined);
}
