/** The firmware of the NMAxe, NMAxeGamma and NMQAxe++. No version of it gives a MAC. */
import type { Driver } from '../../driver';
import { amount, text, type Fields } from '../../fields';
import type { IdleCause } from '../../report';
import { getInfo, peek, recogniseByInfo } from '../api';
import { capabilitiesOf } from '../flatSettings';
import { reportOf } from '../readings';
import { isOn } from '../values';
import { tuningOf } from './boards';
import { miningOf, nmAxeControl } from './control';
import { flattened, poolsIn, shapeOf } from './shapes';

const modelOf = (flat: Fields) => text(flat.boardVersion) ?? 'NMAxe';

function idleCauseOf({ state, paused }: Fields): IdleCause | null {
  if (state === 'error') return 'fault';
  return isOn(paused) ? 'paused' : null;
}

export const nmAxe: Driver = {
  id: 'nmaxe',
  label: 'NMAxe',
  kind: 'open-firmware',
  recognise: recogniseByInfo('nmaxe', (info) => modelOf(flattened(info))),
  async read(link) {
    const info = await getInfo(link, 'nmaxe');
    const flat = flattened(info);
    const mining = await miningOf(link, info, peek);
    const capabilities = capabilitiesOf(tuningOf(flat, mining), {
      fan: true,
      restart: true,
      identify: shapeOf(info) === 'nested',
      pools: true,
    });
    return reportOf(flat, {
      identity: { model: modelOf(flat), capabilities },
      details: {
        idleCause: idleCauseOf(flat),
        blockCount: amount(flat.blkhits),
        pools: poolsIn(mining),
      },
    });
  },
  control: nmAxeControl,
};
