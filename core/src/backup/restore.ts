/** Restores a backup. It only adds, and it adds all that it showed or nothing. */
import { emptyBaseline } from '../alerts/baseline';
import { identifyRule } from '../alerts/rules';
import { addSavedPresets, listSavedPresets } from '../control/savedPresets';
import { addPoolConfigs, listPoolConfigs } from '../control/storedPools';
import type { Fleet, FleetResult } from '../fleet/fleet';
import type { MergeOutcome, Roster } from '../fleet/transfer';
import { MAX_WIDGET_MINERS, type Preferences } from '../preferences';
import { fail, ok } from '../result';
import type { Database } from '../storage/database';
import type { Backup } from './file';

interface Parts {
  /** The fleet that the screens use, so that a paired hub takes the miners. */
  fleet: Pick<Fleet, 'state'> & {
    mergeRoster(
      roster: Roster,
      options: { source: 'backup'; preview?: boolean }
    ): FleetResult<MergeOutcome>;
  };
  db: Database;
  newId: () => string;
}

export type MinerFate = 'new' | 'known' | 'left-out';

export interface RestorePreview {
  miners: { name: string; model: string; fate: MinerFate }[];
  poolCount: number;
  ruleCount: number;
  presetCount: number;
}

type Entry = Backup['miners'][number] & { id: string };

function rosterOf(entries: Entry[], generalRules: Backup['rules']): Roster {
  const rulesFor = (minerId: string | null, rules: Backup['rules']) =>
    rules.map((rule) => identifyRule({ ...rule, minerId }));
  return {
    miners: entries.map(({ record, widgetRow, pools, rules, ...miner }, sortOrder) => ({
      ...miner,
      sortOrder,
      mutedUntil: null,
    })),
    rules: rulesFor(null, generalRules).concat(
      entries.flatMap(({ id, rules }) => rulesFor(id, rules))
    ),
    baselines: Object.fromEntries(
      entries.map(({ id, record }) => [id, { ...emptyBaseline(id), record }])
    ),
  };
}

async function missingPools({ db, newId }: Parts, entries: Entry[], { ids }: MergeOutcome) {
  const served = new Set((await listPoolConfigs(db)).map(({ minerId }) => minerId));
  return entries.flatMap(({ id, pools }) => {
    const minerId = ids[id];
    if (!minerId || served.has(minerId)) return [];
    served.add(minerId);
    return pools.map((pool, index) => ({
      ...pool,
      id: newId(),
      minerId,
      priority: index + 1,
      isActive: false,
    }));
  });
}

async function missingPresets({ db, newId }: Parts, presets: Backup['presets']) {
  const keyOf = ({ model, name }: Backup['presets'][number]) => JSON.stringify([model, name]);
  const missing = new Map(presets.map((preset) => [keyOf(preset), preset]));
  for (const preset of await listSavedPresets(db)) missing.delete(keyOf(preset));
  return [...missing.values()].map((preset) => ({ ...preset, id: newId() }));
}

async function plan(parts: Parts, backup: Backup) {
  const entries = backup.miners.map((miner) => ({ ...miner, id: parts.newId() }));
  const roster = rosterOf(entries, backup.rules);
  const merge = await parts.fleet.mergeRoster(roster, { source: 'backup', preview: true });
  if (!merge.ok) return merge;
  const pools = await missingPools(parts, entries, merge.value);
  const presets = await missingPresets(parts, backup.presets);
  return ok({ entries, roster, outcome: merge.value, pools, presets });
}

const orStorageFailure = <T>(work: () => FleetResult<T>): FleetResult<T> =>
  work().catch(() => fail({ reason: 'storage' }));

export const previewRestore = (parts: Parts, backup: Backup) =>
  orStorageFailure<RestorePreview>(async () => {
    const planned = await plan(parts, backup);
    if (!planned.ok) return planned;
    const { entries, outcome, pools, presets } = planned.value;
    const fateOf = (id: string): MinerFate =>
      outcome.added.includes(id) ? 'new' : id in outcome.ids ? 'known' : 'left-out';
    return ok({
      miners: entries.map(({ id, name, model }) => ({ name, model, fate: fateOf(id) })),
      poolCount: pools.length,
      ruleCount: outcome.rulesAdded,
      presetCount: presets.length,
    });
  });

const widgetMinersOf = (entries: Entry[], { ids }: MergeOutcome) => {
  const shown = entries
    .filter(({ widgetRow }) => widgetRow)
    .sort((a, b) => Number(a.widgetRow) - Number(b.widgetRow))
    .flatMap(({ id }) => ids[id] ?? []);
  return [...new Set(shown)].slice(0, MAX_WIDGET_MINERS);
};

/** Resolves with the backup's preferences, fitted to this phone, for the caller to apply. */
export const restore = (parts: Parts, backup: Backup) =>
  orStorageFailure<Partial<Preferences>>(async () => {
    const { db, fleet } = parts;
    const hasHistory = fleet.state.getState().miners.length > 0;
    const planned = await plan(parts, backup);
    if (!planned.ok) return planned;
    const { entries, roster, pools, presets } = planned.value;

    // The phone's own rows go first, because a merge on a hub cannot be taken back.
    await db.transaction().execute(async (trx) => {
      await addPoolConfigs(trx, pools);
      await addSavedPresets(trx, presets);
    });
    const merged = await fleet.mergeRoster(roster, { source: 'backup' });
    if (!merged.ok) {
      const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
      await db.deleteFrom('poolConfigs').where('id', 'in', idsOf(pools)).execute();
      await db.deleteFrom('presets').where('id', 'in', idsOf(presets)).execute();
      return merged;
    }

    const { historyRetentionDays, ...choices } = backup.preferences;
    const widgetMinerIds = widgetMinersOf(entries, merged.value);
    return ok({
      ...choices,
      // A shorter retention would prune the history that is already here.
      ...(hasHistory ? {} : { historyRetentionDays }),
      ...(widgetMinerIds.length ? { widgetMinerIds } : {}),
    });
  });
