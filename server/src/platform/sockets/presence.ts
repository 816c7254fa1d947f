/** Which sessions have a socket, on any process. Deliveries are addressed to these alone. */
import { distinct } from '@debei/core/collections';
import { MINUTE, type Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Parts } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { eachOf } from '../db/sql';
import type { SocketServer } from './live';

export interface PresenceRow {
  sessionId: string;
  userId: string;
  seenAt: Instant;
  sockets: number;
}
export type Online = Pick<PresenceRow, 'sessionId' | 'userId'>;

const RENEW_MS = MINUTE;

const ofUsers = prepared(
  (userIds: readonly string[]) => sql<Online>`
    select "sessionId", "userId" from ${eachOf(userIds)} "userId" join presence using ("userId")`,
);

export const presenceStores = (db: Db) => ({
  presence: {
    /** Takes an id for each socket, and passes over sessions that have ended. */
    async renew(sessionIds: readonly string[], { areNew = false } = {}): Promise<void> {
      await sql`
        insert into presence
        select id, "userId", now(), sockets
        from (select id, count(*) as sockets from unnest(${sessionIds}::uuid[]) id group by id) open
        join sessions using (id) order by id for key share of sessions
        on conflict ("sessionId") do update set "seenAt" = excluded."seenAt",
          sockets = presence.sockets + ${areNew ? sql`excluded.sockets` : sql`0`}`.execute(db);
    },
    /** One of the session's sockets has closed. */
    async leave(sessionId: string): Promise<void> {
      await sql`update presence set sockets = sockets - 1 where "sessionId" = ${sessionId}`.execute(
        db,
      );
      await sql`delete from presence where "sessionId" = ${sessionId} and sockets < 1`.execute(db);
    },
    async removeLapsed(): Promise<void> {
      await sql`delete from presence where "seenAt" < now() - interval '5 minutes'`.execute(db);
    },
    ofUsers: (userIds: readonly string[]): Promise<Online[]> => ofUsers(db, distinct(userIds)),
  },
});

/** Rows lapse unless they are renewed, so a killed process leaves nothing to clean up. */
export function keepPresence(io: SocketServer, { transaction, log }: Parts): NodeJS.Timeout {
  let renewals = 0;
  let idleMinutes = Infinity;
  return setInterval(() => {
    // Once the rows of its last sockets have lapsed, a process has nothing to do here.
    idleMinutes = io.sockets.sockets.size > 0 ? 0 : idleMinutes + 1;
    if (idleMinutes > 10) return;
    transaction(async ({ presence }) => {
      await presence.renew([...io.sockets.sockets.values()].map(({ data }) => data.sessionId));
      // Right after an outage, the other processes have yet to renew theirs.
      if (++renewals > 2) await presence.removeLapsed();
    }).catch((err: unknown) => {
      renewals = 0;
      log.warn({ err }, 'Could not note who is online');
    });
  }, RENEW_MS).unref();
}
