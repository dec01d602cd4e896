/** The app's SQLite database. */
import type { SqlPort } from '@pitlamp/core/ports/sql';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openSql(): Promise<SqlPort> {
  const db = await openDatabaseAsync('pitlamp.db');
  return {
    all: (sql, parameters) => db.getAllAsync(sql, parameters),
    run: (sql, parameters) => db.runAsync(sql, parameters),
    close: () => db.closeAsync(),
  };
}
