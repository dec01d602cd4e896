/** Chances and long times in words: "1 in 716 million", "13,600 years". */
import { SECONDS_IN, unitFor, type TimeUnit } from '@pitlamp/core/odds/odds';
import { createOddsFormat } from '@pitlamp/core/odds/oddsFormat';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/** Stands where a figure cannot be worked out. */
export const NO_FIGURE = '—';

export function useOddsWords() {
  const { t } = useTranslation();
  const { locale } = useFormat();
  return useMemo(() => {
    const { large, ...ratios } = createOddsFormat(locale);

    function inUnit(value: number, unit: TimeUnit): string {
      const { scale, ...figure } = large(value);
      if (!scale) return t(`odds.units.${unit}`, figure);
      return t('odds.manyYears', { amount: t(`odds.scales.${scale}`, figure) });
    }

    return {
      ...ratios,
      inUnit,
      duration(timeS: number) {
        const unit = unitFor(timeS);
        return inUnit(timeS / SECONDS_IN[unit], unit);
      },
      oneIn(chance: number): string {
        const { scale, ...figure } = large(1 / chance);
        return t('odds.oneIn', {
          amount: scale ? t(`odds.scales.${scale}`, figure) : figure.amount,
        });
      },
    };
  }, [locale, t]);
}
