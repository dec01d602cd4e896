/** Real sockets to stand-ins that tell when they are quiet, so that a test's clock outruns no answer. */
import { setImmediate } from 'node:timers/promises';

import type { Transport } from '@pitlamp/core/ports/transport';

import { serveStandIn } from '../../dev/miners/serve';
import type { StandIn } from '../../dev/miners/standIn';

/** False for a miner whose answer takes time on the clock, or never comes. */
export const isPrompt = ({ machine: { faults, isBooting } }: StandIn) =>
  !isBooting && !faults.latencyMs && !['silent', 'stall', 'drip'].includes(faults.reply ?? '');

export function createWatchedWire() {
  const underWay = new Set<Promise<unknown>>();

  async function wire(standIn: StandIn) {
    const served = await serveStandIn(standIn);
    const watch = <Reply>(exchange: Promise<Reply>) => {
      if (isPrompt(standIn)) underWay.add(exchange);
      return exchange.finally(() => underWay.delete(exchange));
    };
    const transport: Transport = {
      http: (request) => watch(served.transport.http(request)),
      socket: (request) => watch(served.transport.socket(request)),
    };
    return { ...served, transport };
  }

  async function settled() {
    while (underWay.size > 0) await Promise.allSettled(underWay).then(() => setImmediate());
  }

  return { wire, settled };
}
