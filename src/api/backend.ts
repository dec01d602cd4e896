/** Calls the backend's contracts. Polling miners never comes this way. */
import { createCaller, type Caller } from '@pitlamp/core/http/caller';
import { fail } from '@pitlamp/core/result';
import { SECOND_MS } from '@pitlamp/core/time';
import axios from 'axios';

const TIMEOUT_MS = 8 * SECOND_MS;

const NO_BACKEND = fail({ code: 'unreachable', message: 'This build has none.', status: null });

export const createBackend = (backendUrl: string | null): Caller =>
  backendUrl === null
    ? async () => NO_BACKEND
    : createCaller(axios.create({ baseURL: backendUrl, timeout: TIMEOUT_MS }));
