/** The Controls form. It holds only what the user chose, so no read of the miner can overwrite it. */
import { zodResolver } from '@hookform/resolvers/zod';
import { keysOf } from '@pitlamp/core/control/model';
import { settingsFormSchema, UNTOUCHED_FIELDS } from '@pitlamp/core/control/settingsForm';
import { changeFrom } from '@pitlamp/core/control/settingsPlan';
import type { SettingsSheet } from '@pitlamp/core/firmware/control';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { rangeText } from '@/i18n/controlText';

/** "5" is out of range on the way to "525", so an error waits for a pause in the typing. */
const ERROR_DELAY_MS = 500;

export function useSettingsForm(sheet: SettingsSheet) {
  const { t } = useTranslation();
  const schema = settingsFormSchema(sheet, (problem, key, range) =>
    t(`controls.problem.${problem}`, rangeText(key, range))
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: UNTOUCHED_FIELDS,
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
  const wanted = schema.safeParse(useWatch({ control: form.control }));
  const change = wanted.success ? changeFrom(sheet.current, wanted.data) : {};
  const isReady = keysOf(change).length > 0;
  return { form, change, isReady, isEdited: isReady || !wanted.success };
}

export type SettingsForm = ReturnType<typeof useSettingsForm>['form'];
