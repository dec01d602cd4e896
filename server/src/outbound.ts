/** One request to an address in the settings, within a deadline and a size limit. */
import { SECOND_MS } from '@pitlamp/core/time';
import axios, { isCancel, type AxiosRequestConfig } from 'axios';

const MAX_REPLY_BYTES = 5_000_000;

/** A login in the URL is sent as HTTP Basic, and no error repeats it. */
export const callOut = (request: AxiosRequestConfig, deadlineMs = 10 * SECOND_MS) =>
  axios
    .request<unknown>({
      ...request,
      signal: AbortSignal.timeout(deadlineMs),
      maxContentLength: MAX_REPLY_BYTES,
      // A login or an API key goes to the address in the settings and nowhere else.
      maxRedirects: 0,
      proxy: false,
    })
    .catch((error: unknown) => {
      throw isCancel(error) ? new Error(`No answer within ${deadlineMs} ms.`) : error;
    });
