/** Writes to an NMAxe, at the paths and under the keys of its shape. */
import type { MinerControl, PoolRules, PoolWrite, Settings, WriteEffect } from '../../control';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, list, type Fields } from '../../fields';
import { get, getInfo, patch, peek, post, restart, SETTINGS_PATH } from '../api';
import { flatChange, flatSheet } from '../flatSettings';
import { BLANK_PASSWORD, POOL_TEXT_RULES } from '../poolRecord';
import { isAtLeast } from '../values';
import { tuningOf } from './boards';
import { flattened, poolsIn, shapeOf } from './shapes';

const MINING_PATH = '/api/setting/mining';
const PREFERENCE_PATH = '/api/setting/preference';

/** The pools and the option lists, which the nested shape moved out of the info. */
export const miningOf = async (link: MinerLink, info: Fields, ask = get) =>
  shapeOf(info) === 'nested' ? ask(link, MINING_PATH) : info;

async function fanOf(link: MinerLink, info: Fields) {
  if (shapeOf(info) !== 'nested') return {};
  const { auto, speed } = fields(list((await peek(link, PREFERENCE_PATH)).fans)[0]);
  return { autofanspeed: auto, fanspeed: speed };
}

async function sendSettings(link: MinerLink, info: Fields, change: Settings) {
  const shape = shapeOf(info);
  const flat = flatChange({}, change);
  if (shape === 'flat') return patch(link, SETTINGS_PATH, flat);
  const { frequency, coreVoltage, ...fan } = flat;
  const tuning = { asicFreqReq: frequency, asicVcoreReq: coreVoltage };
  if (shape === 'renamed') return patch(link, SETTINGS_PATH, { ...tuning, ...fan });

  if (change.fanMode ?? change.fanPct) {
    const fans = [{ id: 0, auto: fan.autofanspeed, speed: change.fanPct }];
    await patch(link, PREFERENCE_PATH, { fans });
  }
  if (frequency ?? coreVoltage) await patch(link, MINING_PATH, tuning);
}

function frequencyEffect(info: Fields): WriteEffect {
  if (shapeOf(info) === 'flat') return 'hidden-until-restart';
  return isAtLeast(flattened(info).version, [3, 0, 21]) ? 'live' : 'after-restart';
}

const poolRules = (info: Fields): PoolRules => ({
  ...POOL_TEXT_RULES,
  maxPools: 2,
  canRemove: false,
  supportsTls: true,
  keepsPassword: 'always',
  // Both pools must fit a request of 512 bytes, later 1,024.
  maxBytes:
    shapeOf(info) === 'flat'
      ? { url: 64, worker: 100, password: 24 }
      : { url: 128, worker: 192, password: 96 },
});

function poolChange(info: Fields, mining: Fields, pools: PoolWrite[]): Fields {
  const records = pools.map(({ fromSlot, url, worker, password }) => {
    // The firmware looks for these letters anywhere in the URL, not only in its scheme.
    if (/^stratum\+tcp:.*(ssl|tls)/.test(url)) {
      throw new MinerError('rejected', 'A host with "ssl" or "tls" in its name always gets TLS');
    }
    const kept = poolsIn(mining).find(({ slot }) => slot === fromSlot)?.password;
    return { url, user: worker, pwd: password ?? kept ?? BLANK_PASSWORD };
  });
  if (shapeOf(info) !== 'flat') return { stratum: { primary: records[0], fallback: records[1] } };
  return Object.fromEntries(
    records.flatMap(({ url, user, pwd }, slot) => [
      [`stratumURL${slot + 1}`, url],
      [`stratumUser${slot + 1}`, user],
      [`stratumPassword${slot + 1}`, pwd],
    ])
  );
}

export const nmAxeControl: MinerControl = {
  settings: {
    async read(link) {
      const info = await getInfo(link, 'nmaxe');
      const flat = { ...flattened(info), ...(await fanOf(link, info)) };
      return flatSheet(flat, tuningOf(flat, await miningOf(link, info)));
    },
    async write(link, change) {
      const info = await getInfo(link, 'nmaxe');
      await sendSettings(link, info, change);
      return change.frequencyMhz ? frequencyEffect(info) : 'live';
    },
  },
  pools: {
    async read(link) {
      const info = await getInfo(link, 'nmaxe');
      return { pools: poolsIn(await miningOf(link, info)), rules: poolRules(info) };
    },
    async write(link, pools) {
      const info = await getInfo(link, 'nmaxe');
      const change = poolChange(info, await miningOf(link, info), pools);
      await patch(link, shapeOf(info) === 'nested' ? MINING_PATH : SETTINGS_PATH, change);
      return 'hidden-until-restart';
    },
  },
  restart,
  identify: (link) => post(link, '/api/swarm/find'),
};
