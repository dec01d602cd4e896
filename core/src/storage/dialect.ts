/** Kysely's SQLite dialect over an `SqlPort`. */
import { Mutex } from 'async-mutex';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';

import type { SqlPort, SqlValue } from '../ports/sql';

const returnsRows = ({ query }: CompiledQuery) =>
  query.kind === 'SelectQueryNode' ||
  query.kind === 'RawNode' ||
  ('returning' in query && query.returning !== undefined);

/** SQLite can roll a schema change back, so a migration that is cut short leaves no half of it. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function portDialect(port: SqlPort): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(compiled: CompiledQuery): Promise<QueryResult<Row>> {
      const parameters = compiled.parameters as SqlValue[];
      if (returnsRows(compiled)) {
        return { rows: (await port.all(compiled.sql, parameters)) as Row[] };
      }
      const { changes } = await port.run(compiled.sql, parameters);
      return { rows: [], numAffectedRows: BigInt(changes) };
    },
    streamQuery() {
      throw new Error('An SqlPort cannot stream rows.');
    },
  };
  const statement = (sql: string) => async () => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };
  // There is one connection. Without the lock, a write made beside a transaction would join it
  // and be lost with its rollback.
  const lock = new Mutex();

  return {
    createAdapter: () => new AtomicMigrations(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createDriver: () => ({
      init: statement('pragma foreign_keys = on'),
      acquireConnection: () => lock.acquire().then(() => connection),
      releaseConnection: () => Promise.resolve(lock.release()),
      beginTransaction: statement('begin immediate'),
      commitTransaction: statement('commit'),
      // On a full disk SQLite has already rolled back; that must not hide the first error.
      rollbackTransaction: () => statement('rollback')().catch(() => undefined),
      destroy: () => port.close(),
    }),
  };
}
