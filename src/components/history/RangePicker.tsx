/** The range buttons. Those past the user's tier show a lock. */
import { historyRangeSchema, type HistoryRange } from '@pitlamp/core/history/model';
import { useTranslation } from 'react-i18next';

import { Segmented, type ChoiceProps } from '@/components/Choice';
import { useLimits } from '@/hooks/useTier';

export function RangePicker(choice: Pick<ChoiceProps<HistoryRange>, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const { historyRanges } = useLimits();
  const options = historyRangeSchema.options.map((value) => ({
    value,
    label: t(`history.ranges.${value}`),
    locked: !historyRanges.includes(value),
  }));
  return <Segmented label={t('history.range')} options={options} {...choice} />;
}
