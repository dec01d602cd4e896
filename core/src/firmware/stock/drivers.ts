/** The drivers for makers' own firmware and its commercial replacements. */
import type { Driver } from '../driver';
import { antminer } from './antminer/driver';
import { avalon } from './avalon/driver';
import { braiins } from './braiins/driver';
import { elphapex } from './elphapex/driver';
import { luxos } from './luxos/driver';
import { vnish } from './vnish/driver';
import { whatsminer } from './whatsminer/driver';

/** No two claim the same miner. The order keeps a scan to few requests for each. */
export const STOCK_DRIVERS: readonly Driver[] = [
  avalon,
  luxos,
  antminer,
  braiins,
  whatsminer,
  vnish,
  elphapex,
];
