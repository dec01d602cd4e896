/** The totals and the miners, in one list that draws only what is on screen. */
import { listMiners } from '@pitlamp/core/fleet/listing';
import type { Miner } from '@pitlamp/core/fleet/model';
import { memo, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/Card';
import { HashrateChart } from '@/components/charts/HashrateChart';
import { ListTools } from '@/components/dashboard/ListTools';
import { TableHead, TableLine } from '@/components/dashboard/MinerTable';
import { MinerTile } from '@/components/dashboard/MinerTile';
import { Notices } from '@/components/dashboard/Notices';
import { TotalsCard } from '@/components/dashboard/TotalsCard';
import { EmptyState } from '@/components/EmptyState';
import { WatcherLine } from '@/components/hub/WatcherLine';
import { WhenRunning } from '@/components/RuntimeProvider';
import { Text } from '@/components/Text';
import { useFleet } from '@/hooks/useFleet';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { RuntimeContext } from '@/hooks/useRuntime';
import { usePreferences } from '@/store/preferences';

const MIN_CARD_WIDTH = 320;
const MAX_COLUMNS = 3;
/** Each item adds 6 more, which makes the gutter of 16 and the gap of 12. */
const PADDING = { padding: 10, paddingTop: 0 };
/** Every drawn row is redrawn at each poll, so only a screenful beyond each edge is kept ready. */
const WINDOW = { initialNumToRender: 7, windowSize: 3 };

const keyOf = ({ id }: Miner) => id;

const Overview = memo(function Overview() {
  return (
    <>
      <WhenRunning>
        <WatcherLine />
        <Notices />
      </WhenRunning>
      <View className="gap-3 md:flex-row">
        <View className="md:flex-1">
          <TotalsCard />
        </View>
        <View className="md:flex-1">
          <WhenRunning meanwhile={<Card className="h-[194px]" />}>
            <HashrateChart />
          </WhenRunning>
        </View>
      </View>
    </>
  );
});

export function FleetList() {
  const { t } = useTranslation();
  const pull = usePullToRefresh(useContext(RuntimeContext)?.fleet.refresh);
  const { layout, minerSort, minerFilter } = usePreferences();
  const [search, setSearch] = useState('');
  const total = useFleet((state) => state.miners.length);
  const miners = useFleet(
    useShallow((state) => listMiners(state, { search, minerSort, minerFilter }))
  );
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(width / (MIN_CARD_WIDTH * fontScale));
  const columns = layout === 'cards' ? Math.min(MAX_COLUMNS, Math.max(1, fitting)) : 1;

  const renderMiner = ({ item }: { item: Miner }) =>
    layout === 'cards' ? <MinerTile miner={item} columns={columns} /> : <TableLine miner={item} />;

  function showAll() {
    setSearch('');
    usePreferences.setState({ minerFilter: 'all' });
  }

  return (
    <FlatList
      key={`${layout} ${columns}`}
      data={miners}
      numColumns={columns}
      renderItem={renderMiner}
      keyExtractor={keyOf}
      contentContainerStyle={PADDING}
      {...WINDOW}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...pull} />}
      ListHeaderComponent={
        <>
          <View className="gap-3 p-1.5">
            <Overview />
            {(total > 1 || miners.length < total) && (
              <ListTools search={search} onSearch={setSearch} />
            )}
            {miners.length < total && (
              <Text variant="caption" tone="muted" aria-live="polite">
                {t('dashboard.list.showing', { shown: miners.length, total })}
              </Text>
            )}
          </View>
          {layout === 'table' && <TableHead />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('dashboard.noMatch.title')}
          action={{ label: t('dashboard.noMatch.action'), onPress: showAll }}
        />
      }
    />
  );
}
