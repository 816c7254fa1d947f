import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { insertRows } from '../../platform/db/sql';
import { attendsAnyDate } from '../chat/member-stores';
import type { Participant } from '../events/tables';
import { participantsIn } from '../events/tie-stores';

interface PassedOverRow {
  userId: string;
  personId: string;
}

interface BlockWarningRow {
  eventId: string;
  blockerId: string;
  blockedId: string;
}

declare module '../../platform/db/database' {
  interface Database {
    passedOver: PassedOverRow;
    blockWarnings: BlockWarningRow;
  }
}

const claimWarnings = prepared(
  (people: string) => sql<BlockWarningRow>`
    insert into "blockWarnings"
    select id, "blockerId", "blockedId"
    from ${participantsIn(people)} join blocks on "blockedId" = "userId" join events on id = "eventId"
    where visibility <> 'public' and not "wasPublic" and ${attendsAnyDate(sql`"blockerId"`)}
    on conflict do nothing
    returning *`,
);

export const companyStores = (db: Db) => ({
  company: {
    passOver: (row: PassedOverRow): Promise<void> =>
      insertRows(db, 'passedOver', [row], { skipTaken: true }),

    /** For guests of events among friends who blocked one of these newcomers. Each is given once. */
    claimWarnings: (newcomers: readonly Participant[]): Promise<BlockWarningRow[]> =>
      claimWarnings(db, JSON.stringify(newcomers)),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof companyStores> {}
}
