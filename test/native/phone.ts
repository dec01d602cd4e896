/** The native side of a phone, as far as the app's adapters touch it. setup.ts plugs it in. */
import { EventEmitter } from 'node:events';

import { inMemory } from '../../dev/miners/inMemory';
import { createLan } from '../../dev/miners/lan';

export const lan = createLan({ wire: inMemory });

const exchange = () => ({ timeoutMs: 500, signal: new AbortController().signal });

export const fetch = async (url, { method, headers, body }) => {
  const { hostname: host, pathname, search } = new URL(url);
  const request = { ...exchange(), host, port: 80, path: pathname + search, method, headers, body };
  const reply = await lan.transport.http(request);
  return new Response(reply.body, reply);
};

export const tcp = {
  createConnection({ host, port }, onConnect) {
    const line = new EventEmitter();
    const write = (bytes) =>
      lan.transport
        .socket({
          ...exchange(),
          host,
          port,
          text: String(Buffer.from(bytes)),
          framing: 'nul-terminated',
        })
        .then(
          (reply) => line.emit('data', Buffer.from(`${reply}\0`)),
          (error) => line.emit('error', error)
        );
    setTimeout(onConnect);
    return Object.assign(line, { write, destroy: () => line.emit('close') });
  },
};

const connection = async () => {
  const [ipAddress] = await lan.network.localAddresses();
  return { type: ipAddress ? 'wifi' : 'cellular', isConnected: true, details: { ipAddress } };
};

export const netInfo = {
  configure: jest.fn(),
  fetch: connection,
  refresh: connection,
  addEventListener(listener) {
    connection().then(listener);
    return lan.network.onChange(() => connection().then(listener));
  },
};

const keychain = new Map();

/** Always locked: only what was stored for use after the first unlock can be read. */
export const secureStore = {
  AFTER_FIRST_UNLOCK: 'after-first-unlock',
  setItemAsync: async (key, value, options) => void keychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void keychain.delete(key),
  async getItemAsync(key) {
    const item = keychain.get(key);
    if (item && item.keychainAccessible !== 'after-first-unlock') throw new Error('Locked');
    return item?.value ?? null;
  },
};
