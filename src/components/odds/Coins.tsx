/** The Coins pane: the latest figures, or the saved ones when the backend does not answer. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CoinCard } from '@/components/odds/CoinCard';
import { CurrencyRow } from '@/components/odds/CurrencyRow';
import { RateNote } from '@/components/odds/RateNote';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { CoinRefresh } from '@/hooks/useCoinData';
import { useCoins } from '@/store/coins';

export function Coins({ refresh }: { refresh: CoinRefresh }) {
  const { t } = useTranslation();
  const coins = useCoins((state) => state.coins);
  const retry = { label: t('common.retry'), onPress: refresh.retry };

  if (coins.length === 0 && refresh.isPending) return <Skeleton className="h-36" />;
  if (coins.length === 0) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('coins.unavailable')}
        body={t(refresh.hasFailed ? 'coins.checkConnection' : 'coins.noneListed')}
        action={retry}
      />
    );
  }
  return (
    <>
      {refresh.hasFailed && (
        <Banner
          tone="caution"
          icon="cloud-offline-outline"
          title={t('coins.saved')}
          action={retry}
        />
      )}
      <RowGroup>
        <CurrencyRow />
      </RowGroup>
      <RateNote />
      <View className="gap-3">
        {coins.map((coin) => (
          <CoinCard key={coin.symbol} coin={coin} />
        ))}
        <Text variant="caption" tone="muted">
          {t('coins.blockValueNote')}
        </Text>
      </View>
    </>
  );
}
