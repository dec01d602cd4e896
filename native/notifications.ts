/** The phone's own notifications. Nothing here contacts a hosted push service. */
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '@/services/notifications';

const CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: request.content.data?.isOnScreen !== true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows nothing, and does not even ask, until there is a channel. */
const openChannel = () =>
  Platform.OS === 'android'
    ? Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('alerts.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      })
    : null;

async function getPermission(): Promise<NotificationPermission> {
  const channel = await openChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'askable' : 'refused';
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'refused' : 'granted';
}

export const notifications: NotificationService = {
  getPermission,

  async requestPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule({ id, title, body, ...data }) {
    if ((await getPermission()) !== 'granted') return false;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  },

  async registerDevice() {
    if ((await getPermission()) !== 'granted') return null;
    // This rejects in a build that has no push credentials.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token?.type === 'ios' || token?.type === 'android'
      ? { platform: token.type, token: String(token.data) }
      : null;
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const minerId = response.notification.request.content.data?.minerId;
      listener(typeof minerId === 'string' ? minerId : null);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
