/** A make-believe home network inside 127.0.0.0/8, as a phone or a hub on it would see it. */
import { MinerError } from '@pitlamp/core/firmware/failure';
import { systemClock, type Clock } from '@pitlamp/core/ports/clock';
import type { NetworkMonitor } from '@pitlamp/core/ports/network';
import type { HttpRequest, SocketRequest, Transport } from '@pitlamp/core/ports/transport';

import { serveStandIn } from './serve';
import type { StandIn } from './standIn';

const HOME_PREFIX = '127.0.10.';

/** An address on the home network, by its last number. */
export const homeAddress = (last: number) => `${HOME_PREFIX}${last}`;

/** Where the phone can be, with the addresses that it has there. */
const PLACES = {
  home: [homeAddress(2)],
  'mobile-data': [],
  'other-wifi': ['127.0.77.2'],
  /** A café whose router hands out the same addresses as the one at home. */
  'same-subnet': [homeAddress(2)],
} satisfies Record<string, string[]>;
export type Place = keyof typeof PLACES;

const WIRED_AT_HOME: NetworkMonitor = {
  localAddresses: async () => [homeAddress(3)],
  onChange: () => () => undefined,
};

const FIRST_LEASE = 11;

interface Wired {
  transport: Transport;
  close(): Promise<void>;
}

export interface LanOptions {
  clock?: Clock;
  /** How stand-ins are reached: on ports of 127.0.0.1, or `inMemory`. */
  wire?: (standIn: StandIn) => Promise<Wired>;
  /** Reaches addresses outside the home network, which are otherwise silent. */
  beyond?: Transport;
}

const routed = (route: (host: string) => Promise<Transport>): Transport => ({
  http: async (request) => (await route(request.host)).http(request),
  socket: async (request) => (await route(request.host)).socket(request),
});

/** An empty address refuses nothing; the caller just waits. */
function silenceOn(clock: Clock): Transport {
  const wait = ({ signal, timeoutMs }: HttpRequest | SocketRequest) =>
    new Promise<never>((_, reject) => {
      if (signal.aborted) throw new MinerError('cancelled');
      const stopTimer = clock.after(timeoutMs, () => reject(new MinerError('timeout')));
      signal.addEventListener('abort', () => {
        stopTimer();
        reject(new MinerError('cancelled'));
      });
    });
  return { http: wait, socket: wait };
}

export function createLan({ clock = systemClock, wire = serveStandIn, beyond }: LanOptions = {}) {
  const wires = new Map<StandIn, Promise<Wired>>();
  const hosts = new Map<string, StandIn>();
  const listeners = new Set<() => void>();
  const silence = silenceOn(clock);
  let place: Place = 'home';
  let nextLease = FIRST_LEASE;

  async function route(host: string) {
    if (beyond && !host.startsWith(HOME_PREFIX)) return beyond;
    const standIn = hosts.get(host);
    return (standIn && (await wires.get(standIn))?.transport) ?? silence;
  }

  function lease() {
    while (hosts.has(homeAddress(nextLease))) nextLease += 1;
    return homeAddress(nextLease++);
  }

  function unplug(host: string) {
    const standIn = hosts.get(host);
    if (!standIn) throw new Error(`Nothing is plugged in at ${host}.`);
    hosts.delete(host);
    return standIn;
  }

  const network: NetworkMonitor = {
    localAddresses: async () => PLACES[place],
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    /** As the phone sees it, wherever it is. */
    transport: routed(async (host) => (place === 'home' ? route(host) : silence)),
    network,
    /** As a computer that stays at home sees it. */
    atHome: { transport: routed(route), network: WIRED_AT_HOME },
    /** Resolves with its address, which is a new one unless it is given. */
    async plug(standIn: StandIn, host = lease()) {
      hosts.set(host, standIn);
      if (!wires.has(standIn)) wires.set(standIn, wire(standIn));
      await wires.get(standIn);
      return host;
    },
    unplug,
    at: (host: string) => hosts.get(host),
    move(from: string, to = lease()) {
      hosts.set(to, unplug(from));
      return to;
    },
    swap(one: string, other: string) {
      const [first, second] = [unplug(one), unplug(other)];
      hosts.set(one, second).set(other, first);
    },
    place: () => place,
    /** Takes the phone somewhere. Miners answer only at home. */
    goTo(next: Place) {
      place = next;
      for (const listener of listeners) listener();
    },
    async close() {
      await Promise.all([...wires.values()].map(async (wired) => (await wired).close()));
    },
  };
}

export type Lan = ReturnType<typeof createLan>;
