/** What a miner's blocks can be told by. */
import type { Difficulties } from '../coins/model';
import type { Miner, Vitals } from '../fleet/model';

type Mining = Pick<Miner, 'algorithm' | 'coin'>;

/** The share difficulty that makes a block on this miner's coin, where that is known. */
export function blockDifficulty(miner: Mining, reported: number | null, cached: Difficulties) {
  // Scrypt firmware may count shares on a scale 65,536 times the network's.
  if (miner.algorithm === 'scrypt') return null;
  return reported || (miner.coin && cached[miner.coin]) || null;
}

/** Whether a block found by this miner would be noticed; `null` until it has been read. */
export function canDetectBlock(
  miner: Mining,
  { reading, details }: Pick<Vitals, 'reading' | 'details'>,
  difficulties: Difficulties
) {
  if (!reading || !details) return null;
  if (details.blockCount !== null) return true;
  const target = blockDifficulty(miner, details.networkDifficulty, difficulties);
  if (target === null) return false;
  // An all-time best alone shows every block only while it is below the difficulty.
  return reading.sessionBestDiff !== null || (reading.bestDiff ?? Infinity) < target;
}
