import { useState } from 'react';
import { useOrigin } from '@/components/location/useOrigin';
import { useDebounced } from '@/hooks/useDebounced';

/** What both events and places can be narrowed by. */
export interface CommonFilters {
  search: string;
  maxKm: number | null;
}

export interface Filtering<Filters> {
  /** As the controls show them. */
  chosen: Filters;
  /** As the server is asked: the search follows once the typing pauses. */
  applied: Filters;
  change: (changes: Partial<Filters>) => void;
  reset: () => void;
}

export function useFilters<Filters extends CommonFilters>(none: Filters): Filtering<Filters> {
  const { origin } = useOrigin();
  const [chosen, setChosen] = useState(none);
  // Without an origin the distance filter is hidden, and nothing hidden may go on filtering.
  if (!origin && chosen.maxKm !== null) setChosen({ ...chosen, maxKm: null });
  const typed = chosen.search.trim();
  const settled = useDebounced(typed);
  return {
    chosen,
    applied: { ...chosen, search: typed && settled },
    change: (changes) => setChosen((before) => ({ ...before, ...changes })),
    reset: () => setChosen(none),
  };
}

export const commonQuery = ({ search, maxKm }: CommonFilters): { q?: string; maxKm?: number } => ({
  q: search || undefined,
  maxKm: maxKm ?? undefined,
});

export const isNarrowed = (query: object): boolean =>
  Object.values(query).some((value) => value !== undefined);
