/** Works out what the whole fleet was doing at each moment at which any miner was read. */
import { highest, total } from '../firmware/fields';
import { efficiencyOf } from '../firmware/report';
import { groupBy } from '../groupBy';
import { LEVELS } from './levels';
import { fleetSubject, latestExpiry, valuesOf, type Sample } from './sample';

export const SLOT_MS = LEVELS['1h'].stepMs;
/** A reading stands for its miner for as long as a silent miner still counts as online. */
export const REACH_MS = 3 * SLOT_MS;
/** Where to find a miner, best last. Later slots cover a slow answer in the very first round. */
const NEARBY_SLOTS = [3, 2, 1, -3, -2, -1, 0];

export const slotOf = (at: number) => at - (at % SLOT_MS);

function totalsAt(takenAt: number, miners: Sample[], inSlot: Sample[]): Sample[] {
  const blank = {
    algorithm: null,
    takenAt,
    expiresAt: latestExpiry(inSlot),
    hashrateThs: null,
    chipTempC: null,
    vrTempC: null,
    powerW: null,
    efficiencyJth: null,
  };
  const all = {
    ...blank,
    subject: fleetSubject('all'),
    powerW: total(valuesOf(miners, 'powerW')),
    // A miner can be read twice in a slot, and the first reading may be the spike.
    chipTempC: highest(valuesOf([...miners, ...inSlot], 'chipTempC')),
    vrTempC: highest(valuesOf([...miners, ...inSlot], 'vrTempC')),
  };
  const byAlgorithm = [...groupBy(miners, ({ algorithm }) => algorithm ?? 'unknown')];
  return [
    all,
    ...byAlgorithm.map(([algorithm, group]) => {
      const metered = group.filter((miner) => miner.powerW !== null && miner.hashrateThs !== null);
      return {
        ...blank,
        subject: fleetSubject(algorithm),
        hashrateThs: total(valuesOf(group, 'hashrateThs')),
        efficiencyJth: efficiencyOf(
          total(valuesOf(metered, 'powerW')),
          total(valuesOf(metered, 'hashrateThs'))
        ),
      };
    }),
  ];
}

/** The fleet's samples for each slot of `samples`. The `earlier` ones only stand in for lost polls. */
export function fleetSamples(samples: Sample[], earlier: Sample[]): Sample[] {
  const slots = groupBy([...earlier, ...samples], ({ takenAt }) => slotOf(takenAt));
  return [...new Set(samples.map(({ takenAt }) => slotOf(takenAt)))].flatMap((slot) => {
    const miners = new Map<string, Sample>();
    for (const offset of NEARBY_SLOTS) {
      slots.get(slot + offset * SLOT_MS)?.forEach((sample) => miners.set(sample.subject, sample));
    }
    return totalsAt(slot, [...miners.values()], slots.get(slot) ?? []);
  });
}
