/** SQLite on Node, as the engine's `SqlPort`. */
import type { SqlPort } from '@pitlamp/core/ports/sql';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

export function openSqlite(path: string): SqlPort {
  const db = new Sqlite(path);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (sql) => db.prepare(sql),
  });
  return {
    async all(sql, parameters) {
      const statement = statements.memo(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    run: async (sql, parameters) => statements.memo(sql).run(parameters),
    async close() {
      db.close();
    },
  };
}
