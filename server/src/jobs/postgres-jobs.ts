import { msOf } from '@debei/core/time';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Clock } from '../clock';
import type { Log } from '../log';
import { MAX_ATTEMPTS, type AnyJob, type Jobs } from './jobs';

export const workerLogger = (log: Log): Logger =>
  new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });

export function createPostgresJobs(pool: pg.Pool, clock: Clock, log: Log): Jobs {
  let runner: Runner | undefined;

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
      runner = await run({
        pgPool: pool,
        concurrency: 4,
        pollInterval: 1000,
        noHandleSignals: true,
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
      });
    },

    stop: async () => runner?.stop(),
  };
}
