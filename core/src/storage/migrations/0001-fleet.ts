/** Miners, their last-known vitals, and the network that they were last heard on. */
import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  for (const table of ['miners', 'vitals', 'contacts', 'home']) {
    await db.schema
      .createTable(table)
      .addColumn('id', 'text', (column) => column.primaryKey().notNull())
      .addColumn('document', 'text', (column) => column.notNull())
      .execute();
  }
}
