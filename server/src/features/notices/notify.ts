import { composeMail } from '../../platform/mail/compose';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { fanOutJob, serveAll } from './fan-out';
import { kindOf, type Notice } from './notice';

const PUSHES_A_RUN = 200;
/** Mail servers allow a sender few connections at once. */
const MAILS_A_RUN = 5;

export const noticeMailJob = fanOutJob<Notice>(
  'cancellation-mail',
  MAILS_A_RUN,
  async (ctx, notice, userIds) => {
    const description = await kindOf(ctx, notice).describe(ctx, notice, userIds);
    const recipients = await ctx.stores.recipients.byIds(description?.userIds ?? []);
    return serveAll(ctx.log, recipients, async ({ email: to, locale }) => {
      const content = description?.mailIn?.(locale);
      if (to && content) await ctx.mailer.send(composeMail({ ...content, to, locale }));
    });
  },
);

export const noticeJob = fanOutJob<Notice>('notice', PUSHES_A_RUN, async (ctx, notice, userIds) => {
  const kind = kindOf(ctx, notice);
  const description = await kind.describe(ctx, notice, userIds);
  if (!description) return [];

  const recipients = (await ctx.stores.recipients.byIds(description.userIds)).filter(
    ({ notifications, blockedIds }) =>
      (!kind.switch || notifications[kind.switch]) && !blockedIds.includes(notice.actorId ?? ''),
  );
  const unreached = new Set(recipients.map(({ id }) => id));
  const failed = await serveAll(ctx.log, recipients, async ({ id, locale }) => {
    const push = description.pushIn(locale);
    if (push && (await ctx.push.send(id, push))) unreached.delete(id);
  });
  if (!description.mailIn || unreached.size === 0) return failed;
  await write(ctx, null, async (tx) =>
    tx.queue(noticeMailJob, { notice, userIds: [...unreached] }),
  );
  return [];
});

/** Nobody hears of what they did themselves. */
export function notify<Kind extends Notice>(
  tx: Write,
  addressed: readonly string[],
  notice: Kind,
): void {
  const userIds = addressed.filter((id) => id !== tx.actorId);
  if (userIds.length > 0) tx.queue(noticeJob, { notice, userIds });
}
