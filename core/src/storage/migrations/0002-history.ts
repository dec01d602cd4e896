/** Recent samples, their roll-ups, and how far pruning trusts the clock. */
import { sql, type Kysely } from 'kysely';

const METRICS = ['hashrateThs', 'chipTempC', 'vrTempC', 'powerW', 'efficiencyJth'];
const perMetric = (columns: (metric: string) => string) => sql.raw(METRICS.map(columns).join(', '));

export async function up(db: Kysely<unknown>) {
  await sql`create table samples (
    subject text not null,
    algorithm text,
    takenAt integer not null,
    expiresAt integer not null,
    rolledUp integer not null default 0,
    ${perMetric((metric) => `${metric} real`)}
  )`.execute(db);
  // With the subject in it, one miner's hour is found without visiting the rows of all the others.
  await sql`create index samplesByTime on samples (rolledUp, takenAt, subject)`.execute(db);

  // Keyed by time before subject, so that a whole fleet's open buckets share a few pages.
  await sql`create table rollUps (
    level text not null,
    at integer not null,
    subject text not null,
    expiresAt integer not null,
    ${perMetric((m) => `${m}Sum real, ${m}Count integer, ${m}Min real, ${m}Max real`)},
    primary key (level, at, subject)
  ) without rowid`.execute(db);
  await sql`create index rollUpsBySubject on rollUps (subject, level, at)`.execute(db);

  await sql`create table pruning (
    id integer primary key check (id = 1),
    trustedAt integer not null,
    claims text not null
  )`.execute(db);
}
