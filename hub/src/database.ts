/** The hub's data folder and its database: the engine's tables, and a few of its own. */
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { PairedPhone } from '@pitlamp/core/contracts/hub';
import { migrate, openDatabase } from '@pitlamp/core/storage/database';
import Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';

import * as tables from './migrations/0001-hub';
import { openSqlite } from './sqlite';

export const OWNER_ONLY = 0o600;

type HubTables = {
  settings: { name: string; json: string };
  /** One row at most. */
  pairingCodes: { codeHash: string; expiresAt: number; triesLeft: number };
  phones: PairedPhone & { tokenHash: string };
  outbox: { eventId: string; isBlock: number; occurredAt: number; json: string };
};
export type HubDatabase = Kysely<HubTables>;

export const databasePath = (dataDir: string) => join(dataDir, 'hub.sqlite');

/**
 * Makes the folder and takes it for this process. The lock is SQLite's, which the system lifts
 * however the process ends, so none is ever left behind.
 */
export async function claimFolder(dataDir: string) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'hub.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    lock.close();
    if (!(cause instanceof Sqlite.SqliteError) || cause.code !== 'SQLITE_BUSY') throw cause;
    throw new Error(`Another hub is already serving from ${dataDir}.`, { cause });
  }
  return () => void lock.close();
}

export async function openHubDatabase(dataDir: string) {
  // SQLite gives its journal files the mode of the database.
  await writeFile(databasePath(dataDir), '', { flag: 'wx', mode: OWNER_ONLY }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    }
  );
  const engineDb = await openDatabase(openSqlite(databasePath(dataDir)));
  // By default a power cut may undo the last commits, and an alert would then be raised again.
  await sql`pragma synchronous = full`.execute(engineDb);
  await migrate(engineDb, 'hub', { '0001-hub': tables });
  return { engineDb, db: engineDb as unknown as HubDatabase };
}
