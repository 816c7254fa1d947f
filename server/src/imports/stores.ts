import type { Db } from '../db/database';

export const importStores = (_db: Db) => ({});
