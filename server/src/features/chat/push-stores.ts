import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { putRows } from '../../platform/db/sql';
import { tiesJson } from '../events/tie-stores';
import { hiddenFrom } from '../friends/stores';
import type { Recipient } from '../notices/stores';
import { attendsAnyDate, type Standing } from './member-stores';
import type { PushWindowRow } from './tables';

/** A member who has a device, wants pushes for messages and has not muted the chat. */
export interface Listener extends Pick<Recipient, 'id' | 'locale' | 'blockedIds'>, Standing {
  readSeq: number;
  nextAt: Instant | null;
  heldAfter: number | null;
}

const listeners = prepared(
  (eventId: string, now: Instant) => sql<Listener>`
    with due as materialized (
      select "userId", "readSeq", "nextAt", "heldAfter"
      from "chatMembers" left join "pushWindows" using ("eventId", "userId")
      where "eventId" = ${eventId} and not muted and ("heldAfter" is null or "nextAt" <= ${now})
        and "userId" in (select "userId" from devices))
    select users.id, locale, "readSeq", "nextAt", "heldAfter", true as joined,
      ${tiesJson(sql`users.id`)} as ties, ${attendsAnyDate(sql`users.id`)} as attends,
      to_json(array(${hiddenFrom(sql`users.id`)})) as "blockedIds"
    from events, due join users on users.id = "userId"
    where events.id = ${eventId} and notifications @> '{"chat": true, "push": true}'`,
);

// The event is held first, as by its deletion, or the two could deadlock.
const lockMark = prepared(
  (eventId: string) => sql<{ seenSeq: number }>`
    insert into "pushMarks" ("eventId", "seenSeq") select id, 0 from events where id = ${eventId} for key share
    on conflict ("eventId") do update set "seenSeq" = "pushMarks"."seenSeq" returning "seenSeq"`,
);

export const chatPushStores = (db: Db) => ({
  pushWindows: {
    /** Processes take turns at a chat's pushes. Gives the number up to which those are settled, unless the event is gone. */
    lock: async (eventId: string): Promise<number | undefined> =>
      (await lockMark(db, eventId))[0]?.seenSeq,
    async markSeen(eventId: string, seenSeq: number): Promise<void> {
      await db.updateTable('pushMarks').set({ seenSeq }).where('eventId', '=', eventId).execute();
    },
    /** Leaves out those for whom messages are waiting already, since one more changes nothing. */
    listeners: (eventId: string, now: Instant): Promise<Listener[]> => listeners(db, eventId, now),
    async removeEnded(eventId: string, now: Instant): Promise<void> {
      await db
        .deleteFrom('pushWindows')
        .where('eventId', '=', eventId)
        .where('nextAt', '<=', now)
        .execute();
    },
    put: (windows: readonly PushWindowRow[]): Promise<void> =>
      putRows(db, 'pushWindows', ['eventId', 'userId'], windows),
    /** When the first window ends in which messages wait. */
    async nextDue(eventId: string): Promise<Instant | undefined> {
      const first = await db
        .selectFrom('pushWindows')
        .select('nextAt')
        .where('eventId', '=', eventId)
        .where('heldAfter', 'is not', null)
        .orderBy('nextAt')
        .limit(1)
        .executeTakeFirst();
      return first?.nextAt;
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof chatPushStores> {}
}
