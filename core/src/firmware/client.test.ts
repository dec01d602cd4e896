import { expect, test } from 'vitest';

import { inMemory } from '../../../dev/miners/inMemory';
import { answering, startMinerLan } from '../../../test/support/minerLan';

test.each([
  ['truncated', 'garbled'],
  ['oversize', 'too-large'],
  ['html', 'not-a-miner'],
])('a reply that is %s fails that poll alone, as %s', async (fault, reason) => {
  const { machine, poll } = await startMinerLan().connect('bitaxe-gamma');
  machine.faults.reply = fault;
  expect((await poll()).error).toEqual({ reason });
  machine.faults.reply = null;
  expect((await poll()).ok).toBe(true);
});

test.each(['silent', 'stall', 'drip'])('the deadline ends a reply: %s', async (fault) => {
  const { connect, clock } = startMinerLan();
  const [slow, other] = [await connect('bitaxe-gamma'), await connect('bitaxe-gamma')];
  slow.machine.faults.reply = fault;
  const waiting = slow.poll();
  expect((await other.poll()).ok).toBe(true);
  await clock.advance(8000);
  expect((await waiting).error).toEqual({ reason: 'timeout' });
});

test('a miner has one request in flight, however many callers it has', async () => {
  const { connect, load } = startMinerLan();
  const { read, settings } = await connect('bitaxe-gamma');
  await Promise.all([read(), settings(), read()]);
  expect(load.peak).toBe(1);
});

test('a cancelled call ends at once, and one cancelled beforehand sends nothing', async () => {
  const { connect, client, clock, requests } = startMinerLan({ wire: inMemory });
  const { machine, target } = await connect('bitaxe-gamma');
  machine.faults.reply = 'silent';
  requests.length = 0;
  const cancel = new AbortController();
  const calls = [1, 2].map(() => client.read(target, { signal: cancel.signal }));
  await clock.advance(1);
  cancel.abort();
  for (const call of calls) expect((await call).error).toEqual({ reason: 'cancelled' });
  expect(requests).toHaveLength(1);
});

test('a login is not sent to another device at the same address', async () => {
  const { connect, plug, client, requests } = startMinerLan();
  const { target } = await connect('braiins-mini-miner');
  await plug('bitaxe-gamma', { host: target.host, alter: answering('<html>Sign in</html>') });
  const { error } = await client.read(target, { login: { user: 'root', password: 'my-secret' } });
  expect(error.reason).toMatch(/not-a-miner|unreachable/);
  expect(JSON.stringify(requests)).not.toContain('my-secret');
});

test('what a driver remembers lasts until a failure or another login', async () => {
  const { control } = await startMinerLan().connect('bitaxe-gamma');
  const remember = () => control(async (_, link) => link.memory.set('token', 1));
  const remembers = async (call) =>
    (await control(async (_, link) => link.memory.has('token'), call)).value;

  await remember();
  expect(await remembers()).toBe(true);
  const { error } = await control(() => Promise.reject(new Error('quotes a wallet')));
  expect([error, await remembers()]).toEqual([{ reason: 'garbled' }, false]);
  await remember();
  expect(await remembers({ login: { user: 'a', password: 'b' } })).toBe(false);
});
