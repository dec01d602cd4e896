import { createAdaptorServer } from '@hono/node-server';
import axios from 'axios';
import { afterAll, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createApi } from './api';
import { createCaller } from './caller';
import { listen } from './listen';
import { Refusal } from './refusal';

const greet = {
  method: 'post',
  path: '/greetings/{name}',
  summary: 'Greet.',
  params: z.object({ name: z.string() }),
  query: z.object({ times: z.coerce.number() }),
  body: z.object({ word: z.string() }),
  reply: z.object({ text: z.string() }),
};

const onFault = vi.fn();
const api = createApi({ title: 'Test', version: '1', maxBodyBytes: 100, onFault });
api.guarded((token) => token === 'key' && 'Ann')(greet, ({ caller, params, query, body }) => {
  if (body.word === 'no') throw new Refusal(409, 'rude', 'Say yes.');
  if (body.word === 'crash') throw new Error('a secret');
  return { text: `${body.word.repeat(query.times)} ${params.name}, from ${caller}` };
});
const server = await listen(createAdaptorServer(api.app), '127.0.0.1', 0);
afterAll(server.close);

const call = createCaller(axios.create({ baseURL: server.url, proxy: false }));
const request = {
  token: 'key',
  params: { name: 'a/b?' },
  query: { times: 2 },
  body: { word: 'ho' },
};

test('every part of a request reaches its handler', async () => {
  expect(await call(greet, request)).toEqual({ ok: true, value: { text: 'hoho a/b?, from Ann' } });
});

test.each([
  [{ token: 'guess', body: null }, 401, 'unauthorized'],
  [{ query: { times: 'often' } }, 400, 'bad-request'],
  [{ body: { word: 1 } }, 400, 'bad-request'],
  [{ body: { word: 'a'.repeat(100) } }, 413, 'too-large'],
  [{ body: { word: 'no' } }, 409, 'rude'],
  [{ signal: AbortSignal.abort() }, null, 'unreachable'],
])('%j fails as a value', async (change, status, code) => {
  expect((await call(greet, { ...request, ...change })).error).toMatchObject({ status, code });
});

test('a fault is reported to the host, and its words are kept from the caller', async () => {
  const { error } = await call(greet, { ...request, body: { word: 'crash' } });
  expect(error).toMatchObject({ status: 500, message: expect.not.stringContaining('secret') });
  expect(onFault).toHaveBeenCalledExactlyOnceWith(new Error('a secret'), expect.anything());
});

test('a reply that breaks the contract is no success', async () => {
  for (const reply of [z.object({ text: z.number() }), undefined]) {
    expect((await call({ ...greet, reply }, request)).error.code).toBe('unexpected-reply');
  }
});

test('a 401 from anything but the API does not condemn the token', async ({ onTestFinished }) => {
  const fetch = () => new Response('Log in to this proxy', { status: 401 });
  const proxy = await listen(createAdaptorServer({ fetch }), '127.0.0.1', 0);
  onTestFinished(proxy.close);
  const callProxy = createCaller(axios.create({ baseURL: proxy.url, proxy: false }));
  expect((await callProxy(greet, request)).error.code).toBe('unexpected-reply');
});
