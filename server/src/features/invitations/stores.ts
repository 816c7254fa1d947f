import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { insertRows } from '../../platform/db/sql';
import type { Participant } from '../events/tables';
import { participantsIn } from '../events/tie-stores';
import type { LinkRow } from './tables';

export const linkStores = (db: Db) => ({
  links: {
    add: (link: LinkRow): Promise<void> => insertRows(db, 'links', [link]),

    find: (key: Partial<LinkRow>): Promise<LinkRow[]> =>
      db
        .selectFrom('links')
        .selectAll()
        .where((eb) => eb.and(key))
        .execute(),

    async revoke(
      key: { eventId: string; inviterId?: string } | { inviterId: string },
    ): Promise<void> {
      await db
        .updateTable('links')
        .set({ revoked: true })
        .where((eb) => eb.and(key))
        .execute();
    },

    /** Says whether any was still working. */
    async revokeUsedBy(people: readonly Participant[]): Promise<boolean> {
      if (people.length === 0) return false;
      const { rows } = await sql`update links set revoked = true from "linkUses" used
        where used.token = links.token and not revoked
          and ("eventId", "userId") in (select * from ${participantsIn(JSON.stringify(people))})
        returning 1`.execute(db);
      return rows.length > 0;
    },

    async addUse(token: string, userId: string): Promise<void> {
      await db
        .insertInto('linkUses')
        .values({ token, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    countUses: async (token: string): Promise<number> =>
      (await db.selectFrom('linkUses').select('userId').where('token', '=', token).execute())
        .length,
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof linkStores> {}
}
