/** Writes to a Nerd, which answers 200 to a value of the wrong type and ignores it. */
import type { MinerControl } from '../../control';
import type { Fields } from '../../fields';
import { getInfo, patch, peek, restart, SETTINGS_PATH } from '../api';
import { flatPoolChange, flatPoolRules } from '../flatPools';
import { flatChange, flatSheet } from '../flatSettings';
import { ASIC_PATH } from '../tuning';
import { isAtLeast } from '../values';
import { tuningOf } from './boards';
import { proofFor } from './oneTimeCode';
import { poolsOf } from './pools';

/** From this version on, the fan mode that used to mean automatic means full speed. */
const hasOnlyPid = (info: Fields) => isAtLeast(info.version, [1, 0, 31]);

/** What `autofanspeed` takes. A target of -1 marks a board without the PID mode. */
function fanModes(info: Fields) {
  if (hasOnlyPid(info)) return { manual: 0, auto: 2 };
  if ('pidTargetTemp' in info) return { manual: 0, auto: info.pidTargetTemp === -1 ? 1 : 2 };
  if (isAtLeast(info.version, [1, 0, 27])) return { manual: false, auto: true };
  return { manual: 0, auto: 1 };
}

export const nerdControl: MinerControl = {
  settings: {
    async read(link) {
      const info = await getInfo(link, 'nerd');
      const isFlatOut = hasOnlyPid(info) && info.autofanspeed === 1;
      const fan = isFlatOut ? { autofanspeed: 0, manualFanSpeed: 100 } : {};
      return flatSheet({ ...info, ...fan }, tuningOf(info, await peek(link, ASIC_PATH)));
    },
    async write(link, change) {
      const info = await getInfo(link, 'nerd');
      const autofanspeed = change.fanMode && fanModes(info)[change.fanMode];
      const body = { ...flatChange(info, change), autofanspeed };
      await patch(link, SETTINGS_PATH, body, await proofFor(link, info));
      return isAtLeast(info.version, [1, 0, 26]) || !change.frequencyMhz ? 'live' : 'after-restart';
    },
  },
  pools: {
    async read(link) {
      const info = await getInfo(link, 'nerd');
      return { pools: poolsOf(info), rules: flatPoolRules(info) };
    },
    async write(link, pools) {
      const info = await getInfo(link, 'nerd');
      await patch(link, SETTINGS_PATH, flatPoolChange(info, pools), await proofFor(link, info));
      return isAtLeast(info.version, [1, 0, 35]) ? 'live' : 'after-restart';
    },
  },
  async restart(link) {
    const info = await getInfo(link, 'nerd');
    // Later versions restart without a code. Should one refuse, the user is asked for it.
    const needsProof = link.oneTimeCode !== null || !isAtLeast(info.version, [1, 0, 36]);
    await restart(link, needsProof ? await proofFor(link, info) : {});
  },
};
