/** A notice goes into its readers' news with the change itself, then by push, and else by mail. */
import { chunksOf, groupBy } from '@debei/core/collections';
import { DAY, plus, type Instant } from '@debei/core/time';
import { randomUUID } from 'node:crypto';
import type { Job } from '../../platform/jobs/jobs';
import type { Push } from '../../platform/push/push-sender';
import { idFor } from '../../platform/tokens';
import { markStale, type Write } from '../../platform/write';
import { write } from '../accounts/write';
import { nextTry, serveAll } from './fan-out';
import { queueMails } from './mail-queue';
import { kindOf, type Addressed, type Notice, type Words } from './notice';
import { isWanted, sentenceOf, wordAll } from './wording';

/** So that each job stays short, and others get their turn. */
const PUSHES_A_JOB = 200;

const pushOf = ({ title, path, expiresAt, quote, note, ...words }: Words): Push => ({
  title,
  body: [sentenceOf(words), quote, note].filter(Boolean).join('\n'),
  path,
  expiresAt,
});

interface Sending {
  notice: Notice;
  userIds: readonly string[];
  attempt?: number;
  firstTriedAt?: Instant;
}

export const noticeJob: Job<Sending> = {
  name: 'notice',
  async run(ctx, { notice, userIds, attempt = 1, firstTriedAt = ctx.clock.now() }) {
    const all = await wordAll(
      ctx,
      userIds.map((userId) => ({ userId, notice })),
      'push',
    );
    const reached = new Set<string>();
    const failed = await serveAll(
      ctx.log,
      all.filter((one) => isWanted(ctx, one, 'push')),
      async ({ userId, words }) =>
        (await ctx.push.send(userId, pushOf(words))) && reached.add(userId),
    );
    const toMail = all.filter((one) => !reached.has(one.userId) && isWanted(ctx, one, 'mail'));
    const toRetry = failed.filter((one) => !toMail.includes(one)).map(({ userId }) => userId);
    if (toMail.length + toRetry.length === 0) return;

    await write(ctx, null, async (tx) => {
      await queueMails(
        tx,
        notice,
        toMail.map(({ userId }) => userId),
      );
      if (toRetry.length === 0 || tx.now > plus(firstTriedAt, DAY)) return;
      const runAt = nextTry(attempt, firstTriedAt, tx.now);
      tx.queue(
        noticeJob,
        { notice, userIds: toRetry, attempt: attempt + 1, firstTriedAt },
        { runAt },
      );
    });
  },
};

/** All of a write's notices, in one statement. */
async function saveNotices(tx: Write, all: readonly Addressed[]): Promise<void> {
  const rows = all.map(({ userId, notice }) => {
    const { grouped, listed = true, marksEvent = false } = kindOf(tx, notice);
    const id = grouped ? idFor(notice.kind, userId, notice.eventId) : randomUUID();
    const causedBy = grouped ? null : tx.actorId;
    return { id, userId, notice, causedBy, createdAt: tx.now, marksEvent, listed };
  });
  const listed = rows.filter((row) => row.listed);
  const fresh = new Set(listed.length > 0 ? await tx.stores.news.add(listed) : []);
  markStale(
    tx,
    listed.map(({ userId }) => userId),
    { topic: 'news' },
  );

  const toSend = rows.filter((row) => !row.listed || fresh.has(row.id));
  for (const [notice, readers] of groupBy(toSend, (row) => row.notice))
    for (const some of chunksOf(readers, PUSHES_A_JOB))
      tx.queue(noticeJob, { notice, userIds: some.map(({ userId }) => userId) });
}

/** Nobody hears of what they did themselves. */
export function notify<Told extends Notice>(
  tx: Write,
  userIds: readonly string[],
  notice: Told,
): void {
  for (const userId of new Set(userIds))
    if (userId !== tx.actorId) tx.collect(saveNotices, { userId, notice });
}
