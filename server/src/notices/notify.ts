import type { NotificationSwitches } from '@debei/core/schemas/user';
import type { Context, Parts } from '../context';
import { sendCancellation } from './cancellation';
import { describeNotice } from './describe';
import { fanOutJob, serveAll } from './fan-out';
import type { Notice, OptionalNotice } from './notice';
import type { Recipient } from './stores';

const PUSHES_A_RUN = 200;

const SWITCHES: Record<OptionalNotice['kind'], keyof NotificationSwitches> = {
  invitation: 'invitations',
  friendRequest: 'friendRequests',
  moved: 'changes',
  shortened: 'changes',
  skipped: 'changes',
  restored: 'changes',
  reminder: 'reminders',
};

const wants = ({ notifications, blockedIds }: Recipient, notice: OptionalNotice): boolean =>
  notifications[SWITCHES[notice.kind]] &&
  !('actorId' in notice && blockedIds.includes(notice.actorId));

/** Gives those for whom it failed. */
async function sendNotice(ctx: Context, notice: Notice, userIds: string[]): Promise<Recipient[]> {
  if (notice.kind === 'cancelled') {
    await sendCancellation(ctx, notice, userIds);
    return [];
  }
  const description = await describeNotice(ctx, notice, userIds);
  if (!description) return [];
  const recipients = await ctx.stores.recipients.byIds(description.userIds);
  return serveAll(ctx.log, recipients, async (recipient) => {
    const push = wants(recipient, notice) && description.pushIn(recipient.locale);
    if (push) await ctx.push.send(recipient.id, push);
  });
}

export const noticeJob = fanOutJob('notice', PUSHES_A_RUN, sendNotice);

export async function notify(
  { jobs }: Pick<Parts, 'jobs'>,
  userIds: readonly string[],
  notice: Notice,
): Promise<void> {
  if (userIds.length > 0) await jobs.add(noticeJob, { notice, userIds });
}
