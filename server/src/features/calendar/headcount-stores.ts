import type { Day } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { forEachRequest } from '../../platform/db/together';
import { firstFriends, turnoutsOf, withFriends } from '../events/answers/turnout-sql';
import type { AnsweredDate } from '../events/answers/turnout-stores';

/** The part of a turnout that a calendar's row shows. A month has up to hundreds. */
export type Headcount = [
  going: number,
  myWaitingPlace: number | null,
  friendsGoing: number,
  friendName: string | null,
];

const headcounts = forEachRequest<
  { viewerId: string; ids: string[]; days: (Day | null)[]; namesFriends: readonly boolean[] },
  { page: Headcount[] }
>(
  sql`"viewerId" uuid, ids uuid[], days date[], "namesFriends" boolean[]`,
  sql`${withFriends}
    select array(
      select json_build_array(going, "myWaitingPlace", "friendsGoingCount",
        case when friends is not null then (select "displayName" from ${firstFriends(1)}) end)
      from ${turnoutsOf(sql`request.ids`, sql`request.days`, sql`"namesFriends"[position]`)}) as page`,
);

export const headcountStores = (db: Db) => ({
  headcounts: {
    /** In the order of the dates. `namesFriends` says for each whether friends count. */
    async of(
      viewerId: string,
      dates: readonly AnsweredDate[],
      namesFriends: readonly boolean[],
    ): Promise<Headcount[]> {
      const ids = dates.map((date) => date.eventId);
      const days = dates.map((date) => date.day);
      return (await headcounts(db, { viewerId, ids, days, namesFriends })).page;
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof headcountStores> {}
}
