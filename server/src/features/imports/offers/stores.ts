import type { Db } from '../../../platform/db/database';
import type { OfferRow } from '../tables';

type Offer = Omit<OfferRow, 'file'>;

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
    /** The oldest first. */
    find: (key: Partial<Pick<Offer, 'id' | 'userId' | 'state'>>): Promise<Offer[]> =>
      db
        .selectFrom('programmeOffers')
        .select(COLUMNS)
        .where((eb) => eb.and(key))
        .orderBy('createdAt')
        .execute(),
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
