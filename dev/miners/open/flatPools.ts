/** Pools as flat keys. Whatever is sent is stored, and a password stays with its slot. */
import type { Fields } from '@pitlamp/core/firmware/fields';

import type { Machine, MachinePool } from '../machine';

const PREFIXES = ['stratum', 'fallbackStratum'];

export function partsOf(pool?: MachinePool) {
  const [, scheme, host = '', port = 0] =
    /^stratum\+(\w+):\/\/(.*):(\d+)$/.exec(pool?.url ?? '') ?? [];
  const { worker = '', password = 'x' } = pool ?? {};
  return { URL: host, Port: Number(port), User: worker, Password: password, TLS: scheme === 'ssl' };
}

export const poolOf = ({ URL, Port, User, Password, TLS }: Fields): MachinePool => ({
  url: `stratum+${TLS ? 'ssl' : 'tcp'}://${String(URL)}:${Number(Port)}`,
  worker: String(User),
  password: String(Password),
});

export const prefixed = (prefix: string, record: Fields) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [prefix + key, value]));

/** `record` with each of its keys that `body` holds, under the prefix and in the same type. */
export const overlaid = (record: Fields, prefix: string, body: Fields) =>
  Object.fromEntries(
    Object.entries(record).map(([key, old]) => {
      const sent = body[prefix + key];
      return [key, typeof sent === typeof old ? sent : old];
    })
  );

/** `options` are each slot's further keys, without their prefix. `TLS` among them sets its type. */
export function createFlatPools(machine: Machine, slotCount: 1 | 2, options: Fields = {}) {
  const prefixes = PREFIXES.slice(0, slotCount);
  let stored = prefixes.map((): Fields => ({ ...partsOf(), TLS: undefined, ...options }));
  machine.pools = machine.pools.slice(0, slotCount);

  /** The machine's list leads, since tests change it. */
  function recordAt(slot: number): Fields {
    const pool = machine.pools[slot];
    const kept = stored[slot] ?? {};
    if (!pool) return { ...kept, URL: '' };
    const { TLS: isTls, ...parts } = partsOf(pool);
    const TLS = typeof kept.TLS === 'number' ? Number(isTls && (kept.TLS || 1)) : isTls;
    return { ...kept, ...parts, TLS: 'TLS' in options ? TLS : undefined };
  }

  return {
    report: () =>
      prefixes.reduce<Fields>(
        (all, prefix, slot) => ({
          ...all,
          ...prefixed(prefix, { ...recordAt(slot), Password: undefined }),
        }),
        {}
      ),
    write(body: Fields) {
      stored = prefixes.map((prefix, slot) => overlaid(recordAt(slot), prefix, body));
      machine.pools = stored.filter(({ URL }) => URL).map(poolOf);
    },
  };
}
