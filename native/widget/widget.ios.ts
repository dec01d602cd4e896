/** Hands the model to WidgetKit. */
import { fitWidgetTable } from '@pitlamp/core/widget/layout';
import { updatedLabel } from '@pitlamp/core/widget/model';
import { createWidget } from 'expo-widgets';

import { PALETTES } from '@/constants/themes';
import type { WidgetService } from '@/services/widget';

import { DASHBOARD_URL, WIDGET_NAME } from './identity';
import { IosWidget } from './IosWidget';

/** Inside the margins of a medium widget on a small iPhone. */
const CONTENT_WIDTH = 289;

const fleetWidget = createWidget(WIDGET_NAME, IosWidget);

export const widget: WidgetService = {
  async show(model) {
    const now = Date.now();
    const { datedFrom } = model.updated;
    const table = fitWidgetTable(model, CONTENT_WIDTH);
    const face = { model, table, palettes: PALETTES, url: DASHBOARD_URL };
    // The second entry adds the date at midnight, even if the app never runs again.
    fleetWidget.updateTimeline(
      (now < datedFrom ? [now, datedFrom] : [now]).map((at) => ({
        date: new Date(at),
        props: { face: { ...face, updated: updatedLabel(model, at) } },
      }))
    );
  },
};
