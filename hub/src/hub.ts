/** A running hub: the engine, with a disk, an API and a line to the backend around it. */
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { createAdaptorServer } from '@hono/node-server';
import { createEngine, type Engine } from '@pitlamp/core/fleet/engine';
import { listen } from '@pitlamp/core/http/listen';
import type { Clock } from '@pitlamp/core/ports/clock';
import type { Transport } from '@pitlamp/core/ports/transport';
import { SECOND_MS } from '@pitlamp/core/time';
import type { Logger } from 'pino';

import { createHubApi } from './api/api';
import type { HubContext } from './api/context';
import { claimFolder, openHubDatabase } from './database';
import { createPhones } from './phones';
import { createPolicies } from './policies';
import { toDiscreetEvent } from './relay/discretion';
import { openRelay } from './relay/relay';
import { openSecretFile } from './secretFile';
import { createSettings } from './settings';
import { createWatchOnlyClient } from './watchOnly';

interface HubOptions {
  dataDir: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  transport: Transport;
  clock: Clock;
  log: Logger;
}

type Databases = Awaited<ReturnType<typeof openHubDatabase>>;

async function assemble(options: HubOptions, { db, engineDb }: Databases): Promise<HubContext> {
  const { dataDir, transport, clock, log } = options;
  const startedMs = clock.elapsedMs();
  const settings = createSettings(db);
  const phones = createPhones(db, clock);
  const policies = createPolicies(settings, phones);
  const secrets = await openSecretFile(join(dataDir, 'secrets.json'));
  const relay = await openRelay({ db, secrets, clock, log });
  const engine: Engine = await createEngine({
    db: engineDb,
    client: createWatchOnlyClient({ transport, clock }),
    clock,
    network: null,
    secrets,
    newId: randomUUID,
    policy: await policies.inForce(),
    returnedAt: clock.now(),
    async notify(events) {
      await relay.send(events.map((event) => toDiscreetEvent(event, engine.state.getState())));
      for (const { ruleType, message } of events) log.info({ alert: ruleType }, message);
      return true;
    },
  });

  return {
    hubId: (await settings.read('hubId')) ?? (await settings.write('hubId', randomUUID())),
    phones,
    policies,
    engine,
    relay,
    log,
    status: async () => ({
      uptimeS: Math.floor((clock.elapsedMs() - startedMs) / SECOND_MS),
      storageFailed: engine.state.getState().storageFailed,
      relay: await relay.status(),
    }),
  };
}

export async function startHub(options: HubOptions) {
  const { dataDir, host } = options;
  const closers: (() => unknown)[] = [await claimFolder(dataDir)];
  async function stop() {
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    const databases = await openHubDatabase(dataDir);
    closers.push(() => databases.db.destroy());
    const context = await assemble(options, databases);
    const { engine, relay, phones } = context;
    const server = await listen(createAdaptorServer(createHubApi(context)), host, options.port);
    closers.push(relay.stop, engine.stop, server.close);
    await createSettings(databases.db).write('listening', { host, port: server.port });
    engine.start();
    relay.start();
    return { url: server.url, port: server.port, engine, issueCode: phones.issueCode, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type Hub = Awaited<ReturnType<typeof startHub>>;
