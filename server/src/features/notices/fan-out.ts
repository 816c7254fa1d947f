import { HOUR, MINUTE, msOf, plus, SECOND, type Instant } from '@debei/core/time';
import type { Log } from '../../platform/log';

/** Serves all at once, and gives those for whom it failed. */
export async function serveAll<Item>(
  log: Log,
  items: readonly Item[],
  serve: (item: Item) => Promise<unknown>,
): Promise<Item[]> {
  const outcomes = await Promise.allSettled(items.map(serve));
  const failed = items.filter((_, index) => outcomes[index]?.status === 'rejected');
  const err: unknown = outcomes.find((outcome) => outcome.status === 'rejected')?.reason;
  if (err) log.warn({ err, failed: failed.length, of: items.length }, 'Could not notify everyone');
  return failed;
}

/** Within seconds at first, then every two minutes, and hourly once an outage has lasted a day. */
export function nextTry(attempts: number, since: Instant, now: Instant): Instant {
  const longest = Math.max(2 * MINUTE, (msOf(now) - msOf(since)) / 24);
  return plus(now, Math.min(Math.exp(attempts) * SECOND, longest, HOUR));
}
