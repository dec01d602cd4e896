/** Controls Braiins OS. Builds without REST can only pause and resume. */
import type { MinerControl, PoolWrite, Settings, SettingsSheet } from '../../control';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, list, positive, text } from '../../fields';
import { order } from '../cgminer/ask';
import { editablePool, passwordOf, PLAIN_POOL_RULES } from '../pools';
import { askDevice, dig, hasRest, isPlainPoolList, rest, restPools } from './api';

const PAUSED_STATUS = 3;

async function readSettings(link: MinerLink): Promise<SettingsSheet> {
  if (!(await hasRest(link))) {
    return { current: { paused: (await askDevice(link)).isPaused }, offers: {} };
  }
  const api = rest(link);
  const paused = dig(await api.get('miner/details'), 'status') === PAUSED_STATUS;
  const tuner = await api.find('performance/tuner-state');
  const limits = dig(await api.find('configuration/constraints'), 'tuner_constraints.power_target');

  // A tuner that aims at a hashrate has no power target to change or to go back to.
  const powerTargetW = positive(dig(tuner, 'mode_state.powertargetmodestate.current_target.watt'));
  const min = positive(dig(limits, 'min.watt'));
  const max = positive(dig(limits, 'max.watt'));
  const stock = positive(dig(limits, 'default.watt')) ?? undefined;
  if (!powerTargetW || !min || !max) return { current: { paused }, offers: {} };
  return {
    current: { paused, powerTargetW },
    offers: { powerTargetW: { range: { min, max }, stock } },
  };
}

async function writeSettings(link: MinerLink, { paused, powerTargetW }: Settings) {
  if (powerTargetW !== undefined) {
    await rest(link).write('PUT', 'performance/power-target', { watt: Math.round(powerTargetW) });
  }
  if (paused !== undefined) {
    const action = paused ? 'pause' : 'resume';
    if (await hasRest(link)) await rest(link).write('PUT', `actions/${action}`);
    else await order(link, action);
  }
  return 'live' as const;
}

async function readPlainGroups(link: MinerLink) {
  const groups = await rest(link).get('pools');
  if (!isPlainPoolList(groups)) throw new MinerError('rejected');
  return list(groups);
}

async function readPools(link: MinerLink) {
  const pools = restPools(await readPlainGroups(link));
  if (!pools) throw new MinerError('garbled');
  return { pools: pools.map(editablePool), rules: PLAIN_POOL_RULES };
}

async function writePools(link: MinerLink, pools: PoolWrite[]) {
  const { name } = fields((await readPlainGroups(link))[0]);
  await rest(link).write('PUT', 'pools/batch', [
    {
      name: text(name) ?? 'Default',
      pools: pools.map((pool) => ({
        url: pool.url,
        user: pool.worker,
        password: passwordOf(pool),
      })),
      load_balance_strategy: { quota: { value: 1 } },
    },
  ]);
  return 'live' as const;
}

export const braiinsControl: MinerControl = {
  settings: { read: readSettings, write: writeSettings },
  pools: { read: readPools, write: writePools },
  async restart(link) {
    await rest(link).write('PUT', 'actions/reboot');
  },
  async identify(link) {
    const isBlinking = (await rest(link).find('actions/locate')) === true;
    await rest(link).write('PUT', 'actions/locate', !isBlinking);
  },
};
