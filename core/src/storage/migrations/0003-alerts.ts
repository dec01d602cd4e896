/** Alert rules, past events, each miner's baseline, and the events that have yet to notify. */
import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  for (const table of ['alertRules', 'alertEvents', 'baselines', 'dueAlerts']) {
    await db.schema
      .createTable(table)
      .addColumn('id', 'text', (column) => column.primaryKey().notNull())
      .addColumn('document', 'text', (column) => column.notNull())
      .execute();
  }
}
