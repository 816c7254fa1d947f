import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, onlyRow } from '../../platform/db/sql';
import { personJson } from '../accounts/stores';
import type { PersonRow } from '../accounts/tables';
import type { Participant } from '../events/tables';
import { hiddenFrom } from '../friends/stores';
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

export type AuthoredMessage = ChatMessageRow & { author: PersonRow | null };

const inOrder = (order: Stretch['order']) =>
  prepared(
    (
      eventId: string,
      after: number,
      upTo: number,
      limit: number,
      hidden: readonly string[],
    ) => sql<AuthoredMessage>`
      select *, ${personJson(sql`"authorId"`)} as author from "chatMessages"
      where "eventId" = ${eventId} and seq > ${after} and seq <= ${upTo}
        and not removed and ("authorId" = any(${hidden})) is not true
      order by seq ${sql.raw(order)} limit (select ${limit}::int)`,
  );
const within = { asc: inOrder('asc'), desc: inOrder('desc') };

type ChatState = Pick<ChatRow, 'lastSeq' | 'revision'> & { hidden: string[] };

const stateFor = prepared(
  (eventId: string, userId: string) => sql<ChatState>`
    select coalesce(max("lastSeq"), 0) as "lastSeq", coalesce(max(revision), 0) as revision,
      to_json(array(${hiddenFrom(userId)})) as hidden
    from chats where "eventId" = ${eventId}`,
);

export const chatMessageStores = (db: Db) => ({
  chats: {
    ofEvent: (eventId: string): Promise<ChatRow | undefined> =>
      db.selectFrom('chats').selectAll().where('eventId', '=', eventId).executeTakeFirst(),

    /** With the authors whose messages this reader does not get to see. */
    stateFor: async ({ eventId, userId }: Participant): Promise<ChatState> =>
      onlyRow(await stateFor(db, eventId, userId)),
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
      db
        .selectFrom('chatMessages')
        .selectAll()
        .where('removed', '=', false)
        .where('id', '=', anyOf(ids))
        .execute(),

    /** Leaves out removed ones. */
    within: (
      eventId: string,
      { after, upTo, order, limit }: Stretch,
      hiddenAuthorIds: readonly string[],
    ): Promise<AuthoredMessage[]> =>
      within[order](db, eventId, after, upTo, limit, hiddenAuthorIds),

    remove: (id: string): Promise<ChatMessageRow | undefined> =>
      db
        .updateTable('chatMessages')
        .set({ removed: true, text: '' })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst(),

    /** Gives the events that the messages are in. Those that a curator removed have no text to bring back. */
    async withhold(authorId: string, removed: boolean): Promise<string[]> {
      const rows = await db
        .updateTable('chatMessages')
        .set({ removed })
        .where('authorId', '=', authorId)
        .where('text', '!=', '')
        .returning('eventId')
        .execute();
      return rows.map(({ eventId }) => eventId);
    },

    async removeLines(eventIds: readonly string[]): Promise<void> {
      await db
        .deleteFrom('chatMessages')
        .where('eventId', '=', anyOf(eventIds))
        .where('line', 'is not', null)
        .execute();
    },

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
