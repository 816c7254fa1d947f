/** Chats as one member sees them: what they may do, what is unread and what was said last. */
import { answersOn, countAnswers } from '@debei/core/answers';
import { chatAccess } from '@debei/core/chat/access';
import { byId, distinct, groupBy } from '@debei/core/collections';
import { defaultOccurrence, isComing } from '@debei/core/recurrence';
import type { ChatDetail, ChatSummary } from '@debei/core/schemas/chat';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import { loadPeople } from '../accounts/people';
import type { Context } from '../context';
import { requireEvent, visibleAmong, type Actor } from '../events/access';
import type { EventRow } from '../events/tables';
import { hiddenFrom } from './access';
import { presentMessage } from './messages';
import type { Membership } from './stores';

/** `rank` sorts by the last message or, in a silent chat, by when the member answered. */
type Summarise = (event: EventRow) => { chat: ChatSummary; rank: string };

async function loadSummaries(
  ctx: Context,
  userId: string,
  eventIds: readonly string[],
  memberships: readonly Membership[],
): Promise<Summarise> {
  const { stores, clock } = ctx;
  const [rsvps, messages] = await Promise.all([
    stores.rsvps.ofUser(userId, eventIds),
    stores.chatMessages.byIds(distinct(memberships.map(({ lastMessageId }) => lastMessageId))),
  ]);
  const people = await loadPeople(
    ctx,
    messages.map(({ authorId }) => authorId),
  );
  const answersTo = groupBy(rsvps, ({ eventId }) => eventId);
  const membershipIn = new Map(memberships.map((membership) => [membership.eventId, membership]));
  const messageWith = byId(messages);

  return (event) => {
    const membership = membershipIn.get(event.id);
    const joined = membership !== undefined;
    const answers = answersTo.get(event.id) ?? [];
    const last = messageWith.get(membership?.lastMessageId ?? '');
    const chat = {
      eventId: event.id,
      channelId: event.chatChannelId,
      title: event.title,
      category: event.category,
      startAt: defaultOccurrence(event, clock.now()).startAt,
      allDay: event.allDay,
      status: event.status,
      access: chatAccess(event, { userId, answers, joined }),
      joined,
      muted: membership?.muted ?? false,
      unread: membership?.unread ?? 0,
      lastMessage: last ? presentMessage(last, event.chatChannelId, people) : null,
    };
    return { chat, rank: (last?.sentAt ?? answers[0]?.updatedAt ?? event.createdAt) + event.id };
  };
}

export async function getChat(ctx: Context, actor: Actor, eventId: string): Promise<ChatDetail> {
  const { stores, clock } = ctx;
  const event = await requireEvent(ctx, actor, eventId);
  const hidden = await hiddenFrom(stores, actor.id);
  const [memberships, rsvps] = await Promise.all([
    stores.chatMembers.overview({ userId: actor.id, eventId }, hidden),
    stores.rsvps.ofEvents([eventId]),
  ]);
  const summarise = await loadSummaries(ctx, actor.id, [eventId], memberships);
  const answers = answersOn(rsvps, defaultOccurrence(event, clock.now()).occurrenceDate);
  return { ...summarise(event).chat, goingCount: countAnswers(answers.values()).going };
}

/** The latest first. A chat in which nobody wrote is listed only until its event is over. */
export async function listChats(
  ctx: Context,
  actor: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatSummary>> {
  const { stores, clock } = ctx;
  const now = clock.now();
  const hidden = await hiddenFrom(stores, actor.id);
  const memberships = await stores.chatMembers.overview({ userId: actor.id }, hidden);
  const eventIds = memberships.map(({ eventId }) => eventId);
  const [events, summarise] = await Promise.all([
    stores.events.byIds(eventIds).then((all) => visibleAmong(stores, actor, all)),
    loadSummaries(ctx, actor.id, eventIds, memberships),
  ]);

  const listed = events
    .map((event) => ({ event, ...summarise(event) }))
    .filter(
      ({ event, chat }) => chat.lastMessage || (event.status === 'active' && isComing(event, now)),
    )
    .filter(({ rank }) => !cursor || rank <= cursor)
    .sort((a, b) => (a.rank < b.rank ? 1 : -1));
  return {
    items: listed.slice(0, limit).map(({ chat }) => chat),
    nextCursor: listed[limit]?.rank ?? null,
  };
}
