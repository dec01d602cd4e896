/** Starts one copy of the backend. All state is in PostgreSQL, so copies can run side by side. */
import { createAdaptorServer } from '@hono/node-server';
import { listen } from '@pitlamp/core/http/listen';
import { systemClock } from '@pitlamp/core/ports/clock';

import { accounts } from './accounts/feature';
import { createBackendApi } from './app';
import { coins } from './coins/feature';
import type { Context } from './context';
import { createPool, openDatabase } from './database/database';
import { startJobs } from './jobs';
import { createLog } from './log';
import { createMailer } from './mailer';
import { pages } from './pages/feature';
import { purchases } from './purchases/feature';
import type { ReceiptVerifier } from './purchases/purchase';
import { relay } from './relay/feature';
import type { Settings } from './settings';

interface Parts extends Partial<Pick<Context, 'clock' | 'log'>> {
  settings: Settings;
  /** Stores to trust besides those that the settings name. */
  verifiers?: ReceiptVerifier[];
}

async function serve(context: Context, verifiers: ReceiptVerifier[]) {
  const { settings, db, pool, log, mailer } = context;
  const api = createBackendApi(context);
  const features = [accounts, purchases(verifiers), coins, relay, pages].map((feature) =>
    feature(api, context)
  );
  const jobs = features.flatMap((feature) => feature.jobs);

  const server = await listen(createAdaptorServer(api.app), settings.HOST, settings.PORT).catch(
    (cause: unknown) => {
      throw new Error('HOST and PORT: that address cannot be listened on.', { cause });
    }
  );
  const runner = await startJobs(jobs, pool, log).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  log.info({ url: server.url }, 'listening');
  const mailCheck = mailer.check();

  return {
    url: server.url,
    db,
    /** Runs a recurring job now, out of its turn. */
    async runJob(name: string) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`There is no job named ${name}.`);
      await job.run();
    },
    /** Takes no new work, and lets what has begun finish. */
    async stop() {
      await Promise.all([server.close(), mailCheck]);
      await Promise.all([runner.stop(), ...features.map(async (feature) => feature.stop?.())]);
      await pool.end();
      log.info('stopped');
    },
  };
}

export async function startBackend(parts: Parts) {
  const { settings, clock = systemClock, log = createLog(settings.LOG_LEVEL) } = parts;
  const mailer = createMailer(settings.SMTP_URL, settings.MAIL_FROM, log);
  const pool = createPool(settings.DATABASE_URL, log);
  try {
    const db = await openDatabase(pool);
    return await serve({ settings, db, pool, clock, log, mailer }, parts.verifiers ?? []);
  } catch (error) {
    await pool.end();
    throw error;
  }
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
