/** Keeps coin data fresh for a screen, and writes sums in the user's currency. */
import type { CoinInfo } from '@pitlamp/core/coins/model';
import { blockValueUsd, createMoney } from '@pitlamp/core/coins/money';
import { MINUTE_MS } from '@pitlamp/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { NO_FIGURE } from '@/hooks/useOddsWords';
import { useRuntime } from '@/hooks/useRuntime';
import { useCoins } from '@/store/coins';
import { usePreferences } from '@/store/preferences';

/** The figures themselves are in `useCoins`, where they outlive the app. */
export function useCoinRefresh() {
  const { coins } = useRuntime();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['coins'],
    queryFn: () => coins.refresh(),
    enabled: useIsFocused(),
    refetchInterval: MINUTE_MS,
  });
  return { isPending, hasFailed: data === false, retry: () => refetch() };
}

export type CoinRefresh = ReturnType<typeof useCoinRefresh>;

export function useMoney() {
  const { locale } = useFormat();
  const currency = usePreferences((preferences) => preferences.currency);
  const rates = useCoins((state) => state.rates);
  return useMemo(() => createMoney(locale, currency, rates), [locale, currency, rates]);
}

/** A block's worth in money over its reward in coins, as the props of a figure. */
export function useBlockValue(coin: CoinInfo | undefined) {
  const { t } = useTranslation();
  const money = useMoney();
  const valueUsd = coin && blockValueUsd(coin);
  return {
    label: t('coins.blockValue'),
    value: valueUsd ? money.fromUsd(valueUsd) : NO_FIGURE,
    footnote: coin?.blockReward ? money.inCoins(coin.blockReward, coin.symbol) : undefined,
  };
}
