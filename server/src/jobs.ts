/** Recurring work, scheduled in PostgreSQL so that one copy of the backend takes each turn. */
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@pitlamp/core/time';
import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

const RESTART_MS = 2 * SECOND_MS;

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

/** The key makes turns that pile up collapse into one. */
const optionsOf = ({ name }: Job) => ({ jobKey: name, maxAttempts: 1 });

async function startRunner(jobs: Job[], pool: Pool, log: Logger) {
  const runner = await run({
    pgPool: pool,
    concurrency: jobs.length,
    noHandleSignals: true,
    // With this, losing PostgreSQL in mid-turn ends the runner. Without it, the whole process.
    preset: { worker: { completeJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level: string, message) => {
      log[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job, log)])),
    parsedCronItems: parseCronItems(
      jobs.map((job) => ({ task: job.name, match: job.schedule, options: optionsOf(job) }))
    ),
  });
  // One that cannot be added waits for its schedule.
  const first = jobs.filter(({ atStart }) => atStart);
  await Promise.allSettled(first.map((job) => runner.addJob(job.name, {}, optionsOf(job))));
  return runner;
}

/** Starts a new runner whenever one has ended, until `stopping`. */
async function keepRunning(first: Runner, restart: () => Promise<Runner>, stopping: AbortSignal) {
  const stopped = once(stopping, 'abort');
  for (let runner: Runner | null = first; ; runner = await restart().catch(() => null)) {
    await Promise.race([runner?.promise ?? setTimeout(RESTART_MS), stopped]);
    // A runner that is already ending refuses to be stopped.
    if (stopping.aborted) return runner?.stop().catch(() => runner?.promise);
  }
}

export async function startJobs(jobs: Job[], pool: Pool, log: Logger) {
  const start = () => startRunner(jobs, pool, log);
  const stopping = new AbortController();
  const running = keepRunning(await start(), start, stopping.signal);
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
