/** A fresh dev world whose time can be skipped, and which knows when its miners are done answering. */
import { setImmediate } from 'node:timers/promises';

import type { Transport } from '@pitlamp/core/ports/transport';

import { serveStandIn } from '../../dev/miners/serve';
import type { StandIn } from '../../dev/miners/standIn';
import type { WorldContext } from '../../dev/world/part';
import { startWorld } from '../../dev/world/world';
import { createSkippingClock } from './skippingClock';
import { webBuild } from './webBuild';

/** False for a miner whose answer takes time on the clock, or never comes. */
const isPrompt = ({ machine: { faults, isBooting } }: StandIn) =>
  !isBooting && !faults.latencyMs && !['silent', 'stall', 'drip'].includes(faults.reply ?? '');

export async function startTestWorld(runs: Partial<WorldContext['runs']> = {}) {
  const clock = createSkippingClock();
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

  const world = await startWorld({ app: { folder: await webBuild() }, clock, wire, runs });
  return {
    ...world,
    clock,
    answersPromptly(host: string) {
      const standIn = world.lan.at(host);
      return world.lan.place() === 'home' && standIn !== undefined && isPrompt(standIn);
    },
    async minersSettled() {
      while (underWay.size > 0) await Promise.allSettled(underWay).then(() => setImmediate());
    },
  };
}

export type TestWorld = Awaited<ReturnType<typeof startTestWorld>>;
