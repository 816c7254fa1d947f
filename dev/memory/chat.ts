import { UNREAD_COUNTED, type chatStores } from '@debei/server/chat/stores';
import type { ChatMessageRow } from '@debei/server/chat/tables';
import type { MemoryDb } from './memory-db';

export function memoryChatStores(db: MemoryDb): ReturnType<typeof chatStores> {
  const events = db.table('events');
  const users = db.table('users');
  const chats = db.table('chats').references('eventId', events);
  const members = db.table('chatMembers').references('eventId', events).references('userId', users);
  const messages = db
    .table('chatMessages')
    .references('eventId', events)
    .references('authorId', users, 'set null');

  const shown = (eventId: string, hiddenAuthorIds: readonly string[]): ChatMessageRow[] =>
    messages
      .find({ eventId, removed: false })
      .filter(({ authorId }) => !authorId || !hiddenAuthorIds.includes(authorId));

  return {
    chats: {
      ofEvent: async (eventId) => chats.find({ eventId })[0],
      async revise(eventIds) {
        for (const { eventId, revision } of chats.find({ eventId: eventIds }))
          chats.update({ eventId }, { revision: revision + 1 });
      },
    },
    chatMembers: {
      async join(eventId, userId) {
        members.insertUnique({ eventId, userId, muted: false, readSeq: 0 }, ['eventId', 'userId']);
      },
      leave: async (eventId, userId) => void members.remove({ eventId, userId }),
      find: async (key) => members.find(key),
      overview: async (key, hiddenAuthorIds) =>
        members.find(key).map((member) => {
          const all = shown(member.eventId, hiddenAuthorIds);
          const unread = all.filter(
            ({ seq, authorId }) => seq > member.readSeq && authorId !== member.userId,
          );
          return {
            ...member,
            unread: Math.min(unread.length, UNREAD_COUNTED),
            lastMessageId: all.at(-1)?.id ?? null,
          };
        }),
      setMuted: async (eventId, userId, muted) =>
        void members.update({ eventId, userId }, { muted }),
      async markRead(eventId, userId, readSeq) {
        const [member] = members.find({ eventId, userId });
        if (member && member.readSeq < readSeq) members.update({ eventId, userId }, { readSeq });
      },
    },
    chatMessages: {
      async append(message) {
        const { eventId } = message;
        chats.insertUnique({ eventId, lastSeq: 0, revision: 0 }, ['eventId']);
        const row = { ...message, seq: (chats.find({ eventId })[0]?.lastSeq ?? 0) + 1 };
        if (!messages.insertUnique(row, ['authorId', 'clientId'])) return undefined;
        chats.update({ eventId }, { lastSeq: row.seq });
        return row;
      },
      byClientId: async (authorId, clientId) => messages.find({ authorId, clientId })[0],
      byIds: async (id) => messages.find({ id, removed: false }),
      async within(eventId, { after, upTo, order, limit }, hiddenAuthorIds) {
        const rows = shown(eventId, hiddenAuthorIds).filter(
          ({ seq }) => seq > after && seq <= upTo,
        );
        return (order === 'asc' ? rows : rows.reverse()).slice(0, limit);
      },
      remove: async (id) => messages.update({ id }, { removed: true, text: '' })[0],
      disown: async (authorId) =>
        messages.update({ authorId }, { authorId: null }).map(({ eventId }) => eventId),
    },
  };
}
