/** Tells apart the firmwares that grew out of ESP-Miner, which all answer at one path. */
import { fields, text, type Fields } from '../fields';

export type Family = 'nmaxe' | 'hammer' | 'lucky' | 'nerd' | 'axeos';

/** A printer may have a `DeviceModel` too. Any two of these make a miner, so one may go missing. */
const MINING_KEYS = ['ASICModel', 'hashRate', 'bestDiff', 'sharesAccepted', 'stratumURL'];

/** The order matters: each fork keeps the keys of the firmware that it grew from. */
export function familyOf(info: Fields): Family | null {
  const names = [fields(info.identity).hwModel, info.hwModel, info.boardVersion];
  if (names.some((name) => /^NMQ?Axe/.test(text(name) ?? ''))) return 'nmaxe';
  if ('bestDiffEver' in info || 'bestDiffEver' in fields(info.miner)) return 'nmaxe';
  if ('stratumURLUSED' in info) return 'nmaxe';
  if (MINING_KEYS.filter((key) => key in info).length < 2) return null;
  if ('DeviceModel' in info || 'sn_str' in info) return 'hammer';
  if ('minerModel' in info || 'initMiner' in info) return 'lucky';
  if ('overheat_temp' in info || 'jobInterval' in info) return 'nerd';
  return text(info.deviceModel)?.startsWith('Nerd') ? 'nerd' : 'axeos';
}
