/** One request to a node or a feed, within a deadline and a size limit. */
import { SECOND_MS } from '@pitlamp/core/time';
import axios, { type AxiosRequestConfig } from 'axios';

const DEADLINE_MS = 10 * SECOND_MS;
const MAX_REPLY_BYTES = 5_000_000;

export const askSource = (request: AxiosRequestConfig) =>
  axios.request<unknown>({
    ...request,
    signal: AbortSignal.timeout(DEADLINE_MS),
    maxContentLength: MAX_REPLY_BYTES,
    // A login or an API key goes to the address in the settings and nowhere else.
    maxRedirects: 0,
    proxy: false,
  });
