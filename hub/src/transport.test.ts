import { createServer } from 'node:http';
import { createServer as createSocketServer } from 'node:net';

import { createHttpExchange } from '@pitlamp/core/transport/http';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { listen } from '../../dev/listen';
import { nodeTransport } from './transport';

async function addressOf(server) {
  const { port, close } = await listen(server);
  onTestFinished(close);
  return { host: '127.0.0.1', port, timeoutMs: 20_000, signal: new AbortController().signal };
}

const call = async (onRequest, request = {}) =>
  nodeTransport.socket({
    ...(await addressOf(
      createSocketServer((socket) => socket.on('data', (bytes) => onRequest(socket, bytes)))
    )),
    text: 'summary',
    framing: 'nul-terminated',
    ...request,
  });

const failsAs = (exchange, reason) =>
  expect(exchange).rejects.toMatchObject({ failure: { reason } });

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['Node', nodeTransport.http],
  ['axios, as on a phone', createHttpExchange({ adapter: 'http' })],
])('HTTP through %s', (_, http) => {
  const ask = async (handler, request = {}) =>
    http({
      ...(await addressOf(createServer(handler))),
      method: 'GET',
      path: '/',
      ...request,
    });

  test('gives any status, lower-case header names and the body as text', async () => {
    const reply = await ask((_, response) =>
      response.writeHead(401, { 'WWW-Authenticate': 'Digest' }).end('{"name":"Küche"}')
    );
    expect(reply).toMatchObject({
      status: 401,
      headers: { 'www-authenticate': 'Digest' },
      body: '{"name":"Küche"}',
    });
  });

  test.each([
    [undefined, undefined],
    [{ 'Content-Type': 'application/json' }, 'application/json'],
    [{ 'content-type': 'text/plain' }, 'text/plain'],
  ])('sends a body untouched, with a type only if given: %o', async (headers, type) => {
    const { body } = await ask(
      (request, response) =>
        request.on('data', (sent) =>
          response.end(JSON.stringify({ ...request.headers, sent: String(sent) }))
        ),
      { method: 'PATCH', body: ' {"a": 1} ', headers }
    );
    const seen = JSON.parse(body);
    expect(seen).toMatchObject({ sent: ' {"a": 1} ', connection: 'close' });
    expect(seen['content-type']).toBe(type);
    expect(seen.origin).toBeUndefined();
  });

  test('follows no redirect and uses no proxy', async () => {
    const elsewhere = vi.fn((_, response) => response.end());
    const location = `http://127.0.0.1:${(await addressOf(createServer(elsewhere))).port}/`;
    vi.stubEnv('http_proxy', location).stubEnv('no_proxy', '').stubEnv('NO_PROXY', '');
    const reply = await ask((_, response) => response.writeHead(307, { location }).end());
    expect(reply).toMatchObject({ status: 307, headers: { location } });
    expect(elsewhere).not.toHaveBeenCalled();
  });

  test('cuts an endless reply off', () =>
    failsAs(
      ask((_, response) => response.write(' '.repeat(1_000_001))),
      'too-large'
    ));

  test('tells a body that broke off from a dropped connection', async () => {
    await failsAs(
      ask((_, response) => response.write('{"a"', () => response.socket.end())),
      'garbled'
    );
    await failsAs(
      ask((_, response) => response.destroy()),
      'unreachable'
    );
  });

  test('gives up on silence, and on a stalled body when told to', async () => {
    await failsAs(
      ask(() => undefined, { timeoutMs: 30 }),
      'timeout'
    );
    const caller = new AbortController();
    await failsAs(
      ask((_, response) => response.write('{', () => caller.abort()), { signal: caller.signal }),
      'cancelled'
    );
  });
});

describe('socket', () => {
  test('sends the request bare, reads to the NUL and hangs up', async () => {
    const closed = vi.fn();
    const reply = await call((socket, bytes) => socket.on('close', closed).write(`<${bytes}>\0`));
    expect(reply).toBe('<summary>');
    await vi.waitFor(() => expect(closed).toHaveBeenCalled());
  });

  test('takes a close for the end of a reply without a NUL', async () => {
    expect(await call((socket) => socket.end('{}'))).toBe('{}');
  });

  test('speaks with a length in front, both ways', async () => {
    const echo = vi.fn((socket, bytes) => socket.write(bytes));
    expect(await call(echo, { framing: 'length-prefixed', text: 'é' })).toBe('é');
    expect([...echo.mock.calls[0][1]]).toEqual([2, 0, 0, 0, 0xc3, 0xa9]);
  });

  test('names each way in which it fails', async () => {
    const caller = new AbortController();
    await failsAs(
      call((socket) => socket.destroy()),
      'unreachable'
    );
    await failsAs(
      call((socket) => socket.write('x'.repeat(1_000_001))),
      'too-large'
    );
    await failsAs(
      call((socket) => socket.write('{'), { timeoutMs: 30 }),
      'timeout'
    );
    await failsAs(
      call(() => caller.abort(), { signal: caller.signal }),
      'cancelled'
    );
  });
});
