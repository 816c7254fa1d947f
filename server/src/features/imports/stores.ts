import type { ImportRun } from '@debei/core/schemas/imports';
import type { Place } from '@debei/core/schemas/place';
import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { putRows } from '../../platform/db/sql';
import type { ImportedPlaceRow, ImportRunRow } from './tables';

export const importStores = (db: Db) => ({
  imported: {
    /** In a transaction: waits until no other import is being applied. */
    async takeTurn(): Promise<void> {
      await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(db);
    },

    places: (): Promise<ImportedPlaceRow[]> =>
      db.selectFrom('importedPlaces').selectAll().execute(),
    putPlaces: (rows: readonly ImportedPlaceRow[]): Promise<void> =>
      putRows(db, 'importedPlaces', ['id'], rows),

    /** Not from the catalogue, which may not know yet what the import before this one added. */
    currentPlaces: (): Promise<Place[]> => db.selectFrom('places').selectAll().execute(),
  },

  importRuns: {
    async add(run: ImportRunRow): Promise<void> {
      await db
        .insertInto('importRuns')
        .values(run)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    find: (id: string, curatorId: string): Promise<ImportRun | undefined> =>
      db
        .selectFrom('importRuns')
        .select(['id', 'state', 'percent', 'report'])
        .where((eb) => eb.and({ id, curatorId }))
        .executeTakeFirst(),

    withFile: (id: string): Promise<ImportRunRow | undefined> =>
      db.selectFrom('importRuns').selectAll().where('id', '=', id).executeTakeFirst(),

    /** Changes the run only while it is in that state. */
    async update(
      id: string,
      state: ImportRun['state'],
      changes: Partial<ImportRunRow>,
    ): Promise<void> {
      await db
        .updateTable('importRuns')
        .set(changes)
        .where((eb) => eb.and({ id, state }))
        .execute();
    },

    async removeBefore(createdAt: Instant): Promise<void> {
      await db.deleteFrom('importRuns').where('createdAt', '<', createdAt).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof importStores> {}
}
