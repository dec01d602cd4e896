/** The props of a RefreshControl that spins for as long as `refresh` runs. */
import { useState } from 'react';

import { usePalette } from '@/hooks/useTheme';

export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const { text, card } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      if (!refresh) return;
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
    tintColor: text,
    colors: [text],
    progressBackgroundColor: card,
  };
}
