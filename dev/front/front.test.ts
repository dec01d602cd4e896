import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { listen } from '../listen';
import { homeAddress } from '../miners/lan';
import { startWorld } from '../world/world';

let world;
let token;

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'pitlamp-page-'));
  await writeFile(join(folder, 'index.html'), '<html><head></head></html>');
  world = await startWorld({ app: { folder } });
  [, token] = /content="(.+?)"/.exec(await (await fetch(world.origin)).text());
  return () => Promise.all([world.stop(), rm(folder, { recursive: true })]);
});

async function connect({ key = token, ...headers } = {}) {
  const socket = new WebSocket(`${world.origin}/bridge?token=${key}`, {
    headers: { Origin: world.origin, ...headers },
  });
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  const send = (message) => socket.send(JSON.stringify(message));
  const next = async () => JSON.parse((await once(socket, 'message'))[0]);
  const ask = (name, input) => (send({ id: 0, name, input }), next());
  return { socket, send, next, ask };
}

const get = (host, more) => ({
  host,
  port: 80,
  method: 'GET',
  path: '/',
  timeoutMs: 50_000,
  ...more,
});

async function statusOf(path, options, body) {
  const [response] = await once(request(world.origin + path, options).end(body), 'response');
  return response.resume().statusCode;
}

describe('the guard', () => {
  test.each([
    ['no token', { key: '' }],
    ["another run's token", { key: crypto.randomUUID() }],
    ['no origin', { Origin: '' }],
    ["another site's origin", { Origin: 'http://site.example' }],
    ["another port's origin", { Origin: 'http://127.0.0.1:1' }],
    [
      "another site's name for this machine",
      { Host: 'site.example', Origin: 'http://site.example' },
    ],
  ])('keeps the bridge from a caller with %s', (_, caller) =>
    expect(connect(caller)).rejects.toThrow('403')
  );

  test('gives no page, and so no token, under another name', async () => {
    const foreign = { headers: { Host: 'site.example' } };
    expect(await statusOf('/', foreign)).toBe(403);
    expect(await statusOf('/workbench/panels', foreign)).toBe(403);
  });

  test('lets only the workbench run its actions', async () => {
    const act = (key, Origin) =>
      statusOf(
        `/workbench/actions?token=${key}`,
        { method: 'POST', headers: { Origin } },
        JSON.stringify(['Phone', 'Place', 'At home'])
      );
    expect(await act('', world.origin)).toBe(403);
    expect(await act(token, 'http://site.example')).toBe(403);
    expect(await act(token, world.origin)).toBe(204);
  });
});

describe('the bridge', () => {
  test('reaches a real loopback port, but not through a path that names another host', async () => {
    const answer = vi.fn((_, response) => response.end('here'));
    const { port, close } = await listen(createServer(answer));
    onTestFinished(close);
    const { ask } = await connect();
    const sneaky = get('127.0.0.1', { port, path: `@127.0.0.1:${port}/` });
    expect((await ask('network.http', sneaky)).error).toContain('path');
    expect(answer).not.toHaveBeenCalled();
    expect((await ask('network.http', get('127.0.0.1', { port }))).result.body).toBe('here');
  });

  test('answers past a whole subnet of silent requests, and drops one that is cancelled', async () => {
    const { send, next, ask } = await connect();
    for (let id = 1; id < 255; id += 1)
      send({ id, name: 'network.http', input: get(homeAddress(id)) });
    expect(await ask('network.addresses')).toEqual({ id: 0, result: [homeAddress(2)] });
    send({ cancel: 7 });
    expect(await next()).toEqual({ id: 7, error: { reason: 'cancelled' } });
  });

  test('keeps a secret for the next page', async () => {
    await (await connect()).ask('secrets.set', ['phone/session', 'abc']);
    const { ask } = await connect();
    expect((await ask('secrets.get', 'phone/session')).result).toBe('abc');
    await ask('secrets.remove', 'phone/session');
    expect((await ask('secrets.get', 'phone/session')).result).toBeNull();
  });

  test('hangs up on nonsense, and goes on serving', async () => {
    const { socket } = await connect();
    socket.send('{');
    await once(socket, 'close');
    expect((await (await connect()).ask('toString')).error).toContain('No part');
  });
});
