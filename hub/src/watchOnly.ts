/** The hub's way to miners: it cannot write to one, and reaches only the home network. */
import { lookup } from 'node:dns/promises';
import { isIPv4 } from 'node:net';

import { createMinerClient, type MinerClient } from '@pitlamp/core/firmware/client';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { MinerError } from '@pitlamp/core/firmware/failure';
import type { Clock } from '@pitlamp/core/ports/clock';
import type { Transport } from '@pitlamp/core/ports/transport';
import { MINUTE_MS } from '@pitlamp/core/time';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';

/** Link-local is left out on purpose: cloud hosts keep their metadata service there. */
const HOME_RANGES = ['private', 'loopback'];

interface Parts {
  transport: Transport;
  clock: Clock;
  /** Gives a name's IPv4 address. */
  resolve?: (name: string) => Promise<string>;
}

const askSystem = async (name: string) => (await lookup(name, { family: 4 })).address;

export function createWatchOnlyClient({
  transport,
  clock,
  resolve = askSystem,
}: Parts): MinerClient {
  const homeAddresses = new LRUCache<string, string>({
    max: 2000,
    ttl: MINUTE_MS,
    async fetchMethod(host) {
      const address = isIPv4(host) ? host : await resolve(host).catch(() => null);
      if (address === null) throw new MinerError('unreachable');
      if (HOME_RANGES.includes(ipaddr.parse(address).range())) return address;
      throw new MinerError('unreachable', 'A hub reaches only private addresses.');
    },
  });

  /** The request goes to the address that was checked, so a name cannot change in between. */
  const pinned = async <Request extends { host: string }>(request: Request) => ({
    ...request,
    host: await homeAddresses.forceFetch(request.host),
  });

  return createMinerClient({
    clock,
    drivers: DRIVERS.map(({ control, ...reader }) => reader),
    transport: {
      http: async (request) => transport.http(await pinned(request)),
      socket: async (request) => transport.socket(await pinned(request)),
    },
  });
}
