import { createServer } from 'node:http';

import { fetch } from 'expo/fetch';
import { expect, onTestFinished, test, vi } from 'vitest';

import { listen } from '../../dev/listen';
import { http } from './http';

vi.mock('expo/fetch', () => ({ fetch: vi.fn(globalThis.fetch) }));

async function ask(handler, request) {
  const { port, close } = await listen(createServer(handler));
  onTestFinished(close);
  const { signal } = new AbortController();
  const usual = { host: '127.0.0.1', method: 'GET', path: '/', timeoutMs: 20_000 };
  return http({ ...usual, port, signal, ...request }).catch((error) => error.failure.reason);
}

test('a write goes out with no type and no cookies, and follows no redirect', async () => {
  const reply = await ask(
    (_, response) => response.writeHead(302, { Location: '/' }).end('Küche'),
    {
      method: 'PATCH',
      body: '{}',
    }
  );
  expect(reply).toMatchObject({ status: 302, headers: { location: '/' }, body: 'Küche' });
  const [, sent] = fetch.mock.lastCall;
  expect(sent).toMatchObject({ body: '{}', credentials: 'omit' });
  expect(new Headers(sent.headers).has('content-type')).toBe(false);
});

test('an endless reply is cut off at the limit, not at the deadline', async () => {
  expect(await ask((_, response) => response.write(' '.repeat(1_000_001)))).toBe('too-large');
});

test('the deadline covers a body that stalls', async () => {
  expect(await ask((_, response) => response.write('{'), { timeoutMs: 100 })).toBe('timeout');
});

test('a dropped connection is unreachable', async () => {
  expect(await ask((_, response) => response.destroy())).toBe('unreachable');
});
