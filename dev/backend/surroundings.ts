/** What the real backend needs around it: a database, a mailbox and a push gateway. */
import { randomUUID } from 'node:crypto';

import { readSettings } from '@pitlamp/server/settings';

import { createDatabase } from './database';
import { startGateway } from './gateway';
import { startMailbox } from './mailbox';

/** A named database is kept for the next run, and any other is dropped at the end. */
export async function startSurroundings(overrides: Record<string, string>, databaseName?: string) {
  const database = await createDatabase(databaseName);
  const [mailbox, gateway] = await Promise.all([startMailbox(), startGateway()]);
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Pitlamp <alerts@pitlamp.test>',
    SERVER_SECRET: randomUUID(),
    PORT: '0',
    LOG_LEVEL: 'error',
    PUSH_GATEWAY_URL: gateway.url,
    APPLE_BUNDLE_ID: 'test.pitlamp',
    ...overrides,
  };

  async function close() {
    await Promise.all([mailbox.close(), gateway.close()]);
    if (!databaseName) await database.drop();
  }

  const settings = readSettings(environment);
  if (settings.ok) return { environment, settings: settings.value, mailbox, gateway, close };
  await close();
  throw new Error(settings.error.join('\n'));
}
