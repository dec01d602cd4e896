/** Hands the model to Android's launcher. iOS has widget.ios.ts in its place. */
import { emptyWidgetModel, updatedLabel, type WidgetModel } from '@pitlamp/core/widget/model';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { sayOnWidget } from '@/i18n/widgetFace';
import type { WidgetService } from '@/services/widget';

import { AndroidWidget } from './AndroidWidget';
import { WIDGET_NAME } from './identity';

const STORAGE_KEY = 'pitlamp.widget';

function draw(model: WidgetModel, { width }: WidgetInfo) {
  const face = { model, widthDp: width, updated: updatedLabel(model, Date.now()) };
  return {
    light: AndroidWidget({ ...face, scheme: 'light' }),
    dark: AndroidWidget({ ...face, scheme: 'dark' }),
  };
}

// The launcher asks when a widget is added or resized, and every half hour, which adds the date
// to yesterday's time.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  const model = stored ? (JSON.parse(stored) as WidgetModel) : emptyWidgetModel(sayOnWidget);
  renderWidget(draw(model, widgetInfo));
});

export const widget: WidgetService = {
  async show(model) {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(model));
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (info) => draw(model, info),
    });
  },
};
