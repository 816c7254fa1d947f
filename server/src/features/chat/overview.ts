/** Chats as one member sees them: what they may do, what is unread and what was said last. */
import { compareText } from '@debei/core/discovery/listing';
import { defaultOccurrence, END_OF_TIME, isComing, isPoll } from '@debei/core/recurrence';
import type { ChatDetail, ChatSummary } from '@debei/core/schemas/chat';
import { instant, type Page, type PageQuery } from '@debei/core/schemas/fields';
import { toInstant, type Instant } from '@debei/core/time';
import type { Actor, Context } from '../../platform/context';
import { onlyRow } from '../../platform/db/sql';
import { invalidInput } from '../../platform/refusal';
import { presentPerson } from '../accounts/people';
import { sees } from '../events/access';
import { accessTo, openChat } from './access';
import type { ChatKey, Overview } from './member-stores';
import { presentMessage } from './messages';
import * as z from 'zod';

function presentChat(ctx: Context, chat: Overview, userId: string, now: Instant): ChatSummary {
  const { id, chatChannelId, title, category, allDay, status, joined, muted, unread, last } = chat;
  const lastMessage =
    last && presentMessage(last, chatChannelId, last.author && presentPerson(ctx, last.author));
  // Inside JSON, PostgreSQL writes an instant in its own zone.
  if (lastMessage) lastMessage.sentAt = toInstant(lastMessage.sentAt);
  return {
    eventId: id,
    channelId: chatChannelId,
    title,
    category,
    picture: chat.picture,
    startAt: defaultOccurrence(chat, now).startAt,
    allDay,
    status,
    isPoll: isPoll(chat),
    access: accessTo(chat, userId),
    joined,
    muted,
    unread,
    lastMessage,
  };
}

export async function getChat(ctx: Context, actor: Actor, eventId: string): Promise<ChatDetail> {
  const now = ctx.clock.now();
  const chat = await openChat(ctx.stores, actor, eventId);
  const { occurrenceDate: day } = defaultOccurrence(chat, now);
  const { going } = onlyRow(await ctx.stores.turnouts.of(actor.id, [{ eventId, day }]));
  return { ...presentChat(ctx, chat, actor.id, now), goingCount: going };
}

const chatKey = z.object({ activeAt: instant, id: z.guid() });
const FIRST_PAGE: ChatKey = { activeAt: END_OF_TIME, id: '00000000-0000-0000-0000-000000000000' };

function readKey(cursor: string): ChatKey {
  const [activeAt, id] = cursor.split(/(?<=Z)/);
  const key = chatKey.safeParse({ activeAt, id });
  if (!key.success) throw invalidInput({ cursor: 'invalid' });
  return key.data;
}

/** The latest first. A chat in which nobody wrote is listed only until its event is over. */
export async function listChats(
  ctx: Context,
  { id: userId }: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatSummary>> {
  const now = ctx.clock.now();
  const chats = await ctx.stores.chatMembers.latest(
    userId,
    now,
    cursor ? readKey(cursor) : FIRST_PAGE,
    limit + 1,
  );
  const last = chats.splice(limit).length > 0 && chats.at(-1);
  const items = chats
    .filter((chat) => sees(chat, userId, chat.ties))
    .filter((chat) => chat.last || (chat.status === 'active' && isComing(chat, now)))
    .map((chat) => ({
      summary: presentChat(ctx, chat, userId, now),
      joinedAt: chat.joinedAt ?? '',
    }));

  // A message that is hidden from them does not lead the page.
  const rankOf = ({ summary, joinedAt }: (typeof items)[number]): Instant =>
    summary.lastMessage?.sentAt ?? joinedAt;
  return {
    items: items.sort((a, b) => compareText(rankOf(b), rankOf(a))).map(({ summary }) => summary),
    nextCursor: last ? `${last.activeAt}${last.id}` : null,
  };
}
