import type { ErrorCode } from '@debei/core/errors';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

export interface Rate {
  points: number;
  seconds: number;
}

/** Makes limiters that count across processes. Each use costs a query. */
export type SharedLimiters = (name: string, rate: Rate) => RateLimiterAbstract;

/** Counts within this process, at no cost. */
export const localLimiter = ({ points, seconds }: Rate): RateLimiterAbstract =>
  new RateLimiterMemory({ points, duration: seconds });

/** Uses up one of `key`'s points, or refuses with `code`. */
export async function spend(
  limiter: RateLimiterAbstract,
  key: string,
  code: ErrorCode,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new Refusal(code, { retryAfterMs: error.msBeforeNext })
      : error;
  }
}
