/** What it takes to begin a trial: a miner fit for one, figures to compare with, and a way back. */
import { efficiencyOf } from '../../firmware/report';
import { fail, ok, type Result } from '../../result';
import { MINUTE_MS } from '../../time';
import { listChanges } from '../changeLog';
import { raisedKeys } from '../limits';
import { keysOf, pick, type Obstacle } from '../model';
import type { ControlParts } from '../parts';
import type { Plan, Sight } from '../plan';
import type { Preset } from '../presets';
import { changeFrom, planSettings } from '../settingsPlan';
import { isHot } from './judge';
import { figuresSchema, type Figures, type Trial } from './model';

const BASELINE_MS = 5 * MINUTE_MS;
/** Further than this from the present hashrate, history shows an outage rather than noise. */
const BASELINE_SPREAD = 0.35;

export function planTrial(
  minerId: string,
  { label, tuning }: Preset,
  sight: Sight,
  thresholdC: number
): Result<Plan & { trial: Trial }, Obstacle> {
  const planned = planSettings(tuning, sight, 'trial');
  if (!planned.ok) return planned;
  const { report, settings } = sight;
  const tried = changeFrom(settings.current, tuning);
  const wayBack = pick(settings.current, keysOf(tried));
  const worksHarder = raisedKeys(tried, settings).length > 0;
  if (keysOf(wayBack).length < keysOf(tried).length) return fail({ reason: 'no-way-back' });
  if (report.details.idleCause || !report.measures.hashrateThs)
    return fail({ reason: 'not-mining' });
  if (worksHarder && isHot(report, thresholdC)) return fail({ reason: 'too-hot' });

  const before = figuresSchema.parse(report.measures);
  const progress = {
    restarts: false,
    after: null,
    watchedMs: 0,
    stage: 'starting',
    cause: null,
  } as const;
  return ok({
    ...planned.value,
    // Sent with no session, to prove that the way back needs none: closing the app ends a session.
    send: (link) => planned.value.send({ ...link, memory: new Map() }),
    trial: { minerId, label, tried, wayBack, worksHarder, before, ...progress },
  });
}

/** The mean hashrate since the miner's last change, over a few minutes at most. */
export async function recentHashrateThs({ db, clock, fleet }: ControlParts, minerId: string) {
  const [series, [lastChange]] = await Promise.all([
    fleet.readHistory({ minerId, metric: 'hashrateThs', range: '1h' }),
    listChanges(db, minerId).catch(() => []),
  ]);
  const since = Math.max(clock.now() - BASELINE_MS, lastChange?.at ?? 0);
  const points = series.ok ? series.value.points.filter(({ at }) => at > since) : [];
  return points.length ? points.reduce((sum, { mean }) => sum + mean, 0) / points.length : null;
}

/** One reading's hashrate can be a fifth off, so a recent mean stands in for it where there is one. */
export function steadied(figures: Figures, recentThs: number | null): Figures {
  if (!recentThs || Math.abs((figures.hashrateThs ?? 0) / recentThs - 1) > BASELINE_SPREAD)
    return figures;
  return {
    ...figures,
    hashrateThs: recentThs,
    efficiencyJth: efficiencyOf(figures.powerW, recentThs),
  };
}
