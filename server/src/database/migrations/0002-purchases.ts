/** What the stores have said of each purchase. */
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    create table purchases (
      store text not null,
      environment text not null,
      key text not null,
      -- A purchase outlives its account, or deleting the account would undo a refund.
      account_id uuid references accounts on delete set null,
      term jsonb not null,
      renewal jsonb,
      recheck_at bigint,
      primary key (store, key, environment)
    );
    create index on purchases (account_id);
    create index on purchases (recheck_at) where recheck_at is not null;

    create table voided_purchases (
      store text not null,
      key text not null,
      primary key (store, key)
    );
  `.execute(db);
}
