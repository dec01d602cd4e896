/** Takes a miner off a trial that did not pass. */
import { planCommand } from '../commandPlans';
import { raisedKeys } from '../limits';
import { keysOf, pick, type Obstacle, type SettingKey } from '../model';
import type { Job, Sight } from '../plan';
import { differingKeys, planRestore } from '../settingsPlan';
import type { Visits } from '../visits';
import { isTurnedAway, tookHold, type Write } from '../writePath';
import { isHot } from './judge';
import type { Trial } from './model';

export const RESTART: Job = { topic: 'restart', plan: (sight) => planCommand('restart', sight) };

/**
 * The old settings that must not be put back. Firmware answers an overheat by storing lower
 * tuning and may then clear its flag, so tuning that is neither the trial's nor the old one is
 * taken for that. After any heat, nothing goes up.
 */
function unsafeKeys(
  { tried, wayBack, cause }: Trial,
  sight: Sight,
  thresholdC: number
): SettingKey[] {
  const { settings, report } = sight;
  const wasRewritten = [tried, wayBack].every((one) => differingKeys(one, settings.current).length);
  const sawHeat = cause === 'heat' || wasRewritten || isHot(report, thresholdC);
  return sawHeat ? raisedKeys(wayBack, settings) : [];
}

/** A miner that is out of reach is waited for. Anything else needs the user. */
const stageAfter = (obstacle: Obstacle) =>
  obstacle.reason === 'miner' && !isTurnedAway(obstacle) ? 'reverting' : 'stuck';

export async function takeWayBack(
  trial: Trial,
  { visits, write, thresholdC }: { visits: Visits; write: Write; thresholdC: number }
): Promise<Trial['stage']> {
  const { minerId, wayBack } = trial;
  // Each write excuses the miner's silence, so trying one blindly would hush its offline alert.
  const reached = await visits.look(minerId, null);
  if (!reached.ok) return stageAfter(reached.error);

  let unsafe: SettingKey[] = [];
  const written = await write(minerId, {
    topic: 'settings',
    plan(sight) {
      unsafe = unsafeKeys(trial, sight, thresholdC);
      const safe = keysOf(wayBack).filter((key) => !unsafe.includes(key));
      return planRestore(pick(wayBack, safe), sight, 'way-back');
    },
  });
  if (!written.ok && written.error.reason !== 'unchanged') return stageAfter(written.error);
  if (written.ok && !tookHold(written)) return 'stuck';

  // Old settings that are stored already may still be waiting for their restart.
  const needsRestart = written.ok
    ? trial.restarts || written.value.status === 'needs-restart'
    : trial.restarts && !unsafe.length;
  const restarted = needsRestart ? await write(minerId, RESTART) : null;
  if (restarted && !restarted.ok) return stageAfter(restarted.error);
  if (restarted && !tookHold(restarted)) return 'stuck';
  return unsafe.length ? 'left-lower' : 'reverted';
}
