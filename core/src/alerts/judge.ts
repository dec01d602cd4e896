/** Judges a miner's reading, or its silence, against its baseline. Nothing here has an effect. */
import type { Report } from '../firmware/report';
import type { Baseline } from './baseline';
import { judgeBlock } from './judges/block';
import { judgeHashing } from './judges/hashing';
import { judgeHeat } from './judges/heat';
import { judgePools } from './judges/pools';
import { judgeRecord } from './judges/record';
import { isExcused, observe, type Scene } from './observation';
import { openVerdict, type Verdict } from './verdict';

export function judgeReading(before: Baseline, report: Report, scene: Scene): Verdict {
  const seen = observe(before, report, scene);
  const { blocks, isFound, difficulty } = judgeBlock(before, seen);
  const best = judgeRecord(before, seen);
  const heat = judgeHeat(before, seen);
  const hashing = judgeHashing(before, seen);
  const { pools, change } = judgePools(before, seen);

  const { uptimeS, hashrateThs, bestDiff, sharesAccepted } = report.measures;
  const { firmwareVersion } = report.identity;
  const last = {
    takenAt: scene.now,
    uptimeS,
    hashrateThs,
    bestDiff,
    sharesAccepted,
    firmwareVersion,
  };
  const verdict = openVerdict(
    {
      ...before,
      last,
      blocks,
      pools,
      record: best.record,
      heat: heat.heat,
      idleMs: hashing.idleMs,
    },
    scene
  );

  if (isFound) {
    const key = [blocks.serial, difficulty ?? blocks.sessionBest?.difficulty];
    verdict.raise({ type: 'block-found', key, facts: difficulty ? { difficulty } : {} });
  }
  if (best.facts) {
    verdict.raise({ type: 'new-best-diff', key: best.facts.difficulty, facts: best.facts });
  }
  if (change) {
    const key = [pools.serial, change, pools.current];
    verdict.raise({ type: 'pool-changed', key, facts: { poolChange: change } });
  }
  verdict.track('offline', 'good');
  verdict.track('over-temp', heat.condition, heat.facts);
  verdict.track('not-hashing', hashing.condition, hashing.facts);
  return verdict.close();
}

/** For a miner that is known to be gone from a network that is known to be its own. */
export function judgeSilence(before: Baseline, scene: Scene): Verdict {
  const verdict = openVerdict(before, scene);
  verdict.track('offline', isExcused(before, scene.now) ? 'unclear' : 'bad');
  return verdict.close();
}

export const showsBlock = (before: Baseline, report: Report, scene: Scene) =>
  judgeBlock(before, observe(before, report, scene)).isFound;
