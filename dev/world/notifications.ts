/** Stands in for the phone's notification tray, its permission and its push token. */
import { z } from 'zod';

import type { NotificationPermission, WordedEvent } from '../../src/services/notifications';
import { call, type Panel, type WorldContext } from './part';

const PERMISSIONS: [NotificationPermission, string][] = [
  ['granted', 'Allowed'],
  ['askable', 'Not asked yet'],
  ['refused', 'Refused'],
];

const DEVICE = { platform: 'ios', token: '0123456789abcdef'.repeat(4) };

export function startNotifications({ emit }: WorldContext) {
  /** Oldest first. One that was raised twice is here twice, so that tests see a repeat. */
  const shown: WordedEvent[] = [];
  let permission: NotificationPermission = 'granted';
  let hasToken = false;

  const setPermission = (next: NotificationPermission) => void (permission = next);
  const givePushToken = (given: boolean) => void (hasToken = given);
  const tap = ({ minerId }: WordedEvent) => emit('notifications.tapped', minerId);

  const panel = (): Panel => ({
    title: 'Notifications',
    note: shown.length ? undefined : 'The app has raised none yet.',
    actions: [
      ...PERMISSIONS.map(([value, label]) => ({
        label,
        pressed: permission === value,
        run: () => setPermission(value),
      })),
      { label: 'Has a push token', pressed: hasToken, run: () => givePushToken(!hasToken) },
    ],
    rows: shown
      .map((event, index) => ({
        title: `${index + 1}. ${event.title}`,
        detail: event.body,
        actions: [{ label: 'Tap', run: () => tap(event) }],
      }))
      .reverse(),
  });

  return {
    shown,
    setPermission,
    givePushToken,
    tap,
    panels: () => [panel()],
    calls: {
      'notifications.permission': () => permission,
      'notifications.device': () => (hasToken ? DEVICE : null),
      'notifications.request'() {
        if (permission === 'askable') permission = 'granted';
        return permission === 'granted';
      },
      'notifications.show': call(z.custom<WordedEvent>(), (event) => {
        if (permission === 'granted') shown.push(event);
        return permission === 'granted';
      }),
    },
  };
}
