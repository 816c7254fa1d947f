import type { Instant } from '@debei/core/time';
import type { Context } from '../context';

/** Work outside a request. It may run twice, and is tried again if it throws. */
export interface Job<Payload = null> {
  name: string;
  run(ctx: Context, payload: Payload): Promise<void>;
  /** Runs by itself at this interval, which must divide an hour. */
  everyMinutes?: number;
  /** Long jobs have workers of their own, so that they never hold up a notice. */
  isLong?: boolean;
  /** So have those that wait for the mail server. */
  sendsMail?: boolean;
}

export type AnyJob = Job<never>;

export interface JobOptions {
  runAt?: Instant;
  /** Replaces a waiting job with the same key. */
  key?: string;
}

export interface QueuedJob extends Pick<JobOptions, 'key'> {
  name: string;
  payload: unknown;
  delayMs: number;
}

export interface JobRunner {
  start(jobs: readonly AnyJob[], ctx: Context): Promise<void>;
  /** Waits for the jobs that are running. */
  stop(): Promise<void>;
}

export const MAX_ATTEMPTS = 8;
