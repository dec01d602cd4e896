/** A new reading set beside the one before it: what every judge is given. */
import type { Report } from '../firmware/report';
import type { Miner } from '../fleet/model';
import type { Policy } from '../fleet/policy';
import { MINUTE_MS } from '../time';
import type { Baseline, Share } from './baseline';
import type { AlertRule } from './model';

/** Two readings say little of the time between them, and the clock may have jumped. */
const MAX_STEP_MS = 2.5 * MINUTE_MS;
const EXCUSED_MS = 5 * MINUTE_MS;

export interface Scene {
  miner: Miner;
  rules: readonly AlertRule[];
  policy: Policy;
  now: number;
  /** On a hub, when it started. Phones may have changed miners while it was down. */
  returnedAt?: number;
}

export interface Observation extends Scene, Report {
  /** How much time this reading vouches for. */
  stepMs: number;
  rebooted: boolean;
}

export function observe({ last }: Baseline, report: Report, scene: Scene): Observation {
  return {
    ...scene,
    ...report,
    stepMs: last ? Math.min(Math.max(scene.now - last.takenAt, 0), MAX_STEP_MS) : 0,
    rebooted: hasRebooted(last, report.measures),
  };
}

type Uptime = { uptimeS: number | null };

export const hasRebooted = (before: Uptime | null, now: Uptime) =>
  (now.uptimeS ?? Infinity) < (before?.uptimeS ?? 0);

export const isRecent = (announcedAt: number | undefined, now: number) =>
  announcedAt !== undefined && Math.abs(now - announcedAt) < EXCUSED_MS;

/** After a change of the user's own, a miner may go silent, idle or fall back for a while. */
export const isExcused = ({ announcedAt }: Baseline, now: number) =>
  Object.values(announcedAt).some((at) => isRecent(at, now));

export const shareOf = (difficulty: number | null, rounding: number): Share | null =>
  difficulty === null ? null : { difficulty, rounding };

/** "572.14 M" and 572141152 are one share, whichever of them came first. */
export const beats = (share: Share, old: Share) =>
  share.difficulty > old.difficulty + (old.rounding || share.rounding);
