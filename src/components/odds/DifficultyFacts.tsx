/** The difficulty behind the odds, where it is from, and how near the fleet has come to it. */
import type { CoinInfo, CoinSymbol } from '@pitlamp/core/coins/model';
import type { FleetStake } from '@pitlamp/core/odds/fleetStake';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Card';
import { Tile, TileGrid } from '@/components/Tile';
import { useAge, useFormat } from '@/hooks/useFormat';
import { NO_FIGURE, useOddsWords } from '@/hooks/useOddsWords';

interface Props {
  symbol: CoinSymbol;
  coin: CoinInfo | undefined;
  difficulty: number | null;
  stake: FleetStake;
}

export function DifficultyFacts({ symbol, coin, difficulty, stake }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useOddsWords();
  const age = useAge();
  const { bestDiff, reportedBy } = stake;

  function source() {
    if (coin?.difficulty) return t('coins.updated', { age: age(Date.parse(coin.fetchedAt)) });
    return reportedBy ? t('odds.reportedBy', { name: reportedBy, symbol }) : t('coins.unavailable');
  }

  function nearness() {
    if (!bestDiff) return t('odds.noShare', { symbol });
    return difficulty
      ? t('odds.shareOfBlock', { share: words.percent(bestDiff / difficulty) })
      : undefined;
  }

  return (
    <Section title={t('odds.howNear')}>
      <TileGrid>
        <Tile
          label={t('odds.bestShare')}
          value={bestDiff ? format.difficulty(bestDiff) : NO_FIGURE}
          footnote={nearness()}
        />
        <Tile
          label={t('odds.networkDifficulty')}
          value={difficulty ? format.difficulty(difficulty) : NO_FIGURE}
          footnote={source()}
        />
      </TileGrid>
    </Section>
  );
}
