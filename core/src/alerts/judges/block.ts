/** A block is a rise of the miner's counter, or a new best share that meets the difficulty. */
import type { Baseline, Share } from '../baseline';
import { blockDifficulty } from '../blockDetection';
import { beats, shareOf, type Observation } from '../observation';
import { judgeRecord } from './record';

type Blocks = Baseline['blocks'];

/** Whether the best share was found since the last reading. One that fell is of a new session. */
function isNewShare(share: Share, { sessionBest }: Blocks, rebooted: boolean) {
  return sessionBest ? beats(share, sessionBest) || beats(sessionBest, share) : rebooted;
}

function countedBlocks(before: Blocks, share: Share | null, seen: Observation) {
  const { blockFound } = seen.measures;
  const counter = seen.details.blockCount;
  if (counter !== null && before.counter !== null && counter > before.counter) {
    const caughtUp = before.shownOnlyBy === 'share' && !seen.rebooted;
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

/** A reboot wipes the counter and the session's best, but may leave a block as the all-time best. */
function newRecord(baseline: Baseline, seen: Observation) {
  const { record, facts } = judgeRecord(baseline, seen);
  // A miner that is starting may report 0, and then a best that is years old.
  return facts?.previousDifficulty ? record : null;
}

export function judgeBlock(baseline: Baseline, seen: Observation) {
  const { last, blocks: before } = baseline;
  const { measures, details, rebooted } = seen;
  const share = shareOf(measures.sessionBestDiff, details.sessionBestDiffRounding);
  const sessionShare = last && share && isNewShare(share, before, rebooted) ? share : null;
  const newShare = newRecord(baseline, seen) ?? sessionShare;
  const byShare = newShare !== null && meetsDifficulty(newShare, before, seen);
  const counted = last ? countedBlocks(before, share, seen) : 0;
  const wasCounted = before.shownOnlyBy === 'counter' && !rebooted;
  const found = Math.max(counted, Number(byShare && !wasCounted));
  const onlySign = byShare ? 'share' : 'counter';

  const blocks: Blocks = {
    serial: before.serial + found,
    counter: details.blockCount ?? before.counter,
    flag: measures.blockFound,
    sessionBest: share ?? before.sessionBest,
    networkDifficulty: details.networkDifficulty,
    shownOnlyBy: found && !(byShare && counted) ? onlySign : null,
  };
  return { blocks, isFound: found > 0, difficulty: byShare ? newShare.difficulty : undefined };
}
