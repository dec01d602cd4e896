/** Miners, their last-known vitals, and the network that they were last heard on. */
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table miners (
      id text primary key,
      miner text not null
    ) strict`.execute(db);
  await sql`
    create table vitals (
      minerId text primary key references miners (id) on update cascade on delete cascade,
      vitals text not null,
      contact text not null
    ) strict`.execute(db);
  await sql`
    create table home (
      id integer primary key check (id = 1),
      subnets text not null
    ) strict`.execute(db);
}
