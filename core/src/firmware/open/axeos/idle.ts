/** Why an AxeOS miner that answers is not mining. */
import { positive, text, type Fields } from '../../fields';
import type { IdleCause } from '../../report';
import { isOverheated } from '../readings';
import { isOn } from '../values';
import { isFrom } from './releases';

/** An overheat leaves older firmware at 50 MHz, and no board is tuned this low. */
const SLOWEST_TUNING_MHZ = 200;

/** These keys hold words only during a fault. */
export const faultOf = (info: Fields) =>
  text(info.power_fault) ?? text(info.hardware_fault) ?? text(info.mining_fault);

/** Older firmware's flag stops nothing, and stays up on a miner that was retuned and mines on. */
export const awaitsRetuning = (info: Fields) =>
  !isFrom('2.11', info) &&
  isOverheated(info) &&
  (positive(info.frequency) ?? 0) < SLOWEST_TUNING_MHZ;

export function idleCauseOf(info: Fields): IdleCause | null {
  if (isFrom('2.11', info) ? isOverheated(info) : awaitsRetuning(info)) return 'overheated';
  if (faultOf(info)) return 'fault';
  if (isOn(info.miningPaused)) return 'paused';
  // No key says so, but the want of a pool is the one other cause for which it cuts the chips.
  return isFrom('2.14', info) && info.expectedHashrate === 0 ? 'no-pool' : null;
}
