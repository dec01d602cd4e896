/** The hub's settings, its pairing code, its phones and its queue for the backend. */
import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  sql`create table settings (name text primary key, json text not null) strict`,
  sql`create table pairingCodes (
    codeHash text primary key,
    expiresAt integer not null,
    triesLeft integer not null
  ) strict`,
  sql`create table phones (
    id text primary key,
    name text not null,
    tokenHash text not null unique,
    pairedAt integer not null,
    lastSeenAt integer not null
  ) strict`,
  sql`create table outbox (
    eventId text primary key,
    isBlock integer not null,
    occurredAt integer not null,
    json text not null
  ) strict`,
  sql`create index outboxByTurn on outbox (isBlock desc, occurredAt)`,
];

export async function up(db: Kysely<unknown>) {
  for (const statement of STATEMENTS) await statement.execute(db);
}
