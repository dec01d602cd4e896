/** Keeps a miner's all-time best difficulty, and tells when it is beaten. */
import type { Baseline } from '../baseline';
import { beats, shareOf, type Observation } from '../observation';

export function judgeRecord({ last, record: old }: Baseline, { measures, details }: Observation) {
  const allTime = shareOf(measures.bestDiff, details.bestDiffRounding);
  const session = shareOf(measures.sessionBestDiff, details.sessionBestDiffRounding);
  const best = allTime && !(session && beats(session, allTime)) ? allTime : session;
  if (!best || (old && best.difficulty <= old.difficulty)) return { record: old, facts: null };

  // An all-time best that was not reported before may be years old, unless this session set it.
  const isDated = last && (last.bestDiff !== null || (session !== null && !beats(best, session)));
  const isNews = isDated && old && beats(best, old);
  return {
    record: best,
    facts: isNews ? { difficulty: best.difficulty, previousDifficulty: old.difficulty } : null,
  };
}
