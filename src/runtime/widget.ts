/** Keeps the home screen widget up to date with the fleet and the user's choices. */
import type { Fleet } from '@pitlamp/core/fleet/fleet';
import { SECOND_MS } from '@pitlamp/core/time';
import { buildWidgetModel, updatedLabel } from '@pitlamp/core/widget/model';

import { useLocale } from '@/i18n/locale';
import { sayOnWidget } from '@/i18n/widgetFace';
import type { Services } from '@/services/services';
import { usePreferences } from '@/store/preferences';

/** Gathers the changes of one poll round into one update. */
const GATHER_MS = SECOND_MS;

interface Parts {
  services: Pick<Services, 'clock' | 'widget'>;
  fleet: Pick<Fleet, 'state'>;
}

export function createWidgetFeed({ services: { clock, widget }, fleet }: Parts) {
  let handedOver = '';

  async function publish() {
    const model = buildWidgetModel(fleet.state.getState(), {
      ...usePreferences.getState(),
      format: useLocale.getState().format,
      say: sayOnWidget,
    });
    const json = JSON.stringify([model, updatedLabel(model, clock.now())]);
    if (json === handedOver) return;
    handedOver = json;
    // The widget keeps its last model, with that model's time, and the next change tries again.
    await widget.show(model).catch(() => (handedOver = ''));
  }

  function start() {
    let cancel: (() => void) | null = null;
    const publishSoon = () => {
      cancel ??= clock.after(GATHER_MS, () => {
        cancel = null;
        void publish();
      });
    };
    const stops = [fleet.state, usePreferences, useLocale].map((store) =>
      store.subscribe(publishSoon)
    );
    publishSoon();
    return () => {
      for (const stop of stops) stop();
      cancel?.();
      return publish();
    };
  }

  return { publish, start };
}
