/** Writes the month of past readings that the workbench asks for, through the real history. */
import { createHistory } from '@pitlamp/core/history/history';
import { TIERS } from '@pitlamp/core/tiers';
import { DAY_MS } from '@pitlamp/core/time';

import type { Runtime } from '@/runtime/runtime';
import { showToast } from '@/utils/toast';

import { pastEntry, pastTimes } from '../pastReadings';
import { onWorldEvent } from './world';

const GAP_DAYS_AGO = { from: 4.5, to: 4 };
const SPIKE = { daysAgo: 12, extraHeat: 0.4 };
const READINGS_PER_WRITE = 2000;

async function addMonth({ db, engine, services: { clock } }: Runtime) {
  const { miners, vitals } = engine.state.getState();
  const usual = miners.flatMap(({ id, algorithm }) => {
    const reading = vitals[id]?.reading;
    return reading ? { reading, algorithm, idle: false } : [];
  });
  if (usual.length === 0) return showToast({ tone: 'caution', title: 'Add a miner first' });

  const untilAt = Math.min(...miners.map(({ addedAt }) => addedAt));
  const daysAgo = (at: number) => (untilAt - at) / DAY_MS;
  const times = pastTimes(untilAt, 30, 3).filter(
    (at) => daysAgo(at) > GAP_DAYS_AGO.from || daysAgo(at) < GAP_DAYS_AGO.to
  );
  const spikeAt = times.find((at) => daysAgo(at) <= SPIKE.daysAgo);
  const roundAt = (at: number) =>
    usual.map((miner) => pastEntry(miner, at, Math.random, at === spikeAt ? SPIKE.extraHeat : 0));

  const history = createHistory({ db, clock });
  await db.transaction().execute(async (trx) => {
    while (times.length > 0) {
      const entries = times.splice(0, READINGS_PER_WRITE / usual.length).flatMap(roundAt);
      await history.record(trx, entries, TIERS.premium.retentionDays);
    }
  });
  showToast({ title: 'A month of readings was added' });
}

export function hearHistoryRequests(runtime: () => Promise<Runtime>) {
  onWorldEvent('history.addMonth', () => void runtime().then(addMonth));
}
