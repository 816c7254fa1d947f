import type { weatherStores } from '@debei/server/weather/stores';
import type { MemoryDb } from './memory-db';

export const memoryWeatherStores = (_db: MemoryDb): ReturnType<typeof weatherStores> => ({});
