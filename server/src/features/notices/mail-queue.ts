/** Mails wait in a table, and are worded only when they go, so that none tells of something outdated. */
import { distinct, groupBy } from '@debei/core/collections';
import { DAY, MINUTE, plus, type Instant } from '@debei/core/time';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/jobs';
import { newToken } from '../../platform/tokens';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { nextTry, serveAll } from './fan-out';
import type { MailRow } from './news-tables';
import { kindOf, type Notice } from './notice';
import { noticeMail } from './notice-mail';
import { isWanted, wordAll, type Worded } from './wording';

const BUNDLE_MS = 5 * MINUTE;
const CAPPED_A_DAY = 20;
const MEMBERS_A_RUN = 50;
/** After this, the mails of a process that died are taken up by another. */
const CLAIM_MS = 3 * MINUTE;
/** For an address that refuses all mail, about a date that is far off. */
const LONGEST_WAIT = 14 * DAY;

/** The first at once; those of the next minutes together at their end. */
function slotAfter(earlier: readonly MailRow[], now: Instant): Instant {
  const last = earlier
    .map(({ plannedAt }) => plannedAt)
    .sort()
    .at(-1);
  if (!last) return now;
  return last > now ? last : plus(last, BUNDLE_MS);
}

/** With the time in the key, a slower process cannot put off what a quicker one has set. */
const wakeAt = (tx: Write, runAt: Instant): void =>
  tx.queue(mailJob, null, { runAt, key: runAt > tx.now ? `mails:${runAt}` : 'mails:now' });

export async function queueMails(
  tx: Write,
  notice: Notice,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const { stores, now } = tx;
  const bundle = (kindOf(tx, notice).mail === 'bundled' && notice.eventId) || null;
  const recent = bundle ? await stores.mails.recent(userIds, plus(now, -BUNDLE_MS)) : [];
  const earlierTo = groupBy(
    recent.filter((mail) => mail.bundle === bundle),
    ({ userId }) => userId,
  );
  const rows = userIds.map((userId) => {
    const plannedAt = slotAfter(earlierTo.get(userId) ?? [], now);
    return { token: newToken(), userId, notice, bundle, plannedAt };
  });
  await stores.mails.add(rows);
  for (const runAt of distinct(rows.map(({ plannedAt }) => plannedAt))) wakeAt(tx, runAt);
}

async function withinCap(ctx: Context, due: Worded<MailRow>[]): Promise<Worded<MailRow>[]> {
  const isCapped = ({ notice }: MailRow): boolean =>
    (kindOf(ctx, notice).mail ?? 'capped') === 'capped';
  const userIds = due.filter(isCapped).map(({ userId }) => userId);
  if (userIds.length === 0) return due;
  const recent = await ctx.stores.mails.recent(userIds, plus(ctx.clock.now(), -DAY));
  const counted = [...recent.filter(({ sentAt }) => sentAt), ...due].filter(isCapped);
  const beyond = new Set(
    [...groupBy(counted, ({ userId }) => userId).values()].flatMap((mails) =>
      mails.slice(CAPPED_A_DAY),
    ),
  );
  return due.filter((mail) => !beyond.has(mail));
}

/** Of a sent mail, only what its links and the limits need is kept. */
const asSent = (
  { notice: { kind, eventId, occurrenceDate }, ...row }: MailRow,
  sentAt: Instant,
): MailRow => ({
  ...row,
  notice: { kind, eventId, occurrenceDate },
  dueAt: null,
  sentAt,
});

/** Renews the claim until `sending` ends, or a slow mail server would get these mails twice. */
async function holdClaim(
  ctx: Context,
  claimed: readonly MailRow[],
  sending: Promise<unknown>,
): Promise<void> {
  const renew = (): Promise<void> =>
    write(ctx, null, ({ stores, now }) =>
      stores.mails.save(claimed.map((row) => ({ ...row, dueAt: plus(now, CLAIM_MS) }))),
    ).catch((err: unknown) => ctx.log.warn({ err }, 'Could not renew the claim on mails'));
  let renewed = Promise.resolve();
  const timer = setInterval(() => void (renewed = renewed.then(renew)), CLAIM_MS / 3);
  await sending.finally(() => clearInterval(timer));
  await renewed;
}

export const mailJob: Job = {
  name: 'mails',
  // Takes over if the job that was to wake it got lost in an outage of the database.
  everyMinutes: 1,
  sendsMail: true,
  async run(ctx) {
    const claimed = await write(ctx, null, ({ stores, now }) =>
      stores.mails.claim(now, plus(now, CLAIM_MS), MEMBERS_A_RUN),
    );
    if (claimed.length === 0) return;
    const oldest = plus(ctx.clock.now(), -LONGEST_WAIT);
    const worded = await wordAll(
      ctx,
      claimed.sort((a, b) => a.seq - b.seq),
      'mail',
    );
    const due = await withinCap(
      ctx,
      worded.filter((mail) => mail.plannedAt > oldest && isWanted(ctx, mail, 'mail')),
    );

    const wasTaken = new Map<string, boolean>();
    const bundles = groupBy(due, ({ userId, bundle, token }) => userId + (bundle ?? token));
    const sending = serveAll(ctx.log, [...bundles.values()], async (parts) => {
      const mail = noticeMail(ctx.settings, parts);
      if (!mail) return;
      for (const { token } of parts) wasTaken.set(token, false);
      await ctx.mailer.send(mail);
      for (const { token } of parts) wasTaken.set(token, true);
    });
    await holdClaim(ctx, claimed, sending);

    await write(ctx, null, async (tx) => {
      const { stores, now } = tx;
      await stores.mails.remove(
        claimed.map(({ token }) => token).filter((token) => !wasTaken.has(token)),
      );
      await stores.mails.save(
        claimed.map((row) =>
          wasTaken.get(row.token)
            ? asSent(row, now)
            : { ...row, dueAt: nextTry(row.attempts, row.plannedAt, now) },
        ),
      );
      const next = await stores.mails.nextDue();
      if (next) wakeAt(tx, next);
    });
  },
};

/** Takes over the mails that version 1 left waiting. */
export const earlierMailJob: Job<{ notice: Notice; userIds: string[] }> = {
  name: 'cancellation-mail',
  run: (ctx, { notice, userIds }) =>
    write(ctx, null, async (tx) => {
      const recipients = await tx.stores.recipients.byIds(userIds);
      await queueMails(
        tx,
        notice,
        recipients.map(({ id }) => id),
      );
    }),
};
