/** The one way to a miner: one operation at a time for each, under a deadline, failing by value. */
import { Mutex } from 'async-mutex';

import type { Clock } from '../ports/clock';
import type { Transport } from '../ports/transport';
import { fail, ok, type Result } from '../result';
import type { Driver, Endpoint, Login, MinerLink } from './driver';
import { MinerError, type MinerFailure } from './failure';
import type { Report } from './report';

/** Covers every request of an operation, bodies included. Shorter than the time between polls. */
const DEFAULT_DEADLINE_MS = 8000;

/** Without a reason of its own, each abort would build an exception with a stack trace. */
const OVER = new MinerError('cancelled');

/** A miner whose firmware is known. A stored `Miner` is one. */
export interface Target extends Endpoint {
  driverId: string;
}

export interface CallOptions {
  login?: Login | null;
  oneTimeCode?: string | null;
  deadlineMs?: number;
  signal?: AbortSignal;
}

type Outcome<T> = Promise<Result<T, MinerFailure>>;

export interface MinerClient {
  drivers: readonly Driver[];
  clock: Clock;
  /** Talks to a host whose firmware is not known yet. */
  reach<T>(
    endpoint: Endpoint,
    work: (link: MinerLink) => Promise<T>,
    options?: CallOptions
  ): Outcome<T>;
  /** Talks to a known miner. A login goes only to a host that answers as that firmware. */
  operate<T>(
    target: Target,
    work: (driver: Driver, link: MinerLink) => Promise<T>,
    options?: CallOptions
  ): Outcome<T>;
  read(target: Target, options?: CallOptions): Outcome<Report>;
}

interface Parts {
  transport: Transport;
  clock: Clock;
  drivers: readonly Driver[];
}

const cancellersBySignal = new WeakMap<AbortSignal, Set<() => void>>();

/** A sweep puts hundreds of calls under one signal, and Node warns past ten listeners on one. */
function cancellersOf(signal: AbortSignal) {
  const known = cancellersBySignal.get(signal);
  if (known) return known;
  const cancellers = new Set<() => void>();
  cancellersBySignal.set(signal, cancellers);
  signal.addEventListener('abort', () => cancellers.forEach((cancel) => cancel()));
  return cancellers;
}

export function createMinerClient({ transport, clock, drivers }: Parts): MinerClient {
  const sessions = new Map<string, { lock: Mutex; memory: MinerLink['memory']; login: string }>();

  async function reach<T>(
    { host, port, socketPort }: Endpoint,
    work: (link: MinerLink) => Promise<T>,
    {
      login = null,
      oneTimeCode = null,
      deadlineMs = DEFAULT_DEADLINE_MS,
      signal,
    }: CallOptions = {},
    memory: MinerLink['memory'] = new Map()
  ): Outcome<T> {
    if (signal?.aborted) return fail({ reason: 'cancelled' });
    const requests = new AbortController();
    const endsAtMs = clock.elapsedMs() + deadlineMs;
    const exchange = () => {
      if (requests.signal.aborted) throw new MinerError('cancelled');
      return {
        host,
        signal: requests.signal,
        timeoutMs: Math.max(1, Math.ceil(endsAtMs - clock.elapsedMs())),
      };
    };
    const link: MinerLink = {
      http: async (path, options) =>
        transport.http({ ...exchange(), port, method: 'GET', path, ...options }),
      socket: async (text, options) =>
        transport.socket({
          ...exchange(),
          port: socketPort,
          framing: 'nul-terminated',
          text,
          ...options,
        }),
      login,
      oneTimeCode,
      memory,
      now: () => clock.now(),
    };
    const cutShort = new Promise<never>((_, reject) => {
      const stopTimer = clock.after(deadlineMs, () => reject(new MinerError('timeout')));
      const cancel = () => reject(new MinerError('cancelled'));
      const cancellers = signal && cancellersOf(signal).add(cancel);
      requests.signal.addEventListener('abort', () => {
        stopTimer();
        cancellers?.delete(cancel);
      });
    });

    try {
      return ok(await Promise.race([work(link), cutShort]));
    } catch (error) {
      memory.clear();
      // Any other error came from a reply that a driver choked on, and may quote that reply.
      return fail(error instanceof MinerError ? error.failure : { reason: 'garbled' });
    } finally {
      requests.abort(OVER);
    }
  }

  const operate: MinerClient['operate'] = async (target, work, options = {}) => {
    const driver = drivers.find(({ id }) => id === target.driverId);
    if (!driver) return fail({ reason: 'not-a-miner' });
    const key = `${driver.id} ${target.host}:${target.port}`;
    const session = sessions.get(key) ?? {
      lock: new Mutex(),
      memory: new Map<string, unknown>(),
      login: '',
    };
    sessions.set(key, session);

    return session.lock.runExclusive(() => {
      const login = JSON.stringify(options.login ?? null);
      if (login !== session.login) session.memory.clear();
      session.login = login;
      const guarded = async (link: MinerLink) => {
        if (link.login && !(await driver.recognise({ ...link, login: null }))) {
          throw new MinerError('not-a-miner');
        }
        return work(driver, link);
      };
      return reach(target, guarded, options, session.memory);
    });
  };

  return {
    drivers,
    clock,
    reach,
    operate,
    read: (target, options) => operate(target, (driver, link) => driver.read(link), options),
  };
}
