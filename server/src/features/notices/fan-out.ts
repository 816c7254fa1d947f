import { plus, SECOND } from '@debei/core/time';
import type { Context } from '../../platform/context';
import { MAX_ATTEMPTS, type Job } from '../../platform/jobs/jobs';
import type { Log } from '../../platform/log';
import { write } from '../accounts/write';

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

/**
 * A job that tells any number of people, `size` of them in a run, so that it stays short and other
 * jobs get their turn. `serve` gives those it failed to reach, and only they are tried again.
 */
export function fanOutJob<Notice>(
  name: string,
  size: number,
  serve: (ctx: Context, notice: Notice, userIds: string[]) => Promise<{ id: string }[]>,
): Job<{ notice: Notice; userIds: readonly string[]; attempt?: number }> {
  const job: ReturnType<typeof fanOutJob<Notice>> = {
    name,
    async run(ctx, { notice, userIds, attempt = 1 }) {
      const failed = (await serve(ctx, notice, userIds.slice(0, size))).map(({ id }) => id);
      const retries = failed.length > 0 && attempt < MAX_ATTEMPTS;
      if (userIds.length <= size && !retries) return;
      await write(ctx, null, async (tx) => {
        if (userIds.length > size) tx.queue(job, { notice, userIds: userIds.slice(size), attempt });
        const runAt = plus(tx.now, Math.exp(attempt) * SECOND);
        if (retries) tx.queue(job, { notice, userIds: failed, attempt: attempt + 1 }, { runAt });
      });
    },
  };
  return job;
}
