/** One mail for messages that no push has told of and that stay unread. */
import { groupBy } from '@debei/core/collections';
import { shorten } from '@debei/core/text';
import { DAY, MINUTE, plus } from '@debei/core/time';
import { chore } from '../accounts/write';
import {
  eventWords,
  gatherNoticeFacts,
  type AboutEvent,
  type NoticeFacts,
} from '../events/event-notice';
import { noticeKind } from '../notices/notice';
import { notify } from '../notices/notify';
import { UNREAD_COUNTED, type Overview } from './member-stores';

const UNREAD_FOR = 15 * MINUTE;
const QUOTED_LENGTH = 300;

const en = {
  one: 'One unread message',
  several: (count: string) => `${count} unread messages`,
  open: 'Open chat',
};
const de: typeof en = {
  one: 'Eine ungelesene Nachricht',
  several: (count) => `${count} ungelesene Nachrichten`,
  open: 'Chat öffnen',
};
const TEXTS = { de, en };

export const chatMailJob = chore('chat-mails', 1, async (tx) => {
  const { stores, now } = tx;
  const overdue = await stores.chatAlerts.overdue({
    // Long enough for a message that came just after a mail to outlast that mail's day.
    sentAfter: plus(now, -2 * DAY),
    sentBy: plus(now, -UNREAD_FOR),
    mailedBy: plus(now, -DAY),
  });
  await stores.chatAlerts.put(
    overdue.map(({ lastSeq, ...member }) => ({
      ...member,
      toldSeq: lastSeq,
      mailedSeq: lastSeq,
      mailedAt: now,
    })),
  );
  for (const [eventId, members] of groupBy(overdue, (member) => member.eventId))
    notify(
      tx,
      members.map(({ userId }) => userId),
      { kind: 'unreadChat', eventId },
    );
});

export const unreadChatNotice = noticeKind<AboutEvent, NoticeFacts & { chat: Overview }>({
  switch: 'chat',
  icon: 'info',
  mail: 'always',
  push: false,
  listed: false,
  async gather(ctx, all) {
    const find = await gatherNoticeFacts(ctx, all);
    // The chat list's own view, so that a mail quotes nothing that its reader could not read there.
    const rows = await ctx.stores.chatMembers.overviews(
      all.map(({ userId, notice: { eventId } }) => ({ eventId, userId })),
    );
    const chats = new Map(rows.map((chat) => [chat.eventId + chat.userId, chat]));
    return (one) => {
      const [facts, chat] = [find(one), chats.get(one.notice.eventId + one.userId)];
      return facts && chat ? { ...facts, chat } : null;
    };
  },
  word(notice, facts) {
    const { id, joined, muted, unread, last } = facts.chat;
    if (!joined || muted || unread === 0) return null;
    const texts = TEXTS[facts.locale];
    const count = unread < UNREAD_COUNTED ? String(unread) : `${UNREAD_COUNTED - 1}+`;
    return {
      ...eventWords(notice, facts),
      body: unread === 1 ? texts.one : texts.several(count),
      quote: last?.author && `${last.author.displayName}: ${shorten(last.text, QUOTED_LENGTH)}`,
      path: `/events/${id}/chat`,
      button: texts.open,
      expiresAt: undefined,
    };
  },
});
