import type { CurationQuery } from '@debei/core/schemas/curation';
import { CATEGORIES, CURATION_FILTERS } from '@debei/core/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';

export type EventFilters = Pick<CurationQuery, 'only' | 'category' | 'sourceId'>;

export const NO_FILTERS = { only: undefined, category: undefined, sourceId: undefined };

/** They are in the address, so that a task can lead to them and a reload keeps them. */
export function useEventFilters(): EventFilters {
  const { only, category, sourceId } = useLocalSearchParams<Record<keyof EventFilters, string>>();
  return {
    only: CURATION_FILTERS.find((each) => each === only),
    category: CATEGORIES.find((each) => each === category),
    sourceId: sourceId || undefined,
  };
}

export const filterEvents = (filters: EventFilters): void =>
  router.setParams({ section: 'events', ...filters });
