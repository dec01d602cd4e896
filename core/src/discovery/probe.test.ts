import { nodeTransport } from '@pitlamp/hub/transport';
import { describe, expect, onTestFinished, test } from 'vitest';

import { inMemory } from '../../../dev/miners/inMemory';
import { serveStandIn } from '../../../dev/miners/serve';
import { STAND_INS } from '../../../dev/miners/standIns';
import { createManualClock } from '../../../test/support/clock';
import { answering, startMinerLan } from '../../../test/support/minerLan';
import { createMinerClient } from '../firmware/client';
import { DRIVERS } from '../firmware/drivers';
import { MinerError } from '../firmware/failure';
import { sleep, systemClock } from '../ports/clock';
import { probe } from './probe';

const withoutWeb = (standIn) => ({ ...standIn, http: undefined });

test.each([
  ['a router', answering('<html><title>Router</title></html>'), 'not-a-miner'],
  ['a printer', answering('{"DeviceModel":"LaserJet","sn_str":"1","temp":30}'), 'not-a-miner'],
  ['a version number', answering('{"major":1,"minor":4,"patch":0}'), 'not-a-miner'],
  ['an empty object', answering('{}'), 'not-a-miner'],
  ['a miner that refuses the caller', answering('Unauthorized', 401), 'caller-refused'],
  ['a reply over 1 MB', answering(' '.repeat(1_000_001)), 'too-large'],
  ['a host with no open port', withoutWeb, 'unreachable'],
])('names the cause for %s', async (_, alter, reason) => {
  const { plug, client } = startMinerLan();
  const { host } = await plug('bitaxe-gamma', { alter });
  expect((await probe(client, { host, port: 80 })).error).toEqual({ reason });
});

test.each(['silent', 'stall', 'drip'])('gives up within 10 s on a reply: %s', async (fault) => {
  const { plug, client, clock } = startMinerLan({ wire: inMemory });
  const { host, machine } = await plug('avalon-nano-3s');
  machine.faults.reply = fault;
  const [{ error }] = await Promise.all([probe(client, { host, port: 80 }), clock.advance(10_000)]);
  expect(error).toEqual({ reason: 'timeout' });
});

test('waits only once for each port of an address that the system finds empty', async () => {
  const clock = createManualClock();
  const noRoute = () =>
    sleep(clock, 3000).then(() => Promise.reject(new MinerError('unreachable')));
  const transport = { http: noRoute, socket: noRoute };
  const client = createMinerClient({ transport, clock, drivers: DRIVERS });
  const probing = probe(client, { host: 'empty.example', port: 80 });
  await clock.advance(6000);
  expect((await probing).error).toEqual({ reason: 'timeout' });
});

test.each([80, 4028])('finds a miner that speaks only raw TCP, given port %i', async (port) => {
  const { plug, client } = startMinerLan();
  const { host } = await plug('avalon-nano-3s', { alter: withoutWeb });
  expect((await probe(client, { host, port })).value).toMatchObject({ port: 80, socketPort: 4028 });
});

test('finds a Whatsminer whose only open port is that of its newest API', async () => {
  const { plug, client } = startMinerLan();
  const { host } = await plug('whatsminer-m60s', { alter: withoutWeb });
  expect((await probe(client, { host, port: 80 })).value.driverId).toBe('whatsminer');
});

test.each([
  ['a web server', () => STAND_INS['bitaxe-gamma']()],
  ['a raw socket', () => withoutWeb(STAND_INS['avalon-nano-3s']())],
])('finds out that an unusual port is %s', async (_, make) => {
  const standIn = make();
  const { endpoint, close } = await serveStandIn(standIn);
  onTestFinished(close);
  const client = createMinerClient({
    transport: nodeTransport,
    clock: systemClock,
    drivers: DRIVERS,
  });
  const { value } = await probe(client, { host: endpoint.host, port: endpoint.port });
  expect(value.report.identity.hardwareId).toBe(standIn.machine.mac);
});

test.each([
  ['bitaxe-ultra', 'Bitaxe Ultra'],
  ['hammer-bc04', 'BC04'],
])('reads a %s on a phone, which follows redirects to the front page', async (model, name) => {
  const { plug, client } = startMinerLan();
  const following = (standIn) => ({
    ...standIn,
    http(request) {
      const reply = standIn.http(request);
      return reply.status === 302 ? standIn.http({ ...request, path: '/' }) : reply;
    },
  });
  const { host } = await plug(model, { alter: following });
  expect((await probe(client, { host, port: 80 })).value.report.identity.model).toBe(name);
});

describe('logins', () => {
  const FACTORY = { user: 'root', password: 'root' };

  async function setUp(model) {
    const { plug, client, requests } = startMinerLan();
    const { host, login } = await plug(model);
    return {
      login,
      attempt: (own) => probe(client, { host, port: 80 }, { login: own }),
      attemptCount: () =>
        requests.filter(({ headers }) => /Digest/.test(JSON.stringify(headers))).length,
    };
  }

  test.each(['elphapex-dg-home', 'antminer-s19'])('a %s keeps its factory login', async (model) => {
    const { attempt } = await setUp(model);
    expect((await attempt()).value.login).toEqual(FACTORY);
  });

  test('the factory login is tried once, and then the user is asked', async () => {
    const { login, attempt, attemptCount } = await setUp('elphapex-dg-home');
    login.password = 'changed';
    expect((await attempt()).error.reason).toBe('login-needed');
    expect(attemptCount()).toBe(1);
    expect((await attempt({ user: 'root', password: 'guess' })).error.reason).toBe('login-refused');
    expect((await attempt({ ...login })).value.login).toEqual(login);
  });

  test('a miner that can be read without its changed login is added without one', async () => {
    const { login, attempt } = await setUp('antminer-s19');
    login.password = 'changed';
    expect((await attempt()).value).toMatchObject({ login: null });
  });
});
