/** A real SQLite database and a secret store, both in memory. */
import { openDatabase } from '@pitlamp/core/storage/database';
import { openSqlite } from '@pitlamp/hub/sqlite';

export const openTestDatabase = (path = ':memory:') => openDatabase(openSqlite(path));

export function createMemorySecrets() {
  const entries = new Map<string, string>();
  return {
    entries,
    get: async (key: string) => entries.get(key) ?? null,
    set: async (key: string, value: string) => void entries.set(key, value),
    remove: async (key: string) => void entries.delete(key),
  };
}
