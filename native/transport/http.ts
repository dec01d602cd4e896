/** HTTP through Expo's fetch. React Native's own follows redirects and insists on a Content-Type. */
import { MAX_REPLY_BYTES } from '@pitlamp/core/ports/transport';
import { createHttpExchange } from '@pitlamp/core/transport/http';
import type { CreateAxiosDefaults } from 'axios';
import { fetch, type FetchRequestInit } from 'expo/fetch';

/** On a phone axios measures a reply only once it has all of it, so stop just past the limit. */
async function readToLimit(body: ReadableStream<Uint8Array>) {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  while (text.length <= MAX_REPLY_BYTES) {
    const { done, value } = await reader.read();
    if (done) return text + decoder.decode();
    text += decoder.decode(value, { stream: true });
  }
  await reader.cancel();
  return text;
}

async function boundedFetch(url: string, request: FetchRequestInit) {
  const { status, headers, body } = await fetch(url, { ...request, credentials: 'omit' });
  return { status, headers, text: async () => (body ? readToLimit(body) : '') };
}

// `null` is how axios is told to leave the global classes alone; its types do not say so.
const env = { fetch: boundedFetch, Request: null, Response: null } as unknown;

export const http = createHttpExchange({
  adapter: 'fetch',
  env: env as CreateAxiosDefaults['env'],
});
