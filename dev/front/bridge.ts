/** Answers the app's calls over one WebSocket, since a browser would queue all but six requests. */
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { MinerError } from '@pitlamp/core/firmware/failure';
import { WebSocketServer, type WebSocket } from 'ws';

import { appMessageSchema, type WorldMessage } from '../protocol';
import type { Call } from '../world/part';

const send = (app: WebSocket, message: WorldMessage) => app.send(JSON.stringify(message));

function attend(app: WebSocket, calls: Map<string, Call>) {
  const underWay = new Map<number, AbortController>();

  async function receive(text: string) {
    const message = appMessageSchema.parse(JSON.parse(text));
    if ('cancel' in message) return underWay.get(message.cancel)?.abort();
    const { id, name, input } = message;
    const caller = new AbortController();
    underWay.set(id, caller);
    try {
      const answer = calls.get(name);
      if (!answer) throw new Error(`No part of the dev world answers "${name}".`);
      send(app, { id, result: await answer(input, caller.signal) });
    } catch (error) {
      send(app, { id, error: error instanceof MinerError ? error.failure : String(error) });
    } finally {
      underWay.delete(id);
    }
  }

  const hangUp = () => app.terminate();
  app.on('message', (data: Buffer) => void receive(String(data)).catch(hangUp));
  app.on('error', hangUp);
  app.on('close', () => underWay.forEach((caller) => caller.abort()));
}

export function createBridge() {
  const sockets = new WebSocketServer({ noServer: true });
  const calls = new Map<string, Call>();

  return {
    offer(named: Record<string, Call>) {
      for (const [name, answer] of Object.entries(named)) calls.set(name, answer);
    },
    accept: (request: IncomingMessage, socket: Duplex, head: Buffer) =>
      sockets.handleUpgrade(request, socket, head, (app) => attend(app, calls)),
    emit(event: string, payload?: unknown) {
      for (const app of sockets.clients) send(app, { event, payload });
    },
  };
}
