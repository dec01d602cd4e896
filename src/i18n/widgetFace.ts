/** The words on the home screen widget. */
import type { WidgetWording } from '@pitlamp/core/widget/model';
import { t } from 'i18next';

export const sayOnWidget: WidgetWording = (phrase, values) =>
  t(`widget.face.${phrase}`, { ...values, defaultValue: phrase });
