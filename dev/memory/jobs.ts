import { MINUTE, plus, SECOND, type Instant } from '@debei/core/time';
import type { Clock } from '@debei/server/clock';
import type { Context } from '@debei/server/context';
import { MAX_ATTEMPTS, type AnyJob, type Jobs } from '@debei/server/jobs/jobs';
import { randomUUID } from 'node:crypto';

interface Waiting {
  job: AnyJob;
  payload: unknown;
  runAt: Instant;
  attempts: number;
}

export interface MemoryJobs extends Jobs {
  /** Runs every job that is due by the clock, and those that they add. */
  runDue(): Promise<void>;
}

/** Without `pollMs`, jobs run only when `runDue` is called. */
export function createMemoryJobs(clock: Clock, pollMs?: number): MemoryJobs {
  const waiting = new Map<string, Waiting>();
  let started: { ctx: Context; jobs: readonly AnyJob[] } | undefined;
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();

  async function drain(): Promise<void> {
    // A Map's iterator also visits what is added on the way.
    for (const [key, entry] of waiting) {
      if (!started || entry.runAt > clock.now()) continue;
      const { job, payload, attempts } = entry;
      const later = (ms: number): Waiting => ({
        ...entry,
        attempts: attempts + 1,
        runAt: plus(clock.now(), ms),
      });
      waiting.delete(key);
      if (job.everyMinutes && key === job.name) waiting.set(key, later(job.everyMinutes * MINUTE));
      try {
        await job.run(started.ctx, payload as never);
      } catch (err) {
        started.ctx.log.warn({ err }, `The job ${job.name} failed`);
        if (attempts < MAX_ATTEMPTS && !waiting.has(key))
          waiting.set(key, later(Math.exp(attempts) * SECOND));
      }
    }
  }
  const runDue = (): Promise<void> => (running = running.then(drain));

  return {
    runDue,
    async add(job, payload, { runAt = clock.now(), key = randomUUID() } = {}) {
      if (started && !started.jobs.includes(job))
        throw new Error(`No feature lists the job ${job.name}`);
      waiting.set(key, { job, payload: structuredClone(payload), runAt, attempts: 1 });
    },
    async start(jobs, ctx) {
      started = { ctx, jobs };
      for (const job of jobs.filter(({ everyMinutes }) => everyMinutes)) {
        waiting.set(job.name, { job, payload: null, runAt: clock.now(), attempts: 1 });
      }
      if (pollMs) timer = setInterval(() => void runDue(), pollMs);
    },
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
