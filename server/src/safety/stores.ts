import type { Db } from '../db/database';

export const safetyStores = (_db: Db) => ({});
