/** What every feature of the backend is handed, and what it hands back. */
import type { Api } from '@pitlamp/core/http/api';
import type { Clock } from '@pitlamp/core/ports/clock';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { Job } from './jobs';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

export interface Context {
  settings: Settings;
  db: Database;
  /** The pool under `db`, for libraries that want one. */
  pool: Pool;
  clock: Pick<Clock, 'now'>;
  log: Logger;
  mailer: Mailer;
}

/** Adds its routes, and returns its recurring jobs and whatever must finish before shutdown. */
export type Feature = (api: Api, context: Context) => { jobs: Job[]; stop?(): Promise<void> };
