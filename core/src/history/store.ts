/** Writes and reads that several parts of the history share. */
import { sql } from 'kysely';

import type { Database } from '../storage/database';
import { fleetSamples, REACH_MS, slotOf } from './fleetLine';
import { METRICS, type Sample } from './sample';

const SAMPLE_COLUMNS = ['subject', 'algorithm', 'takenAt', 'expiresAt', ...METRICS] as const;

/** Rows as one JSON parameter: any number of them is one statement, prepared once. */
export function selectRows(columnCount: number, rows: (string | number | null)[][]) {
  const cells = Array.from({ length: columnCount }, (_, index) => `value ->> ${index}`);
  // Without a `where`, SQLite would read an `on conflict` that follows as part of a join.
  return sql`select ${sql.raw(cells.join())} from json_each(${JSON.stringify(rows)}) where true`;
}

export async function insertSamples(trx: Database, samples: Sample[]) {
  const rows = samples.map((sample) => SAMPLE_COLUMNS.map((column) => sample[column]));
  await trx
    .insertInto('samples')
    .columns(SAMPLE_COLUMNS)
    .expression(selectRows(SAMPLE_COLUMNS.length, rows))
    .execute();
}

const selectSamples = (db: Database, rolledUp: 0 | 1) =>
  db
    .selectFrom('samples')
    .select(SAMPLE_COLUMNS)
    .where('rolledUp', '=', rolledUp)
    .orderBy('takenAt');

export const readPendingOf = (db: Database, minerId: string) =>
  selectSamples(db, 0).where('subject', '=', minerId).execute();

/** The miners' samples that are not rolled up yet, and the fleet's samples that follow from them. */
export async function readPending(db: Database) {
  const miners = await selectSamples(db, 0).execute();
  if (!miners[0]) return { miners, fleet: [] };
  const { takenAt } = miners[0];
  const earlier = await selectSamples(db, 1)
    .where('algorithm', 'is not', null)
    .where((row) => row.between('takenAt', slotOf(takenAt) - REACH_MS, takenAt))
    .execute();
  return { miners, fleet: fleetSamples(miners, earlier) };
}
