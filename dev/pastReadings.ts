/** Made-up past readings around a miner's usual figures, for the workbench and the benchmark. */
import { efficiencyOf } from '@pitlamp/core/firmware/report';
import { LEVELS } from '@pitlamp/core/history/levels';
import type { HistoryEntry } from '@pitlamp/core/history/sample';
import { DAY_MS, MINUTE_MS } from '@pitlamp/core/time';

/** Oldest first: just enough rounds to put `perBucket` readings in each bucket of each range. */
export function pastTimes(untilAt: number, days: number, perBucket: number) {
  const times = [];
  for (let agoMs = 0; agoMs < days * DAY_MS;) {
    const { stepMs } = Object.values(LEVELS).find(({ spanMs }) => agoMs < spanMs) ?? LEVELS['1y'];
    agoMs += Math.max(LEVELS['1h'].stepMs, stepMs / perBucket);
    times.push(untilAt - agoMs);
  }
  return times.reverse();
}

const scaled = (value: number | null, by: number) => value && value * (1 + by);

/** `random` gives a number from 0 to 1. */
export function pastEntry(
  usual: HistoryEntry,
  takenAt: number,
  random: () => number,
  extraHeat = 0
) {
  const { reading } = usual;
  const noise = (size: number) => (2 * random() - 1) * size;
  const wave = (periodMs: number) => Math.sin((2 * Math.PI * takenAt) / periodMs);
  const warmth = wave(DAY_MS) / 2 + wave(11 * DAY_MS);
  const heat = 0.04 * warmth + noise(0.005) + extraHeat;
  const hashrateThs = scaled(
    reading.hashrateThs,
    0.004 * wave(170 * MINUTE_MS) - 0.03 * warmth + noise(0.003)
  );
  const powerW = scaled(reading.powerW, 0.02 * warmth + noise(0.002));
  return {
    ...usual,
    reading: {
      minerId: reading.minerId,
      takenAt,
      hashrateThs,
      powerW,
      chipTempC: scaled(reading.chipTempC, heat),
      vrTempC: scaled(reading.vrTempC, heat),
      efficiencyJth: efficiencyOf(powerW, hashrateThs),
    },
  };
}
