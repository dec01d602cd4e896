/** What the fleet brings to the odds on one coin. */
import { COINS, type CoinSymbol } from '../coins/model';
import { highest } from '../firmware/fields';
import type { FleetState } from '../fleet/model';
import { fleetTotals } from '../fleet/totals';

export function fleetStake(state: Pick<FleetState, 'miners' | 'vitals'>, symbol: CoinSymbol) {
  const totals = fleetTotals(state).algorithms.find(
    ({ algorithm }) => algorithm === COINS[symbol].algorithm
  );
  // A share and a network difficulty mean something only for the coin that their miner is on.
  const onCoin = state.miners
    .filter(({ coin }) => coin === symbol)
    .map(({ id, name }) => ({ name, ...state.vitals[id] }));
  const [reporter] = onCoin
    .filter(({ details }) => details?.networkDifficulty)
    .sort((a, b) => (b.lastSeenAt ?? 0) - (a.lastSeenAt ?? 0));
  const networkDifficulty = reporter?.details?.networkDifficulty ?? null;
  // Of those that agree, name the first, so that the name does not change with every poll.
  const named =
    reporter && onCoin.find(({ details }) => details?.networkDifficulty === networkDifficulty);

  return {
    hashrateThs: totals?.hashrateThs ?? null,
    bestDiff: highest(onCoin.map(({ reading }) => reading?.bestDiff ?? null)),
    /** As the miner that answered last reports it. */
    networkDifficulty,
    reportedBy: named?.name ?? null,
  };
}

export type FleetStake = ReturnType<typeof fleetStake>;
