/** Answers a query from what is rolled up and from the samples that still wait to be. */
import { groupBy } from '../groupBy';
import type { Database } from '../storage/database';
import { LEVELS } from './levels';
import type { HistoryQuery, Series } from './model';
import { subjectOf } from './sample';
import { readPending, readPendingOf } from './store';
import { figuresOf, joinTallies, tallyOf, type Tally } from './tally';

type Part = Tally & { at: number };

async function storedSamples(db: Database, query: HistoryQuery, from: number): Promise<Part[]> {
  const rows = await db
    .selectFrom('samples')
    .select((row) => ['takenAt as at', row.ref(query.metric).$notNull().as('value')])
    .where('rolledUp', '=', 1)
    .where('takenAt', '>=', from)
    .where('subject', '=', subjectOf(query))
    .where(query.metric, 'is not', null)
    .execute();
  return rows.map(({ at, value }) => ({ at, ...tallyOf(value) }));
}

function storedRollUps(db: Database, query: HistoryQuery, from: number, now: number) {
  const { metric, range } = query;
  return db
    .selectFrom('rollUps')
    .select((row) => [
      'at',
      row.ref(`${metric}Sum`).$notNull().as('sum'),
      row.ref(`${metric}Count`).$notNull().as('count'),
      row.ref(`${metric}Min`).$notNull().as('min'),
      row.ref(`${metric}Max`).$notNull().as('max'),
    ])
    .where('subject', '=', subjectOf(query))
    .where('level', '=', range)
    .where('at', '>=', from)
    .where('expiresAt', '>', now)
    .where(`${metric}Count`, 'is not', null)
    .execute();
}

async function pendingParts(db: Database, query: HistoryQuery, now: number): Promise<Part[]> {
  const samples = query.minerId
    ? await readPendingOf(db, query.minerId)
    : (await readPending(db)).fleet;
  const subject = subjectOf(query);
  return samples.flatMap((sample) => {
    const value = sample[query.metric];
    if (sample.subject !== subject || sample.expiresAt <= now || value === null) return [];
    return { at: LEVELS[query.range].bucketOf(sample.takenAt), ...tallyOf(value) };
  });
}

/** Leaves out what has expired or is older than `capMs`, even if it is not deleted yet. */
export async function readSeries(
  db: Database,
  query: HistoryQuery,
  now: number,
  capMs: number
): Promise<Series> {
  const { spanMs, stepMs } = LEVELS[query.range];
  const firstAt = now - Math.min(spanMs, capMs + stepMs);
  // Holding the connection keeps a roll-up from coming between the two reads.
  const parts = await db.connection().execute(async (held) => {
    const readStored = query.range === '1h' ? storedSamples : storedRollUps;
    const stored = await readStored(held, query, firstAt, now);
    return [...stored, ...(await pendingParts(held, query, now))];
  });
  const inRange = parts.filter(({ at }) => at >= firstAt && at <= now);
  const points = [...groupBy(inRange, ({ at }) => at)]
    .map(([at, tallies]: [number, Tally[]]) => ({ at, ...figuresOf(tallies.reduce(joinTallies)) }))
    .sort((a, b) => a.at - b.at);
  return { from: now - spanMs, to: now, stepMs, points };
}
