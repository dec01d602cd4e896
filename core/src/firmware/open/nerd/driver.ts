/** The firmware of the NerdAxe, NerdQAxe and NerdOCTAXE. */
import type { Driver } from '../../driver';
import { amount, divided, highest, list, positive, text, type Fields } from '../../fields';
import type { IdleCause } from '../../report';
import { getInfo, recogniseByInfo } from '../api';
import { capabilitiesOf, fanModeOf } from '../flatSettings';
import { isOverheated, reportOf } from '../readings';
import { rememberedAsic } from '../tuning';
import { isOn, temperature } from '../values';
import { tuningOf } from './boards';
import { nerdControl } from './control';
import { hasLostPools, poolsOf } from './pools';

/** No chip runs below this. */
const CORE_OFF_MV = 300;

const modelOf = (info: Fields) => text(info.deviceModel) ?? 'Nerd';

/** Early versions give only the means. */
const hashrateGhs = (info: Fields) =>
  amount('hashRate' in info ? info.hashRate : info.hashRate_10m);

const chipTempC = (info: Fields) => highest([info.temp, ...list(info.asicTemps)].map(temperature));

/** There is no flag for an overheat: `overheat_temp` is the limit, past which the core is cut. */
function idleCauseOf(info: Fields): IdleCause | null {
  const isCoreOff = (amount(info.coreVoltageActual) ?? Infinity) < CORE_OFF_MV;
  const isHot = (chipTempC(info) ?? 0) >= (positive(info.overheat_temp) ?? Infinity);
  if (isOverheated(info) || (isCoreOff && isHot)) return 'overheated';
  if (isOn(info.shutdown)) return 'paused';
  if (hasLostPools(info)) return 'no-pool';
  return isCoreOff && hashrateGhs(info) === 0 && isOn(info.sharesAccepted) ? 'fault' : null;
}

export const nerd: Driver = {
  id: 'nerd',
  label: 'NerdOS',
  kind: 'open-firmware',
  recognise: recogniseByInfo('nerd', modelOf),
  async read(link) {
    const info = await getInfo(link, 'nerd');
    const tuning = tuningOf(info, await rememberedAsic(link, info));
    const fan = fanModeOf(info) !== null;
    return reportOf(info, {
      identity: {
        model: modelOf(info),
        capabilities: capabilitiesOf(tuning, { fan, restart: true, pools: true }),
      },
      measures: {
        hashrateThs: divided(hashrateGhs(info), 1000),
        chipTempC: chipTempC(info),
        blockFound: isOn(info.foundBlocks),
      },
      details: {
        idleCause: idleCauseOf(info),
        blockCount: amount(info.totalFoundBlocks),
        pools: poolsOf(info),
      },
    });
  },
  control: nerdControl,
};
