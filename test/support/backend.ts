/** The real backend on a fresh database, with a mailbox, a push gateway and a clock to move. */
import { randomUUID } from 'node:crypto';

import { ok } from '@pitlamp/core/result';
import { startBackend, type Backend } from '@pitlamp/server/backend';
import { createLog } from '@pitlamp/server/log';
import type { ReceiptVerifier } from '@pitlamp/server/purchases/purchase';
import { sql } from 'kysely';

import { startSurroundings } from '../../dev/backend/surroundings';
import { createManualClock } from './clock';

/** A store that sells the lifetime plan for any token. */
const generousStore: ReceiptVerifier = {
  store: 'generous',
  verify: async ({ store, token }) =>
    ok({
      store,
      environment: 'production',
      key: token,
      term: { plan: 'lifetime', startedAt: 0, expiresAt: null, withdrawn: false, asOf: 0 },
      renewal: null,
    }),
};

interface Options {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

export async function requestAt(url: string, method: string, path: string, options: Options = {}) {
  const { token, body, headers } = options;
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const { status } = response;
  return { status, headers: response.headers, body: await response[isJson ? 'json' : 'text']() };
}

export async function startTestBackend({
  env = {},
  clock = createManualClock(),
  verifiers = [generousStore],
} = {}) {
  const { environment, settings, mailbox, gateway, close } = await startSurroundings(env);
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => void logLines.push(line) });
  const running = new Set<Backend>();

  /** Starts a copy on the same database. */
  async function startCopy(port = 0) {
    const parts = { settings: { ...settings, PORT: port }, clock, log };
    const copy = await startBackend({ ...parts, verifiers });
    running.add(copy);
    return { ...copy, stop: async () => void (running.delete(copy) && (await copy.stop())) };
  }

  let main = await startCopy();
  const { url } = main;
  const request = (method: string, path: string, options?: Options) =>
    requestAt(url, method, path, options);

  async function signIn(email = `${randomUUID()}@example.com`) {
    await request('POST', '/auth/code', { body: { email } });
    const code = mailbox.codeFor(email);
    const { token } = (await request('POST', '/auth/session', { body: { email, code } })).body;
    // Every test calls from one address, which would soon use up that caller's allowance.
    await main.db.deleteFrom('rateLimits').execute();
    return { email, token: token as string };
  }

  return {
    url,
    environment,
    clock,
    mailbox,
    gateway,
    logLines,
    get db() {
      return main.db;
    },
    runJob: (name: string) => main.runJob(name),
    request,
    startCopy,
    /** Every row of every table, as text. */
    async dump() {
      const tables = await main.db.introspection.getTables();
      const selects = tables.map(
        ({ schema, name }) => sql`select t::text from ${sql.table(`${schema}.${name}`)} t`
      );
      const { rows } = await sql.join(selects, sql` union all `).execute(main.db.withoutPlugins());
      return JSON.stringify(rows);
    },
    signIn,
    async signInPremium(email?: string) {
      const user = await signIn(email);
      const body = { store: 'generous', productId: 'any', token: randomUUID() };
      await request('POST', '/receipts', { token: user.token, body });
      return user;
    },
    /** An outage: `resume` comes back at the same address. */
    halt: () => main.stop(),
    async resume() {
      main = await startCopy(Number(new URL(url).port));
    },
    async stop() {
      await Promise.all([...running].map((copy) => copy.stop()));
      await close();
    },
  };
}
