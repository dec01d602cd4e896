/** How an API says no. */
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Thrown by a guard or a handler, and answered as `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {}
  ) {
    super(message);
  }
}

export const unauthorized = () =>
  new Refusal(401, 'unauthorized', 'The bearer token is missing, unknown or expired.', {
    'WWW-Authenticate': 'Bearer',
  });

/** `null` when the error is the server's own fault. */
export function asRefusal(error: Error) {
  if (error instanceof Refusal) return error;
  if (!(error instanceof HTTPException) || error.status >= 500) return null;
  const message = error.status === 415 ? 'Send the body as application/json.' : error.message;
  return new Refusal(error.status, 'bad-request', message);
}
