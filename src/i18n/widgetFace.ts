/** The words on the home screen widget. */
// Android can ask for the widget before anything else has set the words up.
import '@/i18n/locale';

import type { WidgetWording } from '@pitlamp/core/widget/model';
import { t } from 'i18next';

export const sayOnWidget: WidgetWording = (phrase, values) =>
  t(`widget.face.${phrase}`, { ...values, defaultValue: phrase });
