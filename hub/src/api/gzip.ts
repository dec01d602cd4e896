/** Compresses replies in one quick pass. A compression stream costs several times as much. */
import { constants, gzipSync } from 'node:zlib';

import type { MiddlewareHandler } from 'hono';
import { accepts } from 'hono/accepts';

export const gzip: MiddlewareHandler = async (http, next) => {
  await next();
  const encoding = accepts(http, { header: 'Accept-Encoding', supports: ['gzip'], default: '' });
  if (encoding !== 'gzip' || http.res.status !== 200) return;
  const body = gzipSync(await http.res.arrayBuffer(), { level: constants.Z_BEST_SPEED });
  const { headers } = http.res;
  headers.delete('Content-Length');
  headers.set('Content-Encoding', 'gzip');
  headers.set('Vary', 'Accept-Encoding');
  http.res = new Response(body, { headers });
};
