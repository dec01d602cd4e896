/** Databases of our own on the PostgreSQL server at DATABASE_URL, or else on the local one. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

/** The usual ways into a local server: as oneself by TCP or by its socket, then as `postgres`. */
function localServers() {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return [
    `postgres://${user}@127.0.0.1/postgres`,
    `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
    'postgres://postgres@127.0.0.1/postgres',
  ];
}

const ADVICE = `Start PostgreSQL and name it, for example
  DATABASE_URL=postgres://pitlamp:password@127.0.0.1:5432/postgres
Its role needs the CREATEDB right, because Pitlamp makes its own databases there.`;

const DUPLICATE_DATABASE = '42P04';

async function execute(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createOn(server: string, name: string) {
  const database = pg.escapeIdentifier(name);
  await execute(server, `create database ${database}`).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE)) throw error;
  });
  const url = new URL(server);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => execute(server, `drop database if exists ${database} with (force)`),
  };
}

/** A fresh database, or the one of that name if it exists. Its error says how to set up. */
export async function createDatabase(name = `pitlamp_test_${randomBytes(6).toString('hex')}`) {
  const namedServer = process.env.DATABASE_URL;
  const failures: unknown[] = [];
  for (const server of namedServer ? [namedServer] : localServers()) {
    try {
      return await createOn(server, name);
    } catch (error) {
      failures.push(error);
    }
  }
  throw new Error(`PostgreSQL could not be used (${String(failures[0])}).\n${ADVICE}`);
}
