import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, onlyRow } from '../../platform/db/sql';
import type { ChatMessageRow, ChatRow } from './tables';

/** Numbers above `after` and up to `upTo`; of these, the first `limit` in the given order. */
interface Stretch {
  after: number;
  upTo: number;
  order: 'asc' | 'desc';
  limit: number;
}

const append = prepared(
  (message: string) => sql<ChatMessageRow>`
    with message as (select * from json_populate_record(null::"chatMessages", ${message})),
    counter as (
      insert into chats ("eventId", "lastSeq", revision, "lastSentAt") select "eventId", 1, 0, "sentAt" from message
      on conflict ("eventId") do update set "lastSeq" = chats."lastSeq" + 1, "lastSentAt" = excluded."lastSentAt"
      returning "lastSeq" as seq)
    insert into "chatMessages"
    select numbered.* from counter,
      jsonb_populate_record(null::"chatMessages", ${message}::jsonb || to_jsonb(counter)) numbered
    returning *`,
);

const selectShown = (db: Db, hiddenAuthorIds: readonly string[]) =>
  db
    .selectFrom('chatMessages')
    .where('removed', '=', false)
    .where(sql<boolean>`("authorId" = ${anyOf(hiddenAuthorIds)}) is not true`);

export const chatMessageStores = (db: Db) => ({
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

  chatMessages: {
    /**
     * Gives the message its chat's next number. The counter's row stays locked until the commit, so
     * messages become visible in the order of their numbers.
     */
    append: async (message: Omit<ChatMessageRow, 'seq'>): Promise<ChatMessageRow> =>
      onlyRow(await append(db, JSON.stringify(message))),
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

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof chatMessageStores> {}
}
