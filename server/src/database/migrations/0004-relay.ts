/** Hubs, the phones that take pushes, and the outbox between them. */
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    -- No index on last_heard_at, and room on each page: a heartbeat then rewrites only its row.
    create table hubs (
      account_id uuid primary key references accounts on delete cascade,
      hub_id text not null,
      url text not null,
      credential_hash bytea not null unique,
      paired_at bigint not null,
      last_heard_at bigint,
      unreachable boolean not null default false
    ) with (fillfactor = 70);

    create table hub_events (
      account_id uuid not null references hubs on delete cascade,
      event_id text not null,
      allowance text,
      received_at bigint not null,
      primary key (account_id, event_id)
    );
    create index on hub_events (account_id, received_at);

    create table devices (
      session_id uuid primary key references sessions on delete cascade,
      account_id uuid not null references accounts on delete cascade,
      platform text not null,
      token text not null unique,
      sandbox boolean not null
    );
    create index on devices (account_id);

    create table device_events (
      session_id uuid not null references sessions on delete cascade,
      event_id text not null,
      account_id uuid not null references accounts on delete cascade,
      pushed boolean not null,
      noted_at bigint not null,
      primary key (session_id, event_id)
    );
    create index on device_events (account_id);

    create table outbox (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      account_id uuid not null references accounts on delete cascade,
      channel text not null,
      session_id uuid references sessions on delete cascade,
      event_ids text[] not null,
      miner_id text,
      is_block boolean not null,
      title text not null,
      body text not null,
      occurred_at bigint not null,
      queued_at bigint not null,
      due_at bigint not null
    );
    create index on outbox (channel, is_block desc, position);
    create index on outbox (account_id);

    create table silence_watch (swept_at bigint not null, listening_since bigint not null);
    insert into silence_watch values (0, 0);
  `.execute(db);
}
