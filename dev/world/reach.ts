/** The real addresses that the dev process may reach: loopback, and the miners that were listed. */
import { isIPv4 } from 'node:net';

import { MinerError } from '@pitlamp/core/firmware/failure';
import type { Transport } from '@pitlamp/core/ports/transport';
import { nodeTransport } from '@pitlamp/hub/transport';

const isLoopback = (host: string) =>
  host === 'localhost' || (isIPv4(host) && host.startsWith('127.'));

export function reachOnly(realMiners: string[], transport = nodeTransport): Transport {
  function to(host: string) {
    if (isLoopback(host) || realMiners.includes(host)) return transport;
    throw new MinerError('unreachable', 'not listed in PITLAMP_DEV_MINERS');
  }
  return {
    http: async (request) => to(request.host).http(request),
    socket: async (request) => to(request.host).socket(request),
  };
}
