/** A stand-in for each open firmware, by model. */
import type { StandInFactory } from '../standIn';

export const OPEN_STAND_INS = {} satisfies Record<string, StandInFactory>;
