/** The home screen widget. */
import type { WidgetModel } from '@pitlamp/core/widget/model';

export interface WidgetService {
  /** Hands over what to draw. The system decides when it is drawn. */
  show(model: WidgetModel): Promise<void>;
}
