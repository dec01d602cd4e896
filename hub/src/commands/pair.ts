/** `hub pair`: a new pairing code. It goes into the database, where a running hub finds it. */
import { existsSync } from 'node:fs';

import { DEFAULT_HUB_PORT } from '@pitlamp/core/hub/address';
import { systemClock } from '@pitlamp/core/ports/clock';
import { Command } from 'commander';

import { databasePath, openHubDatabase } from '../database';
import { createPhones } from '../phones';
import { createSettings } from '../settings';
import { dataOption, EVERY_INTERFACE, printInvitation, urlOption } from './invite';

async function pair({ data, url }: { data: string; url?: string }, command: Command) {
  if (!existsSync(databasePath(data))) {
    command.error(`There is no hub in ${data}. Run this as the hub's user, with its --data.`);
  }
  const { db } = await openHubDatabase(data);
  const listening = await createSettings(db).read('listening');
  const code = await createPhones(db, systemClock).issueCode();
  await db.destroy();
  await printInvitation({
    listening: listening ?? { host: EVERY_INTERFACE, port: DEFAULT_HUB_PORT },
    code,
    url,
  });
}

export const pairCommand = new Command('pair')
  .description('make a new pairing code, which ends the one before')
  .addOption(dataOption())
  .addOption(urlOption())
  .action(pair);
