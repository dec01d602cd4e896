/** The workbench stands in for the home screen. */
import type { WidgetService } from '@/services/widget';

import { askWorld } from './world';

export const widget: WidgetService = { show: (model) => askWorld('widget.show', model) };
