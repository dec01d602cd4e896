/** Android opens sockets on two blocking threads. This keeps silent hosts to one of them. */
import { MinerError } from '@pitlamp/core/firmware/failure';
import type { Clock } from '@pitlamp/core/ports/clock';
import type { SocketRequest, Transport } from '@pitlamp/core/ports/transport';
import { SECOND_MS } from '@pitlamp/core/time';

/** An answer vouches for a host until just after its next poll. */
const TRUSTED_MS = 15 * SECOND_MS;
const KNOCK_MS = SECOND_MS;

export function withConnectLanes({ http, socket }: Transport, clock: Clock): Transport {
  const answeredAtMs = new Map<string, number>();
  let slowLane: Promise<unknown> = Promise.resolve();

  /** HTTP has threads to spare, and a host that refuses it is there all the same. */
  async function showsLife({ host, signal }: SocketRequest) {
    if (clock.elapsedMs() - (answeredAtMs.get(host) ?? -Infinity) < TRUSTED_MS) return true;
    return http({ host, signal, port: 80, method: 'GET', path: '/', timeoutMs: KNOCK_MS }).then(
      () => true,
      (error) => !(error instanceof MinerError && error.failure.reason === 'timeout')
    );
  }

  function inSlowLane(request: SocketRequest) {
    const reply = slowLane.then(() => socket(request));
    slowLane = reply.catch(() => undefined);
    return reply;
  }

  async function noteAnswer<Reply>(host: string, exchange: Promise<Reply>) {
    const reply = await exchange;
    answeredAtMs.set(host, clock.elapsedMs());
    return reply;
  }

  return {
    http: (request) => noteAnswer(request.host, http(request)),
    socket: async (request) =>
      noteAnswer(request.host, (await showsLife(request)) ? socket(request) : inSlowLane(request)),
  };
}
