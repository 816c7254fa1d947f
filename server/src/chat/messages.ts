/** Reading a chat's messages, and taking one out. */
import type { ChatMessage, MessagePage, MessageQuery } from '@debei/core/schemas/chat';
import type { Person } from '@debei/core/schemas/user';
import { hash } from 'node:crypto';
import { loadPeople } from '../accounts/people';
import type { Context } from '../context';
import type { Actor } from '../events/access';
import { chatRecipients, hiddenFrom, requireChat } from './access';
import type { ChatMessageRow } from './tables';

export function presentMessage(
  { id, seq, authorId, text, sentAt, clientId }: ChatMessageRow,
  channelId: string,
  people: ReadonlyMap<string, Person>,
): ChatMessage {
  const author = people.get(authorId ?? '') ?? null;
  return { id, channelId, seq, authorId: author && author.id, author, text, sentAt, clientId };
}

export async function listMessages(
  ctx: Context,
  actor: Actor,
  eventId: string,
  { after, cursor, limit }: MessageQuery,
): Promise<MessagePage> {
  const { stores } = ctx;
  const event = await requireChat(ctx, actor, eventId);
  // The counter is read first: every message up to it is committed by then.
  const [chat, hidden] = await Promise.all([
    stores.chats.ofEvent(eventId),
    hiddenFrom(stores, actor.id),
  ]);
  const { lastSeq = 0, revision = 0 } = chat ?? {};
  const forwards = after !== undefined;
  const start = Math.min(cursor ?? after ?? lastSeq, lastSeq);
  const stretch = forwards
    ? ({ after: start, upTo: lastSeq, order: 'asc' } as const)
    : ({ after: 0, upTo: start, order: 'desc' } as const);

  const rows = await stores.chatMessages.within(eventId, { ...stretch, limit: limit + 1 }, hidden);
  const [beyond] = rows.splice(limit);
  const fromSeq = (beyond && !forwards ? beyond.seq : stretch.after) + 1;
  const toSeq = beyond && forwards ? beyond.seq - 1 : stretch.upTo;
  const people = await loadPeople(
    ctx,
    rows.map(({ authorId }) => authorId),
  );
  return {
    items: rows
      .sort((a, b) => a.seq - b.seq)
      .map((row) => presentMessage(row, event.chatChannelId, people)),
    nextCursor: beyond ? String(forwards ? toSeq : fromSeq - 1) : null,
    fromSeq,
    toSeq,
    lastSeq,
    edition: hash('sha256', [revision, ...hidden.sort()].join(), 'base64url').slice(0, 12),
  };
}

/** For curators, whom the caller has checked. Open chats drop the message. */
export async function removeMessage(ctx: Context, id: string): Promise<void> {
  const eventId = await ctx.stores.transaction(async (stores) => {
    const message = await stores.chatMessages.remove(id);
    if (message) await stores.chats.revise([message.eventId]);
    return message?.eventId;
  });
  if (!eventId) return;
  const readerIds = (await chatRecipients(ctx.stores, eventId)).map(({ userId }) => userId);
  await ctx.live.markStale(readerIds, { topic: 'chats', id: eventId });
}
