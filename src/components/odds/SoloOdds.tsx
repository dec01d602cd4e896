/** The Solo Odds pane: pick a coin and a hashrate, and see the chance of a block. */
import {
  COINS,
  coinSymbolSchema,
  type Algorithm,
  type CoinSymbol,
} from '@pitlamp/core/coins/model';
import { fleetStake } from '@pitlamp/core/odds/fleetStake';
import { soloOdds } from '@pitlamp/core/odds/odds';
import { readHashrate, type TypedHashrate } from '@pitlamp/core/odds/typedHashrate';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/Banner';
import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choice';
import { ChanceChart } from '@/components/odds/ChanceChart';
import { DifficultyFacts } from '@/components/odds/DifficultyFacts';
import { HashrateField } from '@/components/odds/HashrateField';
import { OddsTiles } from '@/components/odds/OddsTiles';
import { RateNote } from '@/components/odds/RateNote';
import type { CoinRefresh } from '@/hooks/useCoinData';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import { useCoins } from '@/store/coins';

/** What the user has changed. A hashrate holds only for the algorithm that it was typed for. */
export interface OddsChoices extends Partial<Record<Algorithm, TypedHashrate>> {
  symbol?: CoinSymbol;
}

interface Props {
  refresh: CoinRefresh;
  choices: OddsChoices;
  onChange: (change: OddsChoices) => void;
}

export function SoloOdds({ refresh, choices, onChange }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const minedCoin = useFleet(({ miners }) => miners.find(({ coin }) => coin)?.coin);
  const symbol = choices.symbol ?? minedCoin ?? 'BTC';
  const { name, algorithm, blockTimeS } = COINS[symbol];
  const coin = useCoins(({ coins }) => coins.find((known) => known.symbol === symbol));
  const stake = useFleet(useShallow((state) => fleetStake(state, symbol)));

  const typed = choices[algorithm];
  const read = typed && readHashrate(typed, locale);
  const typedThs = read?.ok ? read.value : null;
  const difficulty = coin?.difficulty ?? stake.networkDifficulty;
  const odds = soloOdds(typed ? typedThs : stake.hashrateThs, difficulty, blockTimeS);

  return (
    <>
      <Section title={name}>
        <Segmented
          label={t('odds.coin')}
          options={coinSymbolSchema.options.map((value) => ({ value, label: value }))}
          value={symbol}
          onChange={(picked) => onChange({ symbol: picked })}
        />
      </Section>
      <HashrateField
        key={algorithm}
        algorithmName={t(`dashboard.algorithm.${algorithm}`)}
        fleetThs={stake.hashrateThs}
        typed={typed}
        onChange={(hashrate) => onChange({ [algorithm]: hashrate })}
      />
      {!difficulty && !refresh.isPending && (
        <Banner
          tone="caution"
          title={t('odds.noDifficulty', { name })}
          action={{ label: t('common.retry'), onPress: refresh.retry }}
        />
      )}
      <OddsTiles odds={odds} coin={coin} />
      {!!coin?.priceUsd && <RateNote />}
      <DifficultyFacts symbol={symbol} coin={coin} difficulty={difficulty} stake={stake} />
      {odds && <ChanceChart expectedS={odds.expectedS} />}
    </>
  );
}
