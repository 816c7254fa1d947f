import { useAppSelector } from '@/store/hooks';
import { selectLocating, type LocatingTrouble } from '@/store/locating';
import { selectOrigin, type Origin } from '@/store/origin';
import { selectWhereabouts } from '@/store/session';

interface Bearings {
  origin: Origin | null;
  isSearching: boolean;
  trouble: LocatingTrouble | null;
}

/** Where distances are measured from, and how the search for the device's position is going. */
export function useOrigin(): Bearings {
  const { locationMode } = useAppSelector(selectWhereabouts);
  const origin = useAppSelector(selectOrigin);
  const status = useAppSelector((state) => selectLocating(state).status);

  if (locationMode !== 'device' || status === 'found') {
    return { origin, isSearching: false, trouble: null };
  }
  const isSearching = status === 'idle' || status === 'searching';
  return { origin, isSearching, trouble: isSearching ? null : status };
}
