import type { Db } from '../db/database';

export const availabilityStores = (_db: Db) => ({});
