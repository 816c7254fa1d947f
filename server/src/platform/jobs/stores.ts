import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { MAX_ATTEMPTS, type QueuedJob } from './jobs';

const addJobs = prepared(
  (jobs: string) => sql`
    select count(*)
    from json_to_recordset(${jobs}) job (name text, payload json, key text, "delayMs" float8),
      graphile_worker.add_job(job.name, job.payload, job_key => job.key,
        run_at => now() + "delayMs" * interval '1 millisecond', max_attempts => ${sql.lit(MAX_ATTEMPTS)})`,
);

export const jobStores = (db: Db) => ({
  jobs: {
    /** Features use `Write.queue`. */
    add: async (jobs: readonly QueuedJob[]): Promise<void> =>
      void (await addJobs(db, JSON.stringify(jobs))),
  },
});
