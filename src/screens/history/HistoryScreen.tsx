/** The recorded history of one miner or of the fleet: a chart, its figures and the readings. */
import type { HistoryQuery } from '@pitlamp/core/history/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ChartCard } from '@/components/history/ChartCard';
import { ExportButton } from '@/components/history/ExportButton';
import { QueryControls } from '@/components/history/QueryControls';
import { ReadingTable } from '@/components/history/ReadingTable';
import { Screen } from '@/components/Screen';
import { useFleet } from '@/hooks/useFleet';
import { useAlgorithms, useSeries } from '@/hooks/useSeries';
import { useLimits } from '@/hooks/useTier';
import type { ScreenProps } from '@/types/navigation';

/** A choice gives way when its miner is deleted or the tier that allowed its range lapses. */
function useChosenQuery(firstMinerId: string | null) {
  const [chosen, setChosen] = useState<HistoryQuery>({
    minerId: firstMinerId,
    metric: 'hashrateThs',
    range: '1h',
  });
  const miner = useFleet(({ miners }) => miners.find(({ id }) => id === chosen.minerId));
  const minerId = miner?.id ?? null;
  const algorithms = useAlgorithms(minerId);
  const query: HistoryQuery = {
    minerId,
    metric: chosen.metric,
    range: useLimits().historyRanges.includes(chosen.range) ? chosen.range : '24h',
    algorithm: algorithms.find((algorithm) => algorithm === chosen.algorithm) ?? algorithms[0],
  };
  const choose = (change: Partial<HistoryQuery>) => setChosen({ ...chosen, ...change });
  return { query, miner, algorithms, choose };
}

export function HistoryScreen({ route, navigation }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const { query, miner, algorithms, choose } = useChosenQuery(route.params?.minerId ?? null);
  const state = useSeries(query);
  const hasMiners = useFleet(({ miners }) => miners.length > 0);
  const storageFailed = useFleet((fleet) => fleet.storageFailed);
  const subjectName = miner?.name ?? t('history.allMiners');

  if (!hasMiners) {
    return (
      <Screen title={t('history.title')}>
        <EmptyState
          icon="analytics-outline"
          title={t('history.noMiners')}
          action={{ label: t('history.addMiner'), onPress: () => navigation.navigate('AddMiner') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('history.title')}
      scroll={false}
      actions={<ExportButton state={state} subjectName={subjectName} />}
    >
      <ReadingTable state={state}>
        {storageFailed && <Banner tone="danger" title={t('history.notRecording')} />}
        <QueryControls query={query} algorithms={algorithms} onChange={choose} />
        <ChartCard
          state={state}
          subjectName={subjectName}
          onRangeChange={(range) => choose({ range })}
        />
      </ReadingTable>
    </Screen>
  );
}
