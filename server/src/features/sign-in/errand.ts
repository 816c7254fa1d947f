import { groupTokenOf } from '@debei/core/links/addresses';
import type { Errand, NewSession } from '@debei/core/schemas/auth';
import type { AcceptedInvite } from '@debei/core/schemas/invite';
import type { Context } from '../../platform/context';
import { asRefusal } from '../../platform/http/errors';
import { presentUser } from '../accounts/profile';
import type { UserRow } from '../accounts/tables';
import { write } from '../accounts/write';
import { lockEvent, stillOn } from '../events/access';
import { joinByLink } from '../groups/joining';
import { answerOnArrival } from '../invitations/arrival';
import { acceptLink } from '../invitations/links';

async function answerFor(
  ctx: Context,
  user: UserRow,
  { inviteToken, eventId, occurrenceDate, answer }: Errand,
): Promise<AcceptedInvite | null> {
  if (inviteToken) return acceptLink(ctx, user.id, inviteToken, { answer });
  if (!eventId || !answer) return null;
  return write(ctx, { id: user.id, at: eventId }, async (tx) => {
    const event = stillOn(await lockEvent(tx, user, eventId));
    return answerOnArrival(tx, event, user.id, { answer, occurrenceDate });
  });
}

/** Whoever signs in from a group's link has pressed Join. If that fails, the link's screen says why. */
async function destinationOf(ctx: Context, user: UserRow, errand: Errand): Promise<string | null> {
  const token = groupTokenOf(errand);
  try {
    if (token) return `/groups/${(await joinByLink(ctx, user.id, token)).id}`;
  } catch (error) {
    asRefusal(error, ctx.log, 'pending group link');
  }
  return errand.next ?? null;
}

/** Does what they came for. The session exists by now, so nothing here may fail the sign-in. */
export async function welcome(
  ctx: Context,
  token: string,
  user: UserRow,
  errand: Errand,
): Promise<NewSession> {
  const [answer, next] = [errand.answer ?? null, await destinationOf(ctx, user, errand)];
  const session = { token, user: presentUser(ctx, user), answer, next };
  try {
    return { ...session, invite: await answerFor(ctx, user, errand), inviteGone: false };
  } catch (error) {
    asRefusal(error, ctx.log, 'pending invitation');
    return { ...session, invite: null, inviteGone: true };
  }
}
