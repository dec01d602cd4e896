/** Gathers what a backup holds. With a hub paired, the phone's engine has a copy of its fleet. */
import { listSavedPresets } from '../control/savedPresets';
import { listPoolConfigs } from '../control/storedPools';
import type { Engine } from '../fleet/engine';
import type { Clock } from '../ports/clock';
import type { Preferences } from '../preferences';
import type { Database } from '../storage/database';
import { MAX_POOLS_PER_MINER, type Backup } from './file';

interface Parts {
  engine: Pick<Engine, 'exportReplica'>;
  db: Database;
  clock: Clock;
}

/** Some firmware takes a pool's login inside its URL. */
const withoutLogin = (url: string) => url.replace(/\/\/.*@/, '//');

export async function gatherBackup(
  { engine, db, clock }: Parts,
  preferences: Preferences
): Promise<Backup> {
  const [storedPools, presets] = await Promise.all([listPoolConfigs(db), listSavedPresets(db)]);
  const { miners, rules, baselines, vitals } = engine.exportReplica();
  const rulesOf = (id: string | null) => rules.filter(({ minerId }) => minerId === id);

  function poolsOf(id: string) {
    const reported = vitals[id]?.details?.pools ?? [];
    const pools = reported.length ? reported : storedPools.filter(({ minerId }) => minerId === id);
    return pools
      .slice(0, MAX_POOLS_PER_MINER)
      .map(({ url, worker }) => ({ url: withoutLogin(url), worker }));
  }

  return {
    createdAt: new Date(clock.now()).toISOString(),
    miners: miners.map((miner) => ({
      ...miner,
      record: baselines[miner.id]?.record ?? null,
      widgetRow: preferences.widgetMinerIds.indexOf(miner.id) + 1 || null,
      pools: poolsOf(miner.id),
      rules: rulesOf(miner.id),
    })),
    rules: rulesOf(null),
    presets,
    preferences,
  };
}
