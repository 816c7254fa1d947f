import { useEffect, useRef } from 'react';
import { useOrigin } from '@/components/location/useOrigin';
import { useDebounced } from '@/hooks/useDebounced';

import { browsingChanged, selectSetting, type BrowseTab, type Setting } from '@/store/browsing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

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

function useSetting<Values extends object>(
  setting: Setting,
  usual: Values,
): [Values, (changes: Partial<Values>) => void] {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => selectSetting(state, setting));
  return [{ ...usual, ...stored }, (changes) => dispatch(browsingChanged(setting, changes))];
}

const USUAL_VIEW = { onMap: false, otherOrder: false };

/** Resetting the filters leaves this as it is. */
export const useView = (tab: BrowseTab) => useSetting(`${tab}View`, USUAL_VIEW);

export function useFilters<Filters extends CommonFilters>(
  tab: BrowseTab,
  none: Filters,
): Filtering<Filters> {
  const { origin } = useOrigin();
  const [stored, change] = useSetting(tab, none);
  // Without an origin the distance filter is hidden, and nothing hidden may go on filtering.
  const chosen = origin ? stored : { ...stored, maxKm: null };
  // An origin that is still being found after a reload was not taken away.
  const hadOrigin = useRef(false);
  useEffect(() => {
    if (hadOrigin.current && !origin && stored.maxKm !== null) change(chosen);
    hadOrigin.current = origin !== null;
  });
  const typed = chosen.search.trim();
  const settled = useDebounced(typed);
  return {
    chosen,
    applied: { ...chosen, search: typed && settled },
    change,
    reset: () => change(none),
  };
}

export const commonQuery = ({ search, maxKm }: CommonFilters): { q?: string; maxKm?: number } => ({
  q: search || undefined,
  maxKm: maxKm ?? undefined,
});

export const isNarrowed = (query: object): boolean =>
  Object.values(query).some((value) => value !== undefined);
