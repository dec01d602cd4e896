/** The fleet's totals. Unlike hashrates are never added up, and a missing figure is never zero. */
import { algorithmSchema, type Algorithm } from '../coins/model';
import { highest, present, total } from '../firmware/fields';
import { efficiencyOf } from '../firmware/report';
import { countedHashrateThs, isOnline } from './health';
import type { FleetState, Vitals } from './model';

export interface AlgorithmTotals {
  algorithm: Algorithm;
  /** 0 with no miner online; `null` if those online report none. */
  hashrateThs: number | null;
  /** Over the online miners that report both power and hashrate. */
  efficiencyJth: number | null;
  /** All-time, so offline miners count. */
  bestDiff: number | null;
}

export interface FleetTotals {
  /** SHA-256, unless the fleet has none. */
  headline: AlgorithmTotals;
  /** Each algorithm in the fleet, the headline first. */
  algorithms: AlgorithmTotals[];
  /** Over all algorithms. 0 with no miner online; `null` if those online report none. */
  powerW: number | null;
  /** How many of the online miners report power. */
  powerReportedBy: number;
  onlineCount: number;
  minerCount: number;
}

const sum = (values: (number | null)[]) => (values.length ? total(values) : 0);

const powerOf = ({ reading }: Vitals) => reading?.powerW ?? null;

function algorithmTotals(algorithm: Algorithm, all: Vitals[]): AlgorithmTotals {
  const online = all.filter(isOnline);
  const metered = online.filter((one) => powerOf(one) !== null && countedHashrateThs(one) !== null);
  return {
    algorithm,
    hashrateThs: sum(online.map(countedHashrateThs)),
    efficiencyJth: efficiencyOf(sum(metered.map(powerOf)), sum(metered.map(countedHashrateThs))),
    bestDiff: highest(all.map(({ reading }) => reading?.bestDiff ?? null)),
  };
}

export function fleetTotals({
  miners,
  vitals,
}: Pick<FleetState, 'miners' | 'vitals'>): FleetTotals {
  const vitalsOf = (some: typeof miners) => some.flatMap(({ id }) => vitals[id] ?? []);
  const algorithms = algorithmSchema.options.flatMap((algorithm) => {
    const alike = miners.filter((miner) => miner.algorithm === algorithm);
    return alike.length ? [algorithmTotals(algorithm, vitalsOf(alike))] : [];
  });
  const powers = vitalsOf(miners).filter(isOnline).map(powerOf);
  return {
    headline: algorithms[0] ?? algorithmTotals('sha256d', []),
    algorithms,
    powerW: sum(powers),
    powerReportedBy: present(powers).length,
    onlineCount: powers.length,
    minerCount: miners.length,
  };
}
