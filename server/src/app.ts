/** The backend's API, before any feature adds its routes. */
import { createApi } from '@pitlamp/core/http/api';
import type { Contract } from '@pitlamp/core/http/contract';
import { Refusal } from '@pitlamp/core/http/refusal';
import { z } from 'zod';

import type { Context } from './context';

const MAX_BODY_BYTES = 100_000;

const health = {
  method: 'get',
  path: '/health',
  summary: 'Check that this copy runs and reaches its database.',
  reply: z.object({ status: z.literal('ok') }),
  refusals: { 503: '`database-unavailable`' },
} as const satisfies Contract;

export function createBackendApi({ pool, log }: Context) {
  const api = createApi({
    title: 'Pitlamp backend',
    version: '1',
    maxBodyBytes: MAX_BODY_BYTES,
    onFault: (err, { req }) => log.error({ err, method: req.method, path: req.path }, 'fault'),
    onRefusal: ({ status, code }, { req }) =>
      log.info({ status, code, method: req.method, path: req.path }, 'refused'),
  });

  api.open(health, async () => {
    await pool.query('select 1').catch(() => {
      throw new Refusal(503, 'database-unavailable', 'PostgreSQL did not answer.');
    });
    return { status: 'ok' as const };
  });
  return api;
}
