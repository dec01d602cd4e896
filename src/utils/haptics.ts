/** Touch feedback. A device without it stays silent. */
import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  choice: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Feedback = keyof typeof FEEDBACK;

export function buzz(feedback: Feedback) {
  FEEDBACK[feedback]().catch(() => undefined);
}
