import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listen } from '@pitlamp/core/http/listen';
import { systemClock } from '@pitlamp/core/ports/clock';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startBackend } from './backend';

test('without PostgreSQL it says how to set it up, and the store still works', async () => {
  const deaf = await listen(
    createServer((socket) => socket.destroy()),
    '127.0.0.1',
    0
  );
  const dataDir = await mkdtemp(join(tmpdir(), 'pitlamp-'));
  vi.stubEnv('DATABASE_URL', `postgres://127.0.0.1:${deaf.port}/postgres`);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await Promise.all([deaf.close(), rm(dataDir, { recursive: true })]);
  });

  const world = { clock: systemClock, dataDir, keepsData: true, log: vi.fn(), emit: vi.fn() };
  const part = await startBackend({ ...world, runs: { backend: true } }, { environment: {} });

  expect(world.log).toHaveBeenCalledWith(
    expect.stringMatching(/DATABASE_URL=postgres:.*CREATEDB/s)
  );
  expect((await part.routes.request('/api/health')).status).toBe(503);
  await part.setTier('premium');
  expect(part.calls['store.entitlement']().value.entitlement.tier).toBe('premium');
});
