/** Everything around the app in development and in browser tests, behind one loopback origin. */
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { systemClock } from '@pitlamp/core/ports/clock';

import type { AppSource } from '../front/app';
import { openFront } from '../front/front';
import { createLan, type LanOptions } from '../miners/lan';
import { startBackend } from './backend';
import { startCoins } from './coins';
import { startHistory } from './history';
import { startDevHub } from './hub';
import { startMiners } from './miners';
import { startNetwork } from './network';
import { startNotifications } from './notifications';
import type { Part, WorldContext } from './part';
import { reachOnly } from './reach';
import { startSecrets } from './secrets';
import { startWidget } from './widget';

interface Options extends Pick<LanOptions, 'clock' | 'wire'> {
  app: AppSource;
  runs?: Partial<WorldContext['runs']>;
  port?: number;
  /** Left out, the world keeps nothing once it stops. */
  dataDir?: string;
  realMiners?: string[];
}

async function startParts(context: WorldContext, started: Part[]) {
  const add = <Started extends Part>(part: Started) => {
    started.push(part);
    return part;
  };
  const coins = add(await startCoins(context));
  // In the order of the workbench, whose second column begins with the phone's network.
  return {
    miners: add(startMiners(context)),
    widget: add(startWidget(context)),
    notifications: add(startNotifications(context)),
    history: add(await startHistory(context)),
    coins,
    network: add(startNetwork(context)),
    backend: add(await startBackend(context, coins)),
    hub: add(await startDevHub(context)),
    secrets: add(startSecrets(context)),
  };
}

export async function startWorld(options: Options) {
  const { clock = systemClock, wire, realMiners = [] } = options;
  const front = await openFront(options.port);
  const lan = createLan({ clock, wire, beyond: reachOnly(realMiners) });
  const keepsData = options.dataDir !== undefined;
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), 'pitlamp-')));
  const runs = { backend: false, hub: false, ...options.runs };
  const { origin, emit } = front;
  const context = { origin, emit, clock, lan, dataDir, keepsData, runs, log: console.log };
  const started: Part[] = [];

  async function stop() {
    await front.close();
    for (const part of started.toReversed()) await part.stop?.();
    await lan.close();
    if (!keepsData) await rm(dataDir, { recursive: true });
  }

  try {
    await mkdir(dataDir, { recursive: true });
    const parts = await startParts(context, started);
    front.serve(Object.values(parts), options.app);
    return { ...context, ...parts, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type World = Awaited<ReturnType<typeof startWorld>>;
