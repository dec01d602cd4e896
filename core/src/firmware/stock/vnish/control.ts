/** Controls VNish through REST. */
import type { MinerControl, PoolWrite, Settings, WriteEffect } from '../../control';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, isFields, list, parseJson, present, text, type Fields } from '../../fields';
import { unlessClosed } from '../closedPort';
import { PLAIN_POOL_RULES, savedPools, slotsToSave } from '../pools';
import { askUserPools, idleCauseOf, rest } from './api';

/** Runs the miner on whatever frequency and voltage were last set by hand. */
const NO_PRESET = 'disabled';

/** Most presets are named by their bare wattage. */
const modeOf = (preset: string) => preset.replace(/^\d+$/, '$& W');
const presetOf = (mode: string) => mode.replace(/^(\d+) W$/, '$1');

const readSaved = async (link: MinerLink) => fields(fields(await rest(link).get('settings')).miner);

async function save(link: MinerLink, miner: Fields): Promise<WriteEffect> {
  const reply = fields(parseJson(await rest(link).write('POST', 'settings', { miner })));
  return reply.restart_required || reply.reboot_required ? 'after-restart' : 'live';
}

async function readSettings(link: MinerLink) {
  const status = fields(await rest(link).get('status'));
  const preset = text(fields((await readSaved(link)).overclock).preset);
  const offered = list(await rest(link).get('autotune/presets'))
    .map(fields)
    .filter((one) => one.name === preset || (!one.modded_psu_required && one.name !== NO_PRESET));
  return {
    current: {
      paused: idleCauseOf(status.miner_state) === 'paused',
      workMode: preset ? modeOf(preset) : undefined,
    },
    offers: { workMode: present(offered.map(({ name }) => text(name))).map(modeOf) },
  };
}

async function writeSettings(link: MinerLink, { workMode, paused }: Settings) {
  if (paused !== undefined) await rest(link).write('POST', `mining/${paused ? 'stop' : 'start'}`);
  if (!workMode) return 'live';
  // The whole object goes back, or the firmware resets what was left out.
  const { overclock } = await readSaved(link);
  if (!isFields(overclock)) throw new MinerError('garbled');
  return save(link, { overclock: { ...overclock, preset: presetOf(workMode) } });
}

async function readPools(link: MinerLink) {
  const { pools } = await readSaved(link);
  if (!Array.isArray(pools)) throw new MinerError('garbled');
  const running = await unlessClosed(askUserPools(link));
  return { pools: savedPools(pools, running), rules: PLAIN_POOL_RULES };
}

function writePools(link: MinerLink, pools: PoolWrite[]) {
  const bare = pools.map((pool) => ({ ...pool, url: pool.url.replace('stratum+tcp://', '') }));
  return save(link, { pools: slotsToSave(bare) });
}

export const vnishControl: MinerControl = {
  settings: { read: readSettings, write: writeSettings },
  pools: { read: readPools, write: writePools },
  async restart(link) {
    await rest(link).write('POST', 'system/reboot');
  },
  async identify(link) {
    // Some builds flip the light whatever the body says, so the body asks for just that.
    const isBlinking = fields(await rest(link).get('status')).find_miner === true;
    await rest(link).write('POST', 'find-miner', { on: !isBlinking });
  },
};
