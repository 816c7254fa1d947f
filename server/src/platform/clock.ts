import { toInstant, type Instant } from '@debei/core/time';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => toInstant(Date.now()) };
