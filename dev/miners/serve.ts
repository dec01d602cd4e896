/** Puts a stand-in on free ports of 127.0.0.1. */
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createSocketServer, type Socket } from 'node:net';
import type { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { MinerError } from '@pitlamp/core/firmware/failure';
import type { Transport } from '@pitlamp/core/ports/transport';
import { createFrameReader } from '@pitlamp/core/transport/framing';
import { nodeTransport } from '@pitlamp/hub/transport';

import { listen, LOOPBACK } from '../listen';
import { respondToHttp, respondToSocket, type Line } from './respond';
import type { SocketApi, StandIn } from './standIn';

const lineOf = (stream: Writable): Line => ({
  isOpen: () => !stream.destroyed,
  async write(packet) {
    stream.write(packet);
    await setImmediate();
  },
  end: () => stream.end(),
});

const httpServerOf = (standIn: StandIn) =>
  createHttpServer((incoming, outgoing) => {
    const { method = 'GET', url: path = '/' } = incoming;
    const headers = incoming.headers as Record<string, string>;
    const drop = () => outgoing.destroy();
    const head = (status: number, named: Record<string, string>) =>
      outgoing.writeHead(status, named).flushHeaders();
    const line = { ...lineOf(outgoing), head, drop };
    void text(incoming).then(
      (body) => respondToHttp(standIn, { method, path, headers, body }, line),
      drop
    );
  });

function socketServerOf({ machine }: StandIn, api: SocketApi) {
  function attend(socket: Socket) {
    const reader = createFrameReader(api.framing);
    async function take(packet: Buffer) {
      // cgminer takes the first packet for the whole request.
      const request = api.framing === 'length-prefixed' ? reader.push(packet) : String(packet);
      if (request !== null) await respondToSocket(machine, api, request, lineOf(socket));
    }
    // A request in another protocol is hung up on.
    socket.on('data', (packet) => void take(packet).catch(() => socket.destroy()));
  }

  let lastClientGone: Promise<unknown> = Promise.resolve();
  return createSocketServer({ noDelay: true }, (socket) => {
    if (!api.oneClientAtATime) return attend(socket);
    const gone = once(socket, 'close').catch(() => undefined);
    lastClientGone = lastClientGone.then(() => attend(socket)).then(() => gone);
  });
}

export async function serveStandIn(standIn: StandIn) {
  const web = standIn.http && (await listen(httpServerOf(standIn)));
  const sockets = await Promise.all(
    (standIn.sockets ?? []).map(async (api) => ({
      ownPort: api.port,
      ...(await listen(socketServerOf(standIn, api))),
    }))
  );
  const socketAt = (port: number) => sockets.find(({ ownPort }) => ownPort === port);
  const addressOf = (server?: { port: number }) => {
    if (!server) throw new MinerError('unreachable');
    return { host: LOOPBACK, port: server.port };
  };
  const transport: Transport = {
    http: async (request) =>
      nodeTransport.http({ ...request, ...addressOf(request.port === 80 ? web : undefined) }),
    socket: async (request) =>
      nodeTransport.socket({ ...request, ...addressOf(socketAt(request.port)) }),
  };
  const port = web?.port ?? sockets[0]?.port ?? 0;

  return {
    /** Takes the ports of the real firmware (80, 4028), whatever the host. */
    transport,
    /** Where it really listens. A stand-in with one port gives that port twice. */
    endpoint: { host: LOOPBACK, port, socketPort: sockets[0]?.port ?? port },
    async close() {
      await Promise.all([web, ...sockets].map(async (server) => server?.close()));
    },
  };
}
