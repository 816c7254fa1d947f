import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/database';
import { anyOf } from '../db/sql';
import type { ChatMemberRow, ChatMessageRow, ChatRow } from './tables';

export const UNREAD_COUNTED = 100;

/** Numbers above `after` and up to `upTo`; of these, the first `limit` in the given order. */
interface Stretch {
  after: number;
  upTo: number;
  order: 'asc' | 'desc';
  limit: number;
}

export interface Membership extends ChatMemberRow {
  unread: number;
  lastMessageId: string | null;
}

const selectShown = (db: Db, hiddenAuthorIds: readonly string[]) =>
  db
    .selectFrom('chatMessages')
    .where('removed', '=', false)
    .where(sql<boolean>`("authorId" = ${anyOf(hiddenAuthorIds)}) is not true`);

export const chatStores = (db: Db) => ({
  chats: {
    ofEvent: (eventId: string): Promise<ChatRow | undefined> =>
      db.selectFrom('chats').selectAll().where('eventId', '=', eventId).executeTakeFirst(),

    async revise(eventIds: readonly string[]): Promise<void> {
      await db
        .updateTable('chats')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .where('eventId', '=', anyOf(eventIds))
        .execute();
    },
  },

  chatMembers: {
    async join(eventId: string, userId: string): Promise<void> {
      await db
        .insertInto('chatMembers')
        .values({ eventId, userId, muted: false, readSeq: 0 })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async leave(eventId: string, userId: string): Promise<void> {
      await db
        .deleteFrom('chatMembers')
        .where((eb) => eb.and({ eventId, userId }))
        .execute();
    },

    find: (key: { eventId: string; userId?: string }): Promise<ChatMemberRow[]> =>
      db
        .selectFrom('chatMembers')
        .selectAll()
        .where((eb) => eb.and(key))
        .execute(),

    overview(
      key: { userId: string; eventId?: string },
      hiddenAuthorIds: readonly string[],
    ): Promise<Membership[]> {
      const shown = selectShown(db, hiddenAuthorIds)
        .select('id')
        .where('eventId', '=', sql.ref<string>('chatMembers.eventId'));
      const unread = shown
        .where('seq', '>', sql.ref<number>('chatMembers.readSeq'))
        .where('authorId', 'is distinct from', key.userId)
        .limit(UNREAD_COUNTED);
      return db
        .selectFrom('chatMembers')
        .selectAll()
        .select(sql<number>`(select count(*) from ${unread} as unread)`.as('unread'))
        .select(shown.orderBy('seq', 'desc').limit(1).as('lastMessageId'))
        .where((eb) => eb.and(key))
        .execute();
    },

    async setMuted(eventId: string, userId: string, muted: boolean): Promise<void> {
      await db
        .updateTable('chatMembers')
        .set({ muted })
        .where((eb) => eb.and({ eventId, userId }))
        .execute();
    },

    /** The mark never moves back. */
    async markRead(eventId: string, userId: string, readSeq: number): Promise<void> {
      await db
        .updateTable('chatMembers')
        .set({ readSeq })
        .where((eb) => eb.and({ eventId, userId }))
        .where('readSeq', '<', readSeq)
        .execute();
    },
  },

  chatMessages: {
    /**
     * Gives the message its chat's next number. The counter's row stays locked until the commit, so
     * messages become visible in the order of their numbers. A second message with the same author
     * and `clientId` gives nothing and uses up no number.
     */
    async append(message: Omit<ChatMessageRow, 'seq'>): Promise<ChatMessageRow | undefined> {
      try {
        return await db
          .with('counter', (query) =>
            query
              .insertInto('chats')
              .values({ eventId: message.eventId, lastSeq: 1, revision: 0 })
              .onConflict((conflict) =>
                conflict
                  .column('eventId')
                  .doUpdateSet((eb) => ({ lastSeq: eb('chats.lastSeq', '+', 1) })),
              )
              .returning('lastSeq'),
          )
          .insertInto('chatMessages')
          .values((eb) => ({ ...message, seq: eb.selectFrom('counter').select('lastSeq') }))
          .returningAll()
          .executeTakeFirst();
      } catch (error) {
        if (error instanceof pg.DatabaseError && error.constraint === 'sentOnce') return undefined;
        throw error;
      }
    },

    byClientId: (authorId: string, clientId: string): Promise<ChatMessageRow | undefined> =>
      db
        .selectFrom('chatMessages')
        .selectAll()
        .where((eb) => eb.and({ authorId, clientId }))
        .executeTakeFirst(),

    /** Leaves out removed ones. */
    byIds: (ids: readonly string[]): Promise<ChatMessageRow[]> =>
      selectShown(db, []).selectAll().where('id', '=', anyOf(ids)).execute(),

    /** Leaves out removed ones. */
    within: (
      eventId: string,
      { after, upTo, order, limit }: Stretch,
      hiddenAuthorIds: readonly string[],
    ): Promise<ChatMessageRow[]> =>
      selectShown(db, hiddenAuthorIds)
        .selectAll()
        .where('eventId', '=', eventId)
        .where('seq', '>', after)
        .where('seq', '<=', upTo)
        .orderBy('seq', order)
        .limit(limit)
        .execute(),

    remove: (id: string): Promise<ChatMessageRow | undefined> =>
      db
        .updateTable('chatMessages')
        .set({ removed: true, text: '' })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst(),

    /** Takes the author off their messages, and gives the events that those are in. */
    async disown(authorId: string): Promise<string[]> {
      const rows = await db
        .updateTable('chatMessages')
        .set({ authorId: null })
        .where('authorId', '=', authorId)
        .returning('eventId')
        .execute();
      return rows.map(({ eventId }) => eventId);
    },
  },
});
