import type { DayRange } from '@debei/core/calendar/days';
import type { EventFilters } from '@debei/core/schemas/discover';
import { atLocal, weekendSpan, type Day } from '@debei/core/time';
import type { Category } from '@debei/core/vocabulary';
import { commonQuery, type CommonFilters } from '@/components/browse/useFilters';

export interface Filters extends CommonFilters {
  when: 'today' | 'weekend' | DayRange | null;
  categories: Category[];
  free: boolean;
  friendsGoing: boolean;
  meetPeople: boolean;
}

export const NO_FILTERS: Filters = {
  search: '',
  maxKm: null,
  when: null,
  categories: [],
  free: false,
  friendsGoing: false,
  meetPeople: false,
};

function bounds(when: Filters['when'], today: Day): Pick<EventFilters, 'from' | 'to'> | null {
  if (when === 'today') return { from: today, to: today };
  return when === 'weekend' ? weekendSpan(atLocal(today)) : when;
}

export const toQuery = (filters: Filters, today: Day): EventFilters => ({
  ...commonQuery(filters),
  ...bounds(filters.when, today),
  category: filters.categories.length > 0 ? filters.categories : undefined,
  free: filters.free || undefined,
  friendsGoing: filters.friendsGoing || undefined,
  meetPeople: filters.meetPeople || undefined,
});
