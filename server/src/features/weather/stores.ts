import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { eachOf, putRows } from '../../platform/db/sql';
import type { WeatherSnapshot } from './tables';

const byKeys = prepared(
  (keys: readonly string[]) => sql<WeatherSnapshot>`
    select * from ${eachOf(keys, 'text')} "eventKey" join "weatherSnapshots" using ("eventKey")`,
);

export const weatherStores = (db: Db) => ({
  weatherSnapshots: {
    byKeys: (keys: readonly string[]): Promise<WeatherSnapshot[]> => byKeys(db, keys),
    put: (rows: readonly WeatherSnapshot[]): Promise<void> =>
      putRows(db, 'weatherSnapshots', ['eventKey'], rows),
    async removeFetchedUntil(instant: Instant): Promise<void> {
      await db.deleteFrom('weatherSnapshots').where('fetchedAt', '<=', instant).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof weatherStores> {}
}
