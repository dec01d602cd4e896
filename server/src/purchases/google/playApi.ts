/** Calls the purchases part of the Google Play Developer API as a service account. */
import { MINUTE_MS, SECOND_MS } from '@pitlamp/core/time';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Context } from '../../context';
import type { ServiceAccount } from '../settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 5 * SECOND_MS;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Google's answer about a purchase, as opposed to a failure to reach it or to sign in. */
export class PlayError extends Error {
  constructor(readonly status: number) {
    super(`Google Play answered ${status}.`);
  }
}

export function createPlayApi(baseUrl: string, account: ServiceAccount, clock: Context['clock']) {
  let access: { token: string; expiresAt: number } | null = null;

  async function signIn() {
    const nowS = Math.floor(clock.now() / SECOND_MS);
    const claims = { iss: account.email, aud: account.tokenUrl, iat: nowS, exp: nowS + 3600 };
    const assertion = await new SignJWT({ ...claims, scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .sign(account.key);
    const response = await fetch(account.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Google refused the service account (${response.status}).`);
    const grant = grantSchema.parse(await response.json());
    const expiresAt = clock.now() + grant.expires_in * SECOND_MS - MINUTE_MS;
    return { token: grant.access_token, expiresAt };
  }

  async function request(path: string, init: RequestInit) {
    if (!access || access.expiresAt <= clock.now()) access = await signIn();
    const response = await fetch(baseUrl + path, {
      ...init,
      headers: { Authorization: `Bearer ${access.token}`, 'Content-Type': 'application/json' },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.status === 401) access = null;
    if (!response.ok) throw new PlayError(response.status);
    return text;
  }

  return {
    get: async <T>(path: string, schema: z.ZodType<T>) =>
      schema.parse(JSON.parse(await request(path, {}))),
    post: (path: string) => request(path, { method: 'POST', body: '{}' }),
  };
}
