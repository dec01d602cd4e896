/** The change log, pools without their passwords, saved presets, and each trial's way back. */
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`create table changes (
    id integer primary key autoincrement,
    minerId text not null,
    at integer not null,
    summary text not null,
    outcome text not null
  )`.execute(db);
  await sql`create index changesByMiner on changes (minerId, id)`.execute(db);

  // No cascade from miners: a keychain cannot be listed, so a row must outlive its password.
  await sql`create table poolConfigs (
    id text primary key not null,
    minerId text not null,
    priority integer not null,
    url text not null,
    worker text not null,
    isActive integer not null,
    unique (minerId, priority)
  )`.execute(db);

  await sql`create table presets (
    id text primary key not null,
    name text not null collate nocase,
    model text not null,
    tuning text not null,
    unique (model, name)
  )`.execute(db);

  await sql`create table trials (minerId text primary key not null, document text not null)`.execute(
    db
  );
}
