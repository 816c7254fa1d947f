/** Inviting is a way to reach someone, so it is limited for each pair of people. */
import { LIMITS } from '@debei/core/limits';
import { HOUR, plus, type Instant } from '@debei/core/time';
import { Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { chore } from '../accounts/write';
import type { Participant } from './tables';

declare module '../../platform/db/database' {
  interface Database {
    recentInvitations: Participant & { inviterId: string; createdAt: Instant };
  }
}

export async function spendInvitations(
  { stores, now }: Write,
  inviterId: string,
  eventOrGroupId: string,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const earlier = await stores.guests.noteSent(inviterId, eventOrGroupId, userIds, {
    from: plus(now, -HOUR),
    to: now,
  });
  if (
    earlier.some(
      ({ inAll, toEvent }) =>
        inAll >= LIMITS.invitationsAnHour || toEvent >= LIMITS.invitationRepeats,
    )
  )
    throw new Refusal('too_many_invitations', { retryAfterMs: HOUR });
}

export const forgetSentInvitations = chore('forget-sent-invitations', 60, ({ stores, now }) =>
  stores.guests.forgetSent(plus(now, -HOUR)),
);
