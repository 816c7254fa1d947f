import { distinct, groupBy } from '@debei/core/collections';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { Log } from '../log';
import { startHeartbeat } from './heartbeat';
import type { AnyJob, JobRunner } from './jobs';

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

const WORKERS = { short: 4, long: 2, mail: 2 };

const cronItemsOf = (jobs: readonly AnyJob[]) =>
  parseCronItems(
    jobs.flatMap(({ name, everyMinutes }) => {
      if (!everyMinutes) return [];
      const minute = everyMinutes === 60 ? '0' : `*/${everyMinutes}`;
      return {
        task: name,
        match: `${minute} * * * *`,
        options: { backfillPeriod: 0, maxAttempts: 1 },
      };
    }),
  );

export function createPostgresJobs(pool: pg.Pool, log: Log): JobRunner {
  const stops: (() => Promise<void>)[] = [];
  const running = new Set<{ locked_by: string | null }>();
  let heartbeat: NodeJS.Timeout | undefined;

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
    async start(featureJobs, ctx) {
      const taskOf =
        (job: AnyJob): Task =>
        async (payload, helpers) => {
          running.add(helpers.job);
          await job.run(ctx, payload as never).finally(() => running.delete(helpers.job));
        };
      const byLength = groupBy([...featureJobs, dropFailed], ({ isLong, sendsMail }) =>
        sendsMail ? 'mail' : isLong ? 'long' : 'short',
      );
      for (const [length, jobs] of byLength) {
        const options: RunnerOptions = {
          pgPool: pool,
          concurrency: WORKERS[length],
          pollInterval: 1000,
          noHandleSignals: true,
          // Unbatched, a failure to record an outcome is an unhandled rejection that ends the process.
          preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
          logger: workerLogger(log),
          taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
          parsedCronItems: cronItemsOf(jobs),
        };
        stops.push(await keepRunning(options, log));
      }
      heartbeat = startHeartbeat(
        pool,
        () => distinct([...running].map((job) => job.locked_by)),
        log,
      );
    },
    async stop() {
      await Promise.all(stops.map((stop) => stop()));
      clearInterval(heartbeat);
    },
  };
}
