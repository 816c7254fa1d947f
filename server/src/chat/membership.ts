/** What members decide about a chat for themselves. */
import type { Context } from '../context';
import { requireEvent, type Actor } from '../events/access';
import { requireChat } from './access';

const tellOwnDevices = ({ live }: Context, actor: Actor, eventId: string): Promise<void> =>
  live.markStale([actor.id], { topic: 'chats', id: eventId });

/** Muting a chat that was left makes its reader a member again, or the choice would be lost. */
export async function setMuted(
  ctx: Context,
  actor: Actor,
  eventId: string,
  muted: boolean,
): Promise<void> {
  await requireChat(ctx, actor, eventId);
  await ctx.stores.chatMembers.join(eventId, actor.id);
  await ctx.stores.chatMembers.setMuted(eventId, actor.id, muted);
  await tellOwnDevices(ctx, actor, eventId);
}

/** The answer stays as it is. */
export async function leaveChat(ctx: Context, actor: Actor, eventId: string): Promise<void> {
  await requireEvent(ctx, actor, eventId);
  await ctx.stores.chatMembers.leave(eventId, actor.id);
  await tellOwnDevices(ctx, actor, eventId);
}

export async function rejoinChat(ctx: Context, actor: Actor, eventId: string): Promise<void> {
  await requireChat(ctx, actor, eventId);
  await ctx.stores.chatMembers.join(eventId, actor.id);
  await tellOwnDevices(ctx, actor, eventId);
}

export async function markRead(
  ctx: Context,
  reader: Actor & { sessionId: string },
  eventId: string,
  seq: number,
): Promise<void> {
  const { stores, live } = ctx;
  await requireChat(ctx, reader, eventId);
  const lastSeq = (await stores.chats.ofEvent(eventId))?.lastSeq ?? 0;
  await stores.chatMembers.markRead(eventId, reader.id, Math.min(seq, lastSeq));
  // This is frequent, and the device that reads knows already.
  const sessionIds = await stores.sessions.idsOfUsers([reader.id]);
  const others = sessionIds.filter((id) => id !== reader.sessionId);
  live.toSessions(others, 'stale', { topic: 'chats', id: eventId });
}
