/** What members decide about a chat for themselves. */
import type { Actor, Context, Viewer } from '../../platform/context';
import { markStale, type Write } from '../../platform/write';
import { write } from '../accounts/write';
import { lockEvent } from '../events/access';
import type { Participant } from '../events/tables';
import { requireChat } from './access';

const changeMembership = (
  ctx: Context,
  actor: Actor,
  eventId: string,
  change: (tx: Write, member: Participant) => Promise<void>,
): Promise<void> =>
  write(ctx, actor, async (tx) => {
    await lockEvent(tx, actor, eventId);
    await change(tx, { eventId, userId: actor.id });
    markStale(tx, [actor.id], { topic: 'chats', id: eventId });
  });

async function join({ stores, now }: Write, actor: Actor, member: Participant): Promise<void> {
  await requireChat(stores, actor, member.eventId);
  await stores.chatMembers.join([member], now, { byChoice: true });
}

/** Muting a chat that was left makes its reader a member again, or the choice would be lost. */
export const setMuted = (
  ctx: Context,
  actor: Actor,
  eventId: string,
  muted: boolean,
): Promise<void> =>
  changeMembership(ctx, actor, eventId, async (tx, member) => {
    await join(tx, actor, member);
    await tx.stores.chatMembers.setMuted(member, muted);
  });

/** The answer stays as it is. */
export const leaveChat = (ctx: Context, actor: Actor, eventId: string): Promise<void> =>
  changeMembership(ctx, actor, eventId, ({ stores }, member) =>
    stores.chatMembers.leave([member], { byChoice: true }),
  );

export const rejoinChat = (ctx: Context, actor: Actor, eventId: string): Promise<void> =>
  changeMembership(ctx, actor, eventId, (tx, member) => join(tx, actor, member));

export const markRead = (
  ctx: Context,
  reader: Viewer,
  eventId: string,
  seq: number,
): Promise<void> =>
  write(ctx, reader, async (tx) => {
    await requireChat(tx.stores, reader, eventId);
    const lastSeq = (await tx.stores.chats.ofEvent(eventId))?.lastSeq ?? 0;
    await tx.stores.chatMembers.markRead({ eventId, userId: reader.id }, Math.min(seq, lastSeq));

    // This is frequent, and the device that reads knows already.
    tx.signal(async (live, { presence }) => {
      const sessionIds = (await presence.ofUsers([reader.id])).map(({ sessionId }) => sessionId);
      live.emit(
        sessionIds.filter((id) => id !== reader.sessionId),
        'stale',
        { topic: 'chats', id: eventId },
      );
    });
  });
