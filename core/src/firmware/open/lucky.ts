/** Lucky Miner's own firmware, an early AxeOS. Its source is closed, so nothing is written to it. */
import type { Driver } from '../driver';
import { text, type Fields } from '../fields';
import { getInfo, recogniseByInfo } from './api';
import { flatPools } from './flatPools';
import { isOverheated, reportOf } from './readings';

const modelOf = (info: Fields) => `Lucky Miner ${text(info.minerModel) ?? ''}`.trim();

export const luckyMiner: Driver = {
  id: 'lucky-miner',
  label: 'Lucky Miner',
  kind: 'open-firmware',
  recognise: recogniseByInfo('lucky', modelOf),
  async read(link) {
    const info = await getInfo(link, 'lucky');
    return reportOf(info, {
      identity: { model: modelOf(info) },
      details: { idleCause: isOverheated(info) ? 'overheated' : null, pools: flatPools(info) },
    });
  },
};
