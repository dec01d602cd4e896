import { expect, test, vi } from 'vitest';

import { createDatabase } from '../../dev/backend/database';
import { createPool } from './database/database';
import { startJobs } from './jobs';
import { createLog } from './log';

const PATIENTLY = { timeout: 30_000 };

test('jobs go on after PostgreSQL went away in the middle of one', async ({ onTestFinished }) => {
  const database = await createDatabase();
  const log = createLog('silent');
  const pool = createPool(database.url, log);
  const refuse = vi.fn(() => Promise.reject(new Error('connect ECONNREFUSED')));
  const connect = vi.spyOn(pool, 'connect');
  const run = vi.fn(async () => undefined);
  run.mockImplementationOnce(async () => void connect.mockImplementation(refuse));

  const job = { name: 'sweep', schedule: '0 0 29 2 *', atStart: true, run };
  const runner = await startJobs([job], pool, log);
  onTestFinished(async () => {
    await runner.stop();
    await pool.end();
    await database.drop();
  });
  await expect.poll(() => refuse.mock.calls.length, PATIENTLY).toBeGreaterThan(3);
  connect.mockRestore();
  await expect.poll(() => run, PATIENTLY).toHaveBeenCalledTimes(2);
});
