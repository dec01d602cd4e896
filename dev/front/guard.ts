/** Keeps other sites out of the dev process, which can reach miners and holds passwords. */
import { randomUUID } from 'node:crypto';

import { LOOPBACK } from '../listen';
import { TOKEN_META } from '../protocol';

type Caller = Partial<Record<'host' | 'origin', string>>;

export function createGuard(port: number) {
  const token = randomUUID();
  /** A site that points its own name at 127.0.0.1 still sends that name. */
  const isOwnHost = ({ host }: Caller) =>
    host === `${LOOPBACK}:${port}` || host === `localhost:${port}`;

  return {
    isOwnHost,
    isOwnPage: (caller: Caller, given: string | null | undefined) =>
      isOwnHost(caller) && caller.origin === `http://${caller.host}` && given === token,
    withToken: (page: string) =>
      page.replace('</head>', `<meta name="${TOKEN_META}" content="${token}"></head>`),
  };
}

export type Guard = ReturnType<typeof createGuard>;
