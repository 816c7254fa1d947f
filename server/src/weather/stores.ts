import type { Instant } from '@debei/core/time';
import type { Db } from '../db/database';
import { anyOf } from '../db/sql';
import type { WeatherSnapshot } from './tables';

export const weatherStores = (db: Db) => ({
  weatherSnapshots: {
    byKeys: (keys: readonly string[]): Promise<WeatherSnapshot[]> =>
      db.selectFrom('weatherSnapshots').selectAll().where('eventKey', '=', anyOf(keys)).execute(),

    /** Adds them, or writes over their earlier rows. */
    async put(rows: readonly WeatherSnapshot[]): Promise<void> {
      if (rows.length === 0) return;
      await db
        .insertInto('weatherSnapshots')
        // In one order, or two processes that write the same hours could deadlock.
        .values(rows.toSorted((a, b) => (a.eventKey < b.eventKey ? -1 : 1)))
        .onConflict((conflict) =>
          conflict.column('eventKey').doUpdateSet((eb) => ({
            fetchedAt: eb.ref('excluded.fetchedAt'),
            tempC: eb.ref('excluded.tempC'),
            precipProb: eb.ref('excluded.precipProb'),
            code: eb.ref('excluded.code'),
          })),
        )
        .execute();
    },

    async removeFetchedUntil(instant: Instant): Promise<void> {
      await db.deleteFrom('weatherSnapshots').where('fetchedAt', '<=', instant).execute();
    },
  },
});
