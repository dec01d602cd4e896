/** Accounts, their sessions and codes, and the counters behind rate limits. */
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at bigint not null,
      language text not null default 'en',
      temperature_unit text not null default 'C',
      time_zone text not null default 'UTC',
      by_email boolean not null default true,
      by_push boolean not null default true
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      account_id uuid not null references accounts on delete cascade,
      expires_at bigint not null
    );
    create index on sessions (account_id);

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      language text not null,
      tries_left integer not null,
      expires_at bigint not null
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
