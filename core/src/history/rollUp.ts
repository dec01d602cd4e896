/** Adds recent samples to the buckets of every level. */
import { sql } from 'kysely';

import { groupBy } from '../groupBy';
import type { Database } from '../storage/database';
import { REACH_MS, SLOT_MS, slotOf } from './fleetLine';
import { LEVELS, ROLLED_UP_LEVELS } from './levels';
import type { Metric } from './model';
import { latestExpiry, METRICS, valuesOf, type Sample } from './sample';
import { insertSamples, readPending, selectRows } from './store';
import { joinTallies, tallyOf } from './tally';

const tallyColumns = (metric: Metric) =>
  [`${metric}Sum`, `${metric}Count`, `${metric}Min`, `${metric}Max`] as const;

const COLUMNS = ['level', 'at', 'subject', 'expiresAt', ...METRICS.flatMap(tallyColumns)] as const;

function tallyCells(samples: Sample[], metric: Metric) {
  const values = valuesOf(samples, metric);
  if (values.length === 0) return [null, null, null, null];
  const { sum, count, min, max } = values.map(tallyOf).reduce(joinTallies);
  return [sum, count, min, max];
}

const bucketRows = (subject: string, samples: Sample[]) =>
  ROLLED_UP_LEVELS.flatMap((level) =>
    [...groupBy(samples, ({ takenAt }) => LEVELS[level].bucketOf(takenAt))].map(([at, bucket]) => [
      level,
      at,
      subject,
      latestExpiry(bucket),
      ...METRICS.flatMap((metric) => tallyCells(bucket, metric)),
    ])
  );

/** Joins a stored cell with a new one, either of which may be null. */
function joined(column: string, join: (stored: string, added: string) => string) {
  const added = `excluded.${column}`;
  return [column, sql.raw(`coalesce(${join(column, added)}, ${column}, ${added})`)] as const;
}

const JOINED_CELLS = Object.fromEntries([
  joined('expiresAt', (a, b) => `max(${a}, ${b})`),
  ...METRICS.map(tallyColumns).flatMap(([sum, count, min, max]) => [
    joined(sum, (a, b) => `${a} + ${b}`),
    joined(count, (a, b) => `${a} + ${b}`),
    joined(min, (a, b) => `min(${a}, ${b})`),
    joined(max, (a, b) => `max(${a}, ${b})`),
  ]),
]);

/** Samples near the newest one wait, since the fleet's line there depends on polls yet to come. */
export async function rollUp(trx: Database, newestAt: number) {
  const openFrom = slotOf(newestAt) - REACH_MS;
  const openUntil = slotOf(newestAt) + REACH_MS + SLOT_MS;
  const isSettled = ({ takenAt }: Sample) => takenAt < openFrom || takenAt >= openUntil;

  const pending = await readPending(trx);
  const fleet = pending.fleet.filter(isSettled);
  const settled = [...pending.miners.filter(isSettled), ...fleet];
  if (settled.length === 0) return;
  const rows = [...groupBy(settled, ({ subject }) => subject)].flatMap(([subject, samples]) =>
    bucketRows(subject, samples)
  );

  await trx
    .insertInto('rollUps')
    .columns(COLUMNS)
    .expression(selectRows(COLUMNS.length, rows))
    .onConflict((conflict) => conflict.doUpdateSet(JOINED_CELLS))
    .execute();
  await insertSamples(trx, fleet);
  await trx
    .updateTable('samples')
    .set({ rolledUp: 1 })
    .where('rolledUp', '=', 0)
    .where((row) => row('takenAt', '<', openFrom).or('takenAt', '>=', openUntil))
    .execute();
}
