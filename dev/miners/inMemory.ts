/** Reaches a stand-in with no sockets, so that a test on a manual clock waits for nothing real. */
import { MinerError } from '@pitlamp/core/firmware/failure';
import {
  MAX_REPLY_BYTES,
  type HttpReply,
  type HttpRequest,
  type Transport,
} from '@pitlamp/core/ports/transport';
import { createSocketExchange } from '@pitlamp/core/transport/socket';

import { respondToHttp, respondToSocket } from './respond';
import type { StandIn } from './standIn';

const inLowerCase = (headers: Record<string, string> = {}) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

const askOverHttp = (standIn: StandIn, { method, path, headers, body = '', signal }: HttpRequest) =>
  new Promise<HttpReply>((resolve, reject) => {
    const packets: Uint8Array[] = [];
    let head = { status: 0, headers: {} };
    signal.addEventListener('abort', () => reject(new MinerError('cancelled')));
    respondToHttp(
      standIn,
      { method, path, headers: inLowerCase(headers), body },
      {
        isOpen: () => !signal.aborted,
        head: (status, named) => (head = { status, headers: inLowerCase(named) }),
        write: (packet) => void packets.push(packet),
        drop: () => reject(new MinerError('unreachable')),
        end() {
          const bytes = Buffer.concat(packets);
          if (bytes.length > MAX_REPLY_BYTES) reject(new MinerError('too-large'));
          else resolve({ ...head, body: String(bytes) });
        },
      }
    ).catch(reject);
  });

export async function inMemory(standIn: StandIn) {
  const transport: Transport = {
    async http(request) {
      if (!standIn.http || request.port !== 80) throw new MinerError('unreachable');
      return askOverHttp(standIn, request);
    },
    async socket(request) {
      const api = standIn.sockets?.find(({ port }) => port === request.port);
      if (!api) throw new MinerError('unreachable');
      return createSocketExchange(({ onPacket, onEnd }) => {
        let isOpen = true;
        const line = { isOpen: () => isOpen, write: onPacket, end: onEnd };
        queueMicrotask(() => void respondToSocket(standIn.machine, api, request.text, line));
        return () => (isOpen = false);
      })(request);
    },
  };
  return { transport, close: () => Promise.resolve() };
}
