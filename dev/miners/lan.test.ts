import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { inMemory } from './inMemory';
import { createLan, homeAddress } from './lan';
import { Machine } from './machine';
import { serveStandIn } from './serve';
import { jsonReply } from './standIn';

const RATING = {
  hashrateThs: 1,
  powerW: 18,
  chipTempC: 58,
  frequencyMhz: 500,
  coreVoltageMv: 1150,
};

function namedStandIn(name) {
  const machine = new Machine({ name, ...RATING });
  const answer = (text) => `${name} ${text}`;
  return {
    machine,
    http: () => jsonReply(machine, { name, vrTemp: 50 }),
    sockets: [
      { port: 4028, framing: 'nul-terminated', oneClientAtATime: true, packetBytes: 2, answer },
      { port: 4433, framing: 'length-prefixed', answer },
    ],
  };
}

describe.each([
  ['on ports', serveStandIn],
  ['in memory', inMemory],
])('stand-ins %s', (_, wire) => {
  async function setUp() {
    const lan = createLan({ wire });
    onTestFinished(lan.close);
    const first = namedStandIn('first');
    const hosts = [await lan.plug(first), await lan.plug(namedStandIn('second'))];
    const exchange = (host, patienceMs) => ({
      host,
      timeoutMs: 20_000,
      signal: AbortSignal.timeout(patienceMs),
    });
    const reasonOf = (error) => error.failure.reason;
    return {
      lan,
      hosts,
      machine: first.machine,
      get: (host, patienceMs = 20_000) =>
        lan.transport
          .http({ ...exchange(host, patienceMs), port: 80, method: 'GET', path: '/' })
          .then(({ body }) => body, reasonOf),
      call: (host, port, patienceMs = 20_000) =>
        lan.transport
          .socket({
            ...exchange(host, patienceMs),
            port,
            text: 'hello',
            framing: port === 4433 ? 'length-prefixed' : 'nul-terminated',
          })
          .catch(reasonOf),
    };
  }

  test("answer at their firmware's ports, and refuse any other", async () => {
    const { hosts, call } = await setUp();
    const replies = await Promise.all([4028, 4028, 4433, 22].map((port) => call(hosts[1], port)));
    expect(replies).toEqual(['second hello', 'second hello', 'second hello', 'unreachable']);
  });

  test('can be swapped, moved and unplugged, leaving silence', async () => {
    const { lan, hosts, get } = await setUp();
    lan.swap(hosts[0], hosts[1]);
    expect(await get(hosts[0])).toContain('second');
    lan.move(hosts[0], homeAddress(200));
    lan.unplug(hosts[1]);
    expect(await get(homeAddress(200))).toContain('second');
    expect([await get(hosts[0], 30), await get(hosts[1], 30)]).toEqual(['cancelled', 'cancelled']);
  });

  test('are out of reach away from home', async () => {
    const { lan, hosts, get } = await setUp();
    const changed = vi.fn();
    lan.network.onChange(changed);
    lan.goTo('mobile-data');
    expect(changed).toHaveBeenCalledOnce();
    expect(await lan.network.localAddresses()).toEqual([]);
    expect(await get(hosts[0], 30)).toBe('cancelled');
  });

  test.each(['silent', 'stall', 'drip'])('never finish a reply when told to: %s', async (fault) => {
    const { machine, hosts, get, call } = await setUp();
    machine.faults.reply = fault;
    expect(await get(hosts[0], 80)).toBe('cancelled');
    expect(await call(hosts[0], 4028, 80)).toBe('cancelled');
  });

  test('send too much, a web page, or fewer fields', async () => {
    const { machine, hosts, get, call } = await setUp();
    machine.faults.omit = ['vrTemp'];
    expect(await get(hosts[0])).toBe('{"name":"first"}');
    machine.faults.reply = 'html';
    expect(await get(hosts[0])).toContain('<html>');
    machine.faults.reply = 'oversize';
    expect([await get(hosts[0]), await call(hosts[0], 4433)]).toEqual(['too-large', 'too-large']);
  });
});

test('a length-prefixed socket hangs up on plain text, and serves on', async () => {
  const { transport, close } = await serveStandIn(namedStandIn('one'));
  onTestFinished(close);
  const { signal } = new AbortController();
  const ask = (framing) =>
    transport.socket({ host: '', port: 4433, text: 'hello', framing, timeoutMs: 5000, signal });
  await expect(ask('nul-terminated')).rejects.toThrow('unreachable');
  expect(await ask('length-prefixed')).toBe('one hello');
});
