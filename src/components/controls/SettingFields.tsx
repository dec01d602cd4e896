/** A section for each setting that the miner offers: its value now, its options, a custom value. */
import { isAllowed, rangeOf } from '@pitlamp/core/control/limits';
import type { NumberKey, SettingKey } from '@pitlamp/core/control/model';
import { readSetting } from '@pitlamp/core/control/settingsForm';
import type { SettingsSheet } from '@pitlamp/core/firmware/control';
import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Card';
import { Chips, Segmented } from '@/components/Choice';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SettingsForm } from '@/hooks/useSettingsForm';
import { rangeText, settingText } from '@/i18n/controlText';
import { modeText } from '@/i18n/modeText';

const UNITS = { frequencyMhz: 'MHz', coreVoltageMv: 'mV', powerTargetW: 'W', fanPct: '%' };

interface Props {
  form: SettingsForm;
  sheet: SettingsSheet;
  disabled: boolean;
}

function SettingSection({
  name,
  sheet,
  children,
}: PropsWithChildren<{ name: SettingKey; sheet: SettingsSheet }>) {
  const { t } = useTranslation();
  const value = settingText(name, sheet.current);
  const now = (
    <Text variant="mono" className="shrink text-right">
      {sheet.current[name] === undefined ? value : t('controls.now', { value })}
    </Text>
  );
  return (
    <Section title={t(`controls.setting.${name}`)} accessory={now}>
      {children}
    </Section>
  );
}

function NumberInput({ name, form: { control }, sheet, disabled }: Props & { name: NumberKey }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field } = useController({ control, name });
  const range = rangeOf(name, sheet);
  const { options = [], stock } = sheet.offers[name] ?? {};
  const chips = options
    .filter((value) => isAllowed(name, value, sheet))
    .map((value) => ({
      value,
      label: format.plain(value),
      hint: value === stock ? t('controls.stock') : undefined,
    }));
  const typed = readSetting(name, field.value || String(sheet.current[name]), sheet);

  return (
    <>
      {chips.length > 0 && (
        <Chips
          label={t(`controls.setting.${name}`)}
          options={chips}
          value={typed.ok ? typed.value : undefined}
          disabled={disabled}
          onChange={(value) => field.onChange(format.plain(value))}
        />
      )}
      <FormField
        control={control}
        name={name}
        label={t(`controls.custom.${name}`)}
        placeholder={range ? t('controls.range', rangeText(name, range)) : undefined}
        unit={UNITS[name]}
        inputMode="decimal"
        readOnly={disabled}
      />
    </>
  );
}

function ModeInput({
  name,
  form: { control },
  sheet,
  disabled,
}: Props & { name: 'workMode' | 'workLevel' }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Chips
      label={t(`controls.setting.${name}`)}
      options={(sheet.offers[name] ?? []).map((value) => ({ value, label: modeText(value) }))}
      value={field.value || sheet.current[name]}
      disabled={disabled}
      onChange={field.onChange}
    />
  );
}

function FanInput(props: Props) {
  const { form, sheet, disabled } = props;
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'fanMode' });
  const mode = field.value || sheet.current.fanMode;

  function choose(next: 'auto' | 'manual') {
    const needsSpeed =
      next === 'manual' && sheet.current.fanMode !== 'manual' && !form.getValues('fanPct');
    // Full speed is the only one that is safe to suggest for any miner.
    if (needsSpeed) form.setValue('fanPct', '100');
    field.onChange(next);
  }

  return (
    <>
      <Segmented
        label={t('controls.setting.fanMode')}
        options={(['auto', 'manual'] as const).map((value) => ({
          value,
          label: t(`controls.value.${value}`),
        }))}
        value={mode}
        disabled={disabled}
        onChange={choose}
      />
      {mode === 'manual' && <NumberInput name="fanPct" {...props} />}
    </>
  );
}

export function SettingFields(props: Props) {
  const { sheet } = props;
  const modes = (['workMode', 'workLevel'] as const).filter((name) => sheet.offers[name]?.length);
  const numbers = (['frequencyMhz', 'coreVoltageMv', 'powerTargetW'] as const).filter((name) =>
    rangeOf(name, sheet)
  );
  return (
    <>
      {modes.map((name) => (
        <SettingSection key={name} name={name} sheet={sheet}>
          <ModeInput name={name} {...props} />
        </SettingSection>
      ))}
      {numbers.map((name) => (
        <SettingSection key={name} name={name} sheet={sheet}>
          <NumberInput name={name} {...props} />
        </SettingSection>
      ))}
      {sheet.offers.fanPct && (
        <SettingSection name="fanMode" sheet={sheet}>
          <FanInput {...props} />
        </SettingSection>
      )}
    </>
  );
}
