/** The form that sets a heat threshold, in the user's own unit. */
import { zodResolver } from '@hookform/resolvers/zod';
import { HEAT_THRESHOLD_C } from '@pitlamp/core/alerts/model';
import { findRule, heatThresholdC } from '@pitlamp/core/alerts/rules';
import { readTypedThreshold } from '@pitlamp/core/alerts/typedThreshold';
import { toFahrenheit } from '@pitlamp/core/format';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { fleetFailureText } from '@/i18n/failures';

export function ThresholdForm({
  minerId,
  onSaved,
}: {
  minerId: string | null;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const { fleet } = useRuntime();
  const { temperature, temperatureUnit: unit, plain } = useFormat();
  const rules = useFleet((state) => state.rules);
  const rule = findRule(rules, 'over-temp', minerId);
  const currentC = heatThresholdC(rules, minerId);
  const range = { min: temperature(HEAT_THRESHOLD_C.min), max: temperature(HEAT_THRESHOLD_C.max) };

  const threshold = z
    .string()
    .transform((text) => readTypedThreshold(text, unit))
    .pipe(z.number(t('alerts.threshold.outOfRange', range)));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ threshold })),
    defaultValues: {
      threshold: plain(unit === 'F' ? Math.round(toFahrenheit(currentC)) : currentC),
    },
  });

  async function save(thresholdC: number | null) {
    const enabled = rule?.enabled ?? true;
    const saved = await fleet.saveRule({ type: 'over-temp', minerId, enabled, thresholdC });
    if (saved.ok) onSaved();
    else setError('threshold', { message: fleetFailureText(saved.error) });
  }
  const submit = handleSubmit((values) => save(values.threshold));

  return (
    <>
      <FormField
        control={control}
        name="threshold"
        label={t('alerts.threshold.field')}
        hint={t('alerts.threshold.range', range)}
        unit={`°${unit}`}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
      {minerId !== null && !!rule?.thresholdC && (
        <Button
          variant="secondary"
          label={t('alerts.threshold.useShared', {
            threshold: temperature(heatThresholdC(rules, null)),
          })}
          onPress={() => save(null)}
        />
      )}
    </>
  );
}
