/** Opens the engine's SQLite database and brings it up to date. */
import { Kysely, Migrator, sql, type Migration } from 'kysely';

import type { AlertTables } from '../alerts/tables';
import type { ControlTables } from '../control/tables';
import type { FleetTables } from '../fleet/tables';
import type { HistoryTables } from '../history/tables';
import type { SqlPort } from '../ports/sql';
import { portDialect } from './dialect';
import * as fleet from './migrations/0001-fleet';
import * as history from './migrations/0002-history';
import * as alerts from './migrations/0003-alerts';
import * as control from './migrations/0004-control';

export type Tables = FleetTables & HistoryTables & AlertTables & ControlTables;
export type Database = Kysely<Tables>;

/** A released migration is never edited: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-fleet': fleet,
  '0002-history': history,
  '0003-alerts': alerts,
  '0004-control': control,
};

/** Runs one series of migrations. A host with tables of its own keeps them as a second series. */
export async function migrate<T>(db: Kysely<T>, series: string, steps: Record<string, Migration>) {
  const migrationTableName = `${series}Migrations`;
  // The migrator reads the whole schema twice, which is too slow for every start.
  const applied = await sql<{ name: string }>`select name from ${sql.table(migrationTableName)}`
    .execute(db)
    .then(
      ({ rows }) => rows.map(({ name }) => name).sort(),
      () => []
    );
  if (applied.join() === Object.keys(steps).join()) return;

  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(steps) },
    migrationTableName,
    migrationLockTableName: `${series}MigrationLock`,
  }).migrateToLatest();
  if (error) throw new Error(`The ${series} tables could not be upgraded.`, { cause: error });
}

export async function openDatabase(port: SqlPort): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: portDialect(port) });
  await sql`pragma journal_mode = wal`.execute(db);
  await migrate(db, 'engine', MIGRATIONS);
  return db;
}
