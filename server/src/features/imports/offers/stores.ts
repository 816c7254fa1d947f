import type { Db } from '../../../platform/db/database';
import type { Window } from '../../../platform/http/paging';
import type { OfferRow } from '../tables';

type Offer = Omit<OfferRow, 'file'>;
type Key = Partial<Pick<Offer, 'userId' | 'state'>>;

const COLUMNS = [
  'id',
  'userId',
  'name',
  'contact',
  'address',
  'fileName',
  'state',
  'reason',
  'createdAt',
] as const;

export const offerStores = (db: Db) => ({
  offers: {
    async add(offer: OfferRow): Promise<void> {
      await db
        .insertInto('programmeOffers')
        .values(offer)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
    find: (id: string): Promise<Offer | undefined> =>
      db.selectFrom('programmeOffers').select(COLUMNS).where('id', '=', id).executeTakeFirst(),
    /** By when they were made. */
    list: (key: Key, order: 'asc' | 'desc', { offset, limit }: Window): Promise<Offer[]> =>
      db
        .selectFrom('programmeOffers')
        .select(COLUMNS)
        .where((eb) => eb.and(key))
        .orderBy('createdAt', order)
        .orderBy('id')
        .offset(offset)
        .limit(limit)
        .execute(),
    async count(key: Key): Promise<number> {
      const { count } = await db
        .selectFrom('programmeOffers')
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .where((eb) => eb.and(key))
        .executeTakeFirstOrThrow();
      return count;
    },
    fileOf: async (id: string): Promise<Buffer | null> =>
      (
        await db
          .selectFrom('programmeOffers')
          .select('file')
          .where('id', '=', id)
          .executeTakeFirst()
      )?.file ?? null,
    /** Gives the offer unless it was decided before. */
    decide: (id: string, verdict: Pick<Offer, 'state' | 'reason'>): Promise<Offer | undefined> =>
      db
        .updateTable('programmeOffers')
        .set({ ...verdict, file: null })
        .where((eb) => eb.and({ id, state: 'pending' }))
        .returning(COLUMNS)
        .executeTakeFirst(),
    async removeOf(userId: string): Promise<void> {
      await db.deleteFrom('programmeOffers').where('userId', '=', userId).execute();
    },
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof offerStores> {}
}
