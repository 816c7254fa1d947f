import type { noticeStores } from '@debei/server/notices/stores';
import type { MemoryDb } from './memory-db';

export const memoryNoticeStores = (_db: MemoryDb): ReturnType<typeof noticeStores> => ({});
