/** The drivers of the Bitaxe family. Hammer is last, as it alone asks a stranger a second time. */
import type { Driver } from '../driver';
import { axeOs } from './axeos/driver';
import { hammer } from './hammer/driver';
import { luckyMiner } from './lucky';
import { nerd } from './nerd/driver';
import { nmAxe } from './nmaxe/driver';

export const OPEN_DRIVERS: readonly Driver[] = [axeOs, nerd, nmAxe, luckyMiner, hammer];
