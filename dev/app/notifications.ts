/** The workbench stands in for the phone's notification tray. */
import type { NotificationService } from '@/services/notifications';

import { askWorld, onWorldEvent } from './world';

export const notifications: NotificationService = {
  getPermission: () => askWorld('notifications.permission'),
  requestPermission: () => askWorld('notifications.request'),
  schedule: (event) => askWorld('notifications.show', event),
  registerDevice: () => askWorld('notifications.device'),
  onTap: (listener) => onWorldEvent('notifications.tapped', listener),
};
