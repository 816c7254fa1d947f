/** Gathers the facts for core's chat rule, from the database and anew for each use. */
import { chatAccess, takesPart, type ChatAccess } from '@debei/core/chat/access';
import { groupBy } from '@debei/core/collections';
import type { Context } from '../context';
import { requireEvent, whoSees, type Actor } from '../events/access';
import type { EventRow } from '../events/tables';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';

/** For someone who is known to see the event. */
export async function accessTo(
  stores: Stores,
  event: EventRow,
  userId: string,
): Promise<{ access: ChatAccess; joined: boolean }> {
  const [members, answers] = await Promise.all([
    stores.chatMembers.find({ eventId: event.id, userId }),
    stores.rsvps.ofUser(userId, [event.id]),
  ]);
  const joined = members.length > 0;
  return { access: chatAccess(event, { userId, answers, joined }), joined };
}

/** An event whose chat the actor may read. */
export async function requireChat(ctx: Context, actor: Actor, eventId: string): Promise<EventRow> {
  const event = await requireEvent(ctx, actor, eventId);
  const { access } = await accessTo(ctx.stores, event, actor.id);
  if (access === 'none') throw new Refusal('forbidden');
  return event;
}

export async function eventIdOfChannel(stores: Stores, channelId: string): Promise<string> {
  const [event] = await stores.events.byKey('chatChannelId', [channelId]);
  if (!event) throw new Refusal('not_found');
  return event.id;
}

/** The authors whose messages someone does not get to see. */
export async function hiddenFrom(stores: Stores, userId: string): Promise<string[]> {
  const blocks = await stores.blocks.involving(userId);
  return blocks.filter(({ blockerId }) => blockerId === userId).map(({ blockedId }) => blockedId);
}

interface Recipient {
  userId: string;
  readSeq: number;
  /** They take part, have not muted the chat, and are not the author. */
  mayPush: boolean;
}

/** Who may receive a chat's messages right now. With an author: without those who blocked them. */
export async function chatRecipients(
  stores: Stores,
  eventId: string,
  authorId?: string | null,
): Promise<Recipient[]> {
  const [[event], members, rsvps, blocks] = await Promise.all([
    stores.events.byIds([eventId]),
    stores.chatMembers.find({ eventId }),
    stores.rsvps.ofEvents([eventId]),
    authorId ? stores.blocks.involving(authorId) : [],
  ]);
  if (!event) return [];
  const memberIds = members.map(({ userId }) => userId);
  const reached = new Set(await whoSees(stores, event, memberIds));
  for (const block of blocks) if (block.blockedId === authorId) reached.delete(block.blockerId);
  const answersOf = groupBy(rsvps, ({ userId }) => userId);
  return members
    .filter(({ userId }) => reached.has(userId))
    .map(({ userId, muted, readSeq }) => {
      const standing = { userId, answers: answersOf.get(userId) ?? [], joined: true };
      const mayPush = !muted && userId !== authorId && takesPart(event, standing);
      return { userId, readSeq, mayPush };
    });
}
