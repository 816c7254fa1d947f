import { isAttending } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import { compareText } from '@debei/core/discovery/listing';
import {
  UNREAD_COUNTED,
  type chatMemberStores,
  type Overview,
  type Standing,
} from '@debei/server/features/chat/member-stores';
import type { chatMessageStores } from '@debei/server/features/chat/message-stores';
import type { ChatMessageRow } from '@debei/server/features/chat/tables';
import { eachOnce } from '@debei/server/features/events/access';
import type { EventRow, Participant } from '@debei/server/features/events/tables';
import { onlyRow } from '@debei/server/platform/db/sql';
import { personIn } from './accounts';
import { tiesIn } from './events';
import { hiddenIn } from './friends';
import type { MemoryDb } from './memory-db';

export const standingIn = (db: MemoryDb, event: EventRow, userId: string): Standing => ({
  ties: tiesIn(db, event, userId),
  attends: db
    .table('answers')
    .find({ eventId: event.id, userId })
    .some(({ answer, inherited }) => isAttending(answer) && !inherited),
  joined: db.table('chatMembers').find({ eventId: event.id, userId }).length > 0,
});

export function memoryChatStores(
  db: MemoryDb,
): ReturnType<typeof chatMemberStores> & ReturnType<typeof chatMessageStores> {
  const events = db.table('events');
  const users = db.table('users');
  const chats = db.table('chats').references('eventId', events);
  const members = db.table('chatMembers').references('eventId', events).references('userId', users);
  const messages = db
    .table('chatMessages')
    .references('eventId', events)
    .references('authorId', users, 'set null');

  const bookmarks = db
    .table('chatBookmarks')
    .references('eventId', events)
    .references('userId', users);
  const bookmarkOf = ({ eventId, userId }: Participant) =>
    bookmarks.find({ eventId, userId })[0] ?? {
      eventId,
      userId,
      readsAfter: null,
      readSeq: 0,
      muted: false,
      staysOut: false,
    };
  const readsAfter = (reader: Participant): number =>
    bookmarkOf(reader).readsAfter ?? chats.find({ eventId: reader.eventId })[0]?.openAfter ?? 0;

  const shown = (eventId: string, hiddenAuthorIds: readonly string[]): ChatMessageRow[] =>
    messages
      .find({ eventId, removed: false })
      .filter(({ authorId }) => !authorId || !hiddenAuthorIds.includes(authorId));

  function overviewOf({ eventId, userId }: Participant): Overview | undefined {
    const [[event], [member]] = [events.find({ id: eventId }), members.find({ eventId, userId })];
    if (!event) return undefined;
    const { muted = false, joinedAt = null, readSeq = 0 } = member ?? {};
    const all = member ? shown(eventId, hiddenIn(db, userId)).filter(({ line }) => !line) : [];
    const unread = all.filter(({ seq, authorId }) => seq > readSeq && authorId !== userId);
    const last = all.findLast(({ seq }) => seq > readsAfter({ eventId, userId }));
    return {
      ...event,
      ...standingIn(db, event, userId),
      muted,
      joinedAt,
      readsAfter: readsAfter({ eventId, userId }),
      activeAt: chats.find({ eventId })[0]?.lastSentAt ?? joinedAt,
      unread: Math.min(unread.length, UNREAD_COUNTED),
      last: last ? { ...last, author: personIn(db, last.authorId) } : null,
    };
  }

  return {
    chats: {
      ofEvent: async (eventId) => chats.find({ eventId })[0],
      stateFor: async ({ eventId, userId }) => ({
        lastSeq: 0,
        revision: 0,
        ...chats.find({ eventId })[0],
        hidden: hiddenIn(db, userId),
      }),
      async revise(eventIds) {
        for (const { eventId, revision } of chats.find({ eventId: eventIds }))
          chats.update({ eventId }, { revision: revision + 1 });
      },
    },
    chatMembers: {
      async join(people, joinedAt, { byChoice = false } = {}) {
        for (const person of people) {
          const { eventId, userId, muted, readSeq, staysOut } = bookmarkOf(person);
          const row = {
            eventId,
            userId,
            muted,
            readSeq: Math.max(readSeq, readsAfter(person)),
            joinedAt,
          };
          if (byChoice || !staysOut) members.insertUnique(row, ['eventId', 'userId']);
        }
      },
      async leave(people, { byChoice = false } = {}) {
        const gone = people.flatMap(({ eventId, userId }) => members.remove({ eventId, userId }));
        bookmarks.put(
          gone.map((member) => ({ ...bookmarkOf(member), ...member, staysOut: byChoice })),
          'eventId',
          'userId',
        );
      },
      async closeHistory(eventId) {
        const early = eachOnce([
          ...db.table('answers').find({ eventId, inherited: false }),
          ...db.table('guests').find({ eventId, status: ['invited', 'joined'] }),
          ...events.find({ id: eventId }).map(({ hostId }) => ({ eventId, userId: hostId ?? '' })),
        ]);
        bookmarks.put(
          early.map((person) => ({ ...bookmarkOf(person), readsAfter: readsAfter(person) })),
          'eventId',
          'userId',
        );
        chats.update({ eventId }, { openAfter: chats.find({ eventId })[0]?.lastSeq });
      },
      overview: async (member) => overviewOf(member),
      overviews: async (pairs) =>
        pairs.flatMap((pair) => distinct([overviewOf(pair)]).map((chat) => ({ ...chat, ...pair }))),
      async latest(userId, _now, before, limit) {
        const rankOf = ({ activeAt, id }: Pick<Overview, 'activeAt' | 'id'>): string =>
          `${activeAt}${id}`;
        return distinct(members.find({ userId }).map(overviewOf))
          .filter((chat) => rankOf(chat) < rankOf(before))
          .sort((a, b) => compareText(rankOf(b), rankOf(a)))
          .slice(0, limit);
      },
      sender: async ({ eventId, userId }, clientId) => ({
        ...standingIn(db, onlyRow(events.find({ id: eventId })), userId),
        earlier: messages.find({ authorId: userId, clientId })[0] ?? null,
      }),
      online: async (eventId, authorId) =>
        events.find({ id: eventId }).flatMap((event) =>
          db
            .table('presence')
            .find({ userId: members.find({ eventId }).map(({ userId }) => userId) })
            .filter(({ userId }) => !hiddenIn(db, userId).includes(authorId ?? ''))
            .map((online) => ({ ...online, ties: tiesIn(db, event, online.userId) })),
        ),
      setMuted: async (member, muted) => void members.update(member, { muted }),
      async markRead(member, readSeq) {
        if (members.find(member).some((row) => row.readSeq < readSeq))
          members.update(member, { readSeq });
      },
    },
    chatMessages: {
      async append(message) {
        const { eventId, sentAt: lastSentAt } = message;
        const { lastSeq = 0, revision = 0, openAfter = 0 } = chats.find({ eventId })[0] ?? {};
        const row = { ...message, seq: lastSeq + 1 };
        chats.put([{ eventId, lastSeq: row.seq, revision, openAfter, lastSentAt }], 'eventId');
        messages.insert([row]);
        return row;
      },
      byIds: async (id) => messages.find({ id, removed: false }),
      async within(eventId, { after, upTo, order, limit }, hiddenAuthorIds) {
        const rows = shown(eventId, hiddenAuthorIds).filter(
          ({ seq }) => seq > after && seq <= upTo,
        );
        return (order === 'asc' ? rows : rows.reverse())
          .slice(0, limit)
          .map((row) => ({ ...row, author: personIn(db, row.authorId) }));
      },
      remove: async (id) => messages.update({ id }, { removed: true, text: '' })[0],
      withhold: async (authorId, removed) =>
        messages
          .update((row) => row.authorId === authorId && row.text !== '', { removed })
          .map(({ eventId }) => eventId),
      removeLines: async (eventIds) =>
        void messages.remove(({ eventId, line }) => Boolean(line) && eventIds.includes(eventId)),
      disown: async (authorId) =>
        messages.update({ authorId }, { authorId: null }).map(({ eventId }) => eventId),
    },
  };
}
