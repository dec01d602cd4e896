/** Controls an Antminer through its web scripts. */
import type { MinerControl, PoolWrite, Settings } from '../../control';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, list } from '../../fields';
import { askPools } from '../cgminer/common';
import { unlessClosed } from '../closedPort';
import { PLAIN_POOL_RULES, savedPools, slotsToSave } from '../pools';
import { cgi, readSystemInfo } from '../web/cgi';
import { readConfig, WORK_MODES, writeConfig } from './config';
import { hardwareOf } from './models';

/** A shell script saves the fields, and does not quote them. */
const POOL_RULES = { ...PLAIN_POOL_RULES, forbiddenCharacters: ' "\\' };

const hasJsonConfig = async (link: MinerLink) =>
  hardwareOf((await readSystemInfo(link)).model ?? '').hasJsonConfig;

/** The configuration as it is this moment, if it is safe to write back. */
async function configToChange(link: MinerLink) {
  if (!(await hasJsonConfig(link))) throw new MinerError('rejected');
  const config = await readConfig(link);
  // A miner that is booting answers with a blank one.
  if (list(config.pools).length === 0) throw new MinerError('garbled');
  return config;
}

async function readSettings(link: MinerLink) {
  if (!(await hasJsonConfig(link))) return { current: {}, offers: {} };
  return { current: { paused: (await readConfig(link)).mode === WORK_MODES.sleep }, offers: {} };
}

async function writeSettings(link: MinerLink, { paused }: Settings) {
  if (paused === undefined) throw new MinerError('rejected');
  const config = await configToChange(link);
  if (savedPools(config.pools, null).length === 0) throw new MinerError('garbled');
  // Sleep takes the place of the mode, so waking would raise a low-power miner to full power.
  if (!Object.values(WORK_MODES).includes(config.mode)) {
    throw new MinerError('rejected', 'A pause would reset its power mode to normal');
  }
  await writeConfig(link, { ...config, mode: paused ? WORK_MODES.sleep : WORK_MODES.normal });
  return 'live' as const;
}

async function readPools(link: MinerLink) {
  const { pools } = await configToChange(link);
  return { pools: savedPools(pools, await unlessClosed(askPools(link))), rules: POOL_RULES };
}

async function writePools(link: MinerLink, pools: PoolWrite[]) {
  await writeConfig(link, { ...(await configToChange(link)), pools: slotsToSave(pools) });
  return 'live' as const;
}

export const antminerControl: MinerControl = {
  settings: { read: readSettings, write: writeSettings },
  pools: { read: readPools, write: writePools },
  async restart(link) {
    await cgi(link).write((await hasJsonConfig(link)) ? 'POST' : 'GET', 'reboot');
  },
  async identify(link) {
    const { blink } = fields(await cgi(link).get('get_blink_status'));
    const isBlinking = blink === true || blink === 'true';
    await cgi(link).write('POST', 'blink', { blink: String(!isBlinking) });
  },
};
