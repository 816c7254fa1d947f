import { LIMITS } from '@debei/core/limits';
import type { Answer } from '@debei/core/vocabulary';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database';
import { prepared } from '../../../platform/db/prepared';
import type { PersonRow } from '../../accounts/tables';

export type Voter = Omit<PersonRow, 'suspendedAt'> & {
  /** By day, and under `all` their answer for the other days. */
  votes: Partial<Record<string, Answer>>;
};

const voters = prepared(
  (viewerId: string, eventId: string) => sql<Voter>`
    select id, username, "displayName", "avatarId", votes
    from (
      select "userId", json_object_agg(coalesce("occurrenceDate"::text, 'all'), answer) as votes
      from answers
      where "eventId" = ${eventId} and "userId" not in (
        select "blockedId" from blocks where "blockerId" = ${viewerId}
        union all select "blockerId" from blocks where "blockedId" = ${viewerId})
      group by "userId" order by "userId" <> ${viewerId}, "userId" limit ${sql.lit(LIMITS.guestPage)}
    ) voter join users on id = "userId" and "deletionRequestedAt" is null and "suspendedAt" is null
    order by id <> ${viewerId}, id`,
);

export const voteStores = (db: Db) => ({
  votes: {
    /** One page of those who voted, the viewer first. */
    of: (viewerId: string, eventId: string): Promise<Voter[]> => voters(db, viewerId, eventId),
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof voteStores> {}
}
