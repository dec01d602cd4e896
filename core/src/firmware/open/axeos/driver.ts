/** AxeOS, the Bitaxe's firmware, and the forks that keep its API. */
import type { Driver } from '../../driver';
import { amount, text, type Fields } from '../../fields';
import type { IdleCause } from '../../report';
import { getInfo, peekInfo, post, restart } from '../api';
import { capabilitiesOf, fanModeOf } from '../flatSettings';
import { isOverheated, reportOf } from '../readings';
import { rememberedAsic } from '../tuning';
import { isOn } from '../values';
import { modelOf } from './boards';
import { poolControl, poolsOf } from './pools';
import { isFrom } from './releases';
import { settingsControl, tuningOf } from './settings';

/** These keys are there only during a fault. */
const faultOf = (info: Fields) => text(info.power_fault) ?? text(info.hardware_fault);

function idleCauseOf(info: Fields): IdleCause | null {
  if (isOverheated(info)) return 'overheated';
  if (faultOf(info)) return 'fault';
  return isOn(info.miningPaused) ? 'paused' : null;
}

/** A flag at first and a counter later. Both start again at each boot. */
const blocksOf = ({ blockFound }: Fields) =>
  typeof blockFound === 'boolean' ? Number(blockFound) : amount(blockFound);

export const axeOs: Driver = {
  id: 'axeos',
  label: 'AxeOS',
  kind: 'open-firmware',
  async recognise(link) {
    const info = await peekInfo(link, 'axeos');
    return info && { model: modelOf(info, await rememberedAsic(link, info)) };
  },
  async read(link) {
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
  },
  control: {
    settings: settingsControl,
    pools: poolControl,
    restart,
    identify: (link) => post(link, '/api/system/identify'),
  },
};
