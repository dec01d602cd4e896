/** Which miners a list shows, and in what order. */
import type { Preferences } from '../preferences';
import { isDown, isOnline, minerHealth, type MinerHealth } from './health';
import { NO_VITALS, type FleetState, type Miner, type Vitals } from './model';

interface Entry {
  miner: Miner;
  vitals: Vitals;
  health: MinerHealth;
}

type Order = (a: Entry, b: Entry) => number;

const hasWarning = ({ health }: Entry) => health.badges.some(({ tone }) => tone !== 'muted');

const FILTERS: Record<Preferences['minerFilter'], (entry: Entry) => boolean> = {
  all: () => true,
  online: ({ vitals }) => isOnline(vitals),
  offline: ({ vitals }) => isDown(vitals),
  warnings: hasWarning,
};

/** Miners without the figure go last. */
const highestFirst =
  (figureOf: (entry: Entry) => number | null | undefined): Order =>
  (a, b) =>
    (figureOf(b) ?? -1) - (figureOf(a) ?? -1);

let collator: Intl.Collator | undefined;

const ORDERS: Record<Preferences['minerSort'], Order> = {
  own: () => 0,
  attention: highestFirst(
    (entry) => Number(hasWarning(entry)) * 2 + Number(isOnline(entry.vitals))
  ),
  name: (a, b) =>
    (collator ??= new Intl.Collator(undefined, { numeric: true })).compare(
      a.miner.name,
      b.miner.name
    ),
  hashrate: highestFirst(({ health }) => health.hashrateThs),
  temperature: highestFirst(({ health, vitals }) => (isOnline(vitals) ? health.hottestC : null)),
  bestDiff: highestFirst(({ vitals }) => vitals.reading?.bestDiff),
};

/** Without case or accents, so that "buro" finds "Büro". */
const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function matches({ name, model, host }: Miner, words: string[]) {
  const known = folded(`${name} ${model} ${host}`);
  return words.every((word) => known.includes(word));
}

export interface Listing extends Pick<Preferences, 'minerSort' | 'minerFilter'> {
  search: string;
}

/** Ties keep the user's own order. */
export function listMiners(
  state: Pick<FleetState, 'miners' | 'vitals' | 'rules'>,
  { search, minerSort, minerFilter }: Listing
): Miner[] {
  const words = folded(search).split(/\s+/);
  return state.miners
    .filter((miner) => !search || matches(miner, words))
    .map((miner) => {
      const vitals = state.vitals[miner.id] ?? NO_VITALS;
      return { miner, vitals, health: minerHealth(miner, vitals, state.rules) };
    })
    .filter(FILTERS[minerFilter])
    .sort(ORDERS[minerSort])
    .map(({ miner }) => miner);
}
