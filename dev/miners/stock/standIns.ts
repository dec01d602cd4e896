/** A stand-in for each stock firmware, by model. */
import type { StandInFactory } from '../standIn';

export const STOCK_STAND_INS = {} satisfies Record<string, StandInFactory>;
