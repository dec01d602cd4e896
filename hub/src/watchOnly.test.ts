import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { describe, expect, it } from 'vitest';

import { createManualClock } from '../../test/support/clock';
import { createWatchOnlyClient } from './watchOnly';

/** Nothing here opens a socket or asks a name server: the transport only takes notes. */
function recordedClient(names = {}) {
  const dialled = [];
  const note = async ({ host }) => void dialled.push(host);
  const client = createWatchOnlyClient({
    transport: { http: note, socket: note },
    clock: createManualClock(),
    resolve: async (name) => names[name] ?? Promise.reject(new Error('ENOTFOUND')),
  });
  const reach = (host, work) => client.reach({ host, port: 80, socketPort: 4028 }, work);
  const tryBoth = async (host) => [
    await reach(host, (link) => link.http('/')),
    await reach(host, (link) => link.socket('version')),
  ];
  return { client, dialled, tryBoth };
}

describe("the hub's way to miners", () => {
  it('has every driver, and none that can write', () => {
    const { drivers } = recordedClient().client;
    expect(drivers.map(({ id }) => id)).toEqual(DRIVERS.map(({ id }) => id));
    expect(DRIVERS.some(({ control }) => control)).toBe(true);
    expect(drivers.some(({ control }) => control)).toBe(false);
  });

  it.each(['127.0.0.1', '10.0.0.7', '172.31.0.7', '192.168.1.7'])(
    'lets %s through',
    async (host) => {
      const { dialled, tryBoth } = recordedClient();
      await tryBoth(host);
      expect(dialled).toEqual([host, host]);
    }
  );

  it('dials the address that it checked, not the name', async () => {
    const { dialled, tryBoth } = recordedClient({ 'miner.test': '192.168.1.7' });
    await tryBoth('miner.test');
    expect(dialled).toEqual(['192.168.1.7', '192.168.1.7']);
  });

  it.each([
    '203.0.113.9',
    '172.32.0.1',
    '169.254.1.1',
    '100.64.0.1',
    '0.0.0.0',
    '224.0.0.1',
    'public.test',
    'unknown.test',
    '192.168.1.7@public.test',
  ])('keeps %s out', async (host) => {
    const { dialled, tryBoth } = recordedClient({ 'public.test': '203.0.113.9' });
    const refused = { ok: false, error: { reason: 'unreachable' } };
    expect(await tryBoth(host)).toMatchObject([refused, refused]);
    expect(dialled).toEqual([]);
  });
});
