import { MINUTE, plus, SECOND, type Instant } from '@debei/core/time';
import type { Clock } from '@debei/server/platform/clock';
import type { Context } from '@debei/server/platform/context';
import {
  MAX_ATTEMPTS,
  type AnyJob,
  type JobRunner,
  type QueuedJob,
} from '@debei/server/platform/jobs/jobs';
import { randomUUID } from 'node:crypto';

interface Waiting {
  name: string;
  payload: unknown;
  runAt: Instant;
  attempts: number;
}

export interface MemoryJobs extends JobRunner {
  add(jobs: readonly QueuedJob[]): void;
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
      const { name, payload, attempts } = entry;
      const job = started.jobs.find((known) => known.name === name);
      if (!job) throw new Error(`No feature lists the job ${name}`);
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
    add(jobs) {
      for (const { name, payload, delayMs, key = randomUUID() } of jobs)
        waiting.set(key, {
          name,
          payload: structuredClone(payload),
          runAt: plus(clock.now(), delayMs),
          attempts: 1,
        });
    },
    async start(jobs, ctx) {
      started = { ctx, jobs };
      for (const job of jobs.filter(({ everyMinutes }) => everyMinutes)) {
        waiting.set(job.name, { name: job.name, payload: null, runAt: clock.now(), attempts: 1 });
      }
      if (pollMs) timer = setInterval(() => void runDue(), pollMs);
    },
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
