/** Everything that changes a miner. Screens preview a change, have it confirmed, then apply it. */
import type { Settings, SettingsSheet } from '../firmware/control';
import type { Login } from '../firmware/driver';
import { writeLogin } from '../fleet/logins';
import { done, fail, ok, type Result } from '../result';
import { planCommand } from './commandPlans';
import { TUNING_KEYS, type Obstacle } from './model';
import type { ControlParts } from './parts';
import type { Job, Planned, Preview, Sight } from './plan';
import { createPools, planPools, type PoolsChange } from './pools';
import { builtInPresets, type Preset } from './presets';
import { listSavedPresets } from './savedPresets';
import { planSettings } from './settingsPlan';
import { createTrials } from './trial/trials';
import { createUpkeep } from './upkeep';
import { createVisits, type Credentials } from './visits';
import { createWritePath, type Written } from './writePath';

export type Change =
  | { kind: 'settings'; settings: Settings }
  | PoolsChange
  | { kind: 'trial'; preset: Preset }
  | { kind: 'restart' | 'identify' };

export interface SettingsView extends SettingsSheet {
  presets: Preset[];
}

export function createControl(parts: ControlParts) {
  const visits = createVisits(parts);
  const write = createWritePath(parts, visits);
  const trials = createTrials(parts, visits, write);
  const upkeep = createUpkeep(parts, async (minerId) => {
    if (await trials.isOpen(minerId)) await trials.goBack(minerId);
    await trials.dismiss(minerId);
    visits.forget(minerId);
  });
  const pools = createPools(parts, visits, write, upkeep.whileListed);

  async function plan(minerId: string, change: Change, sight: Sight): Promise<Planned> {
    if (change.kind === 'pools') return planPools(change, sight);
    if (change.kind !== 'settings' && change.kind !== 'trial')
      return planCommand(change.kind, sight);
    const retunes =
      change.kind === 'trial' || TUNING_KEYS.some((key) => change.settings[key] !== undefined);
    if (retunes && (await trials.isOpen(minerId))) return fail({ reason: 'trial-running' });
    return change.kind === 'trial'
      ? trials.plan(minerId, change.preset, sight)
      : planSettings(change.settings, sight);
  }

  const jobFor = (minerId: string, change: Change): Job => ({
    topic: change.kind === 'trial' ? 'settings' : change.kind,
    plan: (sight) => plan(minerId, change, sight),
  });

  /** A hub keeps logins for its own polling, so this phone needs a copy for its writes. */
  async function keepLogin(minerId: string, login: Login) {
    await writeLogin(parts.secrets, minerId, login).catch(() => undefined);
    await parts.fleet.editMiner(minerId, { login });
  }

  function send(minerId: string, change: Change, credentials: Credentials) {
    if (change.kind === 'pools') return pools.apply(minerId, change, credentials);
    if (change.kind === 'trial') return trials.start(minerId, change.preset, credentials);
    return write(minerId, jobFor(minerId, change), credentials);
  }

  return {
    async readSettings(minerId: string): Promise<Result<SettingsView, Obstacle>> {
      const sight = await visits.look(minerId, 'settings');
      if (!sight.ok) return sight;
      const { settings, report } = sight.value;
      const saved = await listSavedPresets(parts.db, report.identity.model).catch(() => []);
      const own = saved.map(({ name, tuning }) => ({ label: { name }, tuning }));
      return ok({ ...settings, presets: [...builtInPresets(settings), ...own] });
    },
    readPools: pools.read,

    /** What `apply` would do to the miner as it is now. It sends nothing. */
    async preview(minerId: string, change: Change): Promise<Result<Preview, Obstacle>> {
      const job = jobFor(minerId, change);
      const sight = await visits.look(minerId, job.topic);
      const planned = sight.ok ? await job.plan(sight.value) : sight;
      if (!planned.ok) return planned;
      return ok({ summary: planned.value.summary, cautions: planned.value.cautions });
    },

    /** A login that gets the change through is kept. */
    async apply(minerId: string, change: Change, credentials: Credentials = {}): Promise<Written> {
      const written = await send(minerId, change, credentials);
      if (written.ok && credentials.login) await keepLogin(minerId, credentials.login);
      return written;
    },

    /** For a miner that wants a login even to be read. It is kept if the miner takes it. */
    async logIn(minerId: string, login: Login): Promise<Result<void, Obstacle>> {
      const sight = await visits.look(minerId, 'settings', login);
      if (!sight.ok) return sight;
      await keepLogin(minerId, login);
      return done;
    },

    trials,
    close() {
      trials.close();
      upkeep.close();
    },
  };
}

export type Control = ReturnType<typeof createControl>;
