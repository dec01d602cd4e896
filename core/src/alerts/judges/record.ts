/** Keeps a miner's all-time best difficulty, and tells when it is beaten. */
import type { Baseline } from '../baseline';
import { beats, shareOf, type Observation } from '../observation';

export function judgeRecord({ last, record: old }: Baseline, { measures, details }: Observation) {
  const allTime = shareOf(measures.bestDiff, details.bestDiffRounding);
  const session = shareOf(measures.sessionBestDiff, details.sessionBestDiffRounding);
  const best = allTime && !(session && beats(session, allTime)) ? allTime : session;
  if (!best || (old && best.difficulty <= old.difficulty)) return { record: old, facts: null };

  const isNews = last && old && beats(best, old);
  return {
    record: best,
    facts: isNews ? { difficulty: best.difficulty, previousDifficulty: old.difficulty } : null,
  };
}
