/** Words the engine's events, and raises them on the device and in the open app. */
import type { AlertEvent } from '@pitlamp/core/alerts/model';
import { createAlertWording } from '@pitlamp/core/alerts/wording';

import { useLocale } from '@/i18n/locale';
import type { WordedEvent } from '@/services/notifications';
import type { Services } from '@/services/services';

type Presenter = (worded: WordedEvent, first: AlertEvent) => void;

export function createNotifier({ notifications }: Services) {
  let inForeground = false;
  let present: Presenter | null = null;

  return {
    start() {
      inForeground = true;
      return () => (inForeground = false);
    },
    /** Names what shows alerts while the app is open. Returns a function that takes it away. */
    presentWith(presenter: Presenter) {
      present = presenter;
      return () => void (present = null);
    },
    async notify(events: AlertEvent[]) {
      const [first] = events;
      if (!first) return false;
      const { language, format } = useLocale.getState();
      const worded: WordedEvent = {
        ...createAlertWording(language, format.temperatureUnit, format.locale)(events),
        id: first.id,
        minerId: events.length === 1 ? first.minerId : null,
        isOnScreen: inForeground && present !== null,
      };
      const delivered = await notifications.schedule(worded);
      if (worded.isOnScreen) present?.(worded, first);
      return delivered;
    },
  };
}
