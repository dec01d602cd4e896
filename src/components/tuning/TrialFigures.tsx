/** A trial's settings and figures, before and after, side by side. */
import { keysOf } from '@pitlamp/core/control/model';
import { figuresSchema, type Figures, type Trial } from '@pitlamp/core/control/trial/model';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { settingText } from '@/i18n/controlText';

const CELL = 'flex-1 text-right';

export function TrialFigures({ trial, algorithm }: { trial: Trial } & Pick<Miner, 'algorithm'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const formats: Record<keyof Figures, (value: number) => string> = {
    hashrateThs: format.hashrate,
    powerW: format.power,
    efficiencyJth: (value) => format.efficiency(value, algorithm),
    chipTempC: format.temperature,
    vrTempC: format.temperature,
  };
  const settingRows = keysOf(trial.tried).map((key) => ({
    label: t(`controls.setting.${key}`),
    before: settingText(key, trial.wayBack),
    after: settingText(key, trial.tried),
  }));
  const figureRows = figuresSchema.keyof().options.flatMap((key) => {
    const [before, after = null] = [trial.before[key], trial.after?.[key]];
    if (before === null) return [];
    const label = t(`tuning.trial.figure.${key}`);
    return [
      { label, before: formats[key](before), after: after === null ? '—' : formats[key](after) },
    ];
  });

  return (
    <View>
      <View aria-hidden className="flex-row gap-1 pb-2">
        <View className="flex-1" />
        <Text variant="label" className={CELL}>
          {t('tuning.trial.before')}
        </Text>
        <Text variant="label" className={CELL}>
          {t('tuning.trial.after')}
        </Text>
      </View>
      {[...settingRows, ...figureRows].map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={t('controls.changeOf', row)}
          className="flex-row items-center gap-1 border-t border-rule py-2"
        >
          <Text variant="caption" tone="muted" className="flex-1">
            {row.label}
          </Text>
          <Text variant="mono" tone="muted" className={CELL}>
            {row.before}
          </Text>
          <Text variant="mono" className={`${CELL} font-bold`}>
            {row.after}
          </Text>
        </View>
      ))}
    </View>
  );
}
