/** HTTP to a miner, over a stack that axios can drive. */
import axios, { AxiosError, type CreateAxiosDefaults } from 'axios';

import { MinerError } from '../firmware/failure';
import { MAX_REPLY_BYTES, type Transport } from '../ports/transport';

function failureOf(error: unknown, signal: AbortSignal) {
  if (signal.aborted) return new MinerError('cancelled');
  if (!(error instanceof AxiosError)) return new MinerError('unreachable');
  if (error.code === AxiosError.ETIMEDOUT) return new MinerError('timeout');
  if (error.message.startsWith('maxContentLength')) return new MinerError('too-large');
  // A response here is one whose body broke off.
  return new MinerError(error.response ? 'garbled' : 'unreachable');
}

/** `stack` names the host's own HTTP stack, as axios settings. */
export function createHttpExchange(stack: CreateAxiosDefaults): Transport['http'] {
  const client = axios.create({
    // A redirect or a proxy would take a miner's login to another host.
    maxRedirects: 0,
    proxy: false,
    withCredentials: false,
    maxContentLength: MAX_REPLY_BYTES,
    responseType: 'text',
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
    ...stack,
  });

  return async ({ host, port, method, path, headers, body, timeoutMs, signal }) => {
    try {
      const reply = await client.request<string>({
        url: `http://${host}:${port}${path}`,
        method,
        data: body,
        timeout: timeoutMs,
        signal,
        headers: {
          // Some firmware ignores a write that names a type, and some never frees an idle socket.
          'Content-Type': false,
          Connection: 'close',
          'Cache-Control': 'no-cache, no-store',
          ...headers,
        },
      });
      const named = Object.entries(reply.headers).map(
        ([name, value]) => [name.toLowerCase(), String(value)] as const
      );
      return { status: reply.status, headers: Object.fromEntries(named), body: reply.data };
    } catch (error) {
      throw failureOf(error, signal);
    }
  };
}
