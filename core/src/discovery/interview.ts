/** One link to an unknown host for all drivers to share, so that no request is sent twice. */
import type { MinerClient } from '../firmware/client';
import type { Endpoint, MinerLink } from '../firmware/driver';
import { MinerError, type MinerFailure } from '../firmware/failure';

/** How long one reply is waited for. A busy miner on weak Wi-Fi can take three seconds. */
export const PATIENCE_MS = 4000;

/** A device refuses a connection at once. An empty address fails the same way, but seconds later. */
const REFUSAL_WINDOW_MS = 1000;

export interface InterviewOptions {
  signal?: AbortSignal;
  /** Gives up on a host that neither answers nor refuses its first request within this time. */
  signOfLifeMs?: number;
}

type Channel = 'http' | 'socket';

export function startInterview(
  { reach, clock }: MinerClient,
  endpoint: Endpoint,
  { signal, signOfLifeMs }: InterviewOptions
) {
  const silent = new Set<Channel>();
  const failures: MinerFailure[] = [];
  let hasAnswered = false;

  async function send<T>(channel: Channel, request: (link: MinerLink) => Promise<T>) {
    if (silent.has(channel)) throw new MinerError('timeout');
    const knockMs = hasAnswered || failures.length ? undefined : signOfLifeMs;
    const startMs = clock.elapsedMs();
    const reply = await reach(endpoint, request, { signal, deadlineMs: knockMs ?? PATIENCE_MS });
    hasAnswered ||= reply.ok;
    if (reply.ok) return reply.value;

    const isLate = clock.elapsedMs() - startMs > REFUSAL_WINDOW_MS;
    const reason = isLate && reply.error.reason === 'unreachable' ? 'timeout' : reply.error.reason;
    if (reason === 'timeout') silent.add(channel);
    if (reason === 'timeout' && knockMs) silent.add('http').add('socket');
    failures.push({ reason });
    throw new MinerError(reason);
  }

  const link: MinerLink = {
    http: once((...request) => send('http', (line) => line.http(...request))),
    socket: once((...request) => send('socket', (line) => line.socket(...request))),
    login: null,
    oneTimeCode: null,
    memory: new Map(),
    now: () => clock.now(),
  };

  return {
    link,
    isOver: () => silent.size === 2 || signal?.aborted === true,
    /** Why no driver knew the host. */
    verdict(): MinerFailure {
      if (signal?.aborted) return { reason: 'cancelled' };
      if (hasAnswered) return { reason: 'not-a-miner' };
      return failures.find(({ reason }) => reason !== 'unreachable') ?? { reason: 'unreachable' };
    },
  };
}

/** Calls with equal arguments share one outcome. */
function once<Request extends unknown[], Reply>(ask: (...request: Request) => Promise<Reply>) {
  const replies = new Map<string, Promise<Reply>>();
  return (...request: Request) => {
    const key = JSON.stringify(request.filter((part) => part !== undefined));
    const reply = replies.get(key) ?? ask(...request);
    replies.set(key, reply);
    return reply;
  };
}
