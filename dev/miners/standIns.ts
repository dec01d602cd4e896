/** Every stand-in miner, by model. */
import { OPEN_STAND_INS } from './open/standIns';
import { STOCK_STAND_INS } from './stock/standIns';

export const STAND_INS = { ...OPEN_STAND_INS, ...STOCK_STAND_INS };
export type StandInName = keyof typeof STAND_INS;
