/** Left alone, the jobs of a killed process would stay locked for four hours. */
import { SECOND } from '@debei/core/time';
import type pg from 'pg';
import type { Log } from '../log';

const BEAT_MS = 10 * SECOND;

const BEAT = `
  with forgotten as (delete from job_workers where seen_at < now() - interval '1 day' and id <> all($1))
  insert into job_workers select unnest($1::text[]), now()
  on conflict (id) do update set seen_at = excluded.seen_at`;

/** Unlocking frees all of a worker's jobs, so it is only for one that gives no sign of life. */
const RELEASE_ABANDONED = `
  select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs left join job_workers on job_workers.id = locked_by
    where locked_by is not null group by locked_by
    having max(greatest(locked_at, seen_at)) < now() - interval '1 minute'))`;

/** Says that the workers with these ids are at work, and frees the jobs of those that are gone. */
export async function beat(pool: Pick<pg.Pool, 'query'>, workerIds: string[]): Promise<void> {
  await pool.query(BEAT, [workerIds]);
  await pool.query(RELEASE_ABANDONED);
}

export const startHeartbeat = (pool: pg.Pool, busy: () => string[], log: Log): NodeJS.Timeout =>
  setInterval(() => {
    beat(pool, busy()).catch((err: unknown) => log.warn({ err }, 'Could not check on the jobs'));
  }, BEAT_MS);
