/** The drivers of the Bitaxe family that one shared request tells apart. */
import type { Driver } from '../driver';
import { axeOs } from './axeos/driver';
import { luckyMiner } from './lucky';
import { nerd } from './nerd/driver';
import { nmAxe } from './nmaxe/driver';

export const OPEN_DRIVERS: readonly Driver[] = [axeOs, nerd, nmAxe, luckyMiner];
