/** Feeds readings to the judges ten seconds apart, with no engine around them. */
import { emptyBaseline } from '@pitlamp/core/alerts/baseline';
import { withAnnouncement } from '@pitlamp/core/alerts/announcements';
import { judgeReading } from '@pitlamp/core/alerts/judge';
import type { AlertEvent } from '@pitlamp/core/alerts/model';
import { DEFAULT_RULES } from '@pitlamp/core/alerts/rules';
import type { PoolLine } from '@pitlamp/core/control/model';
import { buildReport, reportSchema, type Report } from '@pitlamp/core/firmware/report';
import type { OwnChange } from '@pitlamp/core/fleet/fleet';
import type { Miner } from '@pitlamp/core/fleet/model';

import { policyOf } from './engineRig';

type Figures = Partial<Report['identity'] & Report['measures'] & Report['details']>;

/** `first` is the baseline reading. Each later one says only what changed. */
export function judging(first: Figures, traits: Partial<Miner> = {}) {
  const miner = {
    id: 'm',
    name: 'M',
    algorithm: 'sha256d',
    coin: 'BTC',
    mutedUntil: null,
    ...traits,
  } as Miner;
  const scene = {
    miner,
    rules: DEFAULT_RULES,
    policy: policyOf('premium'),
    now: Date.UTC(2027, 0),
  };
  const events: AlertEvent[] = [];
  let baseline = emptyBaseline('lineage');
  let figures: Figures = { hashrateThs: 1, uptimeS: 86_400, sharesAccepted: 0 };

  /** Gives the types of the events that notify. */
  function read(changes: Figures = {}) {
    scene.now += 10_000;
    const running = { uptimeS: figures.uptimeS! + 10, sharesAccepted: figures.sharesAccepted! + 1 };
    figures = { ...figures, ...running, ...changes };
    const identity = { model: 'M', algorithm: miner.algorithm, ...figures };
    const verdict = judgeReading(
      baseline,
      reportSchema.parse(buildReport(identity, figures, figures)),
      scene
    );
    baseline = verdict.baseline;
    events.push(...verdict.events);
    return verdict.events
      .filter(({ silent }) => !silent)
      .map(({ ruleType, facts }) =>
        facts.phase === 'over' ? `${ruleType} over` : (facts.poolChange ?? ruleType)
      );
  }

  read(first);
  return {
    scene,
    events,
    read,
    record: () => baseline.record?.difficulty,
    readFor: (minutes: number, changes: Figures | ((step: number) => Figures) = {}) =>
      Array.from({ length: minutes * 6 }, (_, step) =>
        read(typeof changes === 'function' ? changes(step) : changes)
      ).flat(),
    announce: (change: OwnChange, pools?: PoolLine[]) =>
      (baseline = withAnnouncement(baseline, change, scene.now, pools)),
  };
}
