/** Heat begins at the threshold but ends well below it, so a miner that wavers alerts once. */
import { MINUTE_MS } from '../../time';
import type { Baseline } from '../baseline';
import type { Observation } from '../observation';
import { heatThresholdC } from '../rules';
import type { Condition } from '../verdict';

const READINGS_IN_A_ROW = 2;
const COOL_MARGIN_C = 5;
/** A miner that settles just under its threshold has cooled too, once it stays there. */
const SETTLED_MS = 30 * MINUTE_MS;

function conditionOf({ hotReadings, coolReadings, belowMs }: Baseline['heat']): Condition {
  if (hotReadings === READINGS_IN_A_ROW) return 'bad';
  return coolReadings === READINGS_IN_A_ROW || belowMs === SETTLED_MS ? 'good' : 'unclear';
}

const run = (goesOn: boolean, length: number, max: number) => (goesOn ? Math.min(length, max) : 0);

export function judgeHeat({ heat: before }: Baseline, seen: Observation) {
  const temperatureC = seen.measures.chipTempC;
  if (temperatureC === null) return { heat: before, condition: 'unclear' as const, facts: {} };

  const thresholdC = heatThresholdC(seen.rules, seen.miner.id);
  const marginC = thresholdC - temperatureC;
  const heat = {
    hotReadings: run(marginC <= 0, before.hotReadings + 1, READINGS_IN_A_ROW),
    coolReadings: run(marginC >= COOL_MARGIN_C, before.coolReadings + 1, READINGS_IN_A_ROW),
    belowMs: run(marginC > 0, before.belowMs + seen.stepMs, SETTLED_MS),
  };
  return { heat, condition: conditionOf(heat), facts: { temperatureC, thresholdC } };
}
