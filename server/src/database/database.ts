/** Connects to PostgreSQL and brings its tables up to date. */
import { migrate } from '@pitlamp/core/storage/database';
import { CamelCasePlugin, Kysely, PostgresDialect, type Migration } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { AccountTables } from '../accounts/tables';
import type { CoinTables } from '../coins/tables';
import type { PurchaseTables } from '../purchases/tables';
import type { RelayTables } from '../relay/tables';
import * as accounts from './migrations/0001-accounts';
import * as purchases from './migrations/0002-purchases';
import * as coins from './migrations/0003-coins';
import * as relay from './migrations/0004-relay';

type Tables = AccountTables & PurchaseTables & CoinTables & RelayTables;
export type Database = Kysely<Tables>;

/** A released migration is never edited: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-purchases': purchases,
  '0003-coins': coins,
  '0004-relay': relay,
};

export function createPool(connectionString: string, log: Logger) {
  // Every bigint here is a count or epoch milliseconds, which a number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max: 16, connectionTimeoutMillis: 5000 });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  const report = ({ message }: Error) => log.warn({ reason: message }, 'database connection lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
}

export async function openDatabase(pool: pg.Pool): Promise<Database> {
  try {
    await pool.query('select 1');
  } catch (cause) {
    throw new Error('DATABASE_URL: no connection to PostgreSQL could be made.', { cause });
  }
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(db.withoutPlugins(), 'backend', MIGRATIONS);
  return db;
}
