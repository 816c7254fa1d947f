import { ensure, groupBy } from '@debei/core/collections';
import type { Stale } from '@debei/core/live';
import { msOf, type Instant } from '@debei/core/time';
import type { Context, Stores } from './context';
import type { Hook } from './hooks';
import type { Job, JobOptions, QueuedJob } from './jobs/jobs';
import type { Live } from './sockets/live';

type Signal = (live: Live, stores: Stores) => unknown;

type Saver<Item> = (tx: Write, items: readonly Item[]) => Promise<void>;

/** One transaction, with all that follows from it. */
export interface Write {
  stores: Stores;
  now: Instant;
  /** Null for a job or a command. */
  actorId: string | null;
  features: Context['features'];
  /** `save` runs once, before the commit, with all the items that were collected for it. */
  collect<Item>(save: Saver<Item>, item: Item): void;
  /** The job is saved with the change, or not at all. */
  queue<Payload>(job: Job<Payload>, payload: Payload, options?: JobOptions): void;
  /** Runs the features' reactions, the highest feature's first. */
  raise<Facts>(hook: Hook<Facts>, facts: NoInfer<Facts>): Promise<void>;
  /** Tells sockets after the commit. Only for what may be lost, since apps catch up. */
  signal(send: Signal): void;
}

/** The admin command has no sockets. */
export type WriteContext = Pick<Context, 'stores' | 'transaction' | 'features' | 'clock' | 'log'> &
  Partial<Pick<Context, 'live'>>;

/** `work` runs again after a deadlock, so it must change nothing but through its `Write`. */
export async function runWrite<Result>(
  { stores: reading, transaction, features, clock, log, live }: WriteContext,
  actorId: string | null,
  work: (tx: Write) => Promise<Result>,
): Promise<Result> {
  const { result, signals } = await transaction(async (stores) => {
    const now = clock.now();
    const jobs: QueuedJob[] = [];
    const signals: Signal[] = [];
    const collected = new Map<Saver<never>, unknown[]>();
    const tx: Write = {
      stores,
      now,
      actorId,
      features,
      collect: (save, item) => void ensure(collected, save, () => []).push(item),
      queue: ({ name }, payload, { runAt = now, key } = {}) =>
        void jobs.push({ name, payload, key, delayMs: msOf(runAt) - msOf(now) }),
      async raise(hook, facts) {
        for (const { reactions = [] } of features.toReversed())
          for (const reaction of reactions)
            if (reaction.hook === hook) await reaction.run(tx, facts);
      },
      signal: (send) => void signals.push(send),
    };
    const result = await work(tx);
    for (const [save, items] of collected) await save(tx, items as never[]);
    if (jobs.length > 0) await stores.jobs.add(jobs);
    return { result, signals };
  });

  for (const send of signals) {
    try {
      if (live) await send(live, reading);
    } catch (err) {
      log.warn({ err }, 'Could not tell open screens of a change');
    }
  }
  return result;
}

/** Reads the marks only after the commit, since other savers add to them. */
const signalStale: Saver<{ userId: string; stale: Stale[] }> = async (tx, marks) =>
  tx.signal((live) => {
    const marksOf = groupBy(marks, ({ userId }) => userId);
    return live.markStale(
      [...marksOf.keys()],
      (id) => marksOf.get(id)?.flatMap(({ stale }) => stale) ?? [],
    );
  });

/** Has these members' apps fetch something again. All of a write's calls share one query. */
export function markStale(tx: Write, userIds: readonly string[], ...stale: Stale[]): void {
  for (const userId of userIds) tx.collect(signalStale, { userId, stale });
}
