import type { importStores } from '@debei/server/imports/stores';
import type { MemoryDb } from './memory-db';

export const memoryImportStores = (_db: MemoryDb): ReturnType<typeof importStores> => ({});
