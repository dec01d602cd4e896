/** AxeOS, the Bitaxe's firmware, and the forks that keep its API. */
import type { Driver, MinerLink } from '../../driver';
import { amount, type Fields } from '../../fields';
import { getInfo, INFO_PATH, infoIn, post, restart } from '../api';
import { capabilitiesOf, fanModeOf } from '../flatSettings';
import { reportOf } from '../readings';
import { rememberedAsic } from '../tuning';
import { isOn } from '../values';
import { modelOf } from './boards';
import { faultOf, idleCauseOf } from './idle';
import { wantsPassword, withPassword } from './password';
import { poolsOf, readPools, writePools } from './pools';
import { isFrom } from './releases';
import { readSettings, tuningOf, writeSettings } from './settings';

/** A flag at first and a counter later. Both start again at each boot. */
const blocksOf = ({ blockFound }: Fields) =>
  typeof blockFound === 'boolean' ? Number(blockFound) : amount(blockFound);

async function recognise(link: MinerLink) {
  const reply = await link.http(INFO_PATH);
  if (wantsPassword(reply)) return { model: null };
  const info = infoIn(reply, 'axeos');
  return info && { model: modelOf(info, await rememberedAsic(link, info)) };
}

async function read(link: MinerLink) {
  const info = await getInfo(link, 'axeos');
  const asic = await rememberedAsic(link, info);
  const capabilities = capabilitiesOf(tuningOf(info, asic), {
    fan: fanModeOf(info) !== null,
    pause: isFrom('2.14', info),
    restart: true,
    identify: isFrom('2.12', info),
    pools: true,
  });
  return reportOf(info, {
    identity: { model: modelOf(info, asic), capabilities },
    measures: { blockFound: isOn(info.blockFound) },
    details: {
      idleCause: idleCauseOf(info),
      faultText: faultOf(info),
      blockCount: blocksOf(info),
      pools: poolsOf(info),
    },
  });
}

export const axeOs: Driver = {
  id: 'axeos',
  label: 'AxeOS',
  kind: 'open-firmware',
  login: { factory: null },
  recognise,
  read: withPassword(read),
  control: {
    settings: { read: withPassword(readSettings), write: withPassword(writeSettings) },
    pools: { read: withPassword(readPools), write: withPassword(writePools) },
    restart: withPassword(restart),
    identify: withPassword((link) => post(link, '/api/system/identify')),
  },
};
