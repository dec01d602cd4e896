/** The last good figure from each node and feed, with the time at which it was read. */
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table coin_chains (
      symbol text primary key,
      difficulty double precision not null,
      block_reward double precision not null,
      fetched_at bigint not null
    );

    create table coin_prices (
      symbol text primary key,
      price_usd double precision not null,
      fetched_at bigint not null
    );

    create table fx_rates (
      currency text primary key,
      per_usd double precision not null,
      fetched_at bigint not null
    );
  `.execute(db);
}
