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

    create view standing_purchases as
      select * from purchases p
      where not exists (select from voided_purchases v where v.store = p.store and v.key = p.key);
  `.execute(db);
}
