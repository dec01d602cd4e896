/** One coin's price, difficulty and block value, with their age. */
import type { CoinInfo } from '@pitlamp/core/coins/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Figure } from '@/components/Tile';
import { useBlockValue, useMoney } from '@/hooks/useCoinData';
import { useAge, useFormat } from '@/hooks/useFormat';
import { NO_FIGURE } from '@/hooks/useOddsWords';

export function CoinCard({ coin }: { coin: CoinInfo }) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney();
  const ageOf = useAge();
  const age = ageOf(Date.parse(coin.fetchedAt));
  const priceAge = ageOf(Date.parse(coin.priceFetchedAt ?? coin.fetchedAt));

  return (
    <Card role="group" aria-label={coin.name}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="strong" className="grow">
          {coin.name}
        </Text>
        <Badge label={coin.symbol} />
        <Badge label={t(`dashboard.algorithm.${coin.algorithm}`)} />
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-3">
        <Figure
          className="grow"
          label={t('coins.price')}
          value={coin.priceUsd ? money.fromUsd(coin.priceUsd) : NO_FIGURE}
        />
        <Figure
          className="min-w-14"
          label={t('coins.difficulty')}
          value={coin.difficulty ? format.difficulty(coin.difficulty) : NO_FIGURE}
        />
        <Figure className="min-w-20" {...useBlockValue(coin)} />
      </View>
      <Text variant="small" tone="muted">
        {age === priceAge
          ? t('coins.updated', { age })
          : t('coins.updatedApart', { age, priceAge })}
      </Text>
    </Card>
  );
}
