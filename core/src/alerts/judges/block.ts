/** A block is a rise of the miner's counter, or a new session best that meets the difficulty. */
import type { Baseline, Share } from '../baseline';
import { blockDifficulty } from '../blockDetection';
import { beats, shareOf, type Observation } from '../observation';

type Blocks = Baseline['blocks'];

/** Whether the best share was found since the last reading. One that fell is of a new session. */
function isNewShare(share: Share, { sessionBest }: Blocks, rebooted: boolean) {
  return sessionBest ? beats(share, sessionBest) || beats(sessionBest, share) : rebooted;
}

function countedBlocks(before: Blocks, share: Share | null, seen: Observation) {
  const { blockFound } = seen.measures;
  const counter = seen.details.blockCount;
  if (counter !== null && before.counter !== null && counter > before.counter) {
    const caughtUp = before.aheadOfCounter && !seen.rebooted;
    return counter - before.counter - Number(caughtUp);
  }
  if (!blockFound) return 0;
  // A reboot clears the flag, so it is up for a new block even if the counter is no higher.
  const counterFell = counter !== null && counter < (before.counter ?? 0);
  const shareFell = !!share?.difficulty && !!before.sessionBest && beats(before.sessionBest, share);
  const isNewSession = seen.rebooted || counterFell || shareFell;
  if (isNewSession && (!share || isNewShare(share, before, true))) return 1;
  return Number(counter === null && before.counter === null && !before.flag);
}

function meetsDifficulty(share: Share, before: Blocks, { miner, details, policy }: Observation) {
  // Other coins retarget at every block, so the miner's own "none" outweighs a cached figure.
  const cached = details.blockCount === 0 && miner.coin !== 'BTC' ? {} : policy.difficulties;
  // The share may date from before a fall in difficulty, or a switch to an easier coin.
  const reported = Math.max(details.networkDifficulty ?? 0, before.networkDifficulty ?? 0);
  const difficulty = blockDifficulty(miner, reported, cached);
  return difficulty !== null && share.difficulty >= difficulty;
}

export function judgeBlock({ last, blocks: before }: Baseline, seen: Observation) {
  const { measures, details, rebooted } = seen;
  const share = shareOf(measures.sessionBestDiff, details.sessionBestDiffRounding);
  const newShare = last && share && isNewShare(share, before, rebooted) ? share : null;
  const byShare = newShare !== null && meetsDifficulty(newShare, before, seen);
  const counted = last ? countedBlocks(before, share, seen) : 0;
  const found = Math.max(counted, Number(byShare));

  const blocks: Blocks = {
    serial: before.serial + found,
    counter: details.blockCount ?? before.counter,
    flag: measures.blockFound,
    sessionBest: share ?? before.sessionBest,
    networkDifficulty: details.networkDifficulty,
    aheadOfCounter: byShare && counted === 0,
  };
  return { blocks, isFound: found > 0, difficulty: byShare ? newShare.difficulty : undefined };
}
