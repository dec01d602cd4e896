/** Recurring work, scheduled in PostgreSQL so that one copy of the backend takes each turn. */
import { Logger as WorkerLogger, parseCronItems, run } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

export interface Job {
  name: string;
  /** Five crontab fields, in UTC. A turn that throws is logged, and the next turn is its retry. */
  schedule: string;
  /** Also take a turn when a copy starts. */
  atStart?: boolean;
  run(): Promise<void>;
}

/** A turn is skipped while the one before it runs, so a slow job never takes every worker. */
function taskOf(job: Job, log: Logger) {
  let isRunning = false;
  return async () => {
    if (isRunning) return;
    isRunning = true;
    await job.run().catch((err: unknown) => log.error({ err, job: job.name }, 'job failed'));
    isRunning = false;
  };
}

export async function startJobs(jobs: Job[], pool: Pool, log: Logger) {
  // The key makes turns that pile up collapse into one.
  const optionsOf = ({ name }: Job) => ({ jobKey: name, maxAttempts: 1 });
  const runner = await run({
    pgPool: pool,
    concurrency: jobs.length,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level: string, message) => {
      log[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job, log)])),
    parsedCronItems: parseCronItems(
      jobs.map((job) => ({ task: job.name, match: job.schedule, options: optionsOf(job) }))
    ),
  });
  for (const job of jobs.filter(({ atStart }) => atStart)) {
    await runner.addJob(job.name, {}, optionsOf(job));
  }
  return runner;
}
