/** Reading a chat's messages, and taking one out. */
import { distinct } from '@debei/core/collections';
import type { ChatMessage, MessagePage, MessageQuery } from '@debei/core/schemas/chat';
import type { Person } from '@debei/core/schemas/user';
import { hash } from 'node:crypto';
import type { Actor, Context } from '../../platform/context';
import type { Write } from '../../platform/write';
import { presentPerson } from '../accounts/people';
import { audienceOf } from '../events/live-updates';
import { readersOnline, requireChat } from './access';
import type { ChatMessageRow } from './tables';

export function presentMessage(
  { id, seq, text, sentAt, clientId, line }: ChatMessageRow,
  channelId: string,
  author: Person | null,
): ChatMessage {
  return {
    id,
    channelId,
    seq,
    authorId: author && author.id,
    author,
    text,
    sentAt,
    clientId,
    line: line ?? undefined,
  };
}

export async function listMessages(
  ctx: Context,
  actor: Actor,
  eventId: string,
  { after, cursor, limit }: MessageQuery,
): Promise<MessagePage> {
  const { stores } = ctx;
  const event = await requireChat(stores, actor, eventId);
  // The counter is read first: every message up to it is committed by then.
  const { lastSeq, revision, hidden } = await stores.chats.stateFor({ eventId, userId: actor.id });
  const forwards = after !== undefined;
  const start = Math.min(cursor ?? after ?? lastSeq, lastSeq);
  const stretch = forwards
    ? ({ after: start, upTo: lastSeq, order: 'asc' } as const)
    : ({ after: 0, upTo: start, order: 'desc' } as const);

  const rows = await stores.chatMessages.within(
    eventId,
    { ...stretch, after: Math.max(stretch.after, event.readsAfter), limit: limit + 1 },
    hidden,
  );
  const [beyond] = rows.splice(limit);
  const fromSeq = (beyond && !forwards ? beyond.seq : stretch.after) + 1;
  const toSeq = beyond && forwards ? beyond.seq - 1 : stretch.upTo;

  return {
    items: rows
      .sort((a, b) => a.seq - b.seq)
      .map((row) =>
        presentMessage(row, event.chatChannelId, row.author && presentPerson(ctx, row.author)),
      ),
    nextCursor: beyond ? String(forwards ? toSeq : fromSeq - 1) : null,
    fromSeq,
    toSeq,
    lastSeq,
    edition: hash('sha256', [revision, ...hidden.sort()].join(), 'base64url').slice(0, 12),
  };
}

/** For curators, whom the caller has checked. Open chats drop the message. */
export async function removeMessage(tx: Write, id: string): Promise<void> {
  const message = await tx.stores.chatMessages.remove(id);
  const [event] = await tx.stores.events.lock(distinct([message?.eventId]));
  if (!event) return;
  await tx.stores.chats.revise([event.id]);
  tx.signal(async (live, stores) =>
    live.emit(await readersOnline(stores, event, null), 'stale', { topic: 'chats', id: event.id }),
  );
}

/** Hides all that someone wrote while they are suspended, or brings it back. */
export const withholdMessages =
  (withheld: boolean) =>
  async (tx: Write, { userId }: { userId: string }): Promise<void> => {
    const { chatMessages, chats, events } = tx.stores;
    const eventIds = distinct(await chatMessages.withhold(userId, withheld));
    await chats.revise(eventIds);
    const concerned = await events.byIds(eventIds);
    tx.signal(async (live, stores) =>
      live.emit([...(await audienceOf(stores, concerned)).keys()], 'stale', { topic: 'chats' }),
    );
  };
