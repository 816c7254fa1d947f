import type { Db } from '../db/database';

export const noticeStores = (_db: Db) => ({});
