import type { Db } from '../db/database';

export const weatherStores = (_db: Db) => ({});
