/** AxeOS tuning, fan and pause. */
import type { Settings, WriteEffect } from '../../control';
import type { MinerLink } from '../../driver';
import type { Fields } from '../../fields';
import { getInfo, patch, peek, post, SETTINGS_PATH } from '../api';
import { flatChange, flatSheet } from '../flatSettings';
import { ASIC_PATH, listsIn, tuningOffers } from '../tuning';
import { boardOf } from './boards';
import { awaitsRetuning } from './idle';
import { isFrom } from './releases';

export const tuningOf = (info: Fields, asic: Fields) =>
  tuningOffers(listsIn(asic), boardOf(info)?.chip);

function isLive(info: Fields, { frequencyMhz, coreVoltageMv }: Settings) {
  const rampsFrequency = isFrom(info.ASICModel === 'BM1397' ? '2.12' : '2.6', info);
  return (!frequencyMhz || rampsFrequency) && (!coreVoltageMv || isFrom('2.3', info));
}

export async function readSettings(link: MinerLink) {
  const info = await getInfo(link, 'axeos');
  return flatSheet(info, tuningOf(info, await peek(link, ASIC_PATH)));
}

export async function writeSettings(link: MinerLink, change: Settings): Promise<WriteEffect> {
  if (change.paused !== undefined) {
    await post(link, change.paused ? '/api/system/pause' : '/api/system/resume');
    return 'live';
  }
  const info = await getInfo(link, 'axeos');
  // After an overheat, older firmware stays down until it is retuned, cleared and restarted.
  const isRetuned = Boolean(change.frequencyMhz ?? change.coreVoltageMv);
  const revives = isRetuned && awaitsRetuning(info);
  await patch(link, SETTINGS_PATH, {
    ...flatChange(info, change),
    ...(revives && { overheat_mode: 0 }),
  });
  return isLive(info, change) && !revives ? 'live' : 'after-restart';
}
