/** The expected time to a block, the chances, and what a block is worth. */
import type { CoinInfo } from '@pitlamp/core/coins/model';
import type { Odds } from '@pitlamp/core/odds/odds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Tile, TileGrid } from '@/components/Tile';
import { useBlockValue } from '@/hooks/useCoinData';
import { NO_FIGURE, useOddsWords } from '@/hooks/useOddsWords';

export function OddsTiles({ odds, coin }: { odds: Odds | null; coin: CoinInfo | undefined }) {
  const { t } = useTranslation();
  const words = useOddsWords();
  return (
    <View className="gap-2">
      <Card role="group" aria-label={t('odds.expectedTime')}>
        <Text variant="label">{t('odds.expectedTime')}</Text>
        <Text variant="title" className="font-mono">
          {odds ? words.duration(odds.expectedS) : NO_FIGURE}
        </Text>
        <Text variant="small" tone="muted">
          {t('odds.estimateOnly')}
        </Text>
      </Card>
      <TileGrid>
        {(['block', 'day', 'year'] as const).map((window) => (
          <Tile
            key={window}
            label={t(`odds.chancePer.${window}`)}
            value={odds ? words.oneIn(odds.chances[window]) : NO_FIGURE}
            footnote={odds ? words.chance(odds.chances[window]) : undefined}
          />
        ))}
        <Tile {...useBlockValue(coin)} />
      </TileGrid>
    </View>
  );
}
