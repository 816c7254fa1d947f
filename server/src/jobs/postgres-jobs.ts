import { msOf } from '@debei/core/time';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { Clock } from '../clock';
import type { Log } from '../log';
import { MAX_ATTEMPTS, type AnyJob, type Jobs } from './jobs';

export const workerLogger = (log: Log): Logger =>
  new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });

const RESTART_MS = 1000;

/** Workers give up when they cannot record a job's outcome, as in any outage of the database. */
async function keepRunning(options: RunnerOptions, log: Log): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopped = once(signal, 'abort');
  let runner = await run(options);

  async function supervise(): Promise<void> {
    for (;;) {
      await Promise.race([runner.promise.catch(() => undefined), stopped]);
      // This rejects if the runner has stopped by itself.
      await runner.stop().catch(() => undefined);
      await setTimeout(RESTART_MS, null, { signal }).catch(() => undefined);
      if (signal.aborted) return;
      log.warn('Starting the job workers again');
      runner = await run(options).catch(() => runner);
    }
  }

  const supervising = supervise();
  return () => {
    stopping.abort();
    return supervising;
  };
}

export function createPostgresJobs(pool: pg.Pool, clock: Clock, log: Log): Jobs {
  let stop: (() => Promise<void>) | undefined;

  /** Left alone, the jobs of a killed process would stay locked for four hours. */
  const releaseAbandoned: AnyJob = {
    name: 'release-abandoned-jobs',
    everyMinutes: 1,
    async run() {
      await pool.query(`
        select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
        from graphile_worker.jobs where locked_at < now() - interval '2 minutes'`);
    },
  };

  /** Their payloads name people, and would outlive those people's accounts. */
  const dropFailed: AnyJob = {
    name: 'drop-failed-jobs',
    everyMinutes: 60,
    async run() {
      await pool.query(`
        select from graphile_worker.complete_jobs(array(
          select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
    },
  };

  return {
    async add(job, payload, { runAt, key } = {}) {
      const delay = runAt ? msOf(runAt) - msOf(clock.now()) : 0;
      await pool.query(
        `select from graphile_worker.add_job($1, $2,
           run_at => now() + $3 * interval '1 millisecond', job_key => $4, max_attempts => $5)`,
        [job.name, JSON.stringify(payload ?? {}), delay, key, MAX_ATTEMPTS],
      );
    },

    async start(featureJobs, ctx) {
      const jobs = [...featureJobs, releaseAbandoned, dropFailed];
      const options: RunnerOptions = {
        pgPool: pool,
        concurrency: 4,
        pollInterval: 1000,
        noHandleSignals: true,
        // Unbatched, a failure to record an outcome is an unhandled rejection that ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        logger: workerLogger(log),
        taskList: Object.fromEntries(
          jobs.map((job): [string, Task] => [
            job.name,
            (payload) => job.run(ctx, payload as never),
          ]),
        ),
        parsedCronItems: parseCronItems(
          jobs.flatMap(({ name, everyMinutes }) => {
            if (!everyMinutes) return [];
            const minute = everyMinutes === 60 ? '0' : `*/${everyMinutes}`;
            return {
              task: name,
              match: `${minute} * * * *`,
              options: { backfillPeriod: 0, maxAttempts: 1 },
            };
          }),
        ),
      };
      stop = await keepRunning(options, log);
    },

    stop: async () => stop?.(),
  };
}
