/** Picks whose history is shown, of which metric, over which range. */
import type { Algorithm } from '@pitlamp/core/coins/model';
import type { HistoryQuery } from '@pitlamp/core/history/model';
import { goesByAlgorithm, METRICS } from '@pitlamp/core/history/sample';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { Segmented } from '@/components/Choice';
import { RangePicker } from '@/components/history/RangePicker';
import { PickerRow } from '@/components/PickerRow';
import { useFleet } from '@/hooks/useFleet';

interface Props {
  query: HistoryQuery;
  algorithms: Algorithm[];
  onChange: (change: Partial<HistoryQuery>) => void;
}

export function QueryControls({ query, algorithms, onChange }: Props) {
  const { t } = useTranslation();
  const miners = useFleet((state) => state.miners);
  return (
    <>
      <RowGroup>
        <PickerRow
          label={t('history.subject')}
          value={query.minerId}
          options={[
            { value: null, label: t('history.allMiners') },
            ...miners.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(minerId) => onChange({ minerId })}
        />
      </RowGroup>
      <Segmented
        label={t('history.metric')}
        value={query.metric}
        options={METRICS.map((value) => ({ value, label: t(`history.shortMetrics.${value}`) }))}
        onChange={(metric) => onChange({ metric })}
      />
      {algorithms.length > 1 && goesByAlgorithm(query.metric) && (
        <Segmented
          label={t('history.algorithm')}
          value={query.algorithm}
          options={algorithms.map((value) => ({ value, label: t(`dashboard.algorithm.${value}`) }))}
          onChange={(algorithm) => onChange({ algorithm })}
        />
      )}
      <RangePicker value={query.range} onChange={(range) => onChange({ range })} />
    </>
  );
}
